import { startTestHub } from '../support/test-hub';

// Calling startTestHub a second time is what the next test would do.

test('startTestHub restores the initial states', async () => {
  const previous = await startTestHub();
  const { light, lock, garageDoor } = previous.entityIds;
  await previous.callService('light', 'turn_on', { entity_id: light });
  await previous.callService('lock', 'unlock', { entity_id: lock });
  await previous.callService('cover', 'open_cover', { entity_id: garageDoor });

  const hub = await startTestHub();

  const states = await Promise.all([light, lock, garageDoor].map((entityId) => hub.getState(entityId)));
  expect(states.map(({ state }) => state)).toEqual(['off', 'locked', 'closed']);
});

test('startTestHub removes mobile_app registrations', async () => {
  const previous = await startTestHub();
  await previous.sendRequest('POST', '/api/mobile_app/registrations', {
    app_id: 'test',
    app_name: 'Test',
    app_version: '1',
    device_id: 'phone',
    device_name: 'Phone',
    manufacturer: 'Test',
    model: 'Test',
    os_name: 'Android',
    os_version: '16',
    supports_encryption: false,
  });

  const hub = await startTestHub();

  expect(await hub.sendCommand({ type: 'config_entries/get', domain: 'mobile_app' })).toEqual([]);
});

test.each(['system', 'user'])('startTestHub removes frontend %s data', async (scope) => {
  const previous = await startTestHub();
  await previous.sendCommand({ type: `frontend/set_${scope}_data`, key: 'test', value: 1 });

  const hub = await startTestHub();

  expect(await hub.sendCommand({ type: `frontend/get_${scope}_data`, key: 'test' })).toEqual({ value: null });
});

test('startTestHub starts a stopped hub', async () => {
  const previous = await startTestHub();
  await previous.stop();

  const hub = await startTestHub();

  expect(await hub.sendCommand({ type: 'get_config' })).toMatchObject({ state: 'RUNNING' });
});

test('startTestHub does not count earlier failed logins', async () => {
  const previous = await startTestHub();
  await expect(fetch(`${previous.url}/api/`)).resolves.toMatchObject({ status: 401 });

  const hub = await startTestHub();

  expect(await hub.getFailedLoginCount()).toBe(0);
});
