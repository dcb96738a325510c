<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-feature android:name="android.hardware.type.watch" />

  <!-- There is no INTERNET permission: the watch talks to the phone only. -->
  <uses-permission android:name="android.permission.ACTIVITY_RECOGNITION" />
  <uses-permission
    android:name="android.permission.BODY_SENSORS"
    android:maxSdkVersion="35" />
  <uses-permission
    android:name="android.permission.BODY_SENSORS_BACKGROUND"
    android:maxSdkVersion="35" />
  <uses-permission android:name="android.permission.health.READ_HEART_RATE" />
  <uses-permission android:name="android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND" />

  <application
    android:allowBackup="false"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:supportsRtl="true"
    android:theme="@android:style/Theme.DeviceDefault">
    <uses-library
      android:name="com.google.android.wearable"
      android:required="true" />
    <meta-data
      android:name="com.google.android.wearable.standalone"
      android:value="false" />

    <activity
      android:name=".FavouritesActivity"
      android:exported="true"
      android:launchMode="singleTask">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
    </activity>

    <activity
      android:name=".ComplicationSetupActivity"
      android:exported="true">
      <intent-filter>
        <action android:name="app.hearth.companion.wear.SET_UP_COMPLICATION" />
        <category android:name="android.support.wearable.complications.category.PROVIDER_CONFIG" />
        <category android:name="android.intent.category.DEFAULT" />
      </intent-filter>
    </activity>

    <service
      android:name=".FavouritesTileService"
      android:exported="true"
      android:icon="@drawable/ic_home"
      android:label="@string/favourites"
      android:permission="com.google.android.wearable.permission.BIND_TILE_PROVIDER">
      <intent-filter>
        <action android:name="androidx.wear.tiles.action.BIND_TILE_PROVIDER" />
      </intent-filter>
      <meta-data
        android:name="androidx.wear.tiles.PREVIEW"
        android:resource="@drawable/watch_tile_preview" />
    </service>

    <service
      android:name=".StateComplicationService"
      android:exported="true"
      android:icon="@drawable/ic_home"
      android:label="@string/complication_label"
      android:permission="com.google.android.wearable.permission.BIND_COMPLICATION_PROVIDER">
      <intent-filter>
        <action android:name="android.support.wearable.complications.ACTION_COMPLICATION_UPDATE_REQUEST" />
      </intent-filter>
      <meta-data
        android:name="android.support.wearable.complications.SUPPORTED_TYPES"
        android:value="SHORT_TEXT,LONG_TEXT" />
      <meta-data
        android:name="android.support.wearable.complications.UPDATE_PERIOD_SECONDS"
        android:value="900" />
      <meta-data
        android:name="android.support.wearable.complications.PROVIDER_CONFIG_ACTION"
        android:value="app.hearth.companion.wear.SET_UP_COMPLICATION" />
    </service>

    <service
      android:name=".PhoneListenerService"
      android:exported="true">
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.MESSAGE_RECEIVED" />
        <data
          android:host="*"
          android:path="/companion"
          android:scheme="wear" />
      </intent-filter>
    </service>

    <service
      android:name=".HealthListenerService"
      android:exported="true"
      android:permission="com.google.android.wearable.healthservices.permission.PASSIVE_DATA_BINDING" />
  </application>
</manifest>
