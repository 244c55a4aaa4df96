<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/app_on_accent">
    <item>
        <shape>
            <solid android:color="@color/app_accent" />
            <corners android:radius="10dp" />
        </shape>
    </item>
</ripple>
