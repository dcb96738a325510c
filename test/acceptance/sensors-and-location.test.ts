import { FAKE_NETWORKS } from '../../dev/fake-platform/core';
import { PHONE_SENSORS } from '../../src/features/sensors/phone-sensors';
import { startTestHub, type TestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

async function waitForState(hub: TestHub, entityId: string, state: string): Promise<void> {
  await waitUntil(async () => expect((await hub.getState(entityId)).state).toBe(state));
}

async function startPhoneAtHome(hub: TestHub, role: 'admin' | 'member') {
  const phone = await startPhone(hub, role);
  const { attributes } = await hub.getState('zone.home');
  const home = { latitude: Number(attributes.latitude), longitude: Number(attributes.longitude) };
  await phone.platform.location.moveTo(home);
  return { phone, home };
}

describe.each(['admin', 'member'] as const)('as %s', (role) => {
  test('Acceptance 6: the battery level reaches the hub from a process without UI', async () => {
    const hub = await startTestHub();
    const phone = await startPhone(hub, role);
    phone.closeApp();
    phone.startProcess({ isForeground: false });

    await phone.runtime.sensors.setEnabled(phone.serverId, 'battery_level', true);

    await waitUntil(async () =>
      expect(await hub.getState('sensor.pixel_9_battery_level')).toMatchObject({
        state: '82',
        attributes: { device_class: 'battery', unit_of_measurement: '%' },
      }),
    );
  });

  test('Zones only moves the device tracker and gives it no coordinates', async () => {
    const hub = await startTestHub();
    const { phone, home } = await startPhoneAtHome(hub, role);
    await phone.runtime.location.setMode(phone.serverId, 'zonesOnly');
    await waitForState(hub, 'device_tracker.pixel_9', 'home');

    await phone.platform.location.moveTo({ ...home, latitude: home.latitude + 1 });

    await waitForState(hub, 'device_tracker.pixel_9', 'not_home');
    expect((await hub.getState('device_tracker.pixel_9')).attributes).not.toHaveProperty('latitude');
  });

  test('Background gives the device tracker its coordinates', async () => {
    const hub = await startTestHub();
    const { phone, home } = await startPhoneAtHome(hub, role);

    await phone.runtime.location.setMode(phone.serverId, 'background');

    await waitForState(hub, 'device_tracker.pixel_9', 'home');
    expect((await hub.getState('device_tracker.pixel_9')).attributes).toMatchObject({ ...home, gps_accuracy: 12 });
  });
});

test('the hub accepts all twelve sensors', async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  phone.platform.sensors.update({ nextAlarmMs: Date.UTC(2030, 0, 2, 7) });

  for (const { key } of PHONE_SENSORS) await phone.runtime.sensors.setEnabled(phone.serverId, key, true);
  await phone.runtime.sensors.sendAll(phone.serverId);

  await waitUntil(async () => {
    const states = Object.fromEntries((await hub.getStates()).map(({ entity_id, state }) => [entity_id, state]));
    expect(states).toMatchObject({
      'sensor.pixel_9_battery_level': '82',
      'sensor.pixel_9_battery_state': 'discharging',
      'sensor.pixel_9_connectivity': 'wifi',
      'sensor.pixel_9_next_alarm': expect.stringMatching(/^2030-01-02T07:00:00/),
      'sensor.pixel_9_steps': '4210',
      'binary_sensor.pixel_9_charging': 'off',
      'sensor.pixel_9_charger_type': 'none',
      'sensor.pixel_9_wi_fi_name': 'Home Wi-Fi',
      'binary_sensor.pixel_9_power_save': 'off',
      'sensor.pixel_9_do_not_disturb': 'off',
      'sensor.pixel_9_ringer_mode': 'normal',
      'binary_sensor.pixel_9_screen_on': 'on',
    });
  });
});

test.each([
  { key: 'battery_level', entityId: 'sensor.pixel_9_battery_level', state: '82' },
  { key: 'screen_on', entityId: 'binary_sensor.pixel_9_screen_on', state: 'on' },
])('switching $key off makes it unavailable at the hub', async ({ key, entityId, state }) => {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  await phone.runtime.sensors.setEnabled(phone.serverId, key, true);
  await waitForState(hub, entityId, state);

  await phone.runtime.sensors.setEnabled(phone.serverId, key, false);

  await waitUntil(async () => expect((await hub.getState(entityId)).state).toBe('unavailable'));
});

test('a value of more than 255 characters is truncated and accepted', async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  phone.platform.network.set({ ...FAKE_NETWORKS.homeWifi, ssid: '🏠'.repeat(300) });
  phone.runtime.serverRecords.update(phone.serverId, { homeSsids: [] });

  await phone.runtime.sensors.setEnabled(phone.serverId, 'wifi_name', true);

  await waitUntil(async () => expect((await hub.getState('sensor.pixel_9_wi_fi_name')).state).toBe('🏠'.repeat(255)));
});
