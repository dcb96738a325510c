import { startTestHub } from '../support/test-hub';
import { setPastStates } from './past-states';

const HOUR_SECONDS = 3600;

test('history returns past states with their times', async () => {
  const hub = await startTestHub();
  const startSeconds = Math.floor(Date.now() / 1000) - 5 * HOUR_SECONDS;
  await setPastStates(hub, 'sensor.past_temperature', [
    { state: '18', timeMs: (startSeconds + HOUR_SECONDS) * 1000 },
    { state: '21', timeMs: (startSeconds + 2 * HOUR_SECONDS) * 1000 },
  ]);

  const history = await hub.sendCommand({
    type: 'history/history_during_period',
    entity_ids: ['sensor.past_temperature'],
    start_time: new Date(startSeconds * 1000).toISOString(),
  });

  expect(history).toMatchObject({
    'sensor.past_temperature': [
      { s: '18', lu: startSeconds + HOUR_SECONDS },
      { s: '21', lu: startSeconds + 2 * HOUR_SECONDS },
    ],
  });
});
