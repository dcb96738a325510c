import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { getDomainDefinition } from './domains';
import type { EntityState } from './entity-state';
import type { DisplayContext } from './presentation';
import { getTableValue } from './table';

const ICON_PREFIX = 'mdi:';

/** Returns the name in `mdi:<name>`, or null for another icon set or a name that the bundled font lacks. */
export function parseIconName(icon: unknown): string | null {
  if (typeof icon !== 'string' || !icon.startsWith(ICON_PREFIX)) return null;
  const name = icon.slice(ICON_PREFIX.length);
  return Object.hasOwn(glyphMap, name) ? name : null;
}

export function getEntityIcon(entity: EntityState, context: DisplayContext): string {
  const definition = getDomainDefinition(entity.domain);
  return (
    parseIconName(context.getDisplayEntry(entity.entityId)?.icon) ??
    parseIconName(entity.attributes.icon) ??
    definition.getIcon?.(entity) ??
    getTableValue(definition.stateIcons, entity.state) ??
    definition.icon
  );
}
