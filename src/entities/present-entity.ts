import { isAvailable, isMissingState } from './attributes';
import { getDomainDefinition } from './domains';
import type { EntityState } from './entity-state';
import { formatIdentifier } from './format-text';
import { getEntityIcon } from './icons';
import type { DisplayContext, EntityPresentation, Tone } from './presentation';
import { getTableValue } from './table';
import { translateState } from './translations';

/** Returns the label of `state`, which can be a past state of `entity`. */
export function formatState(entity: EntityState, state: string, context: DisplayContext): string {
  const definition = getDomainDefinition(entity.domain);
  if (state === 'unavailable') return 'Unavailable';
  if (state === 'unknown') return definition.unknownLabel ?? 'Unknown';
  return (
    definition.formatValue?.(entity, state, context) ??
    translateState(entity, state, context) ??
    definition.getStateLabel?.(entity, state) ??
    formatIdentifier(state)
  );
}

/** Returns the tone of `state`, which can be a past state of `entity`. */
export function getStateTone(entity: EntityState, state: string): Tone {
  if (isMissingState(state)) return 'neutral';
  const definition = getDomainDefinition(entity.domain);
  return definition.getTone?.(entity, state) ?? getTableValue(definition.tones, state) ?? 'neutral';
}

export function presentEntity(entity: EntityState, context: DisplayContext): EntityPresentation {
  const icon = getEntityIcon(entity, context);
  const stateLabel = formatState(entity, entity.state, context);
  if (!isAvailable(entity))
    return { icon, stateLabel, summary: stateLabel, tone: 'neutral', level: null, isAvailable: false };

  const definition = getDomainDefinition(entity.domain);
  return {
    icon,
    stateLabel,
    summary: definition.getSummary?.(entity, stateLabel, context) ?? stateLabel,
    tone: definition.getCurrentTone?.(entity) ?? getStateTone(entity, entity.state),
    level: definition.getLevel?.(entity) ?? null,
    isAvailable: true,
  };
}
