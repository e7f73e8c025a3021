<resources>
    <color name="accent">#F4F6FB</color>
</resources>
