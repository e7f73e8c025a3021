<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Detox runs in the app's process and connects to the test runner from there. -->
    <uses-permission android:name="android.permission.INTERNET" />

</manifest>
