import { startTestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { enqueueCommand } from './mocks/companion-core';
import { companionSensors, setDeviceState } from './mocks/companion-sensors';
import { currentCoordinates, registeredTasks, runTask } from './mocks/expo-tasks';
import { androidSystem } from './mocks/react-native';
import { addTestServer, startAndroidEntry } from './start-android-entry';

const TRACKER_ID = 'device_tracker.test_phone';
const BATTERY_ID = 'sensor.test_phone_battery_level';
const GEOFENCE_EXIT = 2;

async function startRegisteredEntry() {
  const hub = await startTestHub();
  androidSystem.grantedPermissions.add('android.permission.ACCESS_LOCAL_NETWORK');
  const runtime = startAndroidEntry();
  const serverId = await addTestServer(runtime, hub);
  const getState = async (entityId: string): Promise<string> => (await hub.getState(entityId)).state;
  return { hub, runtime, serverId, getState };
}

async function startSharingSensor(key: string) {
  const context = await startRegisteredEntry();
  await context.runtime.sensors.setEnabled(context.serverId, key, true);
  await context.runtime.sensors.sendAll(context.serverId);
  return context;
}

async function startSharingLocation(mode: 'zonesOnly' | 'background') {
  const context = await startRegisteredEntry();
  const { latitude, longitude } = (await context.hub.getState('zone.home')).attributes;
  Object.assign(currentCoordinates, { latitude, longitude });
  await context.runtime.location.setMode(context.serverId, mode);
  await context.runtime.location.sendCurrent(context.serverId);
  await waitUntil(() => expect(registeredTasks.has('location-geofences')).toBe(true));
  return context;
}

test('with nothing switched on, registers no task and reads no sensor', async () => {
  await startRegisteredEntry();

  expect([...registeredTasks.keys()].filter((name) => /^(sensors|location)-/.test(name))).toEqual([]);
  expect([...companionSensors.getCalls('watchSources'), ...companionSensors.getCalls('readDeviceState')]).toEqual([]);
});

describe('sensors', () => {
  test('a shared sensor starts its receiver and the 15-minute task', async () => {
    await startSharingSensor('battery_level');

    expect(companionSensors.getCalls('watchSources')).toEqual([[['battery']]]);
    expect(registeredTasks.get('sensors-periodic')).toEqual({ minimumInterval: 15 });
  });

  test('a command from a receiver sends the new value', async () => {
    const { getState } = await startSharingSensor('battery_level');
    setDeviceState({ batteryLevel: 40 });

    enqueueCommand('sensors', '{}');

    await waitUntil(async () => expect(await getState(BATTERY_ID)).toBe('40'));
  });

  test('the periodic task of a new process ends only after the hub has the value', async () => {
    const { getState } = await startSharingSensor('battery_level');
    setDeviceState({ batteryLevel: 40 });
    const runtime = startAndroidEntry();

    await runTask('sensors-periodic');

    expect(runtime.sensors.settings.get()).toMatchObject([{ sent: { state: 40 } }]);
    expect(await getState(BATTERY_ID)).toBe('40');
  });

  test('Steps asks for activity recognition and sends the counter', async () => {
    const { getState } = await startSharingSensor('steps');

    expect(androidSystem.prompts).toEqual([['android.permission.ACTIVITY_RECOGNITION']]);
    expect(await getState('sensor.test_phone_steps')).toBe('4210');
  });
});

describe('location', () => {
  test('Zones only registers the zones and requests no updates', async () => {
    const { serverId } = await startSharingLocation('zonesOnly');

    expect(registeredTasks.get('location-geofences')).toContainEqual(
      expect.objectContaining({ identifier: `${serverId}/zone.home`, radius: expect.any(Number) }),
    );
    expect(registeredTasks.has('location-updates')).toBe(false);
  });

  test('the geofence task of a new process sends a departure', async () => {
    const { serverId, getState } = await startSharingLocation('zonesOnly');
    Object.assign(currentCoordinates, { latitude: 48, longitude: 2 });
    startAndroidEntry();

    await runTask('location-geofences', { eventType: GEOFENCE_EXIT, region: { identifier: `${serverId}/zone.home` } });

    expect(await getState(TRACKER_ID)).toBe('not_home');
  });

  test('the updates task of a new process sends the position', async () => {
    const { hub } = await startSharingLocation('background');
    startAndroidEntry();

    await runTask('location-updates', {
      locations: [{ coords: { latitude: 48, longitude: 2, accuracy: 19.2 }, timestamp: Date.now() }],
    });

    expect((await hub.getState(TRACKER_ID)).attributes).toMatchObject({ latitude: 48, longitude: 2, gps_accuracy: 20 });
  });

  test('the periodic task unregisters every location task once the permission is revoked', async () => {
    await startSharingLocation('background');
    androidSystem.grantedPermissions.delete('android.permission.ACCESS_BACKGROUND_LOCATION');

    await runTask('location-periodic');

    await waitUntil(() => expect([...registeredTasks.keys()].filter((name) => /^location-/.test(name))).toEqual([]));
  });
});
