import { HUB_CODE, startTestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';

const DOMAINS =
  `alarm_control_panel automation binary_sensor button camera climate counter cover date datetime fan group
  humidifier image input_boolean input_button input_datetime input_number input_select input_text lawn_mower light lock
  media_player number person remote scene script select sensor siren switch text time timer todo update vacuum valve
  water_heater weather zone`.split(/\s+/);

test('the home has an entity of every supported domain', async () => {
  const hub = await startTestHub();

  const domains = (await hub.getStates()).map((state) => state.entity_id.split('.')[0]);

  expect(DOMAINS.filter((domain) => !domains.includes(domain))).toEqual([]);
});

test.each(['groupWithLock', 'sceneWithLock'] as const)('%s contains the lock', async (key) => {
  const hub = await startTestHub();

  const { attributes } = await hub.getState(hub.entityIds[key]);

  expect(attributes.entity_id).toContain(hub.entityIds.lock);
});

test('areaWithLock contains the lock', async () => {
  const hub = await startTestHub();

  await hub.callService('lock', 'unlock', { area_id: hub.entityIds.areaWithLock });

  expect(await hub.getState(hub.entityIds.lock)).toMatchObject({ state: 'unlocked' });
});

test('the code lock unlocks with its code', async () => {
  const hub = await startTestHub();

  await hub.callService('lock', 'unlock', { entity_id: hub.entityIds.codeLock, code: HUB_CODE });

  await waitUntil(async () => expect(await hub.getState(hub.entityIds.codeLock)).toMatchObject({ state: 'unlocked' }));
});

test('the code lock rejects a wrong code', async () => {
  const hub = await startTestHub();

  const result = hub.callService('lock', 'unlock', { entity_id: hub.entityIds.codeLock, code: '0000' });

  await expect(result).rejects.toMatchObject({ code: 'service_validation_error' });
  expect(await hub.getState(hub.entityIds.codeLock)).toMatchObject({ state: 'locked' });
});
