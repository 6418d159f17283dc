<resources>
    <string name="app_name">Replywren</string>
</resources>
