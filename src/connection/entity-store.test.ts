import * as fc from 'fast-check';
import { FakeScheduler } from '../../dev/fake-platform/scheduler';
import { FakeDatabaseProvider } from '../../dev/fake-platform/storage';
import { Cache } from '../storage/cache';
import { EntityStore } from './entity-store';

const LAMP = { s: 'on', a: { brightness: 128, effect: 'none' }, lc: 100 };

function createStore(snapshot = { 'light.lamp': { ...LAMP }, 'switch.fan': { s: 'off', a: {}, lc: 100 } }) {
  const scheduler = new FakeScheduler('manual');
  const table = new Cache(new FakeDatabaseProvider(new Map()), jest.fn()).openTable('server', 'states');
  const store = new EntityStore(table, scheduler);
  store.replaceStates(snapshot);
  return { store, table, scheduler, reopenStore: () => new EntityStore(table, scheduler) };
}

test('a difference merges and removes attributes', () => {
  const { store } = createStore();

  store.applyEvent({ c: { 'light.lamp': { '+': { a: { brightness: 255 }, lu: 200 }, '-': { a: ['effect'] } } } });

  expect(store.get('light.lamp')).toMatchObject({ state: 'on', attributes: { brightness: 255 }, lastChanged: 100_000 });
  expect(store.get('light.lamp').attributes).not.toHaveProperty('effect');
});

test('a new value leaves the state that a reader holds as it was', () => {
  const { store } = createStore();
  const lamp = store.get('light.lamp');

  store.applyEvent({ c: { 'light.lamp': { '+': { s: 'off', lc: 200 } } } });

  expect(lamp).toMatchObject({ state: 'on', lastChanged: 100_000 });
  expect(store.get('light.lamp')).toEqual({ ...lamp, state: 'off', lastChanged: 200_000 });
});

test('a new friendly_name renames an entity that has been read', () => {
  const { store } = createStore();
  store.get('light.lamp');

  store.applyEvent({ c: { 'light.lamp': { '+': { a: { friendly_name: 'Reading lamp' }, lu: 200 } } } });

  expect(store.get('light.lamp').friendlyName).toBe('Reading lamp');
});

test('a change notifies only the listeners of that entity', () => {
  const { store } = createStore();
  const [lampListener, fanListener] = [jest.fn(), jest.fn()];
  store.subscribe('light.lamp', lampListener);
  store.subscribe('switch.fan', fanListener);

  store.applyEvent({ c: { 'light.lamp': { '+': { s: 'off', lc: 200 } } } });

  expect([lampListener.mock.calls.length, fanListener.mock.calls.length]).toEqual([1, 0]);
});

test('an entity that a new snapshot repeats keeps its identity', () => {
  const { store } = createStore();
  const lamp = store.get('light.lamp');

  store.replaceStates({ 'light.lamp': { ...LAMP } });

  expect(store.get('light.lamp')).toBe(lamp);
});

test('a prediction ends at the next change', () => {
  const { store } = createStore();
  store.showPrediction('light.lamp', { state: 'off' });

  store.applyEvent({ c: { 'light.lamp': { '+': { a: { brightness: 1 }, lu: 200 } } } });

  expect(store.get('light.lamp').state).toBe('on');
});

test('reverting an earlier prediction leaves a later one', () => {
  const { store } = createStore();
  const revertFirst = store.showPrediction('light.lamp', { attributes: { brightness: 1 } });
  store.showPrediction('light.lamp', { attributes: { brightness: 2 } });

  revertFirst();

  expect(store.get('light.lamp').attributes.brightness).toBe(2);
});

test('a prediction is never cached', () => {
  const { store, reopenStore } = createStore();
  store.showPrediction('light.lamp', { state: 'off' });

  store.saveNow();

  expect(reopenStore().get('light.lamp').state).toBe('on');
});

test('a password is never cached', () => {
  const { store, table } = createStore({ 'text.key': { s: 'hunter2', a: { mode: 'password' }, lc: 1 } });

  store.saveNow();

  expect(table.read('text.key').s).toBe('');
});

test('a complete snapshot removes absent entities from the cache', () => {
  const { store, table, reopenStore } = createStore();
  store.saveNow();
  const nextStore = reopenStore();

  nextStore.replaceStates({ 'light.lamp': { ...LAMP } });
  nextStore.saveNow();

  expect(table.readKeys()).toEqual(['light.lamp']);
});

test('saves the change of a snapshot that the next one repeats before the save', () => {
  const { store, table } = createStore();
  store.saveNow();

  store.replaceStates({ 'light.lamp': { s: 'off', lc: 200 } });
  store.replaceStates({ 'light.lamp': { s: 'off', lc: 200 } });
  store.saveNow();

  expect(table.read('light.lamp').s).toBe('off');
});

test('saves a large snapshot in batches', () => {
  const snapshot = Object.fromEntries(Array.from({ length: 600 }, (_, index) => [`sensor.s${index}`, { s: '1' }]));
  const { table, scheduler } = createStore(snapshot);

  const rowCounts = [2_000, 100, 100].map((durationMs) => {
    scheduler.advance(durationMs);
    return table.readKeys().length;
  });

  expect(rowCounts).toEqual([250, 500, 600]);
});

test('refuses more than 50,000 entities and keeps the previous states', () => {
  const { store } = createStore();
  const snapshot = Object.fromEntries(Array.from({ length: 50_001 }, (_, index) => [`sensor.s${index}`, { s: '1' }]));

  expect(() => store.replaceStates(snapshot)).toThrow(expect.objectContaining({ code: 'tooManyEntities' }));
  expect(store.getEntityIds()).toEqual(['light.lamp', 'switch.fan']);
});

test('a malformed entity or difference never hides the others', async () => {
  await fc.assert(
    fc.property(fc.jsonValue(), fc.jsonValue(), (state, value) => {
      const { store } = createStore({
        'sensor.bad': state,
        'sensor.odd': { s: '1', a: value, lc: value },
        'light.lamp': { ...LAMP },
      });

      store.applyEvent({
        a: value,
        r: value,
        c: { 'sensor.odd': { '+': { s: value, a: value }, '-': value }, 'light.lamp': { '+': { s: 'off' } } },
      });
      store.saveNow();

      expect(store.get('light.lamp').state).toBe('off');
      expect(store.get('sensor.odd').friendlyName).toEqual(expect.any(String));
    }),
    { seed: 1, numRuns: 300 },
  );
});
