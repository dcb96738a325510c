import { findElements, getElement, getElementNames, readAppManifest, type XmlElement } from './manifest';
import { prebuildAndroid } from './prebuild';

const BANNER_PATH = 'app/src/main/res/drawable-xxxhdpi/tv_banner.png';

function getLauncherCategories(manifest: XmlElement): string[] {
  return findElements(getElement(manifest, 'activity', '.MainActivity'), 'intent-filter')
    .filter((filter) => getElementNames(filter, 'action').includes('android.intent.action.MAIN'))
    .flatMap((filter) => getElementNames(filter, 'category'));
}

test('the app is in the launchers of phones and TVs', async () => {
  const manifest = await readAppManifest(prebuildAndroid());

  expect(getLauncherCategories(manifest)).toEqual([
    'android.intent.category.LAUNCHER',
    'android.intent.category.LEANBACK_LAUNCHER',
  ]);
});

test('the app has a banner', async () => {
  const project = prebuildAndroid();

  const application = getElement(await readAppManifest(project), 'application');

  expect(application.attributes['android:banner']).toBe('@drawable/tv_banner');
  expect(project.hasFile(BANNER_PATH)).toBe(true);
});

test.each([
  'android.software.leanback',
  'android.hardware.camera',
  'android.hardware.faketouch',
  'android.hardware.location',
  'android.hardware.location.gps',
  'android.hardware.location.network',
  'android.hardware.microphone',
  'android.hardware.nfc',
  'android.hardware.touchscreen',
  'android.hardware.wifi',
])('%s is not required', async (name) => {
  const feature = getElement(await readAppManifest(prebuildAndroid()), 'uses-feature', name);

  expect(feature.attributes['android:required']).toBe('false');
});

test('COMPANION_TV=0 leaves out the launcher entry, the leanback feature and the banner', async () => {
  const project = prebuildAndroid({ COMPANION_TV: '0' });

  const manifest = await readAppManifest(project);

  expect(getLauncherCategories(manifest)).toEqual(['android.intent.category.LAUNCHER']);
  expect(getElementNames(manifest, 'uses-feature')).not.toContain('android.software.leanback');
  expect(getElement(manifest, 'application').attributes['android:banner']).toBeUndefined();
  expect(project.hasFile(BANNER_PATH)).toBe(false);
});
