<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Tints the date and time dialogs and the text cursor with the app's primary colour. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Shown until the first frame. API 31 and later draw the launcher icon over it. -->
        <item name="android:windowBackground">@color/launch_background</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:navigationBarColor">@color/launch_background</item>
    </style>

</resources>
