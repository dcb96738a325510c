<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <solid android:color="@color/raised" />
  <corners android:radius="28dp" />
</shape>
