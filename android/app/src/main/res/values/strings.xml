<resources>
    <string name="app_name">Courtfolk</string>
</resources>
