import { fetchRegistries } from './registries';

test('a device without an id gives its area to no entity', async () => {
  const results = {
    'config/device_registry/list': [{ area_id: 'kitchen' }],
    'config/entity_registry/list_for_display': { entities: [{ ei: 'light.lamp' }] },
  };

  const { entries } = await fetchRegistries({ sendCommand: async ({ type }) => results[type] });

  expect(entries.get('light.lamp').areaId).toBeUndefined();
});
