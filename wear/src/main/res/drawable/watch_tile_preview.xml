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
    android:pathData="M68,46 H124 M68,96 H124 M68,146 H124"
    android:strokeWidth="6"
    android:strokeColor="@color/primary"
    android:strokeLineCap="round" />
</vector>
