import { putBinding } from '../../../test/support/binding-fixtures';
import { addCleanup } from '../../../test/support/cleanup';
import { startTestHub } from '../../../test/support/test-hub';
import { startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import { createEntityState } from '../../entities';
import { fetchServices } from '../../hub/services';
import { createCall } from './form-values';
import { listServiceOptions } from './service-options';

const SCRIPT_ID = 'script.water_plants';
const CONFIG_PATH = '/api/config/script/config/water_plants';
const SCRIPT_CONFIG = {
  fields: { minutes: { name: 'Minutes', required: true, selector: { number: { min: 1, max: 30 } } } },
  sequence: [{ event: 'plants_watered', event_data: { minutes: '{{ minutes }}' } }],
};

test("a widget runs a script with the variables from the script's own fields", async () => {
  const hub = await startTestHub();
  await hub.sendRequest('POST', CONFIG_PATH, SCRIPT_CONFIG);
  addCleanup(() => hub.sendRequest('DELETE', CONFIG_PATH));
  const { state, attributes } = await waitUntil(() => hub.getState(SCRIPT_ID));
  const events = await hub.recordEvents('plants_watered');
  const phone = await startPhone(hub, 'member');
  const descriptions = await fetchServices(phone.connection, 'script', 'en');
  const options = listServiceOptions(createEntityState(SCRIPT_ID, state, attributes, 0), descriptions);
  const fields = options.find(({ id }) => id === 'script.turn_on')?.fields ?? [];
  const values = { entityId: SCRIPT_ID, serviceId: 'script.turn_on', label: 'Water', texts: { minutes: '5' } };
  const widget = putBinding(phone.runtime, 'actionWidget', SCRIPT_ID, { call: createCall(values, fields).call });

  await phone.platform.widgets.tap('widget', widget.id);

  expect(fields).toMatchObject([{ label: 'Minutes', isRequired: true, input: { type: 'number', min: 1, max: 30 } }]);
  await waitUntil(() => expect(events.map(({ data }) => data)).toEqual([{ minutes: 5 }]));
});
