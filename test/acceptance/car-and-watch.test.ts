import { fetchDevices } from '../../src/hub/devices';
import { addFavourite, getConfirmationId, openSurface } from '../support/surfaces';
import { startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

describe.each(['car', 'watch'] as const)('a %s command', (source) => {
  async function tapGarageDoor() {
    const hub = await startTestHub();
    const phone = await startPhone(hub, 'member');
    const bindingId = addFavourite(phone, hub.entityIds.garageDoor);
    await phone.runtime.watch.setEnabled(true);
    phone.closeApp();
    phone.startProcess({ isForeground: false });
    const surface = phone.platform[source];
    await openSurface(surface);
    const confirmationId = getConfirmationId(await surface.runItem(bindingId));
    const getDoorState = async (): Promise<string> => (await hub.getState(hub.entityIds.garageDoor)).state;
    return { surface, confirmationId, getDoorState };
  }

  test('opens the garage door only after confirmation, with the app closed', async () => {
    const { surface, confirmationId, getDoorState } = await tapGarageDoor();
    expect(await getDoorState()).toBe('closed');

    expect(await surface.confirmAction(confirmationId)).toMatchObject({ outcome: 'done' });

    await waitUntil(async () => expect(await getDoorState()).toBe('open'));
    await waitUntil(() => expect(surface.snapshot.get()?.items[0]?.stateText).toBe('Open'));
  });

  test('leaves the garage door closed when its confirmation is cancelled', async () => {
    const { surface, confirmationId, getDoorState } = await tapGarageDoor();

    surface.emitMessage({ type: 'cancel', confirmationId });

    expect(await surface.confirmAction(confirmationId)).toMatchObject({ outcome: 'failed' });
    expect(await getDoorState()).toBe('closed');
  });
});

test("the watch's three sensors appear on the hub", async () => {
  const hub = await startTestHub();
  const { runtime, platform, serverId } = await startPhone(hub, 'member');
  const values = { watch_battery_level: 64, watch_steps: 5230, watch_heart_rate: 68 };
  await runtime.watch.setEnabled(true);
  for (const key of Object.keys(values)) await runtime.watch.setSensorEnabled(serverId, key, true);
  await waitUntil(() => expect(platform.watch.snapshot.get()?.sensorKeys).toHaveLength(3));

  platform.watch.reportSensors(values);

  await waitUntil(async () => {
    const states = Object.fromEntries((await hub.getStates()).map(({ entity_id, state }) => [entity_id, state]));
    expect(states).toMatchObject({
      'sensor.pixel_9_watch_battery_level': '64',
      'sensor.pixel_9_watch_steps': '5230',
      'sensor.pixel_9_watch_heart_rate': '68',
    });
  });
});

test("a member finds a TV in the hub's device registry", async () => {
  const hub = await startTestHub();
  await startPhone(hub, 'admin', { deviceInfo: { isTv: true } });
  const phone = await startPhone(hub, 'member');

  const devices = await fetchDevices(phone.connection);

  expect(devices).toContainEqual(
    expect.objectContaining({ integration: 'mobile_app', model: expect.stringMatching(/ \(Android TV\)$/) }),
  );
});
