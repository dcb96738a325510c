import { startTestHub } from '../support/test-hub';
import { discoverDevice, PAIRING_PIN } from './discovery';

async function startDiscovery() {
  const hub = await startTestHub();
  const flowId = await discoverDevice(hub, 'Desk lamp');
  return { hub, flowPath: `/api/config/config_entries/flow/${flowId}` };
}

test('the form of a discovered device has one field', async () => {
  const { hub, flowPath } = await startDiscovery();

  const step = await hub.sendRequest('GET', flowPath);

  expect(step).toMatchObject({ type: 'form', data_schema: [{ name: 'pin', type: 'string', required: true }] });
});

test('the field has a translated label', async () => {
  const { hub } = await startDiscovery();

  const { resources } = await hub.sendCommand<{ resources: Record<string, string> }>({
    type: 'frontend/get_translations',
    language: 'en',
    category: 'config',
    integration: ['companion_test'],
  });

  expect(resources['component.companion_test.config.step.pair.data.pin']).toBe('PIN');
});

test('the correct PIN creates a config entry', async () => {
  const { hub, flowPath } = await startDiscovery();

  const step = await hub.sendRequest('POST', flowPath, { pin: PAIRING_PIN });

  expect(step).toMatchObject({ type: 'create_entry', title: 'Desk lamp', result: { state: 'loaded' } });
});

test('a wrong PIN returns the form with a field error', async () => {
  const { hub, flowPath } = await startDiscovery();

  const step = await hub.sendRequest('POST', flowPath, { pin: '0000' });

  expect(step).toMatchObject({ type: 'form', errors: { pin: 'invalid_pin' } });
});
