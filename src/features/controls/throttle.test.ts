import { FakeScheduler } from '../../../dev/fake-platform/scheduler';
import { createThrottle } from './throttle';

function createRecordingThrottle() {
  const scheduler = new FakeScheduler('manual');
  const sentValues = [];
  return { scheduler, sentValues, throttle: createThrottle(scheduler, (value) => sentValues.push(value)) };
}

test('a drag of 100 values in one second sends four, the last value last', () => {
  const { scheduler, sentValues, throttle } = createRecordingThrottle();

  for (let value = 1; value < 100; value++) {
    throttle.update(value);
    scheduler.advance(10);
  }
  throttle.finish(100);
  scheduler.advance(1_000);

  expect(sentValues).toEqual([1, 40, 80, 100]);
});

test('the last value is not sent twice', () => {
  const { sentValues, throttle } = createRecordingThrottle();

  throttle.update(5);
  throttle.finish(5);

  expect(sentValues).toEqual([5]);
});
