import { createFakePlatform } from '../../dev/fake-platform';
import { createNodeTransport } from '../../dev/fake-platform/node-transport';
import { FakeScheduler } from '../../dev/fake-platform/scheduler';
import { serverSchema } from '../../src/connection/server';
import { createNotificationService } from '../../src/features/notifications/service';
import { createCore } from '../../src/runtime/core';
import { addCleanup } from './cleanup';
import { FakePushChannel } from './fake-push-channel';

/** It has no URL, so nothing is sent to a network. */
const SERVER = serverSchema.parse({
  ...{ id: 'home', name: 'Home', position: 0, homeSsids: [], clientId: 'client', hubVersion: '2027.1.0' },
  ...{ internalUrl: null, externalUrl: null, cloudUrl: null, isCloudEnabled: false },
  ...{ authState: 'signedIn', userId: 'anna', userName: 'Anna', userIsAdmin: true },
  ...{ deviceId: 'phone', deviceName: 'Phone', hassDeviceId: null, registrationId: 'first' },
});

/** The notification service alone, with alerts on for one server whose channel the test feeds. */
export async function startAlertService() {
  const transport = createNodeTransport(globalThis.nodeFetch);
  const platform = createFakePlatform({ transport, scheduler: new FakeScheduler('manual') });
  const core = createCore(platform);
  addCleanup(core.cleanups.run);
  const channel = new FakePushChannel();
  const sensors = { sendAll: jest.fn(async () => undefined) };
  const location = { sendCurrent: jest.fn(async () => undefined) };
  const service = createNotificationService(core, { sensors, location }, () => channel);
  core.serverRecords.put(SERVER);
  await service.getController(SERVER.id).enable();

  const { tray } = platform.notifications;
  return {
    ...{ platform, core, channel, sensors, location, service, tray, inbox: service.inbox },
    /** A time in the recent past, for a backlog. */
    earlierSeconds: Math.floor(platform.scheduler.getTimeMs() / 1000) - 10_000,
    getInboxMessages: () => service.inbox.getNewestFirst().map(({ message }) => message),
    getTrayMessages: () => tray.notifications.get().map(({ message }) => message),
  };
}
