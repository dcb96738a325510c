import { HUB_CODE, type HubClient } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { recordSubscription, ROLES, startSession } from './support/session';

async function expectState(client: HubClient, entityId: string, expectedState: string): Promise<void> {
  await waitUntil(async () => expect((await client.getState(entityId)).state).toBe(expectedState));
}

describe.each(ROLES)('as %s', (role) => {
  it('lists services with their fields', async () => {
    const { client } = await startSession(role);

    expect(await client.sendCommand({ type: 'get_services' })).toMatchObject({
      light: { turn_on: { fields: { brightness_pct: { selector: { number: { min: 0, max: 100 } } } } } },
      homeassistant: { toggle: { fields: {} } },
    });
  });

  it("returns the call's context, which names the user", async () => {
    const { hub, client } = await startSession(role);
    const user = await client.sendCommand<{ id: string }>({ type: 'auth/current_user' });
    const target = { entity_id: hub.entityIds.light };

    const result = await client.sendCommand({ type: 'call_service', domain: 'light', service: 'turn_on', target });

    expect(result).toEqual({ context: { id: expect.any(String), parent_id: null, user_id: user.id } });
    await expectState(client, hub.entityIds.light, 'on');
  });

  it('targets the entities of a device', async () => {
    const { hub, client } = await startSession(role);
    const entries = await client.sendCommand<{ entity_id: string; device_id: string }[]>({
      type: 'config/entity_registry/list',
    });
    const deviceId = entries.find((entry) => entry.entity_id === hub.entityIds.light)?.device_id;

    await client.callService('light', 'turn_on', { device_id: deviceId });

    await expectState(client, hub.entityIds.light, 'on');
  });

  it('targets the entities of an area', async () => {
    const { hub, client } = await startSession(role);

    await client.callService('lock', 'unlock', { area_id: hub.entityIds.areaWithLock, code: HUB_CODE });

    await expectState(client, hub.entityIds.lock, 'unlocked');
  });

  it('targets the members of a group', async () => {
    const { hub, client } = await startSession(role);

    await client.callService('lock', 'unlock', { entity_id: hub.entityIds.groupWithLock, code: HUB_CODE });

    await expectState(client, hub.entityIds.lock, 'unlocked');
  });

  it('toggles entities of several domains with homeassistant.toggle', async () => {
    const { hub, client } = await startSession(role);

    await client.callService('homeassistant', 'toggle', { entity_id: [hub.entityIds.light, hub.entityIds.switch] });

    await expectState(client, hub.entityIds.light, 'on');
    await expectState(client, hub.entityIds.switch, 'on');
  });

  it('skips missing and unavailable entities successfully', async () => {
    const { hub, client } = await startSession(role);

    await client.callService('switch', 'turn_on', { entity_id: ['switch.missing', hub.entityIds.unavailableSwitch] });

    await expectState(client, hub.entityIds.unavailableSwitch, 'unavailable');
  });

  it('answers not_found for an unknown service', async () => {
    const { client } = await startSession(role);

    await expect(client.callService('light', 'missing')).rejects.toMatchObject({ code: 'not_found' });
  });

  it('answers invalid_format for an entity service without a target', async () => {
    const { client } = await startSession(role);

    await expect(client.callService('switch', 'turn_on')).rejects.toMatchObject({ code: 'invalid_format' });
  });

  it('answers service_validation_error for a missing lock code', async () => {
    const { hub, client } = await startSession(role);

    await expect(client.callService('lock', 'unlock', { entity_id: hub.entityIds.codeLock })).rejects.toMatchObject({
      code: 'service_validation_error',
    });
  });

  it('streams persistent notifications', async () => {
    const { hub, client } = await startSession(role);
    const events = await recordSubscription(client, { type: 'persistent_notification/subscribe' });

    await hub.callService('persistent_notification', 'create', { notification_id: 'leak', message: 'Wet' });
    await client.callService('persistent_notification', 'dismiss', { notification_id: 'leak' });

    const leak = { notification_id: 'leak', title: null, message: 'Wet', created_at: expect.any(String) };
    await waitUntil(() =>
      expect(events).toEqual([
        { type: 'current', notifications: {} },
        { type: 'added', notifications: { leak } },
        { type: 'removed', notifications: { leak } },
      ]),
    );
  });
});

it("reports a member's call of an admin service as home_assistant_error", async () => {
  const { client } = await startSession('member');
  const update = (await client.getStates()).find((state) => state.entity_id.startsWith('update.'));

  await expect(client.callService('update', 'clear_skipped', { entity_id: update?.entity_id })).rejects.toMatchObject({
    code: 'home_assistant_error',
  });
});
