<resources>
  <string name="app_name">Home Companion</string>
  <string name="favourites">Favourites</string>
  <string name="confirm">Confirm</string>
  <string name="cancel">Cancel</string>
  <string name="retry">Retry</string>
  <string name="open_app">Open</string>
  <string name="dismiss">OK</string>
  <string name="sending">Sending…</string>
  <string name="last_known">Last known: %1$s</string>
  <string name="no_answer">Your phone didn\'t answer.</string>
  <string name="status_loading">Asking your phone…</string>
  <string name="status_empty">No favourites yet. Choose some in the app on your phone.</string>
  <string name="status_offline">Your hub is offline.</string>
  <string name="status_signed_out">Sign in to your hub on your phone.</string>
  <string name="status_disabled">On your phone, switch on the watch in Settings, under Car, watch &amp; TV.</string>
  <string name="status_phone_unreachable">Can\'t reach your phone. Keep it nearby, with Bluetooth on.</string>
  <string name="status_version_mismatch">Update the app on your phone and on your watch.</string>
  <string name="allow_steps">Allow steps</string>
  <string name="allow_heart_rate">Allow heart rate</string>
  <string name="allow_hint">To share with your hub</string>
  <string name="complication_label">Favourite\'s state</string>
  <string name="complication_choose">Choose a favourite</string>
  <string name="complication_unknown">--</string>
  <string name="complication_preview_label">Garage</string>
  <string name="complication_preview_state">Closed</string>
</resources>
