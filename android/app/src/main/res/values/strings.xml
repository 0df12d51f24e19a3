<resources>
    <string name="app_name">CheckAhead</string>
</resources>
