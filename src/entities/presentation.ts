/** The colour role of a state. The theme maps each to a fill and a text colour. */
export type Tone = 'neutral' | 'on' | 'heat' | 'cool' | 'fan' | 'secure' | 'alert' | 'transition' | 'media';

/** What the hub's entity registry adds to an entity's display. */
export interface DisplayEntry {
  platform?: string;
  translationKey?: string;
  /** An `mdi:` name that the user chose. */
  icon?: string;
  /** Number of decimal digits. */
  precision?: number;
}

export interface DisplayContext {
  /** The phone's BCP 47 locale. */
  locale: string;
  /** The hub's temperature unit, for entities that report none. */
  temperatureUnit: string;
  getDisplayEntry(entityId: string): DisplayEntry | undefined;
  /** Looks up a key of `frontend/get_translations`, such as `component.lock.entity_component._.state.locked`. */
  getTranslation(key: string): string | undefined;
}

export interface EntityPresentation {
  /** A Material Design Icons name without the `mdi:` prefix. */
  icon: string;
  /** The state alone: `On`, `21.4 °C`. */
  stateLabel: string;
  /** The state with its most useful attribute: `On · 70 %`, `Heating to 22°`. */
  summary: string;
  /** `neutral` when the entity is inactive. */
  tone: Tone;
  /** Brightness, position or speed from 0 to 100, or null when the entity has no level. */
  level: number | null;
  isAvailable: boolean;
}

/** The input that a service call needs before the hub accepts it. */
export type CodeFormat = 'number' | 'text';
