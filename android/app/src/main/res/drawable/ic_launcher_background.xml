<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from design/icons/background.svg by scripts/buildIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#0E7C86"
        android:pathData="M0 0h108v108H0Z" />
</vector>
