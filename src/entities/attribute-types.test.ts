import * as fc from 'fast-check';
import { createDisplayContext, createTestEntity } from '../../test/support/entity-fixtures';
import {
  createLevelCall,
  createServiceCall,
  describeServiceCall,
  formatAttributeValue,
  formatMeasurement,
  getBooleanAttribute,
  getDefaultAction,
  getNumberAttribute,
  getRequiredCodeFormat,
  getStringAttribute,
  getStringListAttribute,
  hasFeature,
  predictState,
  presentEntity,
} from '.';
import { DOMAIN_DEFINITIONS, getDomainDefinition } from './domains';

const ATTRIBUTE_NAMES =
  `brightness brightness_pct code code_arm_required code_format current_activity current_position date datetime
  device_class duration finishes_at friendly_name has_date has_time humidity hvac_action hvac_mode icon in_progress
  initial latest_version maximum media_title minimum mode option percentage position preset_mode remaining
  skipped_version state_class step supported_color_modes supported_features target_temp_high target_temp_low
  temperature temperature_unit time unit_of_measurement update_percentage value`.split(/\s+/);
const STATES = ['on', 'off', 'open', 'heat', 'playing', 'paused', 'active', 'unknown', 'unavailable', '12.5', '1e999'];
const EDGE_STRINGS = [
  'constructor',
  '__proto__',
  'battery',
  'duration',
  'timestamp',
  'heating',
  '2027-13-45T99:99',
  '(',
];

const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.integer(), fc.constantFrom(...EDGE_STRINGS));
const attributesArbitrary = fc.dictionary(fc.constantFrom(...ATTRIBUTE_NAMES), valueArbitrary, {
  minKeys: 15,
  maxKeys: 35,
});
const stateArbitrary = fc.oneof(fc.constantFrom(...STATES, ...EDGE_STRINGS), fc.string());

test.each([...Object.keys(DOMAIN_DEFINITIONS), 'aquarium', 'constructor'])(
  'no attribute value makes a function throw for the domain %s',
  async (domain) => {
    const context = createDisplayContext();
    const services = [...Object.keys(getDomainDefinition(domain).predictors ?? {}), 'constructor'];

    const property = fc.property(stateArbitrary, attributesArbitrary, (state, attributes) => {
      const entity = createTestEntity(domain, state, attributes);
      const { icon, stateLabel, summary, level } = presentEntity(entity, context);
      const texts = [icon, stateLabel, summary, formatMeasurement(1, entity, context)];
      for (const [name, value] of Object.entries(attributes))
        texts.push(formatAttributeValue(entity, name, value, context));
      for (const service of services) {
        const call = createServiceCall(entity.entityId, service, attributes);
        predictState(entity, call);
        getRequiredCodeFormat(entity, call);
        texts.push(describeServiceCall(call, entity.friendlyName));
      }
      getDefaultAction(entity);
      createLevelCall(entity, 50);

      expect(texts.filter((text) => typeof text !== 'string')).toEqual([]);
      expect(level === null || (level >= 0 && level <= 100)).toBe(true);
    });

    await fc.assert(property, { seed: 20270110, numRuns: 100 });
  },
);

describe('attribute readers', () => {
  const entity = createTestEntity('sensor', 'on', { text: '5', count: 5, list: ['a', 1], supported_features: '4' });

  test('a numeric string is not a number', () => {
    expect(getNumberAttribute(entity, 'text')).toBeNull();
  });

  test('a number is not a string', () => {
    expect(getStringAttribute(entity, 'count')).toBeNull();
  });

  test('a number is not a boolean', () => {
    expect(getBooleanAttribute(entity, 'count')).toBeNull();
  });

  test('a list keeps only its strings', () => {
    expect(getStringListAttribute(entity, 'list')).toEqual(['a']);
  });

  test('supported_features of the wrong type has no bits', () => {
    expect(hasFeature(entity, 4)).toBe(false);
  });
});
