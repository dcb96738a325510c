import { DateTime } from 'luxon';
import { createServiceCall, type EntityState, getBooleanAttribute, type ServiceCall } from '../../../entities';

export type DateTimePart = 'date' | 'time';

const PARTS: DateTimePart[] = ['date', 'time'];

export function getDateTimeParts(entity: EntityState): DateTimePart[] {
  if (entity.domain === 'input_datetime') return PARTS.filter((part) => getBooleanAttribute(entity, `has_${part}`));
  return PARTS.filter((part) => entity.domain.includes(part));
}

/** Only the `datetime` domain has a UTC offset. The other states are wall-clock values, and stay as they read. */
export function parseDateTimeState(entity: EntityState): DateTime | null {
  const value = DateTime.fromISO(entity.state.replace(' ', 'T'));
  return value.isValid ? value : null;
}

/** Returns the call that replaces `part` of `currentValue` with that of `pickedDate`. */
export function createDateTimeCall(
  entity: EntityState,
  currentValue: DateTime,
  part: DateTimePart,
  pickedDate: Date,
): ServiceCall {
  const { year, month, day, hour, minute } = DateTime.fromJSDate(pickedDate);
  const value = currentValue
    .set(part === 'date' ? { year, month, day } : { hour, minute, second: 0 })
    .startOf('second');
  if (entity.domain === 'datetime') return createServiceCall(entity.entityId, 'set_value', { datetime: value.toISO() });

  const texts = {
    date: value.toISODate(),
    time: value.toISOTime({ includeOffset: false, suppressMilliseconds: true }),
  };
  const data = Object.fromEntries(getDateTimeParts(entity).map((name) => [name, texts[name]]));
  return createServiceCall(entity.entityId, entity.domain === 'input_datetime' ? 'set_datetime' : 'set_value', data);
}
