<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="192dp"
  android:height="192dp"
  android:viewportWidth="192"
  android:viewportHeight="192">
  <path
    android:fillColor="@color/page"
    android:pathData="M0,96 a96,96 0 1,0 192,0 a96,96 0 1,0 -192,0" />
  <path
    android:pathData="M60,46 H132 M60,96 H132 M60,146 H132"
    android:strokeWidth="44"
    android:strokeColor="@color/raised"
    android:strokeLineCap="round" />
  <path
    android:pathData="M82,46 H128 M82,96 H128 M82,146 H128"
    android:strokeWidth="6"
    android:strokeColor="@color/primary"
    android:strokeLineCap="round" />
  <path
    android:fillColor="@color/primary"
    android:pathData="M52,46 a9,9 0 1,0 18,0 a9,9 0 1,0 -18,0 M52,96 a9,9 0 1,0 18,0 a9,9 0 1,0 -18,0 M52,146 a9,9 0 1,0 18,0 a9,9 0 1,0 -18,0" />
</vector>
