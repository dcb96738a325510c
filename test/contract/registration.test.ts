import type { HubClient } from '../support/test-hub';
import { sendRawRequest } from './support/http';
import { Phone, registerPhone, REGISTRATION } from './support/phone';
import { ROLES, startSession } from './support/session';

const REGISTRATIONS_PATH = '/api/mobile_app/registrations';

async function getConfigEntryPath(client: HubClient, phone: Phone): Promise<string> {
  const { hass_device_id } = await phone.queryWebhook('get_config');
  const devices = await client.sendCommand<{ id: string; config_entry_id: string }[]>({
    type: 'config/device_registry/list',
  });
  return `/api/config/config_entries/entry/${devices.find(({ id }) => id === hass_device_id)?.config_entry_id}`;
}

describe.each(ROLES)('as %s', (role) => {
  it('returns a webhook id and a secret', async () => {
    const { hub } = await startSession(role);
    const { accessToken } = await hub.requestTokens(role);

    const response = await sendRawRequest(hub.url + REGISTRATIONS_PATH, { accessToken, json: REGISTRATION });

    expect(response.status).toBe(201);
    expect(response.json).toEqual({
      webhook_id: expect.any(String),
      secret: expect.stringMatching(/^[0-9a-f]{64}$/),
      cloudhook_url: null,
      remote_ui_url: null,
    });
  });

  it('refuses a registration without a device name', async () => {
    const { hub } = await startSession(role);
    const { accessToken } = await hub.requestTokens(role);
    const json = { ...REGISTRATION, device_name: undefined };

    expect((await sendRawRequest(hub.url + REGISTRATIONS_PATH, { accessToken, json })).status).toBe(400);
  });

  it('never loads the webhook of a registration without os_version', async () => {
    const { hub, client } = await startSession(role);

    const { webhook_id, secret } = await client.sendRequest<{ webhook_id: string; secret: string }>(
      'POST',
      REGISTRATIONS_PATH,
      { ...REGISTRATION, os_version: undefined },
    );

    const phone = new Phone(hub.url, webhook_id, secret);
    expect(await phone.postWebhook('get_config')).toMatchObject({ status: 200, text: '' });
  });

  it('replaces the webhook and keeps the sensors when a device registers again', async () => {
    const { client } = await startSession(role);
    const oldPhone = await registerPhone(client);
    await oldPhone.postWebhook('register_sensor', { type: 'sensor', unique_id: 'steps', name: 'Steps', state: 1 });

    const newPhone = await registerPhone(client);

    expect(await oldPhone.postWebhook('get_config')).toMatchObject({ status: 200, text: '' });
    expect(await newPhone.queryWebhook('get_config')).toMatchObject({ entities: { steps: { disabled: false } } });
  });
});

it('answers a deleted registration with zero bytes, and with 410 after a restart', async () => {
  const { hub, client } = await startSession('admin');
  const phone = await registerPhone(client);

  await client.sendRequest('DELETE', await getConfigEntryPath(client, phone));
  const responseBeforeRestart = await phone.postWebhook('get_config');
  await hub.stop();
  await hub.start();

  expect(responseBeforeRestart).toMatchObject({ status: 200, text: '' });
  expect((await phone.postWebhook('get_config')).status).toBe(410);
});

it("refuses a member's deletion with 401", async () => {
  const { hub, client } = await startSession('member');
  const path = await getConfigEntryPath(client, await registerPhone(client));
  const { accessToken } = await hub.requestTokens('member');

  expect((await sendRawRequest(hub.url + path, { method: 'DELETE', accessToken })).status).toBe(401);
});

it('keeps the webhook after its token is revoked', async () => {
  const { hub } = await startSession('member');
  const { accessToken, refreshToken } = await hub.requestTokens('member');
  const { json } = await sendRawRequest(hub.url + REGISTRATIONS_PATH, { accessToken, json: REGISTRATION });

  await hub.revokeToken(refreshToken);

  const phone = new Phone(hub.url, String(json.webhook_id), String(json.secret));
  expect(await phone.queryWebhook('get_config')).toMatchObject({ version: '2027.1.0' });
});
