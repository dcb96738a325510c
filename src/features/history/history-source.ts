import {
  type DisplayContext,
  type EntityState,
  getStringAttribute,
  isAvailable,
  isMeasurement,
  isTemporalSensor,
} from '../../entities';

export interface NumericSource {
  kind: 'numeric';
  /** The attribute that holds the value. The state does when this is absent. */
  attribute?: string;
  unit: string | null;
  /** A meter reading, whose statistics hold its change per hour. */
  isTotal: boolean;
}

export type HistorySource = NumericSource | { kind: 'timeline' };

/** The state of these domains is a time, free text or a constant. */
const DOMAINS_WITHOUT_HISTORY = new Set([
  ...['button', 'input_button', 'scene', 'event', 'image', 'camera', 'tag', 'todo', 'update', 'zone'],
  ...['date', 'time', 'datetime', 'input_datetime', 'text', 'input_text'],
  ...['ai_task', 'conversation', 'notify', 'stt', 'tts', 'wake_word'],
]);
const MEASUREMENT_DOMAINS = new Set(['sensor', 'air_quality', 'geo_location']);
const NUMERIC_DOMAINS = new Set(['number', 'input_number', 'counter']);
const ATTRIBUTE_SOURCES = new Map([
  ['climate', { attribute: 'current_temperature', unit: '°' }],
  ['water_heater', { attribute: 'current_temperature', unit: '°' }],
  ['humidifier', { attribute: 'current_humidity', unit: '%' }],
]);

/** Returns what to chart for `entity`, or null when its history says nothing. */
export function getHistorySource(entity: EntityState, context: DisplayContext): HistorySource | null {
  const { domain } = entity;
  if (DOMAINS_WITHOUT_HISTORY.has(domain)) return null;
  if (domain === 'sensor' && isTemporalSensor(entity)) return null;

  // An unavailable entity loses its attributes, but its history still has them.
  const attributeSource = ATTRIBUTE_SOURCES.get(domain);
  if (attributeSource && (typeof entity.attributes[attributeSource.attribute] === 'number' || !isAvailable(entity))) {
    return { kind: 'numeric', ...attributeSource, isTotal: false };
  }

  const isNumeric = NUMERIC_DOMAINS.has(domain) || (MEASUREMENT_DOMAINS.has(domain) && isMeasurement(entity, context));
  if (!isNumeric) return { kind: 'timeline' };
  const unit = getStringAttribute(entity, 'unit_of_measurement');
  const stateClass = getStringAttribute(entity, 'state_class');
  return { kind: 'numeric', unit, isTotal: stateClass === 'total' || stateClass === 'total_increasing' };
}
