import { createServiceCall } from '../../src/entities/service-call';
import { startTestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { setNetworkState } from './mocks/companion-core';
import { androidSystem, setAppState } from './mocks/react-native';
import { addTestServer, startAndroidEntry } from './start-android-entry';

async function startConnectedEntry() {
  const hub = await startTestHub();
  androidSystem.grantedPermissions.add('android.permission.ACCESS_LOCAL_NETWORK');
  setAppState('active');
  const runtime = startAndroidEntry();
  const serverId = await addTestServer(runtime, hub);
  const connection = runtime.connections.get(serverId);
  await waitUntil(() => expect(connection.entities.get(hub.entityIds.light)?.state).toBe('off'));
  return { hub, serverId, connection };
}

test('registers the root component', () => {
  startAndroidEntry();

  expect(require('react-native').AppRegistry.getAppKeys()).toContain('main');
});

test('shows no permission prompt at process start', async () => {
  await startConnectedEntry();

  expect(androidSystem.prompts).toEqual([]);
});

test('receives a state change from the hub', async () => {
  const { hub, connection } = await startConnectedEntry();

  await hub.callService('light', 'turn_on', { entity_id: hub.entityIds.light });

  await waitUntil(() => expect(connection.entities.get(hub.entityIds.light)?.state).toBe('on'));
});

test('reads cached states synchronously after a process restart', async () => {
  const { hub, serverId } = await startConnectedEntry();
  setAppState('background');

  const runtime = startAndroidEntry();

  expect(runtime.connections.get(serverId).entities.get(hub.entityIds.light)?.state).toBe('off');
});

test('calls a service from a process without an Activity', async () => {
  const { hub, serverId } = await startConnectedEntry();
  setAppState('background');
  const runtime = startAndroidEntry();

  await runtime.actions.executeAction({
    serverId,
    source: 'widget',
    call: createServiceCall(hub.entityIds.light, 'turn_on'),
  });

  await waitUntil(async () => expect((await hub.getState(hub.entityIds.light)).state).toBe('on'));
});

test('goes offline without a network and reconnects when one returns', async () => {
  const { connection } = await startConnectedEntry();

  setNetworkState({ type: 'none', ssid: null, networkId: 'none' });
  await waitUntil(() => expect(connection.status.get().state).toBe('offline'));
  setNetworkState({ type: 'wifi', ssid: null, networkId: '101' });

  await waitUntil(() => expect(connection.status.get().state).toBe('local'));
});
