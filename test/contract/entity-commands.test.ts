import { parseForecastEvent } from '../../src/hub/forecast';
import { parseTodoEvent } from '../../src/hub/todo';
import { addCleanup } from '../support/cleanup';
import type { TestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { recordSubscription, startSession } from './support/session';

const LIST = { entity_id: 'todo.shopping_list' };
const REAL_IDS = { weather: 'weather.demo_weather_south', camera: 'camera.demo_camera', image: 'image.qr_code' };
const FAKE_IDS = { weather: 'weather.home', camera: 'camera.doorbell', image: 'image.last_visitor' };

function getEntityId(hub: TestHub, domain: keyof typeof REAL_IDS): string {
  return (hub.isReal ? REAL_IDS : FAKE_IDS)[domain];
}

describe('a to-do list', () => {
  /** Empties the list, adds `summaries`, and returns a function that reads the subscription's latest items. */
  async function startList(summaries: string[]) {
    const { client } = await startSession('member');
    const events = await recordSubscription(client, { type: 'todo/item/subscribe', ...LIST });
    const getItems = () => parseTodoEvent(events.at(-1));
    async function clearList(): Promise<void> {
      if (getItems().length === 0) return;
      await client.callService('todo', 'remove_item', { ...LIST, item: getItems().map(({ uid }) => uid) });
    }
    await waitUntil(() => expect(events).toHaveLength(1));
    await clearList();
    addCleanup(clearList);
    for (const item of summaries) await client.callService('todo', 'add_item', { ...LIST, item });
    await waitUntil(() => expect(getItems().map(({ summary }) => summary)).toEqual(summaries));
    return { client, getItems };
  }

  test('has the number of open items as its state', async () => {
    const { client } = await startList(['Milk', 'Eggs']);

    await client.callService('todo', 'update_item', { ...LIST, item: 'Milk', status: 'completed' });

    expect(await client.getState(LIST.entity_id)).toMatchObject({ state: '1' });
  });

  test('renames an item by its uid', async () => {
    const { client, getItems } = await startList(['Milk']);

    await client.callService('todo', 'update_item', { ...LIST, item: getItems()[0]?.uid, rename: 'Oat milk' });

    await waitUntil(() => expect(getItems()).toMatchObject([{ summary: 'Oat milk', status: 'needs_action' }]));
  });

  test('moves an item behind another', async () => {
    const { client, getItems } = await startList(['Milk', 'Eggs', 'Tea']);
    const [milk, eggs] = getItems();

    await client.sendCommand({ type: 'todo/item/move', ...LIST, uid: milk?.uid, previous_uid: eggs?.uid });

    await waitUntil(() => expect(getItems().map(({ summary }) => summary)).toEqual(['Eggs', 'Milk', 'Tea']));
  });

  test('removes its completed items', async () => {
    const { client, getItems } = await startList(['Milk', 'Eggs']);
    await client.callService('todo', 'update_item', { ...LIST, item: 'Milk', status: 'completed' });

    await client.callService('todo', 'remove_completed_items', LIST);

    await waitUntil(() => expect(getItems()).toMatchObject([{ summary: 'Eggs' }]));
  });

  test('refuses to update an unknown item', async () => {
    const { client } = await startList([]);

    const result = client.callService('todo', 'update_item', { ...LIST, item: 'Milk', status: 'completed' });

    await expect(result).rejects.toMatchObject({ code: 'service_validation_error' });
  });
});

test('a forecast subscription starts with the current forecast', async () => {
  const { hub, client } = await startSession('member');
  const command = {
    type: 'weather/subscribe_forecast',
    entity_id: getEntityId(hub, 'weather'),
    forecast_type: 'daily',
  };

  const events = await recordSubscription(client, command);

  await waitUntil(() =>
    expect(parseForecastEvent(events[0])[0]).toMatchObject({
      condition: expect.any(String),
      temperature: expect.any(Number),
      templow: expect.any(Number),
    }),
  );
});

test('a forecast type that the entity lacks is refused', async () => {
  const { hub, client } = await startSession('member');
  const entity_id = getEntityId(hub, 'weather');

  const result = client.sendCommand({ type: 'weather/subscribe_forecast', entity_id, forecast_type: 'twice_daily' });

  await expect(result).rejects.toMatchObject({ code: 'forecast_not_supported' });
});

test('a camera with the stream feature offers HLS', async () => {
  const { hub, client } = await startSession('member');

  const result = await client.sendCommand({ type: 'camera/capabilities', entity_id: getEntityId(hub, 'camera') });

  expect(result).toEqual({ frontend_stream_types: ['hls'], two_way_audio: false });
});

describe.each(['camera', 'image'] as const)('the picture of the domain %s', (domain) => {
  test('loads with the token in entity_picture and a further parameter', async () => {
    const { hub } = await startSession('member');
    const { attributes } = await hub.getState(getEntityId(hub, domain));

    const response = await fetch(`${hub.url}${String(attributes.entity_picture)}&version=1`);

    expect([response.status, response.headers.get('content-type')?.split('/')[0]]).toEqual([200, 'image']);
  });

  test('is forbidden with an expired token, which is no failed login', async () => {
    const { hub } = await startSession('member');

    const response = await fetch(`${hub.url}/api/${domain}_proxy/${getEntityId(hub, domain)}?token=expired`);

    expect([response.status, await hub.getFailedLoginCount()]).toEqual([403, 0]);
  });
});
