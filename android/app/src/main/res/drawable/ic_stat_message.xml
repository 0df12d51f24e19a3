<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/logo.svg. The status bar uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group
        android:translateX="-14"
        android:translateY="-14">
        <path
            android:pathData="M23 52L37 66L72 31M53 30H73V50"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
    </group>
</vector>
