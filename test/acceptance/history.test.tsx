import { screen, userEvent } from '@testing-library/react-native';
import { FAKE_USERS } from '../../dev/fake-hub';
import { setPastStates } from '../real-hub/past-states';
import { addCleanup } from '../support/cleanup';
import { HubClient } from '../support/hub-client';
import {
  createUniqueEntityId,
  DAY_MS,
  fetchStatistics,
  HOUR_MS,
  importStatistics,
  TEMPERATURE_ATTRIBUTES,
} from '../support/past-history';
import { renderApp } from '../support/render-app';
import { startTestHub, type TestHub } from '../support/test-hub';
import { startFakeHub, startPhone } from '../support/test-phone';

/** Readings every 70 minutes for `dayCount` days, with one outage, and the extremes three days ago. */
async function createThermometer(hub: TestHub, dayCount: number): Promise<string> {
  const entityId = createUniqueEntityId('sensor');
  const specialStates: Record<number, string> = { 30: 'unavailable', 60: '-3.5', 64: '31.25' };
  const states = Array.from({ length: Math.floor((dayCount * 24 * 60) / 70) }, (_, index) => ({
    state: specialStates[index] ?? (20 + 4 * Math.sin(index / 3)).toFixed(2),
    timeMs: Date.now() - (10 + index * 70) * 60_000,
  }));
  await setPastStates(hub, entityId, states, TEMPERATURE_ATTRIBUTES);
  return entityId;
}

async function openHistory(hub: TestHub, entityId: string, rangeLabel: string): Promise<void> {
  await renderApp(await startPhone(hub, 'member'), `/entity/${entityId}`);
  await userEvent.press(await screen.findByRole('radio', { name: rangeLabel }));
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

async function expectFigures(figures: { Min: number; Average: number; Max: number }): Promise<void> {
  for (const [name, value] of Object.entries(figures)) {
    expect(await screen.findByLabelText(`${name} ${Number(value.toFixed(2))} °C`)).toBeOnTheScreen();
  }
}

test('Acceptance 11: the figures of 7 d match the states that the hub returns', async () => {
  const hub = await startTestHub();
  const entityId = await createThermometer(hub, 9);
  const response = await hub.sendCommand<Record<string, { s: string }[]>>({
    type: 'history/history_during_period',
    entity_ids: [entityId],
    start_time: new Date(Date.now() - 7 * DAY_MS).toISOString(),
  });
  const values = response[entityId].map(({ s }) => Number.parseFloat(s)).filter(Number.isFinite);

  await openHistory(hub, entityId, '7 d');

  await expectFigures({ Min: Math.min(...values), Average: getMean(values), Max: Math.max(...values) });
  expect(screen.getByRole('button', { name: 'Chart of the last 7 days' })).toBeOnTheScreen();
  expect(screen.queryByText(/hourly statistics/)).toBeNull();
});

test('Acceptance 11: the figures of 30 d match the statistics that the hub returns', async () => {
  const hub = await startTestHub();
  const entityId = await createThermometer(hub, 9);
  // The rows stop short of the range's start, which moves while the test runs.
  const rows = Array.from({ length: 30 * 24 - 2 }, (_, index) => {
    const mean = 12 + index / 100 + 3 * Math.sin(index / 4);
    return { mean, min: mean - 1.5, max: mean + 2 };
  });
  await importStatistics(hub, entityId, rows);
  const statistics = await fetchStatistics(hub, entityId, Date.now() - 30 * DAY_MS);

  await openHistory(hub, entityId, '30 d');

  await expectFigures({
    Min: Math.min(...statistics.map(({ min }) => min)),
    Average: getMean(statistics.map(({ mean }) => mean)),
    Max: Math.max(...statistics.map(({ max }) => max)),
  });
  expect(screen.getByText(/hourly statistics/)).toBeOnTheScreen();
});

test('a range without statistics says when the data starts', async () => {
  const hub = await startTestHub();

  await openHistory(hub, await createThermometer(hub, 4), '30 d');

  expect(await screen.findByText(/^Data starts /)).toBeOnTheScreen();
});

test('a non-numeric entity shows how long each state lasted, and no figures', async () => {
  const hub = await startTestHub();
  const entityId = createUniqueEntityId('binary_sensor');
  const openedMs = Date.now() - 5 * HOUR_MS;
  const states = [
    { state: 'off', timeMs: openedMs - HOUR_MS },
    { state: 'on', timeMs: openedMs },
    { state: 'off', timeMs: openedMs + 1.5 * HOUR_MS },
  ];
  await setPastStates(hub, entityId, states, { device_class: 'door' });

  await openHistory(hub, entityId, '24 h');

  expect(await screen.findByLabelText('Open for 1 h 30 min')).toBeOnTheScreen();
  expect(screen.queryByText('Average')).toBeNull();
});

describe('on the fake hub', () => {
  const PATH = '/entity/sensor.hallway_temperature';

  test('pressing the chart shows the latest value', async () => {
    const hub = await startFakeHub();
    hub.setState('sensor.hallway_temperature', '33.3');
    await renderApp(await startPhone(hub), PATH);

    await userEvent.press(await screen.findByRole('button', { name: 'Chart of the last 24 hours' }));

    expect(await screen.findByLabelText(/^33\.3 °C, /)).toBeOnTheScreen();
  });

  test('the average is compared with the previous period', async () => {
    const hub = await startFakeHub();
    const admin = new HubClient(hub.url, FAKE_USERS.admin);
    addCleanup(() => admin.close());
    const entityId = createUniqueEntityId('sensor');
    const states = [
      { state: '16', timeMs: Date.now() - 47.5 * HOUR_MS },
      { state: '20', timeMs: Date.now() - 30 * HOUR_MS },
      { state: '21', timeMs: Date.now() - HOUR_MS },
    ];
    await setPastStates(admin, entityId, states, TEMPERATURE_ATTRIBUTES);

    await renderApp(await startPhone(hub), `/entity/${entityId}`);

    expect(await screen.findByText('2.5 °C above the previous 24 hours')).toBeOnTheScreen();
  });

  test('a hub without the history integration gets an explanation', async () => {
    const hub = await startFakeHub();
    hub.core.commands.remove('history/history_during_period');

    await renderApp(await startPhone(hub), PATH);

    expect(await screen.findByText(/an integration that your hub has not loaded/)).toBeOnTheScreen();
  });

  test('history that could not load offline loads when the hub is back', async () => {
    const hub = await startFakeHub();
    const phone = await startPhone(hub);
    await hub.stop();
    await phone.waitForStatus({ state: 'offline' });
    await renderApp(phone, PATH);
    await screen.findByText('It loads when your hub is back.');

    await hub.restart();
    phone.connection.reconnect();

    expect(await screen.findByLabelText(/^Average /)).toBeOnTheScreen();
  });
});
