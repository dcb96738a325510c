import type { CardKind } from './records';

/** The kinds that can control each domain, the default first. */
const CONTROL_KINDS = new Map<string, readonly CardKind[]>([
  ['light', ['toggle', 'button']],
  ['switch', ['toggle', 'button']],
  ['fan', ['toggle', 'button']],
  ['input_boolean', ['toggle', 'button']],
  ['automation', ['toggle', 'button']],
  ['group', ['toggle', 'button']],
  ['humidifier', ['toggle', 'button']],
  ['siren', ['toggle', 'button']],
  ['remote', ['toggle', 'button']],
  ['lock', ['toggle', 'button']],
  ['vacuum', ['toggle', 'button']],
  ['lawn_mower', ['toggle', 'button']],
  ['timer', ['toggle', 'button']],
  ['scene', ['button']],
  ['script', ['button']],
  ['button', ['button']],
  ['input_button', ['button']],
  ['climate', ['thermostat']],
  ['water_heater', ['thermostat']],
  ['cover', ['cover', 'button']],
  ['valve', ['cover', 'button']],
  ['alarm_control_panel', ['alarm']],
  ['media_player', ['media', 'button']],
  ['camera', ['camera']],
  ['image', ['camera']],
  ['weather', ['weather']],
]);

/** The kinds that fit `entity`, the default first. A sensor card only shows a state, so it fits every entity. */
export function getCardKinds(entity: { domain: string }): CardKind[] {
  return [...(CONTROL_KINDS.get(entity.domain) ?? []), 'sensor'];
}

export function getDefaultCardKind(entity: { domain: string }): CardKind {
  return CONTROL_KINDS.get(entity.domain)?.[0] ?? 'sensor';
}

/** Returns `preferredKind` when it fits `entity`, else the default kind. */
export function selectCardKind(entity: { domain: string }, preferredKind: CardKind | undefined): CardKind {
  return getCardKinds(entity).find((kind) => kind === preferredKind) ?? getDefaultCardKind(entity);
}
