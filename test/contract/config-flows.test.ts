import { fetchDevices, fetchIntegrationNames, fetchUniqueId } from '../../src/hub/devices';
import { discoverDevice, PAIRING_PIN } from '../real-hub/discovery';
import { startTestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';

const ENTRIES_COMMAND = { type: 'config_entries/get', domain: 'companion_test' };

async function startDiscovery() {
  const hub = await startTestHub();
  const flowId = await discoverDevice(hub, 'Desk lamp');
  return { hub, flowId, flowPath: `/api/config/config_entries/flow/${flowId}` };
}

test('a member reads the devices with their integrations', async () => {
  const hub = await startTestHub();

  const devices = await fetchDevices(await hub.connectAs('member'));

  const expected = hub.isReal
    ? { integration: 'demo', integrationName: 'Demo' }
    : { integration: 'zwave_js', integrationName: 'Z-Wave' };
  expect(devices).toContainEqual(expect.objectContaining(expected));
  expect(devices.filter(({ integration }) => integration === undefined)).toEqual([]);
});

test('an integration that is not set up has a name', async () => {
  const hub = await startTestHub();

  expect((await fetchIntegrationNames(hub, ['hue'])).get('hue')).toBe('Philips Hue');
});

test("a script's unique id is its key", async () => {
  const hub = await startTestHub();
  const key = hub.isReal ? 'welcome_guests' : 'good_morning';

  expect(await fetchUniqueId(hub, `script.${key}`)).toBe(key);
});

test('a subscription starts with the pending flows', async () => {
  const { hub, flowId } = await startDiscovery();
  const events: unknown[][] = [];

  await hub.subscribe<unknown[]>({ type: 'config_entries/flow/subscribe' }, (event) => events.push(event));

  const context = expect.objectContaining({ unique_id: 'Desk lamp', title_placeholders: { name: 'Desk lamp' } });
  expect(events[0]).toContainEqual({
    type: null,
    flow_id: flowId,
    flow: expect.objectContaining({ step_id: 'pair', context }),
  });
});

test('a subscription reports a new flow', async () => {
  const hub = await startTestHub();
  const changes: unknown[] = [];
  await hub.subscribe<unknown[]>({ type: 'config_entries/flow/subscribe' }, (event) => changes.push(...event));

  const flowId = await discoverDevice(hub, 'Desk lamp');

  await waitUntil(() => expect(changes.at(-1)).toMatchObject({ type: 'added', flow_id: flowId }));
});

test.each(['config_entries/flow/progress', 'config_entries/flow/subscribe'])('%s refuses a member', async (type) => {
  const member = await (await startTestHub()).connectAs('member');

  await expect(member.sendCommand({ type })).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a form step has its schema and placeholders', async () => {
  const { hub, flowPath } = await startDiscovery();

  expect(await hub.sendRequest('GET', flowPath)).toMatchObject({
    type: 'form',
    handler: 'companion_test',
    step_id: 'pair',
    description_placeholders: { name: 'Desk lamp' },
    data_schema: [{ name: 'pin', type: 'string', required: true }],
  });
});

test('a wrong value returns the form with an error code', async () => {
  const { hub, flowPath } = await startDiscovery();

  expect(await hub.sendRequest('POST', flowPath, { pin: '0' })).toMatchObject({ errors: { pin: 'invalid_pin' } });
});

test('a missing field gives status 400', async () => {
  const { hub, flowPath } = await startDiscovery();

  await expect(hub.sendRequest('POST', flowPath, {})).rejects.toThrow('400');
});

test('a completed flow gives status 404', async () => {
  const { hub, flowPath } = await startDiscovery();

  await hub.sendRequest('POST', flowPath, { pin: PAIRING_PIN });

  await expect(hub.sendRequest('GET', flowPath)).rejects.toThrow('404');
});

test("a member's request for a step counts as a failed login", async () => {
  const { hub, flowPath } = await startDiscovery();
  const member = await hub.connectAs('member');

  await expect(member.sendRequest('GET', flowPath)).rejects.toThrow('401');

  await waitUntil(async () => expect(await hub.getFailedLoginCount()).toBe(1));
});

test('ignoring a flow creates an entry with the source ignore', async () => {
  const { hub, flowId } = await startDiscovery();

  await hub.sendCommand({ type: 'config_entries/ignore_flow', flow_id: flowId, title: 'Desk lamp' });

  expect(await hub.sendCommand(ENTRIES_COMMAND)).toMatchObject([{ title: 'Desk lamp', source: 'ignore' }]);
});
