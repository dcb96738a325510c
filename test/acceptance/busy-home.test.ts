import { MAX_UNOBSERVED_CHANGE_COUNT } from '../../src/connection/sensor-filter';
import { addCleanup } from '../support/cleanup';
import { startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const METER_ID = 'sensor.busy_meter';

test('a member stops receiving a busy sensor that nothing shows, until a card shows it', async () => {
  const hub = await startTestHub();
  const setMeter = (state: string) => hub.sendRequest('POST', `/api/states/${METER_ID}`, { state });
  await setMeter('0');
  addCleanup(() => hub.sendRequest('DELETE', `/api/states/${METER_ID}`));
  const { connection } = await startPhone(hub, 'member');
  const getShownState = () => connection.entities.get(METER_ID)?.state;
  for (let value = 1; value <= MAX_UNOBSERVED_CHANGE_COUNT; value++) await setMeter(String(value));

  let missedValue = MAX_UNOBSERVED_CHANGE_COUNT;
  await waitUntil(async () => {
    await setMeter(String(++missedValue));
    await connection.sendCommand({ type: 'ping' });
    expect(getShownState()).not.toBe(String(missedValue));
  });
  connection.entities.subscribe(METER_ID, jest.fn());

  await waitUntil(() => expect(getShownState()).toBe(String(missedValue)));
});
