import { randomUUID } from 'node:crypto';
import { addCleanup } from '../support/cleanup';
import { startTestHub, type HubClient, type HubRole, type TestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { sendRawRequest } from './support/http';
import { DEVICE_INFO, NOTIFY_SERVICE, registerPhone, type Phone } from './support/phone';
import { recordSubscription, ROLES, startSession } from './support/session';

const AUTOMATION_PATH = '/api/config/automation/config/contract_queue';
const AUTOMATION_ENTITY_ID = 'automation.contract_queue';
const MESSAGE_TEMPLATE =
  "{{ {'message': trigger.json.message, 'title': trigger.json.get('title')," +
  " 'hass_confirm_id': trigger.json.hass_confirm_id | default(none)} | to_json }}";

interface LogbookEvent {
  events: { message: string; entity_id: string; when: number }[];
  end_time?: number;
  partial?: boolean;
}

function openChannel(client: HubClient, phone: Phone, supportsConfirm = false) {
  const command = { type: 'mobile_app/push_notification_channel', webhook_id: phone.webhookId };
  return recordSubscription(client, { ...command, support_confirm: supportsConfirm });
}

function createAutomationConfig(webhookId: string): object {
  const data = { name: 'Alert', entity_id: '{{ trigger.json.push_token }}', message: MESSAGE_TEMPLATE };
  return {
    alias: 'Contract queue',
    mode: 'parallel',
    max: 1000,
    triggers: [{ trigger: 'webhook', webhook_id: webhookId, local_only: true, allowed_methods: ['POST'] }],
    actions: [{ action: 'logbook.log', data }],
  };
}

/** Saves the queue automation, and returns the URL at which the hub reaches its webhook. */
async function createQueue(hub: TestHub): Promise<string> {
  const webhookId = randomUUID();
  await hub.sendRequest('POST', AUTOMATION_PATH, createAutomationConfig(webhookId));
  addCleanup(() => hub.sendRequest('DELETE', AUTOMATION_PATH));
  await waitUntil(async () => expect((await hub.getState(AUTOMATION_ENTITY_ID)).state).toBe('on'));
  const { stable } = await hub.sendCommand<{ stable: { server_port: number } }>({ type: 'http/config' });
  return `http://127.0.0.1:${stable.server_port}/api/webhook/${webhookId}`;
}

async function startQueueSession(role: HubRole) {
  const { hub, client } = await startSession(role);
  const pushToken = `companion.${randomUUID().replaceAll('-', '')}`;
  const app_data = { push_websocket_channel: true, push_url: await createQueue(hub), push_token: pushToken };
  const phone = await registerPhone(client, { app_data });
  const start_time = new Date(Date.now() - 60_000).toISOString();
  const openLogbook = () =>
    recordSubscription<LogbookEvent>(client, { type: 'logbook/event_stream', start_time, entity_ids: [pushToken] });
  return { hub, client, phone, openLogbook };
}

function getAlerts(stream: LogbookEvent[]): unknown[] {
  return stream.flatMap(({ events }) => events).map(({ message }) => JSON.parse(message));
}

describe.each(ROLES)('the channel as %s', (role) => {
  it('delivers message, title and data', async () => {
    const { hub, client } = await startSession(role);
    const events = await openChannel(client, await registerPhone(client));

    await hub.callService('notify', NOTIFY_SERVICE, { message: 'Wet', title: 'Leak', data: { tag: 'leak' } });

    await waitUntil(() => expect(events).toEqual([{ message: 'Wet', title: 'Leak', data: { tag: 'leak' } }]));
  });

  it('accepts a confirmation once', async () => {
    const { hub, client } = await startSession(role);
    const phone = await registerPhone(client);
    const events = await openChannel(client, phone, true);
    await hub.callService('notify', NOTIFY_SERVICE, { message: 'Wet' });
    await waitUntil(() => expect(events).toHaveLength(1));
    const confirmation = {
      type: 'mobile_app/push_notification_confirm',
      webhook_id: phone.webhookId,
      confirm_id: events[0]?.hass_confirm_id,
    };

    await expect(client.sendCommand(confirmation)).resolves.toBeNull();
    await expect(client.sendCommand(confirmation)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('replaces the previous channel', async () => {
    const { client } = await startSession(role);
    const phone = await registerPhone(client);
    const oldEvents = await openChannel(client, phone);
    const newEvents = await openChannel(client, phone);

    await client.callService('notify', NOTIFY_SERVICE, { message: 'Wet' });

    await waitUntil(() => expect(newEvents).toHaveLength(1));
    expect(oldEvents).toEqual([]);
  });

  it("refuses another user's registration", async () => {
    const { hub, client } = await startSession(role);
    const phone = await registerPhone(await hub.connectAs(role === 'admin' ? 'member' : 'admin'));

    await expect(openChannel(client, phone)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('refuses an unknown registration', async () => {
    const { client } = await startSession(role);
    const command = { type: 'mobile_app/push_notification_channel', webhook_id: 'unknown' };

    await expect(client.sendCommand(command)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('fails the notify call when there is no channel and no push_url', async () => {
    const { client } = await startSession(role);
    await registerPhone(client);

    await expect(client.callService('notify', NOTIFY_SERVICE, { message: 'Wet' })).rejects.toMatchObject({
      code: 'home_assistant_error',
    });
  });

  it('removes the notify service when app_data is emptied', async () => {
    const { client } = await startSession(role);
    const phone = await registerPhone(client);

    await phone.postWebhook('update_registration', { ...DEVICE_INFO, app_data: {} });

    await expect(client.callService('notify', NOTIFY_SERVICE, { message: 'Wet' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe.each(ROLES)('the alert queue as %s', (role) => {
  it('keeps an alert that was sent without a channel', async () => {
    const { hub, openLogbook } = await startQueueSession(role);

    await hub.callService('notify', NOTIFY_SERVICE, { message: 'Wet', title: 'Leak' });

    const stream = await openLogbook();
    await waitUntil(() =>
      expect(getAlerts(stream)).toEqual([{ message: 'Wet', title: 'Leak', hass_confirm_id: null }]),
    );
  });

  it('ends the backlog with a message that is not partial', async () => {
    const { openLogbook } = await startQueueSession(role);

    const stream = await openLogbook();

    const range = { events: [], start_time: expect.any(Number), end_time: expect.any(Number) };
    await waitUntil(() => expect(stream).toEqual([{ ...range, partial: true }, range]));
  });

  it('queues an unconfirmed alert with its confirmation id when the socket closes', async () => {
    const { hub, phone, openLogbook } = await startQueueSession(role);
    const stream = await openLogbook();
    const channelClient = await hub.connectAs(role);
    const events = await openChannel(channelClient, phone, true);
    await hub.callService('notify', NOTIFY_SERVICE, { message: 'Wet' });
    await waitUntil(() => expect(events).toHaveLength(1));

    await channelClient.close();

    const expectedAlert = { message: 'Wet', title: null, hass_confirm_id: events[0]?.hass_confirm_id };
    await waitUntil(() => expect(getAlerts(stream)).toEqual([expectedAlert]));
  });
});

describe('automation configuration', () => {
  it('returns the saved configuration with its id', async () => {
    const hub = await startTestHub();
    await createQueue(hub);

    expect(await hub.sendRequest('GET', AUTOMATION_PATH)).toMatchObject({ id: 'contract_queue', mode: 'parallel' });
  });

  it.each([
    ['admin', 'GET', undefined, 404],
    ['admin', 'DELETE', undefined, 400],
    ['admin', 'POST', { alias: 'No triggers' }, 400],
    ['member', 'POST', createAutomationConfig('member'), 401],
  ] as const)('refuses the request of the %s: %s', async (role, method, json, expectedStatus) => {
    const hub = await startTestHub();
    const { accessToken } = await hub.requestTokens(role);

    expect((await sendRawRequest(hub.url + AUTOMATION_PATH, { method, json, accessToken })).status).toBe(
      expectedStatus,
    );
  });
});
