import { requestJson } from '../support/hub-http';
import { refreshAccessToken } from '../support/hub-login';
import { startTestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';

test('every entity of entityIds exists', async () => {
  const hub = await startTestHub();
  const { areaWithLock, ...entityIds } = hub.entityIds;

  const existingIds = (await hub.getStates()).map((state) => state.entity_id);

  expect(existingIds).toEqual(expect.arrayContaining(Object.values(entityIds)));
  expect(await hub.sendCommand({ type: 'config/area_registry/list' })).toContainEqual(
    expect.objectContaining({ area_id: areaWithLock }),
  );
});

test('connectAs signs in with the given role', async () => {
  const hub = await startTestHub();

  const member = await hub.connectAs('member');

  expect(await member.sendCommand({ type: 'auth/current_user' })).toMatchObject({ is_admin: false });
});

test('a stopped hub refuses connections', async () => {
  const hub = await startTestHub();

  await hub.stop();

  await expect(requestJson(`${hub.url}/manifest.json`)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('recordEvents continues after a restart', async () => {
  const hub = await startTestHub();
  const events = await hub.recordEvents('state_changed');
  await hub.stop();
  await hub.start();
  const member = await hub.connectAs('member');

  await member.callService('light', 'turn_on', { entity_id: hub.entityIds.light });

  await waitUntil(() => expect(events.map(({ data }) => data.entity_id)).toContain(hub.entityIds.light));
});

test('refreshing a revoked token counts as one failed login', async () => {
  const hub = await startTestHub();
  const tokens = await hub.requestTokens('member');
  await hub.revokeToken(tokens.refreshToken);

  await expect(refreshAccessToken(hub.url, tokens)).rejects.toThrow('invalid_grant');

  expect(await hub.getFailedLoginCount()).toBe(1);
});
