import * as fc from 'fast-check';
import { requiresConfirmation } from '../../actions/confirmation-policy';
import { expandTarget } from '../../actions/target-expansion';
import { createServiceCall, type ServiceCall } from '../../entities';
import { mayRequireConfirmation } from './binding-item';

test('a light with service data never needs the Activity that can confirm', () => {
  const call = createServiceCall('light.clock_lamp', 'turn_on', { rgb_color: [255, 1, 128] });

  expect(mayRequireConfirmation({ entityId: 'light.clock_lamp', call })).toBe(false);
});

test.each(['lock.door', 'cover.garage', 'alarm_control_panel.home', 'group.hall', 'scene.night'])(
  'the default action of %s may confirm',
  (entityId) => {
    expect(mayRequireConfirmation({ entityId, call: null })).toBe(true);
  },
);

test('every call that the policy confirms is foreseen', async () => {
  const id = fc.constantFrom(
    'light.a',
    'switch.b',
    'lock.c',
    'LOCK.C',
    'light.a, cover.d',
    'group.e',
    'scene.f',
    'all',
    '{{ x }}',
  );
  const ids = fc.oneof(id, fc.array(id));
  const calls: fc.Arbitrary<ServiceCall> = fc.record({
    domain: fc.constantFrom('light', 'homeassistant', 'lock'),
    service: fc.constant('toggle'),
    target: fc.dictionary(fc.constantFrom('entity_id', 'area_id', 'label_id'), ids, { maxKeys: 1 }),
    data: fc.dictionary(
      fc.constantFrom('entity_id', 'device_id', 'value', 'cover.d'),
      fc.oneof(ids, fc.record({ entity_id: ids })),
      { maxKeys: 1 },
    ),
  });

  await fc.assert(
    fc.property(calls, async (call) => {
      const target = await expandTarget(call, { readStates: async () => [], findMembers: () => null });
      fc.pre(requiresConfirmation(call, 'widget', target, () => undefined));
      expect(mayRequireConfirmation({ entityId: 'light.a', call })).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
