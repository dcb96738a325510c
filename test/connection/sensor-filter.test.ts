import { FILTER_DURATION_MS, MAX_UNOBSERVED_CHANGE_COUNT } from '../../src/connection/sensor-filter';
import { LIGHT_ID, METER_ID, World } from '../simulation/world';

jest.mock('node:timers', () => require('../simulation/clock').hubTimers);

/** Longer than a resubscription and its round trip. */
const SETTLING_MS = 200;

async function changeMeter(world, changeCount) {
  for (let value = 1; value <= changeCount; value++) world.hub.states.set(METER_ID, String(value), {});
  await world.clock.runFor(SETTLING_MS);
}

/** The app filters sensors, and has missed the meter's change to `missed`. */
async function startFiltering() {
  const world = await World.start();
  await changeMeter(world, MAX_UNOBSERVED_CHANGE_COUNT);
  world.hub.states.set(METER_ID, 'missed', {});
  await world.clock.runFor(SETTLING_MS);
  return { world, clock: world.clock, states: world.hub.states, entities: world.connection.entities };
}

function countSubscriptions({ hub }) {
  return hub.recordings.commands.filter(({ type }) => type === 'subscribe_entities').length;
}

test('stops receiving an unobserved sensor after 300 of its changes', async () => {
  const { entities } = await startFiltering();

  expect(entities.get(METER_ID).state).toBe('300');
});

test('keeps its subscription while the changing sensor has a listener', async () => {
  const world = await World.start();
  const subscriptionCount = countSubscriptions(world);
  world.connection.entities.subscribe(METER_ID, jest.fn());

  await changeMeter(world, MAX_UNOBSERVED_CHANGE_COUNT);

  expect(countSubscriptions(world)).toBe(subscriptionCount);
});

test('keeps its subscription when the snapshot took over 3 s', async () => {
  const world = await World.start();
  world.network.getTransferTimeMs = (frame) => (frame.includes('"event":{"a"') ? 3_100 : 0);
  world.connection.reconnect();
  await world.runUntilLive();
  const subscriptionCount = countSubscriptions(world);

  await changeMeter(world, MAX_UNOBSERVED_CHANGE_COUNT);

  expect(countSubscriptions(world)).toBe(subscriptionCount);
});

test('keeps receiving other domains without a listener', async () => {
  const { clock, states, entities } = await startFiltering();

  states.set(LIGHT_ID, 'on', {});
  await clock.runFor(SETTLING_MS);

  expect(entities.get(LIGHT_ID).state).toBe('on');
});

test('gives a new listener the missed state and the later changes', async () => {
  const { clock, states, entities } = await startFiltering();
  const shownStates = [];

  entities.subscribe(METER_ID, () => shownStates.push(entities.get(METER_ID).state));
  await clock.runFor(SETTLING_MS);
  states.set(METER_ID, 'later', {});
  await clock.runFor(SETTLING_MS);

  expect(shownStates).toEqual(['missed', 'later']);
});

test('updates a sensor while a scroll adds listeners faster than the hub answers', async () => {
  const { world, clock, entities } = await startFiltering();
  world.network.getTransferTimeMs = (frame) => (frame.includes('"event":{"a"') ? 150 : 0);
  entities.subscribe(METER_ID, jest.fn());

  for (let index = 0; index < 5; index++) {
    entities.subscribe(`sensor.card_${index}`, jest.fn());
    await clock.runFor(100);
  }

  expect(entities.get(METER_ID).state).toBe('missed');
});

test('ends a sensor subscription that a later one replaces', async () => {
  const { world, clock, entities } = await startFiltering();
  const [{ subscriptions }] = world.hub.connections;
  entities.subscribe(METER_ID, jest.fn());
  await clock.runFor(SETTLING_MS);
  const subscriptionCount = subscriptions.size;

  entities.subscribe('sensor.other', jest.fn());
  await clock.runFor(SETTLING_MS);

  expect(subscriptions.size).toBe(subscriptionCount);
});

test('reports a missed state without a bulk change', async () => {
  const { clock, entities } = await startFiltering();
  const bulkListener = jest.fn();
  entities.onBulkChange.subscribe(bulkListener);

  entities.subscribe(METER_ID, jest.fn());
  await clock.runFor(SETTLING_MS);

  expect(bulkListener).not.toHaveBeenCalled();
});

test('removes a newly observed sensor that the hub no longer has', async () => {
  const { clock, states, entities } = await startFiltering();
  states.remove(METER_ID);

  entities.subscribe(METER_ID, jest.fn());
  await clock.runFor(SETTLING_MS);

  expect(entities.get(METER_ID)).toBeUndefined();
});

test('leaves a malformed sensor id out of the subscription', async () => {
  const { world, clock, entities } = await startFiltering();

  entities.subscribe('sensor.double__underscore', jest.fn());
  entities.subscribe(METER_ID, jest.fn());
  await clock.runFor(SETTLING_MS);

  expect(world.hub.recordings.commands.at(-1).entity_ids).toEqual([METER_ID]);
});

test.each([
  ['a screen observes all entities', ({ entities }) => entities.observeAll()],
  ['a registry changes', ({ world }) => world.hub.events.fire('entity_registry_updated', {})],
  ['5 minutes have passed', ({ clock }) => clock.runFor(FILTER_DURATION_MS)],
])('reads every sensor again when %s', async (_, trigger) => {
  const filtering = await startFiltering();

  await trigger(filtering);
  await filtering.clock.runFor(2_000);

  expect(filtering.entities.get(METER_ID).state).toBe('missed');
});
