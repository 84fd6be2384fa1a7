<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/brand</item>
        <item name="colorAccent">@color/brand</item>
        <item name="android:windowBackground">@color/brand</item>
        <!-- Fields draw their own wells, and the stock underline can crash React Native. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
