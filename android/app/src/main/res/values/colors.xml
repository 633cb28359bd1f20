<resources>
    <color name="accent">#4C5A00</color>
    <color name="bootsplash_background">#F6F7F3</color>
    <color name="ic_launcher_background">#DDF23B</color>
</resources>
