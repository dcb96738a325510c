import type { FakeHub } from '../../../dev/fake-hub';
import { startFakeHub, TestPhone } from '../../../test/support/test-phone';
import { findHub } from './find-hub';
import { parseHubUrl } from './hub-url';

/** Only `hubOrigin` leads to the hub. */
async function findTypedHub(hub: FakeHub, hubOrigin: string, text: string, phone = new TestPhone()) {
  const url = parseHubUrl(text);
  if (!url.isValid) throw new Error(url.message);
  for (const origin of url.origins) {
    phone.platform.transport.routes.set(origin, origin === hubOrigin ? { origin: hub.url } : 'refused');
  }
  return findHub(phone.runtime, { ...url, headers: { 'X-Token': 'proxy-secret' } });
}

test.each([
  ['hub.local:8123', 'http://hub.local:8123'],
  [' HTTP://Hub.Local:8123/ ', 'http://hub.local:8123'],
  ['hub.local', 'http://hub.local:8123'],
  ['hub.local', 'http://hub.local'],
  ['http://hub.local:8123/lovelace/0?edit=1', 'http://hub.local:8123'],
])('%j finds the hub at %s without a failed login', async (text, hubOrigin) => {
  const hub = await startFakeHub();

  const { address } = await findTypedHub(hub, hubOrigin, text);

  expect(address.url).toBe(hubOrigin);
  expect(hub.failedLoginCount).toBe(0);
});

test('refuses a hub that is older than 2025.1', async () => {
  const hub = await startFakeHub({ version: '2024.12.5' });

  await expect(findTypedHub(hub, hub.url, hub.url)).rejects.toMatchObject({ code: 'hubTooOld' });
});

test('reports a hub that is not set up yet', async () => {
  const hub = await startFakeHub();
  hub.faults.isOnboardingRequired = true;

  await expect(findTypedHub(hub, hub.url, hub.url)).rejects.toMatchObject({ code: 'onboardingRequired' });
});

test('passes an access proxy with a custom header over https', async () => {
  const hub = await startFakeHub();
  hub.faults.requiredHeader = { name: 'X-Token', value: 'proxy-secret' };

  const target = await findTypedHub(hub, 'https://home.example.com', 'home.example.com');

  expect(target.urlKind).toBe('external');
});

test('sends no custom header over http', async () => {
  const hub = await startFakeHub();
  hub.faults.requiredHeader = { name: 'X-Token', value: 'proxy-secret' };

  await expect(findTypedHub(hub, hub.url, hub.url)).rejects.toMatchObject({ code: 'forbidden' });
});

test('sends nothing to a local URL when the local network permission is denied', async () => {
  const hub = await startFakeHub();
  const phone = new TestPhone();
  phone.platform.permissions.deniesPrompts.set(true);

  await expect(findTypedHub(hub, hub.url, hub.url, phone)).rejects.toMatchObject({ code: 'localNetworkDenied' });
  expect(hub.requests).toEqual([]);
});
