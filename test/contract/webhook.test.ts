import type { HubRole } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { sendRawRequest } from './support/http';
import { DEVICE_INFO, Phone, registerPhone } from './support/phone';
import { ROLES, startSession } from './support/session';

const TRACKER_ID = 'device_tracker.contract_phone';
const SENSOR_ID = 'sensor.contract_phone_steps';
const SENSOR = { type: 'sensor', unique_id: 'steps' };
const SENSOR_REGISTRATION = { ...SENSOR, name: 'Steps', state: 1, icon: 'mdi:walk', attributes: { goal: 10 } };

async function startPhoneSession(role: HubRole) {
  const { hub, client } = await startSession(role);
  return { hub, phone: await registerPhone(client) };
}

describe.each(ROLES)('the envelope as %s', (role) => {
  it('refuses a plaintext payload', async () => {
    const { phone } = await startPhoneSession(role);

    const response = await sendRawRequest(phone.webhookUrl, { json: { type: 'get_config', data: {} } });

    expect(response).toMatchObject({ status: 400, json: { error: { code: 'encryption_required' } } });
  });

  it('answers {} to a payload under another key', async () => {
    const { hub, phone } = await startPhoneSession(role);

    const response = await new Phone(hub.url, phone.webhookId, '0'.repeat(64)).postWebhook('get_config');

    expect(response).toMatchObject({ status: 200, text: '{}' });
  });

  it.each([
    ['unknown_type', {}],
    ['scan_tag', { unknown_key: 1 }],
    ['call_service', { domain: 'light', service: 'turn_on', target: {} }],
  ])('answers {} to the invalid payload %s %j', async (type, data) => {
    const { phone } = await startPhoneSession(role);

    expect(await phone.postWebhook(type, data)).toMatchObject({ status: 200, text: '{}' });
  });
});

describe.each(ROLES)('commands as %s', (role) => {
  it('returns the configuration', async () => {
    const { phone } = await startPhoneSession(role);

    expect(await phone.queryWebhook('get_config')).toMatchObject({
      version: '2027.1.0',
      unit_system: { temperature: '°C' },
      hass_device_id: expect.any(String),
      instance_id: expect.any(String),
    });
  });

  it('returns the zones', async () => {
    const { phone } = await startPhoneSession(role);

    const zones = await phone.queryWebhook<{ entity_id: string }[]>('get_zones');

    expect(zones.find((zone) => zone.entity_id === 'zone.home')).toMatchObject({
      attributes: { latitude: expect.any(Number), longitude: expect.any(Number), passive: false },
    });
  });

  it.each([
    ['{{ nonce }}', 'n123', 'n123'],
    ['{{ nonce }}', '123', 123],
    ['plain text', 'n123', 'plain text'],
  ])('renders %s with the nonce %s', async (template, nonce, expected) => {
    const { phone } = await startPhoneSession(role);

    const result = await phone.queryWebhook('render_template', { key: { template, variables: { nonce } } });

    expect(result).toEqual({ key: expected });
  });

  it("renders an entity's snapshot, and null for a missing entity", async () => {
    const { hub, phone } = await startPhoneSession(role);
    const template =
      "{% set e = states[entity_id] %}json:{{ ({'s': e.state, 'a': e.attributes, 'lc': e.last_changed.timestamp()}" +
      ' if e else none) | to_json }}';

    const result = await phone.queryWebhook<{ lock: string; missing: string }>('render_template', {
      lock: { template, variables: { entity_id: hub.entityIds.lock } },
      missing: { template, variables: { entity_id: 'lock.missing' } },
    });

    expect(result.missing).toBe('json:null');
    expect(JSON.parse(result.lock.replace(/^json:/, ''))).toEqual({
      s: 'locked',
      a: (await hub.getState(hub.entityIds.lock)).attributes,
      lc: expect.any(Number),
    });
  });

  it('calls a service', async () => {
    const { hub, phone } = await startPhoneSession(role);
    const service_data = { entity_id: hub.entityIds.light };

    const response = await phone.postWebhook('call_service', { domain: 'light', service: 'turn_on', service_data });

    expect(response.text).toBe('{}');
    expect((await hub.getState(hub.entityIds.light)).state).toBe('on');
  });

  it('answers a failed service call with zero bytes', async () => {
    const { phone } = await startPhoneSession(role);

    const response = await phone.postWebhook('call_service', { domain: 'light', service: 'missing' });

    expect(response).toMatchObject({ status: 200, text: '' });
  });

  it('fires an event', async () => {
    const { hub, phone } = await startPhoneSession(role);
    const events = await hub.recordEvents('mobile_app_notification_action');

    await phone.postWebhook('fire_event', {
      event_type: 'mobile_app_notification_action',
      event_data: { action: 'A' },
    });

    await waitUntil(() => expect(events).toMatchObject([{ data: { action: 'A' }, origin: 'REMOTE' }]));
  });

  it('fires tag_scanned and creates the tag', async () => {
    const { hub, phone } = await startPhoneSession(role);
    const { hass_device_id } = await phone.queryWebhook('get_config');
    const events = await hub.recordEvents('tag_scanned');
    const tagId = `contract-${role}`;

    await phone.postWebhook('scan_tag', { tag_id: tagId });

    await waitUntil(() => expect(events).toMatchObject([{ data: { tag_id: tagId, device_id: hass_device_id } }]));
    expect(await hub.sendCommand({ type: 'tag/list' })).toContainEqual(expect.objectContaining({ id: tagId }));
  });

  it('updates the device in the registry', async () => {
    const { hub, phone } = await startPhoneSession(role);

    await phone.queryWebhook('update_registration', { ...DEVICE_INFO, model: 'Two' });

    expect(await hub.sendCommand({ type: 'config/device_registry/list' })).toContainEqual(
      expect.objectContaining({ name: 'Contract phone', model: 'Two' }),
    );
  });
});

describe.each(ROLES)('sensors as %s', (role) => {
  it('creates an entity named after the device', async () => {
    const { hub, phone } = await startPhoneSession(role);

    expect((await phone.postWebhook('register_sensor', SENSOR_REGISTRATION)).status).toBe(201);

    await waitUntil(async () =>
      expect(await hub.getState(SENSOR_ID)).toMatchObject({
        state: '1',
        attributes: { friendly_name: 'Contract phone Steps', icon: 'mdi:walk', goal: 10 },
      }),
    );
  });

  it.each([
    [2, '2'],
    [null, 'unknown'],
    ['unavailable', 'unavailable'],
  ])('stores the state %j as %s, and resets omitted attributes', async (state, expectedState) => {
    const { hub, phone } = await startPhoneSession(role);
    await phone.postWebhook('register_sensor', SENSOR_REGISTRATION);

    const result = await phone.queryWebhook('update_sensor_states', [{ ...SENSOR, state }]);

    const entity = await hub.getState(SENSOR_ID);
    expect(result).toEqual({ steps: { success: true } });
    expect(entity.state).toBe(expectedState);
    expect(entity.attributes).toEqual({ friendly_name: 'Contract phone Steps', icon: 'mdi:cellphone' });
  });

  it('reports an update of an unregistered sensor', async () => {
    const { phone } = await startPhoneSession(role);

    expect(await phone.queryWebhook('update_sensor_states', [{ ...SENSOR, state: 2 }])).toMatchObject({
      steps: { success: false, error: { code: 'not_registered' } },
    });
  });

  it('reports an update of a disabled sensor', async () => {
    const { phone } = await startPhoneSession(role);
    await phone.postWebhook('register_sensor', SENSOR_REGISTRATION);
    await phone.postWebhook('register_sensor', { ...SENSOR_REGISTRATION, disabled: true });

    expect(await phone.queryWebhook('update_sensor_states', [{ ...SENSOR, state: 2 }])).toEqual({
      steps: { success: true, is_disabled: true },
    });
  });
});

describe.each(ROLES)('location as %s', (role) => {
  it('resolves coordinates to a zone', async () => {
    const { hub, phone } = await startPhoneSession(role);
    const { latitude, longitude } = (await hub.getState('zone.home')).attributes;

    await phone.postWebhook('update_location', { gps: [latitude, longitude], gps_accuracy: 10 });

    expect(await hub.getState(TRACKER_ID)).toMatchObject({ state: 'home', attributes: { latitude, longitude } });
  });

  it.each([
    [{ in_zones: ['zone.home'], location_name: 'home' }, 'home'],
    [{ in_zones: [], location_name: 'not_home' }, 'not_home'],
  ])('replaces coordinates with the zones-only update %j', async (location, expectedState) => {
    const { hub, phone } = await startPhoneSession(role);
    await phone.postWebhook('update_location', { gps: [10, 10], gps_accuracy: 10 });

    await phone.postWebhook('update_location', location);

    const tracker = await hub.getState(TRACKER_ID);
    expect(tracker.state).toBe(expectedState);
    expect(tracker.attributes).not.toHaveProperty('latitude');
  });

  it('ignores an update with a negative speed', async () => {
    const { hub, phone } = await startPhoneSession(role);

    await phone.postWebhook('update_location', { gps: [10, 10], gps_accuracy: 10, speed: -1 });

    expect((await hub.getState(TRACKER_ID)).attributes).not.toHaveProperty('latitude');
  });
});
