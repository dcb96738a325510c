<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@color/page">

  <ScrollView
    android:id="@+id/scroll"
    style="@style/Page">

    <!-- The vertical padding lets the first and the last row reach the wide part of a round screen. -->
    <LinearLayout
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:gravity="center"
      android:orientation="vertical"
      android:paddingHorizontal="12dp"
      android:paddingTop="24dp"
      android:paddingBottom="40dp">

      <ImageView
        android:id="@+id/heading_icon"
        style="@style/HeadingIcon" />

      <TextView
        android:id="@+id/heading"
        style="@style/Heading" />

      <LinearLayout
        android:id="@+id/rows"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical" />
    </LinearLayout>
  </ScrollView>

  <include layout="@layout/confirmation" />
</FrameLayout>
