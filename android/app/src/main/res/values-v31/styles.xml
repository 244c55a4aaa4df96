<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Android 12 and later draw the launcher icon on this color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/app_background</item>
    </style>
</resources>
