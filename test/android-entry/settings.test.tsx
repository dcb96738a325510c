import { settingsLibraries } from './mocks/settings-libraries';
import { getNativeModule } from './native-module-mock';
import { startAndroidEntry } from './start-android-entry';

const FILE = { name: 'backup.json', mimeType: 'application/json', text: '{}' };

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'not_available' }, 'cancelled'],
  [{ success: false, error: 'not_enrolled' }, 'unavailable'],
])('the authentication response %j is %s', async (response, result) => {
  settingsLibraries.authenticationResponse = response;

  expect(await startAndroidEntry().platform.settings.authenticate('Unlock')).toBe(result);
});

test('hides the Recents preview through the native module', async () => {
  await startAndroidEntry().platform.settings.setRecentsPreviewHidden(true);

  expect(getNativeModule('CompanionPrivacy').getCalls('setRecentsPreviewHidden')).toEqual([[true]]);
});

test('releases the keep-awake tag that it took', async () => {
  const { settings } = startAndroidEntry().platform;
  await settings.setKeepScreenOn(true);
  expect([...settingsLibraries.keepAwakeTags]).toEqual(['keepScreenOn']);

  await settings.setKeepScreenOn(false);

  expect([...settingsLibraries.keepAwakeTags]).toEqual([]);
});

test('reads a picked file', async () => {
  settingsLibraries.pickedUri = 'content://documents/1';
  settingsLibraries.files.set('content://documents/1', '{}');

  const file = await startAndroidEntry().platform.settings.pickFile();

  expect([file?.byteCount, await file?.readText()]).toEqual([2, '{}']);
});

test('saves a file to the picked directory', async () => {
  settingsLibraries.pickedUri = 'content://tree';

  await startAndroidEntry().platform.settings.saveFile(FILE);

  expect([...settingsLibraries.files]).toEqual([['content://tree/backup.json', '{}']]);
});

test('a cancelled directory picker is not an error', async () => {
  expect(await startAndroidEntry().platform.settings.saveFile(FILE)).toBe(false);
});

test('shares a file from the cache directory', async () => {
  await startAndroidEntry().platform.settings.shareFile(FILE);

  expect(settingsLibraries.sharedUris).toEqual(['file:///cache/backup.json']);
  expect(settingsLibraries.files.get('file:///cache/backup.json')).toBe('{}');
});
