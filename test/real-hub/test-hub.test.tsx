import { startTestHub } from '../support/test-hub';

test('the test hub works although fetch and WebSocket are React Native stubs', async () => {
  const hub = await startTestHub();

  await hub.callService('switch', 'turn_on', { entity_id: hub.entityIds.switch });

  expect(await hub.getState(hub.entityIds.switch)).toMatchObject({ state: 'on' });
});
