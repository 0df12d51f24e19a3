<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.625"
        android:scaleY="0.625"
        android:translateX="24"
        android:translateY="24">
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
