import { addFavourite, getConfirmationId, openSurface } from '../../../test/support/surfaces';
import { HUB_CODE, startTestHub } from '../../../test/support/test-hub';
import { startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import { OPEN_LEASE_MS } from './favourite-feed';

/** A phone in the background with the light as its one favourite. */
async function startWithLight() {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  const lightId = addFavourite(phone, hub.entityIds.light);
  phone.platform.isForeground.set(false);
  const getLightState = async (): Promise<string> => (await hub.getState(hub.entityIds.light)).state;
  return { hub, phone, car: phone.platform.car, lightId, getLightState };
}

describe('states', () => {
  test('nothing is sent and no socket is held before the car opens the app', async () => {
    const { phone, car } = await startWithLight();

    phone.platform.scheduler.advance(OPEN_LEASE_MS);

    expect(car.receivedJson).toEqual([]);
    expect(phone.connection.status.get().state).toBe('idle');
  });

  test('an open surface receives a change of state', async () => {
    const { hub, car } = await startWithLight();
    await openSurface(car);

    await hub.callService('light', 'turn_on', { entity_id: hub.entityIds.light });

    await waitUntil(() => expect(car.snapshot.get()?.items[0]?.contentColor).toBe('#FFE083'));
  });

  test('an open surface receives a new favourite', async () => {
    const { hub, phone, car } = await startWithLight();
    await openSurface(car);

    addFavourite(phone, hub.entityIds.lock);

    expect(car.snapshot.get()?.items.map((item) => item.isSecurityDevice)).toEqual([false, true]);
  });

  test('close releases the socket', async () => {
    const { phone, car } = await startWithLight();
    await openSurface(car);

    car.emitMessage({ type: 'close' });

    expect(phone.connection.status.get().state).toBe('idle');
  });

  test('the socket is released when the surface stops repeating open', async () => {
    const { phone, car } = await startWithLight();
    await openSurface(car);

    phone.platform.scheduler.advance(OPEN_LEASE_MS);

    await phone.waitForStatus({ state: 'idle' });
    expect(phone.connection.session.get()).toBeNull();
  });

  test('refresh reads the states without a socket', async () => {
    const { hub, phone, car } = await startWithLight();
    await hub.callService('light', 'turn_on', { entity_id: hub.entityIds.light });

    car.emitMessage({ type: 'refresh' });

    await waitUntil(() => expect(car.snapshot.get()?.items[0]?.contentColor).toBe('#FFE083'));
    expect(phone.connection.status.get().state).toBe('idle');
  });

  test.each(['open', 'refresh'] as const)('%s reports an unreachable hub as offline', async (type) => {
    const { hub, car } = await startWithLight();
    await hub.stop();

    car.emitMessage({ type });

    await waitUntil(() => expect(car.snapshot.get()).toMatchObject({ status: 'offline', items: [{ isStale: true }] }));
  });

  test('the status is empty without favourites', async () => {
    const { phone, car, lightId } = await startWithLight();
    phone.runtime.favourites.remove(lightId);

    car.emitMessage({ type: 'open' });

    expect(car.snapshot.get()?.status).toBe('empty');
  });

  test('signing out removes the items', async () => {
    const { phone, car } = await startWithLight();
    await openSurface(car);

    await phone.runtime.servers.signOut(phone.serverId);

    expect(car.snapshot.get()).toMatchObject({ status: 'signedOut', items: [] });
  });

  test('deleting the server of an open surface shows it as signed out', async () => {
    const { phone, car } = await startWithLight();
    await openSurface(car);

    await phone.runtime.servers.deleteServer(phone.serverId);

    expect(car.snapshot.get()).toMatchObject({ status: 'signedOut', items: [] });
  });
});

describe('commands', () => {
  test('a light is switched without confirmation, also while the surface is not open', async () => {
    const { car, lightId, getLightState } = await startWithLight();

    expect(await car.runItem(lightId)).toMatchObject({ outcome: 'done' });

    expect(await getLightState()).toBe('on');
    await waitUntil(() => expect(car.snapshot.get()?.items[0]?.contentColor).toBe('#FFE083'));
  });

  test('alwaysConfirms asks before switching a light', async () => {
    const { car, lightId, getLightState } = await startWithLight();

    expect(await car.runItem(lightId, { alwaysConfirms: true })).toMatchObject({ outcome: 'needsConfirmation' });

    expect(await getLightState()).toBe('off');
  });

  test.each([11_000, -11_000])('a command with ageMs=%d is not run', async (ageMs) => {
    const { car, lightId, getLightState } = await startWithLight();

    expect(await car.runItem(lightId, { ageMs })).toMatchObject({ text: expect.stringContaining('nothing was sent') });

    expect(await getLightState()).toBe('off');
  });

  test('a binding that is not a favourite is not run', async () => {
    const { phone, car, lightId } = await startWithLight();
    phone.runtime.bindings.update(lightId, { kind: 'nfcTag' });

    expect(await car.runItem(lightId)).toMatchObject({ outcome: 'failed', text: 'This is no longer a favourite.' });
  });

  test('an alarm that needs a code says to use the phone', async () => {
    const { hub, phone, car } = await startWithLight();
    await hub.callService('alarm_control_panel', 'alarm_arm_away', { entity_id: hub.entityIds.alarm, code: HUB_CODE });

    const result = await car.runItem(addFavourite(phone, hub.entityIds.alarm));

    expect(result).toMatchObject({ outcome: 'failed', text: 'This needs a code. Use the app on your phone.' });
  });

  test('a confirmationId works once', async () => {
    const { hub, phone, car } = await startWithLight();
    const confirmationId = getConfirmationId(await car.runItem(addFavourite(phone, hub.entityIds.lock)));

    const results = [await car.confirmAction(confirmationId), await car.confirmAction(confirmationId)];

    expect(results.map(({ outcome }) => outcome)).toEqual(['done', 'failed']);
  });

  test("the watch cannot use the car's confirmationId", async () => {
    const { hub, phone, car } = await startWithLight();
    await phone.runtime.watch.setEnabled(true);
    const confirmationId = getConfirmationId(await car.runItem(addFavourite(phone, hub.entityIds.lock)));

    expect(await phone.platform.watch.confirmAction(confirmationId)).toMatchObject({ outcome: 'failed' });

    expect((await hub.getState(hub.entityIds.lock)).state).toBe('locked');
  });
});

describe('invalid messages', () => {
  test.each([
    'not JSON',
    'null',
    '{"type":"open"}',
    '{"version":1,"type":"reboot"}',
    '{"version":1,"type":"run","requestId":"a","bindingId":"b","alwaysConfirms":false}',
    '{"version":1,"type":"sensors","sensorKeys":[],"values":{"watch_steps":"many"},"deniedKeys":[]}',
  ])('%s is logged and not answered', async (json) => {
    const { phone, car } = await startWithLight();

    car.emitJson(json);

    expect(car.receivedJson).toEqual([]);
    expect(phone.runtime.log.entries.get().at(-1)?.message).toBe('Ignored a malformed message from source=car.');
  });

  test('a command of another version is refused', async () => {
    const { phone, car, lightId, getLightState } = await startWithLight();
    const createdAtMs = phone.platform.scheduler.getTimeMs();
    const command = { version: 2, type: 'run', requestId: 'a', createdAtMs, bindingId: lightId, alwaysConfirms: false };

    car.emitJson(JSON.stringify(command));

    expect(car.receivedJson.map((json) => JSON.parse(json))).toMatchObject([
      { version: 1, type: 'unsupportedVersion' },
    ]);
    expect(await getLightState()).toBe('off');
  });
});
