<resources>
    <string name="app_name">Listwren</string>
</resources>
