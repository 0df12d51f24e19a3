<resources>
    <color name="logo_background">#0B7A92</color>
    <color name="action_fill">#0B7A92</color>
    <color name="screen_background">#F4F7F8</color>
</resources>
