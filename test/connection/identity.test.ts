import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { FAKE_NETWORKS } from '../../dev/fake-platform/core';
import { addCleanup } from '../support/cleanup';
import { startFakeHub, startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

/** A host that answers every request with the request's own body. */
async function startEchoServer() {
  const server = createServer(async (request, response) => response.end(await text(request)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** Moves the phone to another Wi-Fi on which `origin` has the hub's address. */
async function startOnForeignNetwork(origin) {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  phone.platform.transport.routes.set(hub.url, { origin });
  phone.platform.transport.records.length = 0;
  phone.platform.network.set(FAKE_NETWORKS.otherWifi);
  await phone.waitForStatus({ state: 'offline' });
  return phone;
}

async function waitForNextFailure(phone) {
  phone.platform.scheduler.advance(60_000);
  await phone.waitForStatus({ state: 'offline', retryAtMs: expect.any(Number) });
}

test('without a readable Wi-Fi name, connects locally after the identity challenge', async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  phone.platform.transport.records.length = 0;

  phone.platform.network.set(FAKE_NETWORKS.unnamedWifi);

  await phone.waitForStatus({ state: 'local' });
  const firstRecords = phone.platform.transport.records.slice(0, 2);
  expect(firstRecords.map(({ url }) => url.split('/')[4])).toEqual(['webhook', 'websocket']);
});

test.each([
  ['a host that echoes the challenge', startEchoServer],
  ['another Home Assistant', async () => (await startFakeHub()).url],
])('%s on the internal address receives no token', async (_name, startHost) => {
  const phone = await startOnForeignNetwork(await startHost());

  const { tokens } = await phone.runtime.credentials.get(phone.serverId);
  const traffic = JSON.stringify(phone.platform.transport.records);
  expect(traffic).toContain('/api/webhook/');
  expect(traffic).not.toContain(tokens.accessToken);
  expect(traffic).not.toContain(tokens.refreshToken);
});

test('reports a Home Assistant that keeps failing the challenge as unverified', async () => {
  const phone = await startOnForeignNetwork((await startFakeHub()).url);

  await waitForNextFailure(phone);
  await waitForNextFailure(phone);

  expect(phone.connection.status.get()).toMatchObject({ state: 'offline', cause: 'identityUnverified' });
});

test('does not report a hub whose webhooks are still loading as unverified', async () => {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  phone.closeApp();
  hub.faults.beginStartup({ areWebhooksLoaded: false });

  phone.startProcess({ isForeground: true });

  await waitUntil(() =>
    expect(phone.connection.status.get()).toMatchObject({ state: 'offline', cause: 'unreachable' }),
  );
});

test('a new process verifies the hub again', async () => {
  const phone = await startPhone(await startFakeHub());
  phone.closeApp();
  phone.platform.transport.records.length = 0;

  phone.startProcess({ isForeground: true });

  await phone.waitUntilLive();
  expect(phone.platform.transport.records[0].url).toContain('/api/webhook/');
});

test('stays connected without the internet, because it contacts only the hub', async () => {
  const hub = await startFakeHub();

  const phone = await startPhone(hub);

  const hosts = new Set(phone.platform.transport.records.map(({ url }) => new URL(url).host));
  expect([...hosts]).toEqual([new URL(hub.url).host]);
});
