<resources>
    <color name="accent">#0D1220</color>
    <color name="launch_background">#12162A</color>
</resources>
