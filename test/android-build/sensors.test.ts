import { getElement, getElementNames, getPermissions, readAppManifest, readModuleManifest } from './manifest';
import { prebuildAndroid } from './prebuild';

describe('companion-sensors', () => {
  test('declares only the permission of the step counter', async () => {
    const manifest = await readModuleManifest('companion-sensors');

    expect(getPermissions(manifest)).toEqual(['android.permission.ACTIVITY_RECOGNITION']);
  });

  test('does not require a step counter', async () => {
    const manifest = await readModuleManifest('companion-sensors');

    const feature = getElement(manifest, 'uses-feature', 'android.hardware.sensor.stepcounter');
    expect(feature.attributes['android:required']).toBe('false');
  });

  test('declares a next-alarm receiver that is private and disabled at first', async () => {
    const manifest = await readModuleManifest('companion-sensors');

    const receiver = getElement(manifest, 'receiver', 'app.hearth.companion.sensors.NextAlarmReceiver');
    expect(receiver.attributes).toMatchObject({ 'android:exported': 'false', 'android:enabled': 'false' });
    expect(getElementNames(receiver, 'action')).toEqual(['android.app.action.NEXT_ALARM_CLOCK_CHANGED']);
  });
});

test('the app declares precise and background location', async () => {
  expect(getPermissions(await readAppManifest(prebuildAndroid()))).toEqual(
    expect.arrayContaining([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_BACKGROUND_LOCATION',
    ]),
  );
});
