import type { Binding } from '../../actions/binding';
import type { BindingItem } from '../bindings/service';
import { createSurfaceItem } from './snapshot';

const BINDING: Binding = {
  id: 'binding',
  serverId: 'server',
  kind: 'favourite',
  entityId: 'light.porch',
  call: null,
  label: 'Porch',
  position: 0,
};

const ITEM: BindingItem = {
  id: 'binding',
  label: 'Porch',
  icon: 'lightbulb',
  iconCodePoint: 0xf0335,
  stateText: 'Off',
  tone: 'neutral',
  isActive: false,
  isAvailable: true,
  isSensitive: false,
  hasAction: true,
  isStale: false,
  updatedAtMs: null,
};

test.each([
  ['neutral', true, '#E4E8ED'],
  ['neutral', false, '#A3ACB8'],
  ['on', true, '#FFE083'],
] as const)('an item with tone=%s and isAvailable=%s has contentColor=%s', (tone, isAvailable, expectedColor) => {
  expect(createSurfaceItem(BINDING, { ...ITEM, tone, isAvailable }).contentColor).toBe(expectedColor);
});
