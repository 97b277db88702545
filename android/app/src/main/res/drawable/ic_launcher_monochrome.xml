<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from design/icons/monochrome.svg by scripts/buildIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.7"
        android:strokeLineCap="round"
        android:pathData="M45.7 53.7c3.64 0 3.03 -3 6.67 -3s3.03 3 6.67 3s3.03 -3 6.67 -3" />
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.7"
        android:strokeLineCap="round"
        android:pathData="M45.7 61.1c3.64 0 3.03 -3 6.67 -3s3.03 3 6.67 3s3.03 -3 6.67 -3" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M25.39 58.76A29 29 0 0 1 52.99 25.02A5.81 5.81 0 0 1 53.77 36.6A19.4 19.4 0 0 0 36.36 57.42A5.53 5.53 0 0 1 25.39 58.76Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M61.56 33.92a5.21 5.21 0 0 0 10.42 0a5.21 5.21 0 0 0 -10.42 0Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M79.8 40.77A29 29 0 0 1 80.31 66.19A3.64 3.64 0 0 1 73.64 63.27A19.4 19.4 0 0 0 71.96 45.32A4.54 4.54 0 1 1 79.8 40.77Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M73.52 75.45A29 29 0 0 1 44.22 81.3A4.25 4.25 0 1 1 47.46 73.46A19.4 19.4 0 0 0 68.77 70.24A3.53 3.53 0 1 1 73.52 75.45Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M31.16 70.1a4.87 4.87 0 0 0 9.74 0a4.87 4.87 0 0 0 -9.74 0Z" />
</vector>
