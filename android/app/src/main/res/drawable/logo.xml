<!-- Drawn by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="136" android:viewportHeight="136">
  <group android:translateX="36" android:translateY="36">
    <path android:pathData="M28 6a22 22 0 1 0 0 44a22 22 0 1 0 0-44z" android:strokeColor="#f1f1f1" android:strokeWidth="5" />
    <path android:pathData="M43.5 43.5L58 58" android:strokeColor="#f1f1f1" android:strokeWidth="7" />
    <path android:pathData="M18.25 38v-6M24.75 38v-10M37.75 38v-16" android:strokeColor="#f1f1f1" android:strokeWidth="4.5" />
    <path android:pathData="M31.25 38v-23" android:strokeColor="#4fd6e3" android:strokeWidth="4.5" />
  </group>
</vector>
