import { readdirSync } from 'node:fs';
import path from 'node:path';

import {
  findElements,
  getBlockedPermissions,
  getElement,
  getElementNames,
  getPermissions,
  readAppManifest,
  readXmlFile,
  type XmlElement,
} from './manifest';
import { prebuildAndroid, type AndroidProject } from './prebuild';

let project: AndroidProject;
let manifest: XmlElement;

beforeAll(async () => {
  project = prebuildAndroid();
  manifest = await readAppManifest(project);
});

/** Reads the XML resource that an attribute of `<application>` refers to. */
function readApplicationResource(attributeName: string): Promise<XmlElement> {
  const reference = getElement(manifest, 'application').attributes[attributeName] ?? '';
  return readXmlFile(path.join(project.directory, 'app/src/main/res', `${reference.slice(1)}.xml`));
}

describe('identity', () => {
  test('uses its own application id', () => {
    expect(project.readFile('app/build.gradle')).toMatch(/applicationId ['"]app\.hearth\.companion['"]/);
  });

  test('is labelled Home Companion', () => {
    expect(project.readFile('app/src/main/res/values/strings.xml')).toContain('"app_name">Home Companion<');
  });

  test('opens MainActivity for the hearth scheme only', () => {
    const dataElements = findElements(getElement(manifest, 'activity', '.MainActivity'), 'data');

    expect(new Set(dataElements.flatMap(({ attributes }) => attributes['android:scheme'] ?? []))).toEqual(
      new Set(['hearth']),
    );
  });
});

describe('permissions', () => {
  test.each([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_LOCAL_NETWORK',
    'ACTIVITY_RECOGNITION',
    'INTERNET',
    'NFC',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
  ])('declares %s', (name) => {
    expect(getPermissions(manifest)).toContain(`android.permission.${name}`);
  });

  test.each(['READ_EXTERNAL_STORAGE', 'SCHEDULE_EXACT_ALARM', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'])(
    'blocks %s',
    (name) => {
      expect(getBlockedPermissions(manifest)).toContain(`android.permission.${name}`);
    },
  );

  test('omits the permission of a location foreground service, which the app never starts', () => {
    expect(getPermissions(manifest)).not.toContain('android.permission.FOREGROUND_SERVICE_LOCATION');
  });

  test('has no background audio service', () => {
    expect(getElementNames(manifest, 'service').filter((name) => name.startsWith('expo.modules.audio'))).toEqual([]);
  });
});

describe('backup', () => {
  test('is disabled', () => {
    expect(getElement(manifest, 'application').attributes['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', async (tag) => {
    const rules = await readApplicationResource('android:dataExtractionRules');

    const domains = findElements(getElement(rules, tag), 'exclude').map(({ attributes }) => attributes.domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

describe('network security', () => {
  let config: XmlElement;

  beforeAll(async () => {
    config = await readApplicationResource('android:networkSecurityConfig');
  });

  test('permits cleartext', () => {
    expect(getElement(config, 'base-config').attributes.cleartextTrafficPermitted).toBe('true');
  });

  test('trusts system and user certificate authorities', () => {
    expect(findElements(config, 'certificates').map(({ attributes }) => attributes.src)).toEqual(['system', 'user']);
  });

  test('disables Certificate Transparency', () => {
    expect(getElement(config, 'certificateTransparency').attributes.enabled).toBe('false');
  });
});

describe('library overrides', () => {
  test('replaces the headless app loader', () => {
    const { attributes } = getElement(manifest, 'meta-data', 'org.unimodules.core.AppLoader#react-native-headless');

    expect(attributes).toMatchObject({
      'android:value': 'app.hearth.companion.core.PersistentAppLoader',
      'tools:replace': 'android:value',
    });
  });

  test('does not export the notification receiver', () => {
    const { attributes } = getElement(manifest, 'activity', 'app.notifee.core.NotificationReceiverActivity');

    expect(attributes).toMatchObject({ 'android:exported': 'false', 'tools:replace': 'android:exported' });
  });

  test('overrides the compileSdk of notify-kit before the root plugins apply', () => {
    expect(project.readFile('build.gradle')).toMatch(/react-native-notify-kit.*compileSdk = .*expo-root-project/s);
  });
});

describe('build settings and resources', () => {
  test.each(['android.minSdkVersion=26', 'edgeToEdgeEnabled=true'])('sets the Gradle property %s', (property) => {
    expect(project.readFile('gradle.properties').split('\n')).toContain(property);
  });

  test('follows the system dark mode', () => {
    expect(project.readFile('app/src/main/res/values/strings.xml')).toMatch(/user_interface_style.*>automatic</);
  });

  test('embeds each font under its family name', () => {
    expect(readdirSync(path.join(project.directory, 'app/src/main/assets/fonts')).sort()).toEqual([
      'Figtree_400Regular.ttf',
      'Figtree_500Medium.ttf',
      'Figtree_600SemiBold.ttf',
      'Figtree_700Bold.ttf',
      'MaterialDesignIcons.ttf',
    ]);
  });

  test('has an adaptive icon with a monochrome layer', async () => {
    const icon = await readXmlFile(path.join(project.directory, 'app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'));

    expect(icon.children.map(({ tag }) => tag)).toEqual(['background', 'foreground', 'monochrome']);
  });

  test.each([
    'drawable-xxxhdpi/ic_notification.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('has the resource %s', (resourcePath) => {
    expect(project.hasFile(`app/src/main/res/${resourcePath}`)).toBe(true);
  });
});
