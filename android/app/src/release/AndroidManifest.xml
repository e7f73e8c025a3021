<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!--
        Drops every permission that a library would merge in. That includes the private one that
        ContextCompat.registerReceiver needs for RECEIVER_NOT_EXPORTED below API 33, so check that
        a new native library does not make that call.
    -->
    <permission tools:node="removeAll" />
    <uses-permission tools:node="removeAll" />
    <uses-permission-sdk-23 tools:node="removeAll" />

</manifest>
