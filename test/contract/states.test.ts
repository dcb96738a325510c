import { addCleanup } from '../support/cleanup';
import { startTestHub, type HubRole, type TestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { recordSubscription, ROLES, startSession } from './support/session';

const ENTITY_ID = 'sensor.contract_probe';
const STATE_PATH = `/api/states/${ENTITY_ID}`;
const ISO_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+\+00:00$/);

function setProbeState(hub: TestHub, state: string, attributes: object): Promise<unknown> {
  return hub.sendRequest('POST', STATE_PATH, { state, attributes });
}

/** Creates the probe entity with state 1 and attributes `{kept: 1, changing: 1}`, and subscribes to it. */
async function subscribeToProbe(role: HubRole) {
  const { hub, client } = await startSession(role);
  await setProbeState(hub, '1', { kept: 1, changing: 1 });
  addCleanup(async () => {
    const states = await hub.getStates();
    if (states.some((state) => state.entity_id === ENTITY_ID)) await hub.sendRequest('DELETE', STATE_PATH);
  });
  const events = await recordSubscription(client, { type: 'subscribe_entities', entity_ids: [ENTITY_ID] });
  await waitUntil(() => expect(events).toHaveLength(1));
  return { hub, events };
}

describe.each(ROLES)('as %s', (role) => {
  it('lists full states with ISO times', async () => {
    const { hub, client } = await startSession(role);

    expect(await client.getState(hub.entityIds.light)).toMatchObject({
      state: 'off',
      attributes: { friendly_name: expect.any(String) },
      last_changed: ISO_TIME,
      last_updated: ISO_TIME,
      context: { id: expect.any(String) },
    });
  });

  it('treats an empty entity filter as all entities', async () => {
    const { client } = await startSession(role);

    const events = await recordSubscription<{ a: object }>(client, { type: 'subscribe_entities', entity_ids: [] });

    await waitUntil(() => expect(events).not.toHaveLength(0));
    const entityIds = (await client.getStates()).map((state) => state.entity_id);
    expect(Object.keys(events[0]?.a ?? {}).sort()).toEqual(entityIds.sort());
  });

  it('sends a snapshot of the filtered entities, without lu when it equals lc', async () => {
    const { events } = await subscribeToProbe(role);

    expect(events[0]).toEqual({
      a: { [ENTITY_ID]: { s: '1', a: { kept: 1, changing: 1 }, c: expect.anything(), lc: expect.any(Number) } },
    });
  });

  it('sends a state change with lc and only the changed attributes', async () => {
    const { hub, events } = await subscribeToProbe(role);

    await setProbeState(hub, '2', { kept: 1, changing: 2 });

    const additions = { s: '2', a: { changing: 2 }, c: expect.any(String), lc: expect.any(Number) };
    await waitUntil(() => expect(events[1]).toEqual({ c: { [ENTITY_ID]: { '+': additions } } }));
  });

  it('sends a removed attribute with lu', async () => {
    const { hub, events } = await subscribeToProbe(role);

    await setProbeState(hub, '1', { kept: 1 });

    const difference = { '+': { c: expect.any(String), lu: expect.any(Number) }, '-': { a: ['changing'] } };
    await waitUntil(() => expect(events[1]).toEqual({ c: { [ENTITY_ID]: difference } }));
  });

  it('sends the removal of a filtered entity, and no change of another entity', async () => {
    const { hub, events } = await subscribeToProbe(role);

    await hub.callService('light', 'turn_on', { entity_id: hub.entityIds.light });
    await hub.sendRequest('DELETE', STATE_PATH);

    await waitUntil(() => expect(events.slice(1)).toEqual([{ r: [ENTITY_ID] }]));
  });

  it('leaves an excluded domain out of the snapshot and the changes', async () => {
    const { hub, client } = await startSession(role);
    const events = await recordSubscription(client, { type: 'subscribe_entities', exclude: { domains: ['sensor'] } });

    await setProbeState(hub, '1', {});
    await hub.sendRequest('DELETE', STATE_PATH);
    await hub.callService('switch', 'turn_on', { entity_id: hub.entityIds.switch });

    await waitUntil(() => expect(JSON.stringify(events.slice(1))).toContain(hub.entityIds.switch));
    const entityIds = events.flatMap(({ a = {}, c = {}, r = [] }) => [...Object.keys({ ...a, ...c }), ...r]);
    expect(entityIds.filter((entityId) => entityId.startsWith('sensor.'))).toEqual([]);
  });

  it('sends old and new state in state_changed', async () => {
    const { hub, client } = await startSession(role);
    const events = await client.recordEvents('state_changed');

    await hub.callService('switch', 'turn_on', { entity_id: hub.entityIds.switch });

    await waitUntil(() =>
      expect(events.find(({ data }) => data.entity_id === hub.entityIds.switch)).toMatchObject({
        data: { old_state: { state: 'off' }, new_state: { state: 'on' } },
      }),
    );
  });

  it('sends nothing after unsubscribe_events', async () => {
    const { hub, client } = await startSession(role);
    const events: unknown[] = [];
    const command = { type: 'subscribe_entities', entity_ids: [hub.entityIds.light] };
    const unsubscribe = await client.subscribe(command, (event) => events.push(event));

    await unsubscribe();
    await client.callService('light', 'turn_on', { entity_id: hub.entityIds.light });

    expect(events).toHaveLength(1);
  });
});

it('delivers an event that an admin fires', async () => {
  const hub = await startTestHub();
  const events = await hub.recordEvents('contract_event');

  await hub.sendCommand({ type: 'fire_event', event_type: 'contract_event', event_data: { value: 1 } });

  await waitUntil(() => expect(events).toMatchObject([{ data: { value: 1 }, origin: 'LOCAL', time_fired: ISO_TIME }]));
});

it.each([
  { type: 'subscribe_events' },
  { type: 'subscribe_events', event_type: 'tag_scanned' },
  { type: 'subscribe_events', event_type: 'homeassistant_started' },
  { type: 'fire_event', event_type: 'contract_event' },
  { type: 'config/area_registry/create', name: 'Contract' },
  { type: 'frontend/set_system_data', key: 'contract', value: 1 },
  { type: 'tag/create', tag_id: 'contract' },
  { type: 'automation/config', entity_id: 'automation.contract' },
  { type: 'http/config' },
])('refuses %j from a member without counting a failed login', async (command) => {
  const { hub, client } = await startSession('member');

  await expect(client.sendCommand(command)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await hub.getFailedLoginCount()).toBe(0);
});
