<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/scroll"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@color/page"
  android:fillViewport="true"
  android:focusable="true"
  android:focusableInTouchMode="true">

  <!-- The vertical padding lets the first and the last row reach the wide part of a round screen. -->
  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center"
    android:orientation="vertical"
    android:paddingHorizontal="12dp"
    android:paddingTop="32dp"
    android:paddingBottom="48dp">

    <TextView
      android:id="@+id/heading"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:accessibilityLiveRegion="polite"
      android:gravity="center"
      android:paddingHorizontal="16dp"
      android:paddingBottom="6dp"
      android:textColor="@color/text"
      android:textSize="15sp" />

    <LinearLayout
      android:id="@+id/rows"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:orientation="vertical" />
  </LinearLayout>
</ScrollView>
