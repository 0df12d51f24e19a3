<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg at 96 dp, centred in the 288 dp canvas of a splash icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="96"
        android:translateY="96">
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
