import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runCli } from './expo-cli';
import { getElement, getPermissions, readAppManifest, readModuleManifest, readXmlFile } from './manifest';
import { prebuildAndroid } from './prebuild';

interface GradleProject {
  name: string;
  sourceDir: string;
  /** The classes that implement Expo's `Package`. */
  packages?: string[];
}

function runAutolinking<Result>(command: string): Result {
  return JSON.parse(runCli(['expo-modules-autolinking', command, '--platform', 'android', '--json'], PROJECT_ROOT));
}

/** The Expo modules and React Native libraries that Gradle links into the app. */
function getLinkedProjects(): GradleProject[] {
  const { modules } = runAutolinking<{ modules: { projects?: GradleProject[] }[] }>('resolve');
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
  }>('react-native-config');

  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.entries(dependencies).flatMap(([name, { platforms }]) =>
      platforms.android ? [{ name, sourceDir: platforms.android.sourceDir }] : [],
    ),
  ];
}

const linkedProjects = getLinkedProjects();

describe('companion-core', () => {
  test('is linked under the Gradle project name that other modules depend on', () => {
    expect(linkedProjects.map(({ name }) => name)).toContain('companion-core');
  });

  test.each(['HttpClientPackage', 'LatestIntentPackage'])('registers the lifecycle listener of %s', (className) => {
    const project = linkedProjects.find(({ name }) => name === 'companion-core');

    expect(project?.packages).toContain(`app.hearth.companion.core.${className}`);
  });

  test('draws icons from a font that the app bundles', () => {
    const sourcePath = 'modules/companion-core/android/src/main/java/app/hearth/companion/core/IconFont.kt';

    const [assetPath] = /fonts\/.+\.ttf/.exec(readFileSync(path.join(PROJECT_ROOT, sourcePath), 'utf8')) ?? [];

    expect(prebuildAndroid().hasFile(`app/src/main/assets/${assetPath}`)).toBe(true);
  });

  test('declares the permissions of its network monitor and wake locks', async () => {
    expect(getPermissions(await readModuleManifest('companion-core'))).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('does not export the alarm receiver', async () => {
    const manifest = await readModuleManifest('companion-core');

    const receiver = getElement(manifest, 'receiver', 'app.hearth.companion.core.TimerAlarmReceiver');
    expect(receiver.attributes['android:exported']).toBe('false');
  });

  test('keeps the app loader that the manifest names from R8', async () => {
    const manifest = await readAppManifest(prebuildAndroid());
    const loader = getElement(manifest, 'meta-data', 'org.unimodules.core.AppLoader#react-native-headless');

    const rules = readFileSync(path.join(PROJECT_ROOT, 'modules/companion-core/android/proguard-rules.pro'), 'utf8');
    expect(rules).toContain(`-keep class ${loader.attributes['android:value']} `);
  });

  test('keeps the class names from which Expo derives error codes from R8', () => {
    const rules = readFileSync(path.join(PROJECT_ROOT, 'modules/companion-core/android/proguard-rules.pro'), 'utf8');

    expect(rules).toContain('-keepnames class * extends expo.modules.kotlin.exception.CodedException');
  });
});

test('links companion-assist, which has resources and an Activity but no Expo module', () => {
  expect(linkedProjects.map(({ name }) => name)).toContain('companion-assist');
});

test('neither the app nor a linked library declares a camera or Bluetooth permission', async () => {
  const manifestPaths = linkedProjects.map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'));
  const libraryManifests = await Promise.all(manifestPaths.filter(existsSync).map(readXmlFile));

  const permissions = [await readAppManifest(prebuildAndroid()), ...libraryManifests].flatMap(getPermissions);

  expect(permissions).toContain('android.permission.CHANGE_WIFI_MULTICAST_STATE');
  expect(permissions.filter((name) => /CAMERA|BLUETOOTH/.test(name))).toEqual([]);
});
