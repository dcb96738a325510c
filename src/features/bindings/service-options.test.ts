import { createTestEntity } from '../../../test/support/entity-fixtures';
import type { FieldDescription } from '../../hub/services';
import { listServiceOptions } from './service-options';

function getFieldLabel(field: FieldDescription): string | undefined {
  const service = { domain: 'light', service: 'turn_on', name: 'Turn on', hasTarget: true, entityFilters: [] };
  return listServiceOptions(createTestEntity('light', 'on'), [{ ...service, fields: [field] }])[0]?.fields[0]?.label;
}

test("a field has the hub's name", () => {
  expect(getFieldLabel({ key: 'brightness_pct', name: 'Helligkeit', description: undefined })).toBe('Helligkeit');
});

test.each([
  ['brightness_pct', 'Brightness'],
  ['color_temp_kelvin', 'Colour temperature'],
  ['rgb_color', 'Colour'],
  ['preset_mode', 'Preset mode'],
])('the field %s without a name is labelled "%s"', (key, expectedLabel) => {
  expect(getFieldLabel({ key, name: undefined, description: undefined })).toBe(expectedLabel);
});
