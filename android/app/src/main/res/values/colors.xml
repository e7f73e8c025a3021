<resources>
    <color name="launch_background">#12162A</color>
</resources>
