import { FakeScheduler } from '../../../../dev/fake-platform/scheduler';
import { createThrottle } from '../../controls/throttle';
import { type SendOptions, ValueSender } from './value-sender';

function createSender({ isConfirmed = true, ...overrides }: Partial<SendOptions> & { isConfirmed?: boolean } = {}) {
  const scheduler = new FakeScheduler('manual');
  const sentValues: number[] = [];
  async function send(value: number): Promise<boolean> {
    sentValues.push(value);
    return isConfirmed;
  }
  async function advanceTime(durationMs: number): Promise<void> {
    await new Promise(setImmediate);
    scheduler.advance(durationMs);
  }
  return { sender: new ValueSender(scheduler, createThrottle, { send, ...overrides }), send, sentValues, advanceTime };
}

test('a drag of 100 values in 1 s sends one per 400 ms, and the last', async () => {
  const { sender, sentValues, advanceTime } = createSender();

  for (let value = 1; value <= 100; value++) {
    sender.updateDrag(value);
    await advanceTime(10);
  }
  sender.finishDrag(100);

  expect(sentValues).toEqual([1, 40, 80, 100]);
});

test('a deferred drag sends only its last value', () => {
  const { sender, sentValues } = createSender({ isDeferred: true });

  sender.updateDrag(10);
  sender.updateDrag(20);
  sender.finishDrag(20);

  expect(sentValues).toEqual([20]);
});

test('rapid steps send the first and the last value', async () => {
  const { sender, sentValues, advanceTime } = createSender();

  for (const value of [21, 22, 23]) sender.stepTo(value);
  await advanceTime(400);

  expect(sentValues).toEqual([21, 23]);
});

test.each([
  [1_499, 60],
  [1_500, null],
])('%d ms after the confirmation, the held value is %j', async (durationMs, expected) => {
  const { sender, advanceTime } = createSender();
  sender.finishDrag(60);

  await advanceTime(durationMs);

  expect(sender.heldValue.get()).toBe(expected);
});

test('the value is held while the finger rests', async () => {
  const { sender, advanceTime } = createSender();
  sender.updateDrag(60);

  await advanceTime(5_000);

  expect(sender.heldValue.get()).toBe(60);
});

test('the value is held until the device stops moving', async () => {
  const { sender, send, advanceTime } = createSender({ isMoving: true });
  sender.finishDrag(60);
  await advanceTime(5_000);
  const valueWhileMoving = sender.heldValue.get();

  sender.setOptions({ send, isMoving: false });
  await advanceTime(1_500);

  expect([valueWhileMoving, sender.heldValue.get()]).toEqual([60, null]);
});

test('a failed call releases the value at once', async () => {
  const { sender, advanceTime } = createSender({ isConfirmed: false });
  sender.finishDrag(60);

  await advanceTime(0);

  expect(sender.heldValue.get()).toBeNull();
});
