import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { Binding } from '../../actions/binding';
import {
  type DisplayContext,
  type EntityState,
  getDefaultAction,
  getDomain,
  getDomainIcon,
  isAvailable,
  presentEntity,
  type Tone,
} from '../../entities';

const CODE_POINTS: Record<string, number> = glyphMap;
/** An id in a domain that confirms, or in one whose members can. */
const SENSITIVE_ID_PATTERN = /\b(lock|cover|alarm_control_panel|group|scene)\./i;
const INDIRECT_TARGET_PATTERN = /"(area|device|floor|label)_id":/;
const PLAIN_ENTITY_ID_PATTERN = /"entity_id":"[a-z0-9_]+\.[a-z0-9_]+"/g;

export interface Freshness {
  /** The hub could not be read, so the state is the last known one. */
  isStale: boolean;
  /** When the state was last read. Null while it is live, and before the first read. */
  updatedAtMs: number | null;
}

export const LIVE_FRESHNESS: Freshness = { isStale: false, updatedAtMs: null };

/** What a widget, a quick-settings tile, the car or the watch shows for a binding. */
export interface BindingItem extends Freshness {
  id: string;
  label: string;
  icon: string;
  /** The glyph of `icon` in the MaterialDesignIcons font. */
  iconCodePoint: number;
  stateText: string;
  tone: Tone;
  isActive: boolean;
  isAvailable: boolean;
  /** A tap may ask for confirmation. */
  isSensitive: boolean;
  /** False when a tap has no service to call, as for a sensor. */
  hasAction: boolean;
}

export function getIconCodePoint(icon: string): number {
  return CODE_POINTS[icon] ?? glyphMap['help-circle-outline'];
}

/**
 * Whether running `binding` from outside the app can ask for confirmation. The executor decides after the tap, from
 * current states; this needs none, and is true whenever that decision can be.
 */
export function mayRequireConfirmation({ entityId, call }: Pick<Binding, 'entityId' | 'call'>): boolean {
  if (!call) return SENSITIVE_ID_PATTERN.test(entityId);
  const json = JSON.stringify([`${call.domain}.`, call.target, call.data]);
  const hasOtherEntityIds = json.replace(PLAIN_ENTITY_ID_PATTERN, '').includes('"entity_id":');
  return SENSITIVE_ID_PATTERN.test(json) || INDIRECT_TARGET_PATTERN.test(json) || hasOtherEntityIds;
}

/** An unavailable entity has no default action, but it may be back by the time of the tap. */
export function canRunDefaultAction(entity: EntityState | undefined): boolean {
  return !entity || !isAvailable(entity) || getDefaultAction(entity) !== null;
}

export function presentBinding(
  binding: Pick<Binding, 'id' | 'kind' | 'label' | 'entityId' | 'call'>,
  entity: EntityState | undefined,
  context: DisplayContext,
  freshness = LIVE_FRESHNESS,
): BindingItem {
  const presentation = entity && presentEntity(entity, context);
  const icon = presentation?.icon ?? getDomainIcon(getDomain(binding.entityId));
  const tone = presentation?.tone ?? 'neutral';
  return {
    id: binding.id,
    label: binding.label,
    icon,
    iconCodePoint: getIconCodePoint(icon),
    stateText: presentation?.summary ?? 'Not found',
    tone,
    isActive: tone !== 'neutral',
    isAvailable: presentation?.isAvailable ?? false,
    isSensitive: mayRequireConfirmation(binding),
    hasAction: binding.kind !== 'sensorWidget' && (binding.call !== null || canRunDefaultAction(entity)),
    ...freshness,
  };
}
