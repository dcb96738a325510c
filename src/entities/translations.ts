import { getDeviceClass, getStringAttribute } from './attributes';
import type { EntityState } from './entity-state';
import { formatIdentifier } from './format-text';
import type { DisplayContext } from './presentation';

/** Looks up `path` under the entity's translation key, then its device class, then its domain. */
function findTranslation(entity: EntityState, path: string, context: DisplayContext): string | undefined {
  const { domain } = entity;
  const entry = context.getDisplayEntry(entity.entityId);
  const deviceClass = getDeviceClass(entity);
  return (
    (entry?.translationKey &&
      context.getTranslation(`component.${entry.platform}.entity.${domain}.${entry.translationKey}.${path}`)) ||
    (deviceClass && context.getTranslation(`component.${domain}.entity_component.${deviceClass}.${path}`)) ||
    context.getTranslation(`component.${domain}.entity_component._.${path}`)
  );
}

export function translateState(entity: EntityState, state: string, context: DisplayContext): string | undefined {
  return findTranslation(entity, `state.${state}`, context);
}

export function translateAttributeValue(
  entity: EntityState,
  attributeName: string,
  value: string,
  context: DisplayContext,
): string | undefined {
  return findTranslation(entity, `state_attributes.${attributeName}.state.${value}`, context);
}

/** Returns the label of the entity's current value of a mode attribute, or null when it has none. */
export function getModeLabel(entity: EntityState, attributeName: string, context: DisplayContext): string | null {
  const mode = getStringAttribute(entity, attributeName);
  return mode ? (translateAttributeValue(entity, attributeName, mode, context) ?? formatIdentifier(mode)) : null;
}
