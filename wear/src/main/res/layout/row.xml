<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:layout_marginTop="4dp"
  android:background="@drawable/row_background"
  android:foreground="@drawable/row_ripple"
  android:gravity="center_vertical"
  android:minHeight="56dp"
  android:orientation="horizontal"
  android:paddingHorizontal="14dp"
  android:paddingVertical="6dp"
  android:screenReaderFocusable="true">

  <ImageView
    android:id="@+id/icon"
    android:layout_width="24dp"
    android:layout_height="24dp"
    android:layout_marginEnd="8dp"
    android:importantForAccessibility="no" />

  <LinearLayout
    android:layout_width="0dp"
    android:layout_height="wrap_content"
    android:layout_weight="1"
    android:orientation="vertical">

    <TextView
      android:id="@+id/title"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:ellipsize="end"
      android:maxLines="2"
      android:textSize="15sp"
      android:textStyle="bold" />

    <TextView
      android:id="@+id/subtitle"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:ellipsize="end"
      android:maxLines="2"
      android:textSize="13sp" />
  </LinearLayout>
</LinearLayout>
