<!-- assets/logo.svg in white. services/device/foreground-service.ts refers to it by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <path
        android:pathData="M6.04 26.36A13 13 0 0 1 21.49 6.22"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.6" />
    <path
        android:pathData="M27.78 12.51A13 13 0 0 1 25.96 26.36"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.6" />
    <path
        android:pathData="M9.5 22l4-5.5 3.5 3 6-9"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.6" />
</vector>
