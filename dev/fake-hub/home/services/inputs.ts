import {
  checkOption,
  checkRange,
  createFailure,
  createStateField,
  formatTimestamp,
  requireField,
  TEXT_FIELD,
  type DomainServices,
  type FieldDescription,
  type ServiceData,
  type ServiceDefinition,
  type ServiceEntity,
  type ServiceFailure,
  type StateChange,
} from './definition';

const NUMBER_FIELD: FieldDescription = { required: true, selector: { number: { mode: 'box', step: 0.001 } } };
const DURATION_FIELD: FieldDescription = { selector: { duration: {} } };
const DATE_FIELD: FieldDescription = { selector: { date: {} } };
const TIME_FIELD: FieldDescription = { selector: { time: {} } };
const DATETIME_FIELD: FieldDescription = { selector: { datetime: {} } };

const selectServices: DomainServices = {
  select_option: {
    fields: { option: requireField(createStateField()) },
    apply: (entity, data) => checkOption(entity, 'options', data.option) ?? { state: String(data.option) },
  },
};

function setNumber(entity: ServiceEntity, value: number): StateChange | ServiceFailure {
  // The hub stores these values as floats and prints them with a decimal digit.
  return (
    checkRange(entity, 'min', 'max', value) ?? { state: Number.isInteger(value) ? value.toFixed(1) : String(value) }
  );
}

const numberServices: DomainServices = {
  set_value: { fields: { value: NUMBER_FIELD }, apply: (entity, data) => setNumber(entity, Number(data.value)) },
};

function setText(entity: ServiceEntity, data: ServiceData): StateChange | ServiceFailure {
  const value = String(data.value);
  const { pattern } = entity.attributes;
  if (typeof pattern === 'string' && !new RegExp(`^(?:${pattern})`).test(value))
    return createFailure(`value does not match the pattern ${pattern}`);
  return checkRange(entity, 'min', 'max', value.length) ?? { state: value };
}

const textServices: DomainServices = { set_value: { fields: { value: requireField(TEXT_FIELD) }, apply: setText } };

function appendSeconds(time: string): string {
  return /^\d\d:\d\d$/.test(time) ? `${time}:00` : time;
}

function setDatetime(_: ServiceEntity, data: ServiceData): StateChange | ServiceFailure {
  const epochMs = Date.parse(String(data.datetime));
  if (Number.isNaN(epochMs)) return createFailure(`Invalid datetime: ${String(data.datetime)}`, 'invalid_format');
  return { state: `${new Date(epochMs).toISOString().slice(0, 19)}+00:00` };
}

function setInputDatetime({ state, attributes }: ServiceEntity, data: ServiceData): StateChange {
  const parts = String(data.datetime ?? state).split(/[ T]/);
  const date = String(data.date ?? parts[0]);
  const time = appendSeconds(String(data.time ?? parts.at(-1)).slice(0, 8));
  return { state: [attributes.has_date && date, attributes.has_time && time].filter(Boolean).join(' ') };
}

/** Parses a number of seconds, `[-]H:MM:SS` or `{ hours, minutes, seconds }`. */
function parseSeconds(duration: unknown): number {
  if (typeof duration === 'object') {
    const { hours = 0, minutes = 0, seconds = 0 }: ServiceData = { ...duration };
    return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  }
  const text = String(duration);
  const seconds = text
    .replace('-', '')
    .split(':')
    .reduce((total, part) => total * 60 + Number(part), 0);
  return text.startsWith('-') ? -seconds : seconds;
}

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 3600)}:${new Date(seconds * 1000).toISOString().slice(14, 19)}`;
}

function getRemainingSeconds({ attributes }: ServiceEntity, nowMs: number): number {
  return Math.max(0, Math.round((Date.parse(String(attributes.finishes_at)) - nowMs) / 1000));
}

function runTimer(seconds: number, duration: unknown, nowMs: number): StateChange | ServiceFailure {
  if (!(seconds >= 0)) return createFailure(`Invalid duration: ${seconds} s`, 'invalid_format');
  return {
    state: 'active',
    attributes: {
      duration: duration ?? formatSeconds(seconds),
      remaining: formatSeconds(seconds),
      finishes_at: formatTimestamp(nowMs + seconds * 1000),
    },
  };
}

function startTimer(
  { state, attributes }: ServiceEntity,
  data: ServiceData,
  nowMs: number,
): StateChange | ServiceFailure {
  if (data.duration !== undefined) return runTimer(parseSeconds(data.duration), null, nowMs);
  return runTimer(
    parseSeconds(state === 'paused' ? attributes.remaining : attributes.duration),
    attributes.duration,
    nowMs,
  );
}

const stopTimerService: ServiceDefinition = {
  apply: () => ({ state: 'idle', attributes: { remaining: undefined, finishes_at: undefined } }),
};

function defineCounterStepService(direction: number): ServiceDefinition {
  return {
    apply: ({ state, attributes }) => {
      const value = Number(state) + direction * Number(attributes.step ?? 1);
      return {
        state: String(
          Math.min(Number(attributes.maximum ?? Infinity), Math.max(Number(attributes.minimum ?? -Infinity), value)),
        ),
      };
    },
  };
}

export const INPUT_SERVICES: Record<string, DomainServices> = {
  select: selectServices,
  input_select: selectServices,
  number: numberServices,
  input_number: numberServices,
  text: textServices,
  input_text: textServices,
  date: {
    set_value: { fields: { date: requireField(DATE_FIELD) }, apply: (_, data) => ({ state: String(data.date) }) },
  },
  time: {
    set_value: {
      fields: { time: requireField(TIME_FIELD) },
      apply: (_, data) => ({ state: appendSeconds(String(data.time)) }),
    },
  },
  datetime: { set_value: { fields: { datetime: requireField(DATETIME_FIELD) }, apply: setDatetime } },
  input_datetime: {
    set_datetime: { fields: { date: TEXT_FIELD, time: TIME_FIELD, datetime: TEXT_FIELD }, apply: setInputDatetime },
  },
  timer: {
    start: { fields: { duration: DURATION_FIELD }, apply: startTimer },
    pause: {
      apply: (entity, _, nowMs) =>
        entity.state === 'active'
          ? {
              state: 'paused',
              attributes: { remaining: formatSeconds(getRemainingSeconds(entity, nowMs)), finishes_at: undefined },
            }
          : {},
    },
    cancel: stopTimerService,
    finish: stopTimerService,
    change: {
      fields: { duration: requireField(DURATION_FIELD) },
      apply: (entity, data, nowMs) => {
        if (entity.state !== 'active') return createFailure(`${entity.entityId} is not active`, 'home_assistant_error');
        const seconds = getRemainingSeconds(entity, nowMs) + parseSeconds(data.duration);
        if (seconds > parseSeconds(entity.attributes.duration))
          return createFailure(`${seconds} s exceeds the duration of ${entity.entityId}`, 'home_assistant_error');
        return runTimer(seconds, entity.attributes.duration, nowMs);
      },
    },
  },
  counter: {
    increment: defineCounterStepService(1),
    decrement: defineCounterStepService(-1),
    reset: { apply: ({ attributes }) => ({ state: String(attributes.initial ?? 0) }) },
    set_value: {
      fields: { value: NUMBER_FIELD },
      apply: (entity, data) =>
        checkRange(entity, 'minimum', 'maximum', Number(data.value)) ?? { state: String(data.value) },
    },
  },
};
