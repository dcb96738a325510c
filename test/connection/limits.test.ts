import { LIGHT_ID, World } from '../simulation/world';

jest.mock('node:timers', () => require('../simulation/clock').hubTimers);

async function reconnect(world) {
  world.connection.reconnect();
  await world.clock.runFor(1_000);
}

function growHome({ hub }, entityCount) {
  hub.faults.closeSockets();
  for (let index = hub.states.getAll().length; index < entityCount; index++)
    hub.states.set(`sensor.s${index}`, '1', {});
}

test('a saved hub that now runs 2024.12 is refused before it receives a token', async () => {
  const world = await World.start();
  world.hub.version = '2024.12.5';
  world.phone.transport.records.length = 0;

  await reconnect(world);

  expect(world.connection.status.get()).toMatchObject({ state: 'offline', cause: 'hubTooOld' });
  expect(JSON.stringify(world.phone.transport.records)).not.toContain('access_token');
});

test('a hub that runs 2025.1 connects', async () => {
  const world = await World.start();
  world.hub.version = '2025.1.0';

  await reconnect(world);

  expect(world.connection.status.get().state).toBe('local');
});

test('a hub with 50,001 entities is refused with its cause, and the known states stay', async () => {
  const world = await World.start();
  growHome(world, 50_001);

  await reconnect(world);

  expect(world.connection.status.get()).toMatchObject({ state: 'offline', cause: 'tooManyEntities' });
  expect(world.connection.entities.get(LIGHT_ID).state).toBe('off');
});

test('a frame over 64 MB is refused with its cause, and the known states stay', async () => {
  const world = await World.start();

  world.hub.states.set(LIGHT_ID, 'on', { text: 'x'.repeat(64 * 1024 * 1024) });
  await world.clock.runFor(1_000);

  expect(world.connection.status.get()).toMatchObject({ state: 'offline', cause: 'frameTooLarge' });
  expect(world.connection.entities.get(LIGHT_ID).state).toBe('off');
});
