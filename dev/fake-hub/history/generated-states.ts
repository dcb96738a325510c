import { getDomain, type JsonObject } from '../core/values';
import type { FakeEntity } from '../home/types';

export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;
const SAMPLE_INTERVAL_SECONDS = 600;

export interface RecordedState {
  state: string;
  attributes: JsonObject;
  /** Epoch seconds. */
  time: number;
}

/** How far a reading swings in a day, by device class. */
const AMPLITUDES: Record<string, number> = { temperature: 1.4, humidity: 5, signal_strength: 3 };

/** The resting state and the active state, by domain. */
const STATE_PAIRS: Record<string, [string, string]> = {
  alarm_control_panel: ['disarmed', 'armed_away'],
  cover: ['closed', 'open'],
  valve: ['closed', 'open'],
  lock: ['locked', 'unlocked'],
  media_player: ['off', 'playing'],
  person: ['home', 'not_home'],
  vacuum: ['docked', 'cleaning'],
  lawn_mower: ['docked', 'mowing'],
  weather: ['partlycloudy', 'rainy'],
  ...Object.fromEntries(['light', 'switch', 'fan', 'input_boolean', 'binary_sensor'].map((id) => [id, ['off', 'on']])),
};
const ALARM_CLASSES = ['smoke', 'moisture', 'gas', 'carbon_monoxide', 'problem', 'safety'];

function getSeed(text: string): number {
  return [...text].reduce((seed, character) => (seed * 31 + character.charCodeAt(0)) % 9973, 7);
}

/** A smooth pseudo-random curve from -1 to 1 that turns about once per unit of `position`. */
function getNoise(seed: number, position: number): number {
  const getKnot = (index: number): number => ((Math.abs(Math.sin(index * 12.9898 + seed)) * 43_758.5453) % 1) * 2 - 1;
  const index = Math.floor(position);
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  return getKnot(index) * (1 - weight) + getKnot(index + 1) * weight;
}

/** A daily cycle that peaks at 15:00 UTC, with slow drift and small disturbances. */
function getWave(seed: number, time: number): number {
  const dailyCycle = Math.cos((2 * Math.PI * (time - 15 * HOUR_SECONDS)) / DAY_SECONDS);
  return dailyCycle + 0.6 * getNoise(seed, time / (2 * DAY_SECONDS)) + 0.18 * getNoise(seed + 1, time / 5400);
}

function getReading(deviceClass: string, endValue: number, waveChange: number, ageSeconds: number): number {
  const amplitude = AMPLITUDES[deviceClass];
  if (amplitude !== undefined) return endValue + amplitude * waveChange;
  if (deviceClass === 'battery') return Math.min(100, endValue + (0.4 * ageSeconds) / DAY_SECONDS);
  // The wave changes by less than 1/2 per hour, so the meter never runs backwards.
  if (deviceClass === 'energy') return endValue * (1 - (ageSeconds / HOUR_SECONDS - 1.5 * waveChange) / 12_000);
  return endValue * Math.exp(0.25 * waveChange);
}

function createSampler(entity: FakeEntity, endTime: number): (time: number) => Omit<RecordedState, 'time'> {
  const { entityId, state, attributes } = entity;
  const seed = getSeed(entityId);
  const deviceClass = String(attributes.device_class);
  const getWaveChange = (time: number): number => getWave(seed, time) - getWave(seed, endTime);

  if (attributes.state_class && Number.isFinite(Number(state))) {
    return (time) => {
      const reading = getReading(deviceClass, Number(state), getWaveChange(time), endTime - time);
      return { state: reading.toFixed(entity.registry?.precision ?? 1), attributes };
    };
  }
  const attribute = ['current_temperature', 'current_humidity'].find((name) => typeof attributes[name] === 'number');
  if (attribute) {
    return (time) => {
      const reading = Number(attributes[attribute]) + 1.4 * getWaveChange(time);
      return { state, attributes: { ...attributes, [attribute]: Math.round(reading * 10) / 10 } };
    };
  }
  const pair = ALARM_CLASSES.includes(deviceClass) ? undefined : STATE_PAIRS[getDomain(entityId)];
  if (!pair) return () => ({ state, attributes });
  return (time) => {
    const isActive = 0.3 * getWave(seed, time - 3 * HOUR_SECONDS) + getNoise(seed + 2, time / 4000) > 0.45;
    return { state: pair[isActive ? 1 : 0], attributes };
  };
}

/** Invents the states that led up to `entity` as it was at `endTime`. The same arguments give the same states. */
export function generateStates(entity: FakeEntity, startTime: number, endTime: number): RecordedState[] {
  const getSample = createSampler(entity, endTime);
  const states: RecordedState[] = [];
  const firstTime = Math.ceil(startTime / SAMPLE_INTERVAL_SECONDS) * SAMPLE_INTERVAL_SECONDS;
  for (let time = firstTime; time < endTime; time += SAMPLE_INTERVAL_SECONDS) states.push({ ...getSample(time), time });
  return [...states, { state: entity.state, attributes: entity.attributes, time: endTime }];
}
