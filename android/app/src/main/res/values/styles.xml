<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/screen_background</item>
        <item name="colorAccent">@color/action_fill</item>
        <item name="colorPrimary">@color/action_fill</item>
    </style>

    <style name="SplashTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/screen_background</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
