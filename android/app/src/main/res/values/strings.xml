<resources>
    <string name="app_name">Walkdown</string>
</resources>
