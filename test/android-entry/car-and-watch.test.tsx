import { startTestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { startAndroidProcess } from './android-process';
import { enqueueCommand } from './mocks/companion-core';
import { androidSystem } from './mocks/react-native';
import { getNativeModule } from './native-module-mock';
import { addTestServer, startAndroidEntry } from './start-android-entry';

describe.each([
  ['car', 'CompanionCar'],
  ['watch', 'CompanionWatch'],
])('the %s adapter', (channel, moduleName) => {
  const getSentMessages = (): unknown[] =>
    getNativeModule(moduleName)
      .getCalls('sendMessage')
      .map(([json]) => JSON.parse(String(json)));

  test('sends nothing at process start', () => {
    startAndroidEntry();

    expect(getSentMessages()).toEqual([]);
  });

  test('runs a command that was enqueued before JavaScript started, and answers it', async () => {
    const hub = await startTestHub();
    androidSystem.grantedPermissions.add('android.permission.ACCESS_LOCAL_NETWORK');
    const runtime = startAndroidEntry();
    const serverId = await addTestServer(runtime, hub);
    runtime.favourites.add(serverId, hub.entityIds.light);
    await runtime.watch.setEnabled(true);
    const bindingId = runtime.favourites.list.get()[0]?.id;
    runtime.stop();
    const command = {
      version: 1,
      type: 'run',
      requestId: 'a',
      createdAtMs: Date.now(),
      bindingId,
      alwaysConfirms: false,
    };

    enqueueCommand(channel, JSON.stringify(command));
    startAndroidEntry();

    await waitUntil(() =>
      expect(getSentMessages()).toContainEqual(expect.objectContaining({ requestId: 'a', outcome: 'done' })),
    );
    expect((await hub.getState(hub.entityIds.light)).state).toBe('on');
  });
});

test('the adapters return the connection status of their modules', async () => {
  const nodes = [{ name: 'Pixel Watch', isNearby: true, hasApp: true }];
  getNativeModule('CompanionCar').setReturnValue('readIsConnected', true);
  getNativeModule('CompanionWatch').setReturnValue('readNodes', nodes);

  const { car, watch } = startAndroidEntry().platform;

  expect([await car.readIsConnected(), await watch.readNodes()]).toEqual([true, nodes]);
});

test('the adapters work in a build without their modules', async () => {
  startAndroidProcess();
  const expo = require('expo');
  jest.spyOn(expo, 'requireOptionalNativeModule').mockReturnValue(null);

  const car = require('../../src/android/car').createAndroidCarPlatform();
  const watch = require('../../src/android/watch').createAndroidWatchPlatform();
  car.sendMessage('{}');
  watch.sendMessage('{}');

  expect([car.isIncluded, watch.isIncluded]).toEqual([false, false]);
  expect([await car.readIsConnected(), await watch.readNodes()]).toEqual([false, null]);
});
