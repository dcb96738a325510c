import { findElements, getElement, getElementNames, getPermissions, readModuleManifest } from './manifest';

const PACKAGE = 'app.hearth.companion.push';

test('declares the permissions of the service, its start at boot and the battery exemption', async () => {
  expect(getPermissions(await readModuleManifest('companion-push'))).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_REMOTE_MESSAGING',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  ]);
});

test('the service has only the type remoteMessaging, and outlives the task', async () => {
  const service = getElement(await readModuleManifest('companion-push'), 'service', `${PACKAGE}.PushService`);

  expect(service.attributes).toMatchObject({
    'android:foregroundServiceType': 'remoteMessaging',
    'android:stopWithTask': 'false',
  });
});

test('the receiver starts the service at boot and after an update', async () => {
  const receiver = getElement(await readModuleManifest('companion-push'), 'receiver', `${PACKAGE}.PushStartReceiver`);

  expect(getElementNames(receiver, 'action')).toEqual([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
  ]);
});

test('no component is exported', async () => {
  const manifest = await readModuleManifest('companion-push');

  const components = ['service', 'receiver', 'activity', 'provider'].flatMap((tag) => findElements(manifest, tag));

  expect(components.map(({ attributes }) => attributes['android:exported'])).toEqual(['false', 'false']);
});
