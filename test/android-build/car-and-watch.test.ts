import path from 'node:path';

import { PROJECT_ROOT, runCli } from './expo-cli';
import { getElement, getElementNames, getPermissions, readModuleManifest, readXmlFile } from './manifest';
import { type AndroidProject, prebuildAndroid } from './prebuild';

/** Runs autolinking with the exclusions that settings.gradle sets before it links, as Gradle does. */
function getLinkedSurfaces(project: AndroidProject): string[] {
  const [settingsBeforeLinking = ''] = project.readFile('settings.gradle').split('expoAutolinking.useExpoModules()');
  const exclusions = [...settingsBeforeLinking.matchAll(/^expoAutolinking\.exclude = .*\['(.+)'\]$/gm)];
  const options = exclusions.flatMap(([, name = '']) => ['--exclude', name]);
  const output = runCli(
    ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json', ...options],
    path.dirname(project.directory),
  );
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  return modules.map(({ packageName }) => packageName).filter((name) => /^companion-(car|watch|surfaces)$/.test(name));
}

function readWearManifest() {
  return readXmlFile(path.join(PROJECT_ROOT, 'wear/src/main/AndroidManifest.xml'));
}

test.each([
  [{}, ['companion-car', 'companion-watch'], true],
  [{ COMPANION_CAR: '0' }, ['companion-watch'], true],
  [{ COMPANION_WATCH: '0' }, ['companion-car'], false],
  [{ COMPANION_CAR: '0', COMPANION_WATCH: '0' }, [], false],
])('environment=%j links %j, with hasWearProject=%s', (environment, expectedModules, hasWearProject) => {
  const project = prebuildAndroid(environment);

  expect(getLinkedSurfaces(project).sort()).toEqual(expectedModules);
  expect(project.readFile('settings.gradle').includes("include ':wear'")).toBe(hasWearProject);
});

test('a setting that is neither 0 nor 1 fails the prebuild', () => {
  expect(() => prebuildAndroid({ COMPANION_CAR: 'no' })).toThrow('COMPANION_CAR must be 0 or 1');
});

test("the watch app has the phone's application id and its own version code", () => {
  const properties = prebuildAndroid().readFile('gradle.properties');

  expect(properties).toContain('companion.wear.applicationId=app.hearth.companion');
  expect(properties).toMatch(/^companion\.wear\.versionCode=1\d{6}$/m);
});

// With AGP's built-in Kotlin, the Kotlin plugin in wear/build.gradle fails and `java.srcDir` compiles no Kotlin.
test("the generated project does not use AGP's built-in Kotlin", () => {
  expect(prebuildAndroid().readFile('gradle.properties')).toMatch(/^android\.builtInKotlin=false$/m);
});

test('the keystore that signs the watch app is generated', () => {
  expect(prebuildAndroid().hasFile('app/debug.keystore')).toBe(true);
});

test('the car service is in the IOT category', async () => {
  const service = getElement(await readModuleManifest('companion-car'), 'service');

  expect(getElementNames(service, 'action')).toEqual(['androidx.car.app.CarAppService']);
  expect(getElementNames(service, 'category')).toEqual(['androidx.car.app.category.IOT']);
});

test('the watch app declares no internet permission', async () => {
  const permissions = getPermissions(await readWearManifest());

  expect(permissions).toContain('android.permission.health.READ_HEART_RATE');
  expect(permissions).not.toContain('android.permission.INTERNET');
});

test('the watch app leaves the bridging of notifications on', async () => {
  const names = getElementNames(await readWearManifest(), 'meta-data');

  expect(names).toContain('com.google.android.wearable.standalone');
  expect(names).not.toContain('com.google.android.wearable.notificationBridgeMode');
});

test.each([
  ['.FavouritesTileService', 'com.google.android.wearable.permission.BIND_TILE_PROVIDER'],
  ['.StateComplicationService', 'com.google.android.wearable.permission.BIND_COMPLICATION_PROVIDER'],
  ['.HealthListenerService', 'com.google.android.wearable.healthservices.permission.PASSIVE_DATA_BINDING'],
])('only the system can bind to %s', async (name, permission) => {
  expect(getElement(await readWearManifest(), 'service', name).attributes['android:permission']).toBe(permission);
});
