import type { FakeHub } from '../../../dev/fake-hub';
import { FAKE_NETWORKS } from '../../../dev/fake-platform/core';
import { startFakeHub, startPhone, type TestPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import { SensorReporter } from './service';

const WINDOW_MS = 15 * 60_000;

/** The states that `hub` received, in order, from registrations and updates. */
function getReceivedStates(hub: FakeHub): unknown[] {
  return hub.webhookCalls
    .filter(({ type }) => type === 'register_sensor' || type === 'update_sensor_states')
    .flatMap(({ data }) => data as { state: unknown } | { state: unknown }[])
    .map(({ state }) => state);
}

/** Resolves when the sensors are read and everything that is due was attempted. */
function runPeriodicTask(phone: TestPhone): Promise<void> {
  return phone.platform.sensors.periodicTask.run();
}

async function startSharing(key: string) {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  await phone.runtime.sensors.setEnabled(phone.serverId, key, true);
  await runPeriodicTask(phone);
  return { hub, phone, sensors: phone.platform.sensors };
}

describe('with every sensor off', () => {
  test('sends nothing, also when the hub asks', async () => {
    const hub = await startFakeHub();
    const phone = await startPhone(hub);

    await phone.runtime.sensors.sendAll(phone.serverId);

    expect(getReceivedStates(hub)).toEqual([]);
  });

  test('watches no source and schedules no task', async () => {
    const { sensors } = (await startPhone(await startFakeHub())).platform;

    expect([sensors.watchedSources, sensors.periodicTask.isEnabled]).toEqual([[], false]);
  });
});

describe('rate limits', () => {
  test('holds a change inside the 15-minute window', async () => {
    const { hub, phone, sensors } = await startSharing('ringer_mode');

    sensors.update({ ringerMode: 'silent' });
    phone.platform.scheduler.advance(WINDOW_MS - 60_000);
    await runPeriodicTask(phone);

    expect(getReceivedStates(hub)).toEqual(['normal']);
  });

  test('sends only the newest change when the window ends', async () => {
    const { hub, phone, sensors } = await startSharing('ringer_mode');
    sensors.update({ ringerMode: 'vibrate' });
    sensors.update({ ringerMode: 'silent' });
    await runPeriodicTask(phone);

    phone.platform.scheduler.advance(WINDOW_MS);

    await waitUntil(() => expect(getReceivedStates(hub)).toEqual(['normal', 'silent']));
  });

  test('does not repeat an unchanged value', async () => {
    const { hub, phone } = await startSharing('ringer_mode');

    phone.platform.scheduler.advance(WINDOW_MS);
    await runPeriodicTask(phone);

    expect(getReceivedStates(hub)).toEqual(['normal']);
  });

  test('sends a battery change of 5 % at once', async () => {
    const { hub, sensors } = await startSharing('battery_level');

    sensors.update({ batteryLevel: 77 });

    await waitUntil(() => expect(getReceivedStates(hub)).toEqual([82, 77]));
  });

  test('does not send a battery change of 4 %, even after the window', async () => {
    const { hub, phone, sensors } = await startSharing('battery_level');

    sensors.update({ batteryLevel: 78 });
    phone.platform.scheduler.advance(WINDOW_MS);
    await runPeriodicTask(phone);

    expect(getReceivedStates(hub)).toEqual([82]);
  });

  test('sendAll ignores the window', async () => {
    const { hub, phone, sensors } = await startSharing('ringer_mode');
    sensors.update({ ringerMode: 'silent' });

    await phone.runtime.sensors.sendAll(phone.serverId);

    expect(getReceivedStates(hub)).toEqual(['normal', 'silent']);
  });
});

describe('switching off', () => {
  test('stops watching and scheduling once the hub knows', async () => {
    const { phone, sensors } = await startSharing('battery_level');

    await phone.runtime.sensors.setEnabled(phone.serverId, 'battery_level', false);

    await waitUntil(() => expect([sensors.watchedSources, sensors.periodicTask.isEnabled]).toEqual([[], false]));
  });

  test('replaces a pending value with unavailable', async () => {
    const { hub, phone, sensors } = await startSharing('battery_level');
    phone.platform.network.set(FAKE_NETWORKS.none);
    sensors.update({ batteryLevel: 50 });
    await runPeriodicTask(phone);
    await phone.runtime.sensors.setEnabled(phone.serverId, 'battery_level', false);

    phone.platform.network.set(FAKE_NETWORKS.homeWifi);

    await waitUntil(() => expect(getReceivedStates(hub)).toEqual([82, 'unavailable']));
  });
});

test('a pending value survives a restart in which the sensor gives no reading', async () => {
  const { hub, phone, sensors } = await startSharing('steps');
  sensors.stepCount.set(5000);
  await runPeriodicTask(phone);
  phone.closeApp();
  sensors.stepCount.set(null);
  phone.platform.scheduler.advance(WINDOW_MS);

  phone.startProcess({ isForeground: false });

  await waitUntil(() => expect(getReceivedStates(hub)).toEqual([4210, 5000]));
});

test('retries with the app closed until the hub is back', async () => {
  const { hub, phone, sensors } = await startSharing('battery_level');
  phone.platform.isForeground.set(false);
  phone.platform.transport.routes.set(hub.url, 'refused');
  sensors.update({ batteryLevel: 50 });
  await runPeriodicTask(phone);
  phone.platform.transport.routes.clear();

  phone.platform.scheduler.advance(60_000);

  await waitUntil(() => expect(getReceivedStates(hub)).toEqual([82, 50]));
});

describe.each(['signedOut', 'authFailed'] as const)('while %s', (authState) => {
  test('sends nothing', async () => {
    const { hub, phone, sensors } = await startSharing('battery_level');
    phone.runtime.serverRecords.update(phone.serverId, { authState });

    sensors.update({ batteryLevel: 50 });
    await phone.runtime.sensors.sendAll(phone.serverId);

    expect(getReceivedStates(hub)).toEqual([82]);
  });

  test('discards the pending value', async () => {
    const { hub, phone, sensors } = await startSharing('steps');
    sensors.stepCount.set(5000);
    await runPeriodicTask(phone);
    phone.runtime.serverRecords.update(phone.serverId, { authState });
    await phone.runtime.sensors.sendAll(phone.serverId);
    sensors.stepCount.set(null);

    phone.runtime.serverRecords.update(phone.serverId, { authState: 'signedIn' });
    await phone.runtime.sensors.sendAll(phone.serverId);

    expect(getReceivedStates(hub)).toEqual([4210]);
  });
});

describe('registration', () => {
  const getRegistrationCount = (hub: FakeHub): number =>
    hub.webhookCalls.filter(({ type }) => type === 'register_sensor').length;

  test('is repeated for a new registrationId', async () => {
    const { hub, phone } = await startSharing('battery_level');

    phone.runtime.serverRecords.update(phone.serverId, { registrationId: 'renewed' });

    await waitUntil(() => expect(getRegistrationCount(hub)).toBe(2));
  });

  test('is repeated when the hub answers not_registered', async () => {
    const { hub, sensors } = await startSharing('battery_level');
    for (const registration of hub.registrations) registration.sensors.clear();

    sensors.update({ batteryLevel: 50 });

    await waitUntil(() => expect(getRegistrationCount(hub)).toBe(2));
  });
});

describe('permissions', () => {
  test('a sensor that needs none shows no prompt', async () => {
    const { phone } = await startSharing('battery_level');

    expect(phone.platform.permissions.promptedNames.filter((name) => name !== 'localNetwork')).toEqual([]);
  });

  test('a revoked permission switches its sensor off and marks it unavailable', async () => {
    const { hub, phone } = await startSharing('steps');
    phone.closeApp();
    phone.platform.permissions.setGranted('activityRecognition', false);

    phone.startProcess({ isForeground: false });

    await waitUntil(() => expect(getReceivedStates(hub)).toEqual([4210, 'unavailable']));
    expect(phone.runtime.sensors.settings.get()).toMatchObject([{ isEnabled: false, isPermissionDenied: true }]);
  });
});

test('a sensor is shared only with the server for which it is on', async () => {
  const { hub, phone, sensors } = await startSharing('battery_level');
  const otherHub = await startFakeHub();
  await phone.addServer(otherHub);

  sensors.update({ batteryLevel: 50 });
  await runPeriodicTask(phone);

  expect([getReceivedStates(hub), getReceivedStates(otherHub)]).toEqual([[82, 50], []]);
});

test('a second reporter shares its own definitions through the same registration', async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  const definition = { key: 'pulse', name: 'Pulse', type: 'sensor', icon: 'heart' } as const;
  const reporter = new SensorReporter(phone.runtime, 'testSensors', [definition]);
  await reporter.setEnabled(phone.serverId, 'pulse', true);

  await reporter.report(phone.serverId, { pulse: 61 });

  expect(hub.getState('sensor.pixel_9_pulse')?.state).toBe('61');
});
