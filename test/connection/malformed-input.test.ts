import * as fc from 'fast-check';
import { AppError } from '../../src/common/app-error';
import { fetchRegistries } from '../../src/hub/registries';
import { Random } from '../simulation/random';
import { LIGHT_ID, World } from '../simulation/world';

jest.mock('node:timers', () => require('../simulation/clock').hubTimers);

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

/** Any JSON, or an object with some of `fieldNames` and any JSON in them. */
function createMalformed(...fieldNames) {
  const fields = Object.fromEntries(fieldNames.map((name) => [name, fc.jsonValue({ maxDepth: 2 })]));
  return fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.record(fields, { requiredKeys: [] }));
}

function fetchRegistriesFrom({ floors, areas, devices, entities }) {
  const results = {
    'config/floor_registry/list': floors,
    'config/area_registry/list': areas,
    'config/device_registry/list': devices,
    'config/entity_registry/list_for_display': { entities, entity_categories: { 0: 'config' } },
  };
  return fetchRegistries({ sendCommand: async ({ type }) => results[type] });
}

const malformedRegistries = fc.record({
  floors: fc.array(createMalformed('floor_id', 'name', 'level')),
  areas: fc.array(createMalformed('area_id', 'name', 'icon', 'floor_id', 'temperature_entity_id')),
  devices: fc.array(createMalformed('id', 'area_id', 'parent_device_id')),
  entities: fc.array(createMalformed('ei', 'ai', 'di', 'pl', 'ec', 'hb', 'ic', 'tk', 'dp')),
});

test('malformed registry records never hide the others', async () => {
  const property = fc.asyncProperty(malformedRegistries, async ({ floors, areas, devices, entities }) => {
    const registries = await fetchRegistriesFrom({
      floors: [...floors, { floor_id: 'ground', name: 'Ground floor' }],
      areas: [...areas, { area_id: 'hall', name: 'Hall' }],
      devices: [...devices, { id: 'lamp', area_id: 'hall' }],
      entities: [...entities, { ei: LIGHT_ID, di: 'lamp' }],
    });

    expect(registries.floors.at(-1).name).toBe('Ground floor');
    expect(registries.areas.at(-1).name).toBe('Hall');
    expect(registries.entries.get(LIGHT_ID).areaId).toBe('hall');
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test("a malformed event on any of the runtime's subscriptions leaves the socket open", async () => {
  const world = await World.start();
  const { clock, connection, hub, runtime, serverId } = world;
  const controller = runtime.notifications.getController(serverId);
  await clock.runUntilSettled(controller.enable().then(() => controller.setKeepsAlerts(true)));
  await clock.runFor(1_000);
  const session = connection.session.get();
  const [hubSocket] = hub.connections;
  const events = createMalformed('a', 'c', 'r', 'value', 'events', 'message', 'data', 'notifications', 'type');

  const property = fc.asyncProperty(events, async (event) => {
    for (const id of hubSocket.subscriptions.keys()) hubSocket.send({ id, type: 'event', event });
    await clock.runFor(100);

    expect(connection.session.get()).toBe(session);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a malformed reply to a webhook request gives a known error and changes no state', async () => {
  const { clock, connection, phone } = await World.start();
  await clock.runFor(1_000);
  const bodies = fc.oneof(fc.string(), createMalformed('encrypted', 'encrypted_data').map(JSON.stringify));

  const property = fc.asyncProperty(fc.constantFrom(200, 302, 400, 403, 410, 502), bodies, async (status, body) => {
    phone.transport.fetch = async () => new Response(body, { status });

    const outcome = await clock.runUntilSettled(connection.fetchStates([LIGHT_ID]).catch((error) => error));

    expect(outcome).toBeInstanceOf(AppError);
    expect(outcome.code).not.toBe('unexpected');
    expect(connection.entities.get(LIGHT_ID).state).toBe('off');
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the app starts and goes live on a cache whose rows hold anything', async () => {
  const rows = createMalformed('s', 'a', 'lc', 'floors', 'areas', 'translations', 'isHidden', 'areaId');

  const property = fc.asyncProperty(fc.array(rows, { minLength: 1 }), async (values) => {
    const world = await World.start();
    const { store } = world.phone;
    const random = new Random(1);
    world.phone.isForeground.set(false);
    world.killProcess();
    for (const key of [...store.keys()].filter((storeKey) => storeKey.startsWith('cache:'))) {
      store.set(key, JSON.stringify(random.pickItem(values)));
    }

    world.openApp();
    world.connection.home.get().getArea(LIGHT_ID);
    world.connection.entities.get(LIGHT_ID);
    await world.runUntilLive();

    expect(world.connection.entities.get(LIGHT_ID).state).toBe('off');
  });

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
});
