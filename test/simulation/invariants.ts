import { MAX_LATENCY_MS } from './network';
import type { SimulationRun } from './simulation-run';
import { METER_ID } from './world';

const MAX_CALL_DELAY_MS = 10_000 + MAX_LATENCY_MS;

function expectStoreToEqualHub({ world: { connection, hub } }: SimulationRun, ignoredId?: string): void {
  const describeStates = (states) =>
    Object.fromEntries(
      states
        .filter(({ entityId }) => entityId !== ignoredId)
        .map(({ entityId, state, attributes }) => [entityId, { state, attributes }]),
    );
  const storedStates = connection.entities.getEntityIds().map((entityId) => connection.entities.get(entityId));

  expect(describeStates(storedStates)).toEqual(describeStates(hub.states.getAll()));
}

function expectUiToEqualHub(run: SimulationRun): void {
  const { world, shownStates } = run;

  expect(world.connection.status.get()).toMatchObject({ isHubStarting: false });
  expectStoreToEqualHub(run, METER_ID);
  expect([...shownStates]).toEqual([...shownStates.keys()].map((id) => [id, world.hub.states.get(id)?.state]));
}

/** The search screen is the first to show the meter. */
async function expectSearchToEqualHub(run: SimulationRun): Promise<void> {
  const { clock, connection } = run.world;

  connection.entities.observeAll();
  await clock.runUntilSettled(connection.sendCommand({ type: 'ping' }));

  expectStoreToEqualHub(run);
}

function expectEachCallAtMostOnce({ taps, hubCalls }: SimulationRun): void {
  const calledKeys = hubCalls.map(({ key }) => key).sort();
  const expectedTaps = taps.filter(({ key, isReportedDone }) => isReportedDone || calledKeys.includes(key));

  expect(calledKeys).toEqual(expectedTaps.map(({ key }) => key).sort());
}

function expectNoLateCall({ taps, hubCalls }: SimulationRun): void {
  const delays = hubCalls.map(({ key, receivedAtMs }) => ({
    key,
    delayMs: receivedAtMs - (taps.find((tap) => tap.key === key)?.tappedAtMs ?? 0),
  }));

  expect(delays.filter(({ delayMs }) => delayMs > MAX_CALL_DELAY_MS)).toEqual([]);
}

function expectNoTokenToUnverifiedHost({ world }: SimulationRun): void {
  expect(world.network.unverifiedTokenPaths).toEqual([]);
}

function expectNoFailedLogin({ world }: SimulationRun): void {
  expect(world.hub.recordings.failedLoginCount).toBe(0);
}

async function expectNoLeak(run: SimulationRun): Promise<void> {
  const { clock, process, runtime } = run.world;
  // Timers come and go with pings and cache writes, so they are counted only after the stop.
  expect(await run.countResources()).toEqual({ ...run.initialResources, timerCount: expect.any(Number) });

  runtime.stop();
  await clock.runFor(0);

  expect(process.countResources()).toEqual({ timerCount: 0, platformListenerCount: 0, socketCount: 0 });
}

/** Reads in a new process, and so from the database. */
function expectNoLostRecord({ world, savedBindingIds, savedDashboardTitles }: SimulationRun): void {
  world.killProcess();
  world.ensureProcess();
  const { bindings, dashboards } = world.runtime;
  const records = dashboards.exportRecords();

  expect(new Set(bindings.get().map(({ id }) => id))).toEqual(new Set(savedBindingIds));
  expect(records.dashboards.map(({ title }) => title)).toEqual(savedDashboardTitles);
  expect(records.cards).toHaveLength(savedDashboardTitles.length);
}

function expectEachAlertOnce({ world, sentAlerts }: SimulationRun): void {
  const messages = world.runtime.notifications.inbox.alerts.get().map(({ message }) => message);

  expect(messages.sort()).toEqual([...sentAlerts].sort());
}

/** In this order: the later checks stop and restart the process. */
export const INVARIANTS: ((run: SimulationRun) => void | Promise<void>)[] = [
  expectUiToEqualHub,
  expectSearchToEqualHub,
  expectEachCallAtMostOnce,
  expectNoLateCall,
  expectNoTokenToUnverifiedHost,
  expectNoFailedLogin,
  expectNoLeak,
  expectNoLostRecord,
  expectEachAlertOnce,
];
