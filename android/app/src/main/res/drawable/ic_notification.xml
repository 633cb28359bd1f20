<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/logo.svg. The status bar uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group android:translateX="-9" android:translateY="-9">
        <path
            android:pathData="M42.3,19.7 A16,16 0 1 0 42.3,44.3"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M41,32 A5,5 0 1 0 51,32 A5,5 0 1 0 41,32 Z" />
    </group>
</vector>
