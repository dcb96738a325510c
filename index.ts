import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createAndroidPlatform } from './src/android/create-android-platform';
import { ANDROID_VIEWS } from './src/android/views';
import { AppRoot } from './src/app-root';
import { createRuntime } from './src/runtime/create-runtime';

// This file also runs when a widget, a tag, a geofence or the push service starts the process without an Activity.
// The adapters register their headless tasks when they are created.
export const runtime = createRuntime(createAndroidPlatform());

const dependencies = { runtime, views: ANDROID_VIEWS };
registerRootComponent(() => createElement(AppRoot, { dependencies }));
