import path from 'node:path';
import { PROJECT_ROOT } from './expo-cli';
import {
  findElements,
  getElement,
  getElementNames,
  getPermissions,
  readAppManifest,
  readModuleManifest,
  readXmlFile,
} from './manifest';
import { prebuildAndroid } from './prebuild';

test('the app can be chosen as the assistant', async () => {
  const activity = getElement(await readModuleManifest('companion-assist'), 'activity');

  expect(activity.attributes['android:exported']).toBe('true');
  expect(getElementNames(activity, 'action')).toEqual(['android.intent.action.ASSIST']);
  expect(getElementNames(activity, 'category')).toEqual(['android.intent.category.DEFAULT']);
});

test('the launcher Activity declares App Actions that open Assist with the spoken text', async () => {
  const mainActivity = getElement(await readAppManifest(prebuildAndroid()), 'activity', '.MainActivity');
  const resource = getElement(mainActivity, 'meta-data', 'android.app.shortcuts').attributes['android:resource'];

  const shortcuts = await readXmlFile(
    path.join(PROJECT_ROOT, 'modules/companion-assist/android/src/main/res', `${resource.slice(1)}.xml`),
  );

  const urls = findElements(shortcuts, 'url-template').map(({ attributes }) => attributes['android:value']);
  expect(urls).toEqual(['hearth://assist{?text}', 'hearth://assist{?text}']);
});

test('the app may record audio', async () => {
  expect(getPermissions(await readAppManifest(prebuildAndroid()))).toContain('android.permission.RECORD_AUDIO');
});
