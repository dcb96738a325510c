<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/confirmation"
  style="@style/Page"
  android:visibility="gone">

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center"
    android:orientation="vertical"
    android:paddingHorizontal="12dp"
    android:paddingVertical="24dp">

    <ImageView
      android:id="@+id/question_icon"
      style="@style/HeadingIcon" />

    <TextView
      android:id="@+id/question"
      style="@style/Heading"
      android:textStyle="bold" />

    <LinearLayout
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:layout_marginTop="4dp"
      android:orientation="horizontal">

      <ImageButton
        android:id="@+id/cancel"
        style="@style/RoundButton"
        android:contentDescription="@string/cancel"
        android:tint="@color/text" />

      <ImageButton
        android:id="@+id/confirm"
        style="@style/RoundButton"
        android:layout_marginStart="12dp"
        android:backgroundTint="@color/primary"
        android:contentDescription="@string/confirm"
        android:tint="@color/on_primary" />
    </LinearLayout>
  </LinearLayout>
</ScrollView>
