<resources>
  <!-- The crown scrolls the view that has focus. -->
  <style name="Page">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">match_parent</item>
    <item name="android:defaultFocusHighlightEnabled">false</item>
    <item name="android:fillViewport">true</item>
    <item name="android:focusable">true</item>
    <item name="android:focusableInTouchMode">true</item>
  </style>

  <style name="HeadingIcon">
    <item name="android:layout_width">24dp</item>
    <item name="android:layout_height">24dp</item>
    <item name="android:layout_marginBottom">4dp</item>
    <item name="android:importantForAccessibility">no</item>
    <item name="android:tint">@color/primary</item>
  </style>

  <style name="Heading">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:accessibilityLiveRegion">polite</item>
    <item name="android:gravity">center</item>
    <item name="android:paddingStart">12dp</item>
    <item name="android:paddingEnd">12dp</item>
    <item name="android:paddingBottom">6dp</item>
    <item name="android:textColor">@color/text</item>
    <item name="android:textSize">15sp</item>
  </style>

  <style name="RoundButton">
    <item name="android:layout_width">56dp</item>
    <item name="android:layout_height">56dp</item>
    <item name="android:background">@drawable/row_background</item>
    <item name="android:foreground">@drawable/row_ripple</item>
    <item name="android:padding">15dp</item>
    <item name="android:scaleType">fitCenter</item>
  </style>
</resources>
