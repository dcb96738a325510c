import { FAKE_NETWORKS } from '../../dev/fake-platform/core';
import { createServiceCall } from '../../src/entities';
import { startFakeHub, startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const EXTERNAL_URL = 'https://home.example.com';
const CLOUD_URL = 'https://relay.example.com';

async function startWithAllEndpoints() {
  const hub = await startFakeHub();
  hub.core.cloud.remoteUiUrl = CLOUD_URL;
  const phone = await startPhone(hub);
  const { routes, records } = phone.platform.transport;
  routes.set(EXTERNAL_URL, { origin: hub.url }).set(CLOUD_URL, { origin: hub.url });
  phone.runtime.serverRecords.update(phone.serverId, {
    externalUrl: EXTERNAL_URL,
    cloudUrl: CLOUD_URL,
    isCloudEnabled: true,
  });
  await phone.waitUntilLive();
  records.length = 0;
  return { hub, phone, routes, records };
}

test('uses the external URL when the internal one refuses', async () => {
  const { hub, phone, routes } = await startWithAllEndpoints();
  routes.set(hub.url, 'refused');

  phone.connection.reconnect();

  await phone.waitForStatus({ state: 'remote' });
  expect(phone.connection.session.get().address.url).toBe(EXTERNAL_URL);
});

test('uses the cloud URL when the internal and external ones refuse', async () => {
  const { hub, phone, routes } = await startWithAllEndpoints();
  routes.set(hub.url, 'refused').set(EXTERNAL_URL, 'refused');

  phone.connection.reconnect();

  await phone.waitForStatus({ state: 'cloud' });
  expect(phone.connection.session.get().address.url).toBe(CLOUD_URL);
});

test('on a full-tunnel VPN, uses the external URL after the internal one timed out for 5 s', async () => {
  const { hub, phone, routes, records } = await startWithAllEndpoints();
  routes.set(hub.url, 'dropped');
  phone.platform.network.set(FAKE_NETWORKS.vpn);
  await waitUntil(() => expect(records).toHaveLength(1));

  phone.platform.scheduler.advance(5_000);

  await phone.waitForStatus({ state: 'remote' }, 3_000);
  expect(records[0].url).toContain(hub.url);
});

test('reports offline within 10 s while endpoints are still being tried', async () => {
  const { hub, phone, routes, records } = await startWithAllEndpoints();
  for (const url of [hub.url, EXTERNAL_URL, CLOUD_URL]) routes.set(url, 'dropped');
  phone.connection.reconnect();
  await waitUntil(() => expect(records).toHaveLength(1));

  phone.platform.scheduler.advance(9_000);

  expect(phone.connection.status.get()).toEqual({ state: 'offline', cause: 'timeout', retryAtMs: null });
});

test('sends nothing to an http internal URL on mobile data', async () => {
  const { phone, records } = await startWithAllEndpoints();

  phone.platform.network.set(FAKE_NETWORKS.mobileData);

  await phone.waitForStatus({ state: 'remote' });
  expect(new Set(records.map(({ url }) => new URL(url).host))).toEqual(new Set(['home.example.com']));
});

test('sends custom headers over https only', async () => {
  const { phone, records } = await startWithAllEndpoints();
  await phone.runtime.credentials.update(phone.serverId, () => ({ headers: { 'x-proxy-key': 'secret' } }));

  phone.platform.network.set(FAKE_NETWORKS.unnamedWifi);
  await phone.waitUntilLive();
  phone.platform.network.set(FAKE_NETWORKS.mobileData);
  await phone.waitForStatus({ state: 'remote' });
  await phone.connection.webhook.send({ type: 'get_config' });

  const sentHeaders = records.map(({ url, headers }) => `${new URL(url).protocol} ${headers['x-proxy-key']}`);
  expect(new Set(sentHeaders)).toEqual(new Set(['http: undefined', 'ws: undefined', 'wss: secret', 'https: secret']));
});

test('a call through the webhook goes to the endpoint that answered, and only once', async () => {
  const { hub, phone, routes } = await startWithAllEndpoints();
  const { serverId } = phone;
  phone.closeApp();
  routes.set(hub.url, 'refused');
  phone.startProcess({ isForeground: false });

  await phone.runtime.actions.executeAction({
    serverId,
    source: 'widget',
    call: createServiceCall('switch.coffee_maker', 'toggle'),
  });

  expect(hub.serviceCalls).toHaveLength(1);
});

test('keeps two hubs with the same entity ids apart', async () => {
  const [firstHub, secondHub] = await Promise.all([startFakeHub(), startFakeHub()]);
  const phone = await startPhone(firstHub);
  const firstConnection = phone.connection;
  const serverId = await phone.addServer(secondHub);

  await phone.runtime.actions.executeAction({ serverId, source: 'app', entityId: 'switch.coffee_maker' });

  expect([firstHub, secondHub].map((hub) => hub.getState('switch.coffee_maker').state)).toEqual(['off', 'on']);
  expect([firstConnection, phone.connection].map(({ entities }) => entities.get('switch.coffee_maker').state)).toEqual([
    'off',
    'on',
  ]);
});

test('explains a denied local network permission', async () => {
  const phone = await startPhone(await startFakeHub());
  phone.platform.permissions.setGranted('localNetwork', false);

  phone.connection.reconnect();

  await phone.waitForStatus({ state: 'offline', cause: 'localNetworkDenied' });
  expect(phone.connection.session.get()).toBeNull();
});

test('repeats a read once when its connection fails', async () => {
  const phone = await startPhone(await startFakeHub());
  jest.spyOn(phone.platform.transport, 'fetch').mockRejectedValueOnce(new TypeError('unexpected end of stream'));

  const reply = await phone.connection.webhook.send({ type: 'get_config' });

  expect(reply).toMatchObject({ location_name: 'Home' });
});
