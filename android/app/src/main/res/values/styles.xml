<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/app_accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_background</item>
    </style>

    <style name="ShareTheme" parent="android:Theme.Material.Light.Dialog.NoActionBar.MinWidth">
        <item name="android:colorAccent">@color/app_accent</item>
        <item name="android:windowBackground">@drawable/share_background</item>
        <item name="android:windowCloseOnTouchOutside">false</item>
    </style>
</resources>
