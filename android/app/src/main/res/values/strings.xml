<resources>
    <string name="app_name">TeamStats</string>
</resources>
