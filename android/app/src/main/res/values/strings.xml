<resources>
    <string name="app_name">Team Stats</string>
</resources>
