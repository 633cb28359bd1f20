<?xml version="1.0" encoding="utf-8"?>
<!-- The 64 units of src/assets/logo.svg span the 72 dp that a launcher mask shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M42.3,19.7 A16,16 0 1 0 42.3,44.3"
            android:strokeColor="#11130F"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="#11130F"
            android:pathData="M41,32 A5,5 0 1 0 51,32 A5,5 0 1 0 41,32 Z" />
    </group>
</vector>
