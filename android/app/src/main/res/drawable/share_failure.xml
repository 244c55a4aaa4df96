<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="64dp"
    android:height="64dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/app_danger_soft"
        android:pathData="M32,0A32,32 0,1 1,32 64A32,32 0,1 1,32 0Z" />
    <path
        android:pathData="M23,23L41,41M41,23L23,41"
        android:strokeWidth="5"
        android:strokeColor="@color/app_danger"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
