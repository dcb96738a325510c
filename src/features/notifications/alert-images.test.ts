import { createNodeTransport } from '../../../dev/fake-platform/node-transport';
import { FAKE_NETWORKS } from '../../../dev/fake-platform/core';
import { enableAlerts, findInTray, getAlerts, getController } from '../../../test/support/alerts';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

const EXTERNAL_IMAGE = 'https://pictures.example.com/door.png';
const IMAGE_URI = 'data:image/png;base64,AAAA';

/** Sends an alert with `image` to a phone whose transport answers each request for a PNG file itself. */
async function sendImageAlert(image: string, { byteCount = 3, loadsExternalImages = false } = {}) {
  const nodeTransport = createNodeTransport(globalThis.nodeFetch);
  const fetchImage: typeof fetch = async (input, options) =>
    String(input).includes('.png')
      ? new Response(new Uint8Array(byteCount), { headers: { 'content-type': 'image/png' } })
      : nodeTransport.fetch(input, options);
  const hub = await startFakeHub();
  const phone = await startPhone(hub, 'member', { transport: { ...nodeTransport, fetch: fetchImage } });
  await phone.runtime.credentials.update(phone.serverId, () => ({ headers: { 'X-Proxy-Key': 'secret' } }));
  await enableAlerts(phone);
  getController(phone).updateSettings({ loadsExternalImages });
  await hub.sendNotification({ message: 'Door', data: { image } });
  await findInTray(phone, 'Door');
  const [alert] = getAlerts(phone);
  if (!alert) throw new Error('The inbox is empty.');
  const getRequests = () => phone.platform.transport.records.filter(({ url }) => url.includes('.png'));
  return { hub, phone, alert, getRequests };
}

test("loads the hub's image through a signed path, and adds it without a second sound", async () => {
  const { hub, phone, getRequests } = await sendImageAlert('/media/local/door.png');

  await waitUntil(() =>
    expect(phone.platform.notifications.tray.history).toMatchObject([
      { imageUri: undefined, alertsOnce: false },
      { imageUri: IMAGE_URI, alertsOnce: true },
    ]),
  );
  expect(getRequests()).toMatchObject([{ url: expect.stringContaining(`${hub.url}/media/local/door.png?authSig=`) }]);
});

test('contacts another host only after a tap, and without credentials', async () => {
  const { phone, alert, getRequests } = await sendImageAlert(EXTERNAL_IMAGE);
  expect(getRequests()).toEqual([]);

  await phone.runtime.notifications.loadImage(alert);

  expect(getRequests()).toEqual([{ kind: 'http', url: EXTERNAL_IMAGE, headers: {}, payloads: [] }]);
});

test('loads from another host at once after the opt-in', async () => {
  const { phone } = await sendImageAlert(EXTERNAL_IMAGE, { loadsExternalImages: true });

  await waitUntil(() => expect(getAlerts(phone)).toMatchObject([{ imageUri: IMAGE_URI }]));
});

test('refuses an image above 10 MB', async () => {
  const { phone, alert } = await sendImageAlert(EXTERNAL_IMAGE, { byteCount: 10 * 1024 * 1024 + 1 });

  await expect(phone.runtime.notifications.loadImage(alert)).resolves.toBe('tooLarge');
});

test("sends no request to the hub's address on a network where it is not verified", async () => {
  const { hub, phone, alert, getRequests } = await sendImageAlert('/media/local/door.png');
  await waitUntil(() => expect(getRequests()).toHaveLength(1));
  phone.platform.transport.routes.set(hub.url, 'dropped');
  phone.platform.network.set(FAKE_NETWORKS.otherWifi);

  await expect(phone.runtime.notifications.loadImage(alert)).resolves.toBe('failed');

  expect(getRequests()).toHaveLength(1);
});

test('deletes the image with its alert', async () => {
  const { phone, alert } = await sendImageAlert(EXTERNAL_IMAGE);
  await phone.runtime.notifications.loadImage(alert);

  phone.runtime.notifications.inbox.remove(getAlerts(phone));

  expect([...phone.platform.notifications.images.savedIds]).toEqual([]);
});

test('deletes the image with its server', async () => {
  const { phone } = await sendImageAlert('/media/local/door.png');
  const { images } = phone.platform.notifications;
  await waitUntil(() => expect(images.savedIds.size).toBe(1));

  await phone.runtime.servers.deleteServer(phone.serverId);

  await waitUntil(() => expect(images.savedIds.size).toBe(0));
});
