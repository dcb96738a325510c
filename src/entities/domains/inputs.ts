import { getNumberAttribute, getStringAttribute } from '../attributes';
import type { EntityState, StatePrediction } from '../entity-state';
import { formatMeasurement, formatNumber, parseNumericState } from '../format-number';
import { joinSummary } from '../format-text';
import { formatDateTime, formatDuration, formatTimeOfDay, parseDuration } from '../format-time';
import type { DisplayContext } from '../presentation';
import { createServiceCall, type ServiceCall } from '../service-call';
import { createFieldPredictor, createStatePredictor, type DomainDefinition, type Predictor } from './definition';

/** Has a fixed length, so that it does not reveal the password's. */
const PASSWORD_MASK = '••••••••';

export const SELECT: DomainDefinition = {
  label: 'Selectors',
  icon: 'format-list-bulleted',
  predictors: { select_option: createFieldPredictor('option') },
};

function formatNumberState(entity: EntityState, state: string, context: DisplayContext): string | null {
  const value = parseNumericState(state);
  if (value === null) return null;
  // The hub prints "20.0" even when the step is whole, so the digits are counted on the parsed value.
  return formatMeasurement(value, entity, context, String(value).split('.')[1]?.length ?? 0);
}

export const NUMBER: DomainDefinition = {
  label: 'Numbers',
  icon: 'ray-vertex',
  formatValue: formatNumberState,
  predictors: { set_value: createFieldPredictor('value') },
};

export const TEXT: DomainDefinition = {
  label: 'Text fields',
  icon: 'form-textbox',
  formatValue(entity, state) {
    // The cache stores a password as an empty state.
    if (getStringAttribute(entity, 'mode') === 'password') return PASSWORD_MASK;
    return state === '' ? 'Empty' : state;
  },
  predictors: { set_value: createFieldPredictor('value') },
};

function defineTemporalDomain(label: string, icon: string, predictors: Record<string, Predictor>): DomainDefinition {
  return { label, icon, predictors, formatValue: (_, state, { locale }) => formatDateTime(state, locale) };
}

function predictInputDatetime(
  entity: EntityState,
  { date, time, datetime }: ServiceCall['data'],
): StatePrediction | null {
  const { has_date: hasDate, has_time: hasTime } = entity.attributes;
  const stateParts = (typeof datetime === 'string' ? datetime : entity.state).split(/[ T]/);
  const parts = [...(hasDate ? [date ?? stateParts[0]] : []), ...(hasTime ? [time ?? stateParts.at(-1)] : [])];
  return parts.length > 0 && parts.every((part) => typeof part === 'string') ? { state: parts.join(' ') } : null;
}

export const DATE = defineTemporalDomain('Dates', 'calendar', { set_value: createFieldPredictor('date') });
export const TIME = defineTemporalDomain('Times', 'clock-outline', { set_value: createFieldPredictor('time') });
export const DATETIME = defineTemporalDomain('Dates and times', 'calendar-clock', {
  set_value: createFieldPredictor('datetime'),
});
export const INPUT_DATETIME = defineTemporalDomain('Date and time helpers', 'calendar-clock', {
  set_datetime: predictInputDatetime,
});

export const TIMER: DomainDefinition = {
  label: 'Timers',
  icon: 'timer-outline',
  stateIcons: { paused: 'timer-pause-outline' },
  tones: { active: 'on', paused: 'transition' },
  getSummary(timer, stateLabel, { locale }) {
    if (timer.state === 'active') {
      const endTime = formatTimeOfDay(getStringAttribute(timer, 'finishes_at') ?? '', locale);
      return endTime ? `Ends at ${endTime}` : stateLabel;
    }
    const seconds = parseDuration(getStringAttribute(timer, timer.state === 'paused' ? 'remaining' : 'duration'));
    return joinSummary(stateLabel, seconds ? formatDuration(seconds) : null);
  },
  getDefaultAction: (timer) => createServiceCall(timer.entityId, timer.state === 'active' ? 'pause' : 'start'),
  predictors: {
    start: createStatePredictor('active'),
    pause: (timer) => (timer.state === 'active' ? { state: 'paused' } : null),
    cancel: createStatePredictor('idle'),
    finish: createStatePredictor('idle'),
  },
};

function createStepPredictor(direction: 1 | -1): Predictor {
  return (counter) => {
    const count = parseNumericState(counter.state);
    if (count === null) return null;
    const nextCount = count + direction * (getNumberAttribute(counter, 'step') ?? 1);
    const minimum = getNumberAttribute(counter, 'minimum') ?? -Infinity;
    const maximum = getNumberAttribute(counter, 'maximum') ?? Infinity;
    return { state: String(Math.min(maximum, Math.max(minimum, nextCount))) };
  };
}

export const COUNTER: DomainDefinition = {
  label: 'Counters',
  icon: 'counter',
  formatValue: formatNumberState,
  predictors: {
    increment: createStepPredictor(1),
    decrement: createStepPredictor(-1),
    reset: (counter) => ({ state: String(getNumberAttribute(counter, 'initial') ?? 0) }),
    set_value: createFieldPredictor('value'),
  },
};

export const TODO_LIST: DomainDefinition = {
  label: 'To-do lists',
  icon: 'clipboard-list',
  formatValue(_, state, { locale }) {
    const count = parseNumericState(state);
    if (count === null) return null;
    return count === 0 ? 'All done' : `${formatNumber(count, locale)} ${count === 1 ? 'item' : 'items'}`;
  },
};
