import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './expo-cli';
import {
  findElements,
  getElement,
  getElementNames,
  readAppManifest,
  readModuleManifest,
  readXmlFile,
} from './manifest';
import { prebuildAndroid } from './prebuild';

const PACKAGE = 'app.hearth.companion.widgets';
const SOURCE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/companion-widgets/android/src/main');

function readSources(pattern: string): string {
  return globSync(pattern, { cwd: SOURCE_DIRECTORY })
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
}

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(([, capture = '']) => capture))];
}

describe('companion-widgets', () => {
  test('exports nothing without a permission except the configuration Activity, and has no provider', async () => {
    const [application] = findElements(await readModuleManifest('companion-widgets'), 'application');

    const openComponents = application?.children.filter(
      ({ tag, attributes }) =>
        tag === 'provider' || (attributes['android:exported'] !== 'false' && !attributes['android:permission']),
    );

    expect(openComponents?.map(({ attributes }) => attributes['android:name'])).toEqual([
      `${PACKAGE}.WidgetConfigurationActivity`,
    ]);
  });

  test('declares ten tile services that only the system can bind', async () => {
    const services = findElements(await readModuleManifest('companion-widgets'), 'service');

    expect(
      services.map((service) => [
        service.attributes['android:name'],
        service.attributes['android:permission'],
        ...getElementNames(service, 'action'),
      ]),
    ).toEqual(
      Array.from({ length: 10 }, (_, slot) => [
        `${PACKAGE}.QsTileService${slot}`,
        'android.permission.BIND_QUICK_SETTINGS_TILE',
        'android.service.quicksettings.action.QS_TILE',
      ]),
    );
  });

  test('has a Kotlin class for each component', async () => {
    const manifest = await readModuleManifest('companion-widgets');

    const classNames = findCaptures(readSources('java/**/*.kt'), /^class (\w+)/gm).map((name) => `${PACKAGE}.${name}`);

    expect(classNames).toEqual(
      expect.arrayContaining(['activity', 'receiver', 'service'].flatMap((tag) => getElementNames(manifest, tag))),
    );
  });

  test.each(['action', 'sensor'])('lets the launcher configure the %s widget', async (name) => {
    const { attributes } = await readXmlFile(path.join(SOURCE_DIRECTORY, `res/xml/companion_${name}_widget.xml`));

    expect(attributes).toMatchObject({
      'android:configure': `${PACKAGE}.WidgetConfigurationActivity`,
      'android:widgetFeatures': 'reconfigurable',
    });
  });

  test.each(['action', 'sensor', 'favourites'])('shows no sample state while the %s widget loads', async (name) => {
    const { attributes } = await readXmlFile(path.join(SOURCE_DIRECTORY, `res/xml/companion_${name}_widget.xml`));

    const layout = readSources(`res/${attributes['android:initialLayout']?.slice(1)}.xml`);

    expect(findCaptures(layout, /@string\/(\w+)/g)).toEqual(['companion_widget_loading']);
  });

  test('lets the launcher resize the favourites widget', async () => {
    const { attributes } = await readXmlFile(path.join(SOURCE_DIRECTORY, 'res/xml/companion_favourites_widget.xml'));

    expect(attributes['android:resizeMode']).toBe('horizontal|vertical');
  });

  test('uses only views that RemoteViews can inflate', () => {
    const tags = findCaptures(readSources('res/layout/companion_widget_*.xml'), /<(\w+)/g);

    expect(tags.sort()).toEqual(['FrameLayout', 'ImageView', 'LinearLayout', 'ProgressBar', 'TextView', 'include']);
  });

  test('creates immutable PendingIntents only', () => {
    expect(findCaptures(readSources('java/**/*.kt'), /PendingIntent\.(FLAG_\w*MUTABLE)/g)).toEqual(['FLAG_IMMUTABLE']);
  });

  test('defines every resource that it refers to', () => {
    const xml = readSources('**/*.xml');
    const fileNames = globSync('res/**/*.xml', { cwd: SOURCE_DIRECTORY }).map((file) => path.basename(file, '.xml'));
    const definedNames = [...fileNames, ...findCaptures(xml, /(?: name="|@\+id\/)([\w.]+)/g)];

    const usedNames = [
      ...findCaptures(readSources('java/**/*.kt'), /(?<!android\.)\bR\.\w+\.(\w+)/g),
      ...findCaptures(xml, /@[a-z]+\/([\w.]+)/g),
    ];

    expect(usedNames).toContain('companion_widget_grid');
    expect(usedNames.filter((name) => !definedNames.includes(name))).toEqual([]);
  });
});

describe('companion-nfc', () => {
  test('receives tags in an Activity that only the NFC service can start', async () => {
    const activity = getElement(await readModuleManifest('companion-nfc'), 'activity');

    expect(activity.attributes['android:permission']).toBe('android.permission.DISPATCH_NFC_MESSAGE');
    expect(getElementNames(activity, 'action')).toEqual(['android.nfc.action.NDEF_DISCOVERED']);
    expect(getElement(activity, 'data').attributes).toEqual({ 'android:scheme': 'hearth', 'android:host': 'tag' });
  });

  test('leaves MainActivity without a tag filter or the permission', async () => {
    const activity = getElement(await readAppManifest(prebuildAndroid()), 'activity', '.MainActivity');

    expect(getElementNames(activity, 'action').filter((name) => name.includes('nfc'))).toEqual([]);
    expect(activity.attributes['android:permission']).toBeUndefined();
  });

  test('does not require NFC hardware', async () => {
    const feature = getElement(await readModuleManifest('companion-nfc'), 'uses-feature', 'android.hardware.nfc');

    expect(feature.attributes['android:required']).toBe('false');
  });
});
