<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="28" android:translateY="28">
        <path
            android:pathData="M17,68H35V51H53V35H71"
            android:strokeColor="#FFD700"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M58.5,19a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0" />
    </group>
</vector>
