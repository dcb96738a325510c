import { addCleanup } from '../support/cleanup';
import type { HubClient } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { openAuthenticatedSocket } from './support/raw-socket';
import { recordSubscription, ROLES, startSession } from './support/session';

type Entry = Record<string, unknown>;

async function findDisplayEntry(client: HubClient, entityId: string): Promise<Entry | undefined> {
  const { entities } = await client.sendCommand<{ entities: Entry[] }>({
    type: 'config/entity_registry/list_for_display',
  });
  return entities.find((entry) => entry.ei === entityId);
}

describe.each(ROLES)('registries as %s', (role) => {
  it.each([
    ['area', ['area_id', 'name', 'floor_id', 'icon', 'temperature_entity_id', 'humidity_entity_id', 'labels']],
    ['floor', ['floor_id', 'name', 'level', 'icon']],
    ['device', ['id', 'name', 'name_by_user', 'area_id', 'config_entry_id', 'disabled_by', 'labels']],
    ['entity', ['entity_id', 'platform', 'device_id', 'area_id', 'entity_category', 'hidden_by', 'disabled_by']],
  ])('lists the %s registry', async (kind, expectedKeys) => {
    const { client } = await startSession(role);

    const [entry] = await client.sendCommand<Entry[]>({ type: `config/${kind}_registry/list` });

    expect(Object.keys(entry ?? {})).toEqual(expect.arrayContaining(expectedKeys));
  });

  it('lists entities for display with abbreviated keys', async () => {
    const { hub, client } = await startSession(role);

    expect(await client.sendCommand({ type: 'config/entity_registry/list_for_display' })).toEqual({
      entity_categories: { 0: 'config', 1: 'diagnostic' },
      entities: expect.arrayContaining([
        expect.objectContaining({ ei: hub.entityIds.light, pl: expect.any(String), di: expect.any(String) }),
      ]),
    });
  });

  it('announces a new area', async () => {
    const { hub, client } = await startSession(role);
    const events = await client.recordEvents('area_registry_updated');

    await hub.sendCommand({ type: 'config/area_registry/create', name: 'Wine cellar' });
    addCleanup(() => hub.sendCommand({ type: 'config/area_registry/delete', area_id: 'wine_cellar' }));

    await waitUntil(() => expect(events).toMatchObject([{ data: { action: 'create', area_id: 'wine_cellar' } }]));
  });

  it('announces and marks an entity that was hidden', async () => {
    const { hub, client } = await startSession(role);
    const events = await client.recordEvents('entity_registry_updated');
    const update = { type: 'config/entity_registry/update', entity_id: hub.entityIds.light };

    await hub.sendCommand({ ...update, hidden_by: 'user' });
    addCleanup(() => hub.sendCommand({ ...update, hidden_by: null }));

    await waitUntil(() => expect(events).toMatchObject([{ data: { action: 'update', entity_id: update.entity_id } }]));
    expect(await findDisplayEntry(client, update.entity_id)).toMatchObject({ hb: true });
  });
});

describe.each(ROLES)('frontend data as %s', (role) => {
  it('translates states', async () => {
    const { client } = await startSession(role);

    const result = await client.sendCommand({
      type: 'frontend/get_translations',
      language: 'en',
      category: 'entity_component',
    });

    expect(result).toMatchObject({
      resources: {
        'component.lock.entity_component._.state.locked': 'Locked',
        'component.binary_sensor.entity_component.door.state.on': 'Open',
      },
    });
  });

  it('keeps user data apart from the other user', async () => {
    const { hub, client } = await startSession(role);
    const otherClient = await hub.connectAs(role === 'admin' ? 'member' : 'admin');

    await client.sendCommand({ type: 'frontend/set_user_data', key: 'contract', value: [1] });

    expect(await client.sendCommand({ type: 'frontend/get_user_data', key: 'contract' })).toEqual({ value: [1] });
    expect(await otherClient.sendCommand({ type: 'frontend/get_user_data', key: 'contract' })).toEqual({ value: null });
  });

  it('streams the system data that an admin writes', async () => {
    const { hub, client } = await startSession(role);
    const events = await recordSubscription(client, { type: 'frontend/subscribe_system_data', key: 'contract' });

    await hub.sendCommand({ type: 'frontend/set_system_data', key: 'contract', value: { shared: true } });

    await waitUntil(() => expect(events).toEqual([{ value: null }, { value: { shared: true } }]));
  });

  it('sends the current system data before the result of the subscription', async () => {
    const { hub } = await startSession(role);
    const socket = await openAuthenticatedSocket(hub.url, (await hub.requestTokens(role)).accessToken);

    socket.send({ id: 1, type: 'frontend/subscribe_system_data', key: 'contract' });

    await waitUntil(() => expect(socket.messages.slice(2).map(({ type }) => type)).toEqual(['event', 'result']));
  });
});
