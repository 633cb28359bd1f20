<resources>
    <color name="accent">#DDF23B</color>
    <color name="bootsplash_background">#090A08</color>
</resources>
