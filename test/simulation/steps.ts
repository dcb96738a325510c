import { FAKE_NETWORKS } from '../../dev/fake-platform/core';
import type { Random } from './random';
import { LIGHT_ID, LOCK_ID, type NetworkName, SWITCH_IDS } from './world';

/** What can happen whether or not the app's process runs. */
export type ExternalStep =
  | { type: 'changeState'; entityId: string }
  | { type: 'addOrRemoveEntity' }
  | { type: 'changeUnobservedSensor' }
  | { type: 'sendAlert' }
  | { type: 'changeNetwork'; name: NetworkName }
  | { type: 'closeSockets' }
  | { type: 'makeSocketsHalfOpen' }
  | { type: 'losePackets'; durationMs: number }
  | { type: 'restartHub'; downtimeMs: number; startupMs: number };

export type Step =
  | ExternalStep
  | { type: 'tapCard' }
  | { type: 'unlockDoor'; confirmationDelayMs: number }
  | { type: 'tapWidget'; deliveryDelayMs: number }
  | { type: 'saveRecords' }
  | { type: 'openApp' }
  | { type: 'leaveApp' }
  | { type: 'killProcess' }
  | { type: 'startPushService' }
  | { type: 'fillDisk'; durationMs: number }
  /** The access token lasts 30 minutes, so the longer suspensions expire it. */
  | { type: 'suspendProcess'; durationMs: number; meanwhile: ExternalStep };

export interface Scenario {
  hasExternalUrl: boolean;
  /** Without alerts, nothing holds the socket in the background. */
  hasAlerts: boolean;
  maxLatencyMs: number;
  steps: (Step & { pauseMs: number })[];
}

const STEP_COUNT = 16;

type StepFactory<T> = [weight: number, createStep: (random: Random) => T];

const EXTERNAL_STEPS: StepFactory<ExternalStep>[] = [
  [4, (random) => ({ type: 'changeState', entityId: random.pickItem([LIGHT_ID, LOCK_ID, ...SWITCH_IDS]) })],
  [1, () => ({ type: 'addOrRemoveEntity' })],
  [2, () => ({ type: 'changeUnobservedSensor' })],
  [4, () => ({ type: 'sendAlert' })],
  [4, (random) => ({ type: 'changeNetwork', name: random.pickItem(Object.keys(FAKE_NETWORKS) as NetworkName[]) })],
  [1, () => ({ type: 'changeNetwork', name: 'otherWifi' })],
  [2, () => ({ type: 'changeNetwork', name: 'homeWifi' })],
  [1, () => ({ type: 'closeSockets' })],
  [1, () => ({ type: 'makeSocketsHalfOpen' })],
  [1, (random) => ({ type: 'losePackets', durationMs: random.getInteger(50, 12_000) })],
  [
    1,
    (random) => ({
      type: 'restartHub',
      downtimeMs: random.getInteger(100, 8_000),
      startupMs: random.getInteger(100, 5_000),
    }),
  ],
];

const STEPS: StepFactory<Step>[] = [
  ...EXTERNAL_STEPS,
  [4, () => ({ type: 'tapCard' })],
  [2, (random) => ({ type: 'unlockDoor', confirmationDelayMs: random.getInteger(0, 3_000) })],
  [4, (random) => ({ type: 'tapWidget', deliveryDelayMs: random.pickItem([0, 0, 300, 8_000, 9_900, 12_000]) })],
  [2, () => ({ type: 'saveRecords' })],
  [1, () => ({ type: 'openApp' })],
  [2, () => ({ type: 'leaveApp' })],
  [2, () => ({ type: 'killProcess' })],
  [1, () => ({ type: 'startPushService' })],
  [1, (random) => ({ type: 'fillDisk', durationMs: random.getInteger(100, 15_000) })],
  [
    2,
    (random) => ({
      type: 'suspendProcess',
      durationMs: random.pickItem([15_000, 1_745_000, 2_400_000]),
      meanwhile: pickStep(random, EXTERNAL_STEPS),
    }),
  ],
];

function pickStep<T>(random: Random, factories: StepFactory<T>[]): T {
  const createStep = random.pickItem(factories.flatMap(([weight, factory]) => Array(weight).fill(factory)));
  return createStep(random);
}

/** Most pauses are about as long as a round trip, so that a step interrupts the work of the previous one. */
export function createScenario(random: Random, maxLatencyMs: number): Scenario {
  const latencyMs = random.pickItem([10, 80, maxLatencyMs]);
  const getPauseMs = (): number => random.getInteger(0, random.pickItem([latencyMs, 4 * latencyMs, 2_000, 12_000]));
  return {
    hasExternalUrl: random.getInteger(1, 4) > 1,
    hasAlerts: random.getInteger(1, 3) > 1,
    maxLatencyMs: latencyMs,
    steps: Array.from({ length: STEP_COUNT }, () => ({ ...pickStep(random, STEPS), pauseMs: getPauseMs() })),
  };
}
