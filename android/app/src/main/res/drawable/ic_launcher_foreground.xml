<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/app-icon.svg, whose 1024 units fill the icon's visible 72 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group
        android:translateX="256"
        android:translateY="256">
        <path
            android:pathData="M498,304 A256,256 0 1 0 665,765"
            android:strokeColor="#6096FF"
            android:strokeWidth="112" />
        <path
            android:pathData="M526,304 A256,256 0 0 1 687,747"
            android:strokeColor="#FF9447"
            android:strokeWidth="112" />
        <path
            android:fillColor="#F4F6FB"
            android:pathData="M464,140 h96 a32,32 0 0 1 32,32 v0 a32,32 0 0 1 -32,32 h-96 a32,32 0 0 1 -32,-32 v0 a32,32 0 0 1 32,-32 z" />
        <path
            android:fillColor="#F4F6FB"
            android:pathData="M422,548 h20 a18,18 0 0 1 18,18 v68 a18,18 0 0 1 -18,18 h-20 a18,18 0 0 1 -18,-18 v-68 a18,18 0 0 1 18,-18 z" />
        <path
            android:fillColor="#F4F6FB"
            android:pathData="M502,452 h20 a18,18 0 0 1 18,18 v164 a18,18 0 0 1 -18,18 h-20 a18,18 0 0 1 -18,-18 v-164 a18,18 0 0 1 18,-18 z" />
        <path
            android:fillColor="#F4F6FB"
            android:pathData="M582,508 h20 a18,18 0 0 1 18,18 v108 a18,18 0 0 1 -18,18 h-20 a18,18 0 0 1 -18,-18 v-108 a18,18 0 0 1 18,-18 z" />
    </group>
</vector>
