import { getConfirmationId, putBinding, restartHeadless } from '../../../test/support/binding-fixtures';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import { PUBLISH_INTERVAL_MS, reorderBindings, STALE_AFTER_MS } from '../bindings/service';
import { FAILURE_DISPLAY_MS } from './snapshot-publisher';

const SWITCH = 'switch.coffee_maker';
const SENSOR = 'sensor.hallway_temperature';

async function startWidgetPhone() {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  const createQsTile = (label: string) =>
    phone.runtime.widgets.create('qsTile', { serverId: phone.serverId, entityId: SWITCH, call: null, label });
  return { hub, phone, createQsTile, ...phone.platform };
}

describe('the snapshot', () => {
  test('is not written without a widget or a tile', async () => {
    const { phone, widgets, scheduler } = await startWidgetPhone();

    phone.runtime.favourites.add(phone.serverId, SWITCH);
    putBinding(phone.runtime, 'nfcTag', SWITCH);
    scheduler.advance(PUBLISH_INTERVAL_MS);

    expect(widgets.snapshotWriteCount).toBe(0);
  });

  test('follows the hub in the background through a subscription to the bound entities only', async () => {
    const { hub, phone, widgets } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'actionWidget', SWITCH);
    phone.runtime.favourites.add(phone.serverId, SENSOR);
    restartHeadless(phone);
    phone.connection.holdSocket();
    await phone.waitForStatus({ state: 'local' });

    hub.setState(SWITCH, 'on');

    await waitUntil(() => expect(widgets.findItem(id)?.stateText).toBe('On'));
    expect(phone.platform.transport.records.flatMap(({ payloads }) => payloads).join()).toContain(
      `"entity_ids":["${SWITCH}"]`,
    );
  });

  test('is written at most once per interval', async () => {
    const { hub, phone, widgets, scheduler } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'sensorWidget', SENSOR);
    const startTimeMs = scheduler.getTimeMs();

    for (let value = 1; value <= 30; value += 1) {
      hub.setState(SENSOR, String(value));
      await waitUntil(() => expect(phone.connection.entities.get(SENSOR)?.state).toBe(String(value)));
    }

    await waitUntil(() => expect(widgets.findItem(id)?.stateText).toMatch(/^30/));
    expect(widgets.snapshotWriteCount).toBeLessThanOrEqual(
      1 + (scheduler.getTimeMs() - startTimeMs + 10) / PUBLISH_INTERVAL_MS,
    );
  });

  test('holds the favourites only while their widget is placed', async () => {
    const { phone, widgets } = await startWidgetPhone();
    phone.runtime.favourites.add(phone.serverId, SWITCH);

    await widgets.setFavouritesWidgetPlaced(true);
    expect(widgets.snapshot.get()?.favourites).toHaveLength(1);
    await widgets.setFavouritesWidgetPlaced(false);

    expect(widgets.snapshot.get()?.favourites).toEqual([]);
  });

  test('loses a binding that is deleted', async () => {
    const { phone, widgets } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'actionWidget', SWITCH);
    await waitUntil(() => expect(widgets.findItem(id)?.label).toBe('Test'));

    phone.runtime.bindings.remove(id);

    await waitUntil(() => expect(widgets.snapshot.get()?.actionWidgets).toEqual([]));
  });
});

describe('without a socket', () => {
  test('a periodic update reads the current value', async () => {
    const { hub, phone, widgets } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'sensorWidget', SENSOR);
    restartHeadless(phone);
    hub.setState(SENSOR, '25.5');

    await widgets.requestRefresh();

    expect(widgets.findItem(id)).toMatchObject({
      stateText: '25.5 °C',
      status: 'ready',
      noteText: expect.stringMatching(/^Updated \d/),
    });
  });

  test('an unreachable hub leaves the last value, marked stale', async () => {
    const { hub, phone, widgets } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'sensorWidget', SENSOR);
    hub.setState(SENSOR, '25.5');
    await waitUntil(() => expect(widgets.findItem(id)?.stateText).toBe('25.5 °C'));
    restartHeadless(phone);
    await hub.stop();

    await widgets.requestRefresh();

    expect(widgets.findItem(id)).toMatchObject({
      stateText: '25.5 °C',
      status: 'stale',
      noteText: expect.stringMatching(/^Last seen \d/),
    });
  });

  test('a value that has not been read for 45 minutes is stale', async () => {
    const { phone, widgets, scheduler } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'sensorWidget', SENSOR);
    phone.closeApp();

    scheduler.advance(STALE_AFTER_MS + 1);
    phone.startProcess({ isForeground: false });

    await waitUntil(() => expect(widgets.findItem(id)?.status).toBe('stale'));
  });

  test('the effect of a tap outlasts its prediction and the process', async () => {
    const { phone, widgets, scheduler } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'actionWidget', SWITCH);
    restartHeadless(phone);
    await widgets.tap('widget', id);
    scheduler.advance(60_000);
    widgets.snapshot.set(null);

    restartHeadless(phone);

    await waitUntil(() => expect(widgets.findItem(id)?.stateText).toBe('On'));
  });

  test('the next read replaces the effect of a tap that changed nothing', async () => {
    const { hub, phone, widgets, scheduler } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'actionWidget', SWITCH);
    restartHeadless(phone);
    hub.faults.serviceCallMode = 'ignore';
    await widgets.tap('widget', id);
    scheduler.advance(60_000);

    await widgets.requestRefresh();

    expect(widgets.findItem(id)?.stateText).toBe('Off');
  });
});

describe('a tap', () => {
  test('shows progress until the hub answers', async () => {
    const { hub, phone, widgets } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'actionWidget', SWITCH);
    hub.faults.latencyMs = 200;

    const tap = widgets.tap('widget', id);
    expect(widgets.findItem(id)?.status).toBe('pending');
    await tap;

    expect(widgets.findItem(id)?.status).toBe('ready');
  });

  test('that is older than 10 s fails visibly and sends nothing', async () => {
    const { hub, phone, widgets, scheduler } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'actionWidget', SWITCH);
    phone.closeApp();
    const tap = widgets.tap('widget', id);

    scheduler.advance(10_001);
    phone.startProcess({ isForeground: false });

    expect(await tap).toEqual({ message: 'Test: That took too long, so nothing was sent. Try again.' });
    expect(widgets.findItem(id)).toMatchObject({ status: 'failed', stateText: 'Not sent in time' });
    expect(hub.serviceCalls).toEqual([]);
  });

  test('shows its failure for 15 s', async () => {
    const { hub, phone, widgets, scheduler } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'actionWidget', SWITCH);
    hub.faults.serviceCallMode = 'fail';
    await widgets.tap('widget', id);

    scheduler.advance(FAILURE_DISPLAY_MS);

    expect(widgets.findItem(id)).toMatchObject({ status: 'ready', stateText: 'Off' });
  });

  test('shows the failure of a call that was confirmed later', async () => {
    const { hub, phone, widgets } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'actionWidget', 'lock.front_door');
    const confirmationId = getConfirmationId(await widgets.tap('widget', id));
    hub.faults.serviceCallMode = 'fail';

    await phone.runtime.actions.confirmAction(confirmationId, { source: 'widget' });

    expect(widgets.findItem(id)).toMatchObject({ status: 'failed', isSensitive: true });
  });

  test('on a sensor widget calls no service', async () => {
    const { hub, phone, widgets } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'sensorWidget', SWITCH);

    await widgets.tap('widget', id);

    expect(hub.serviceCalls).toEqual([]);
  });

  test('does not run the binding of a tag', async () => {
    const { hub, phone, widgets } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'nfcTag', SWITCH);

    expect(await widgets.tap('widget', id)).toEqual({ message: 'This was deleted in the app.' });
    expect(hub.serviceCalls).toEqual([]);
  });
});

describe('quick-settings tiles', () => {
  test.each([
    ['locked', false],
    ['unlocked', true],
  ])('a lock that is %s has isActive=%s', async (state, isActive) => {
    const { hub, phone, widgets } = await startWidgetPhone();
    const { id } = putBinding(phone.runtime, 'qsTile', 'lock.front_door');

    hub.setState('lock.front_door', state);

    await waitUntil(() => expect(widgets.findItem(id)).toMatchObject({ isActive, status: 'ready' }));
  });

  test('an eleventh is refused', async () => {
    const { phone, createQsTile } = await startWidgetPhone();
    for (let index = 0; index < 10; index += 1) createQsTile(`Tile ${index}`);

    expect(createQsTile('Eleventh')).toBeNull();
    expect(phone.runtime.bindings.get()).toHaveLength(10);
  });

  test('keep their slots after a deletion and a reordering', async () => {
    const { phone, createQsTile, widgets } = await startWidgetPhone();
    const qsTiles = ['A', 'B', 'C'].flatMap((label) => createQsTile(label) ?? []);

    phone.runtime.bindings.remove(qsTiles[0]?.id ?? '');
    reorderBindings(phone.runtime, qsTiles.reverse());

    await waitUntil(() =>
      expect(widgets.snapshot.get()?.qsTiles.map(({ label, slot }) => `${label}${slot}`)).toEqual(['C2', 'B1']),
    );
  });

  test('an imported tile whose slot is in use gets a free one', async () => {
    const { phone, createQsTile } = await startWidgetPhone();
    const existing = createQsTile('Existing');

    const imported = putBinding(phone.runtime, 'qsTile', SWITCH, { slot: 0, position: -1 });

    expect([existing?.id ?? '', imported.id].map((id) => phone.runtime.bindings.getById(id)?.slot)).toEqual([0, 1]);
  });
});

test('launcher shortcuts open Assist and the first three favourites', async () => {
  const { phone, widgets } = await startWidgetPhone();

  const [first, , third] = [SWITCH, SENSOR, 'lock.front_door', 'cover.garage_door'].map((entityId) =>
    putBinding(phone.runtime, 'favourite', entityId),
  );

  expect(widgets.shortcuts.get().map(({ route }) => route)).toEqual([
    '/assist',
    `/confirm/shortcut/${first?.id}`,
    `/entity/${SENSOR}?serverId=${phone.serverId}`,
    `/confirm/shortcut/${third?.id}`,
  ]);
});
