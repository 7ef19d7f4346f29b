<!-- assets/logo.svg, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.6"
        android:scaleY="1.6"
        android:translateX="28.4"
        android:translateY="27.2">
        <path
            android:pathData="M6.04 26.36A13 13 0 0 1 21.49 6.22"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
        <path
            android:pathData="M27.78 12.51A13 13 0 0 1 25.96 26.36"
            android:strokeColor="#FFB84D"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
        <path
            android:pathData="M9.5 22l4-5.5 3.5 3 6-9"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
