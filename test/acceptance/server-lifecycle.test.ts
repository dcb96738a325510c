import { FAKE_POSITIONS } from '../../dev/fake-platform/location';
import {
  enableAlerts,
  findInTray,
  getInboxMessages,
  getSettings,
  getTrayMessages,
  LEAK_ALERT,
  sendAlert,
  waitUntilListening,
} from '../support/alerts';
import { putBinding } from '../support/binding-fixtures';
import type { HubRole } from '../support/hub-login';
import { signInAs } from '../support/sign-in';
import { startTestHub, type TestHub } from '../support/test-hub';
import { startPhone, type TestPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const BATTERY_ID = 'sensor.pixel_9_battery_level';
const TRACKER_ID = 'device_tracker.pixel_9';
const HOUR_MS = 3_600_000;

async function expectHubState(hub: TestHub, entityId: string, state: string): Promise<void> {
  await waitUntil(async () => expect((await hub.getState(entityId)).state).toBe(state));
}

/** A phone away from home that shares its battery and location, shows an alert, and has a binding of each kind. */
async function startWithEveryFeature(role: HubRole) {
  const hub = await startTestHub();
  const phone = await startPhone(hub, role);
  const { runtime, platform, serverId } = phone;
  await platform.location.moveTo(FAKE_POSITIONS.away);
  await runtime.sensors.setEnabled(serverId, 'battery_level', true);
  await runtime.location.setMode(serverId, 'background');
  await enableAlerts(phone);
  await sendAlert(hub, LEAK_ALERT);
  const widget = putBinding(runtime, 'actionWidget', hub.entityIds.switch);
  const qsTile = putBinding(runtime, 'qsTile', hub.entityIds.switch, { slot: 0 });
  const tag = putBinding(runtime, 'nfcTag', hub.entityIds.switch);
  runtime.favourites.add(serverId, hub.entityIds.light);

  await expectHubState(hub, BATTERY_ID, '82');
  await expectHubState(hub, TRACKER_ID, 'not_home');
  await waitUntil(() => expect(platform.widgets.findItem(qsTile.id)).toMatchObject({ status: 'ready' }));
  const notification = await findInTray(phone, LEAK_ALERT.message);
  return { hub, phone, platform, serverId, widget, qsTile, tag, notification };
}

function getBackgroundWork({ platform: { location, sensors, notifications } }: TestPhone) {
  return {
    geofences: location.geofences,
    sensorSources: sensors.watchedSources,
    hasLocationUpdates: location.areUpdatesEnabled,
    hasPeriodicTask: location.periodicTask.isEnabled || sensors.periodicTask.isEnabled,
    hasPushService: notifications.pushService.isRunning.get(),
  };
}

const NO_BACKGROUND_WORK = {
  geofences: [],
  sensorSources: [],
  hasLocationUpdates: false,
  hasPeriodicTask: false,
  hasPushService: false,
};

describe('signing out', () => {
  test('stops all background work', async () => {
    const { phone, serverId } = await startWithEveryFeature('member');

    await phone.runtime.servers.signOut(serverId);

    await waitUntil(() => expect(getBackgroundWork(phone)).toEqual(NO_BACKGROUND_WORK));
  });

  test('leaves a headless process that sends nothing for any sensor, move, tap, scan or alert action', async () => {
    const { phone, platform, serverId, widget, qsTile, tag, notification } = await startWithEveryFeature('member');
    await phone.runtime.servers.signOut(serverId);
    phone.closeApp();
    platform.transport.records.length = 0;

    phone.startProcess({ isForeground: false });
    platform.sensors.update({ batteryLevel: 10 });
    await phone.runtime.sensors.sendAll(serverId);
    await platform.location.moveTo(FAKE_POSITIONS.work);
    await phone.runtime.location.sendCurrent(serverId);
    await platform.widgets.tap('widget', widget.id);
    await platform.widgets.tap('qsTile', qsTile.id);
    await platform.widgets.requestRefresh();
    await platform.nfc.scan(tag.id);
    await platform.notifications.tray.pressAction(notification, 'Close valve');
    platform.scheduler.advance(HOUR_MS);
    await platform.widgets.requestRefresh();

    expect(platform.transport.records).toEqual([]);
    expect(platform.widgets.findItem(widget.id)).toMatchObject({ status: 'stale' });
  });
});

describe('the same user who signs in again', () => {
  test('shares the current battery level', async () => {
    const { hub, phone, platform, serverId } = await startWithEveryFeature('member');
    await phone.runtime.servers.signOut(serverId);
    platform.sensors.update({ batteryLevel: 40 });

    await signInAs(phone, hub.credentials.member);

    await expectHubState(hub, BATTERY_ID, '40');
  });

  test('keeps the inbox and receives alerts', async () => {
    const { hub, phone, serverId } = await startWithEveryFeature('member');
    await phone.runtime.servers.signOut(serverId);

    await signInAs(phone, hub.credentials.member);
    await waitUntilListening(phone);
    await sendAlert(hub, { message: 'Doorbell' });

    await waitUntil(() => expect(getInboxMessages(phone)).toEqual(['Doorbell', LEAK_ALERT.message]));
  });
});

describe('another user who signs in', () => {
  async function switchUser() {
    const context = await startWithEveryFeature('admin');
    const { hub, phone, serverId } = context;
    phone.runtime.notifications.getController(serverId).updateSettings({ loadsExternalImages: true });
    await phone.runtime.servers.signOut(serverId);
    await signInAs(phone, hub.credentials.member);
    return context;
  }

  test('does not inherit location sharing', async () => {
    const { phone } = await switchUser();

    expect(phone.runtime.location.settings.get()).toEqual([]);
    await waitUntil(() => expect(getBackgroundWork(phone)).toMatchObject({ geofences: [], hasLocationUpdates: false }));
  });

  test('does not inherit shared sensors, which become unavailable at the hub', async () => {
    const { hub, phone } = await switchUser();

    expect(phone.runtime.sensors.settings.get()).toMatchObject([{ key: 'battery_level', isEnabled: false }]);
    await expectHubState(hub, BATTERY_ID, 'unavailable');
  });

  test('does not inherit the inbox, the tray or the opt-in for external images', async () => {
    const { phone } = await switchUser();

    expect(getInboxMessages(phone)).toEqual([]);
    expect(getSettings(phone).loadsExternalImages).toBe(false);
    await waitUntil(() => expect(getTrayMessages(phone)).toEqual([]));
  });

  test('receives alerts through the new registration', async () => {
    const { hub, phone } = await switchUser();
    await waitUntilListening(phone);

    await sendAlert(hub, { message: 'Doorbell' });

    await waitUntil(() => expect(getInboxMessages(phone)).toEqual(['Doorbell']));
    expect(await hub.getFailedLoginCount()).toBe(0);
  });
});

test('a renewed registration receives sensors and location, and delivers alerts', async () => {
  const { hub, phone, serverId } = await startWithEveryFeature('member');
  const { hassDeviceId } = phone.connection.access.getServer();
  const devices = await hub.sendCommand<{ id: string; config_entry_id: string }[]>({
    type: 'config/device_registry/list',
  });
  const configEntryId = devices.find(({ id }) => id === hassDeviceId)?.config_entry_id;
  await hub.sendRequest('DELETE', `/api/config/config_entries/entry/${configEntryId}`);

  await phone.runtime.servers.renewRegistration(serverId);

  await expectHubState(hub, BATTERY_ID, '82');
  await expectHubState(hub, TRACKER_ID, 'not_home');
  await waitUntilListening(phone);
  await sendAlert(hub, { message: 'Doorbell' });
  await findInTray(phone, 'Doorbell');
});

describe.each(['admin', 'member'] as const)('deleting the server as %s', (role) => {
  test('leaves no background work, tray entry, widget item, shortcut or stored row', async () => {
    const { phone, platform, serverId } = await startWithEveryFeature(role);

    await phone.runtime.servers.deleteServer(serverId);

    await waitUntil(() => {
      expect(getBackgroundWork(phone)).toEqual(NO_BACKGROUND_WORK);
      expect(getTrayMessages(phone)).toEqual([]);
      expect(Object.values(platform.widgets.snapshot.get() ?? {}).flat()).toEqual([]);
      expect(platform.widgets.shortcuts.get()).toEqual([]);
    });
    const rows = [...platform.store.keys()].map((key) => `${key}=${platform.store.get(key)}`);
    expect(rows.filter((row) => row.includes(serverId))).toEqual([]);
  });

  test("removes the phone's notify service from the hub", async () => {
    const { hub, phone, serverId } = await startWithEveryFeature(role);

    await phone.runtime.servers.deleteServer(serverId);

    await waitUntil(() => expect(sendAlert(hub, LEAK_ALERT)).rejects.toMatchObject({ code: 'not_found' }));
    expect(await hub.getFailedLoginCount()).toBe(0);
  });
});

test("a member's deletion makes the shared battery level unavailable", async () => {
  const { hub, phone, serverId } = await startWithEveryFeature('member');

  await phone.runtime.servers.deleteServer(serverId);

  await expectHubState(hub, BATTERY_ID, 'unavailable');
});

test('with a full disk, a location event and the sensor task log their failure and resolve', async () => {
  const { phone, platform } = await startWithEveryFeature('member');
  platform.databases.isDiskFull = true;
  platform.sensors.deviceState.set({ ...platform.sensors.deviceState.get(), batteryLevel: 10 });

  await platform.location.moveTo(FAKE_POSITIONS.work);
  await platform.sensors.periodicTask.run();

  const log = phone.runtime.log.entries
    .get()
    .map(({ message }) => message)
    .join('\n');
  expect(log).toContain('The location event fixes failed with storageWriteFailed');
  expect(log).toContain('Reading sensors failed with storageWriteFailed');
});

test('with a full disk, a headless process runs a widget, and sends sensors once there is space', async () => {
  const { hub, phone, platform, widget } = await startWithEveryFeature('member');
  phone.closeApp();
  platform.databases.isDiskFull = true;
  phone.startProcess({ isForeground: false });

  platform.sensors.update({ batteryLevel: 10 });
  await platform.widgets.tap('widget', widget.id);
  await waitUntilListening(phone);
  platform.databases.isDiskFull = false;
  await platform.sensors.periodicTask.run();

  await expectHubState(hub, hub.entityIds.switch, 'on');
  await expectHubState(hub, BATTERY_ID, '10');
});
