<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground">@android:color/black</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>
</resources>
