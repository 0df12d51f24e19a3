<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg, for Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="6"
        android:translateY="6">
        <path
            android:fillColor="#0B7A92"
            android:pathData="M26 0H70A26 26 0 0 1 96 26V40A8 8 0 0 0 96 56V70A26 26 0 0 1 70 96H26A26 26 0 0 1 0 70V56A8 8 0 0 0 0 40V26A26 26 0 0 1 26 0Z" />
        <path
            android:pathData="M23 52L37 66"
            android:strokeColor="#B8E4EE"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
        <path
            android:pathData="M37 66L72 31M53 30H73V50"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
    </group>
</vector>
