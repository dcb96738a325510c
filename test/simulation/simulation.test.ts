import { INVARIANTS } from './invariants';
import { MAX_LATENCY_MS } from './network';
import { Random } from './random';
import { SimulationRun } from './simulation-run';
import { createScenario } from './steps';
import { World } from './world';

jest.mock('node:timers', () => require('./clock').hubTimers);

const RUN_COUNT = 1_000;
const SEEDS = process.env.SIMULATION_SEED
  ? [Number(process.env.SIMULATION_SEED)]
  : Array.from({ length: RUN_COUNT }, (_, index) => index + 1);

function describeRun(seed, { steps, ...settings }, world) {
  const logEntries = world.runtime.log.entries.get();
  return [
    `Rerun with: SIMULATION_SEED=${seed} npx jest test/simulation`,
    JSON.stringify(settings),
    ...steps.map((step) => JSON.stringify(step)),
    "The last process's log:",
    ...logEntries.map(({ timeMs, message }) => `${timeMs - world.clock.startTimeMs} ms: ${message}`),
  ].join('\n');
}

async function expectInvariants(seed) {
  const scenario = createScenario(new Random(seed), MAX_LATENCY_MS);
  const run = new SimulationRun(await World.start(seed), scenario);
  let stage = 'The scenario';
  try {
    await run.play();
    for (const check of INVARIANTS) {
      stage = check.name;
      await check(run);
    }
  } catch (error) {
    const message = `${stage} failed for seed=${seed}.\n${error.stack}\n\n${describeRun(seed, scenario, run.world)}`;
    throw new Error(message);
  }
  return run;
}

test.each(SEEDS)('every invariant holds for seed %i', async (seed) => {
  await expectInvariants(seed);
});

test('a seed gives the same run each time', async () => {
  const getTrace = ({ world, taps, hubCalls }) => ({
    taps,
    hubCalls,
    commandTypes: world.hub.recordings.commands.map(({ type }) => type),
    elapsedMs: world.clock.elapsedMs,
  });

  const firstTrace = getTrace(await expectInvariants(SEEDS[0]));
  const secondTrace = getTrace(await expectInvariants(SEEDS[0]));

  expect(secondTrace).toEqual(firstTrace);
});
