import { getServiceDomain, listServiceOptions, type ServiceOption } from '../../src/features/bindings/service-options';
import { fetchServices } from '../../src/hub/services';
import type { HubEntityIds } from '../support/test-hub';
import { startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';

async function loadOptions(entityName: keyof HubEntityIds): Promise<ServiceOption[]> {
  const hub = await startTestHub();
  const { connection } = await startPhone(hub, 'member');
  const entity = connection.entities.get(hub.entityIds[entityName]);
  if (!entity) throw new Error(`The hub lacks its ${entityName} entity.`);
  return listServiceOptions(entity, await fetchServices(connection, getServiceDomain(entity.domain), 'en'));
}

test('a light offers a brightness with its range, under a translated service name', async () => {
  const turnOn = (await loadOptions('light')).find(({ id }) => id === 'light.turn_on');

  expect(turnOn?.label).toMatch(/^Turn on/);
  expect(turnOn?.fields.find(({ key }) => key === 'brightness_pct')).toMatchObject({
    isAdvanced: false,
    input: { type: 'number', min: 0, max: 100, unit: '%' },
  });
});

test('a garage door offers no position', async () => {
  const serviceIds = (await loadOptions('garageDoor')).map(({ id }) => id);

  expect(serviceIds).toContain('cover.open_cover');
  expect(serviceIds).not.toContain('cover.set_cover_position');
});

test('a lock offers no field for its code', async () => {
  expect((await loadOptions('codeLock')).find(({ id }) => id === 'lock.unlock')?.fields).toEqual([]);
});

test('a group offers the services that reach its members', async () => {
  const serviceIds = (await loadOptions('groupWithLock')).map(({ id }) => id);

  expect(serviceIds.sort()).toEqual(['homeassistant.toggle', 'homeassistant.turn_off', 'homeassistant.turn_on']);
});
