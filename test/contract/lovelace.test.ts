import { fetchLovelaceConfig, fetchLovelaceDashboards } from '../../src/hub/lovelace';
import { saveLovelaceDashboard } from '../support/lovelace';
import { startSession } from './support/session';

const CONFIG = { views: [{ title: 'Cellar', cards: [{ type: 'markdown' }] }] };
const ENTRY = { url_path: 'plant-room', title: 'Plant room', require_admin: true };

test('serves the config of an admin-only dashboard to a member', async () => {
  const { hub, client } = await startSession('member');
  await saveLovelaceDashboard(hub, ENTRY, CONFIG);

  expect(await fetchLovelaceConfig(client, 'plant-room')).toEqual(CONFIG);
});

test.each([
  [true, [{ urlPath: 'plant-room', title: 'Plant room', icon: null, requiresAdmin: true }]],
  [false, []],
])('the client filters an admin-only dashboard for isAdmin=%s', async (isAdmin, expectedDashboards) => {
  const { hub, client } = await startSession('member');
  await saveLovelaceDashboard(hub, ENTRY, CONFIG);

  const dashboards = await fetchLovelaceDashboards(client, isAdmin);

  expect(dashboards.filter(({ urlPath }) => urlPath === 'plant-room')).toEqual(expectedDashboards);
});

test.each([null, 'no-such-path'])('gives config_not_found for url_path=%s', async (urlPath) => {
  const { client } = await startSession('member');

  const result = client.sendCommand({ type: 'lovelace/config', url_path: urlPath });

  await expect(result).rejects.toMatchObject({ code: 'config_not_found' });
});

test("refuses a member's config", async () => {
  const { client } = await startSession('member');

  const result = client.sendCommand({ type: 'lovelace/config/save', config: CONFIG });

  await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
});
