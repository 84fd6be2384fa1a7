<!-- A roof over three bars of a schedule. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M33,50 L54,33 L75,50 M40,55 L54,55 M47,64 L62,64"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M55,73 L68,73"
        android:strokeColor="#FF8F00"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
</vector>
