import { Emitter } from './emitter';

test('a listener that is removed during an emit is not called', () => {
  const emitter = new Emitter();
  const listener = jest.fn();
  emitter.subscribe(() => unsubscribe());
  const unsubscribe = emitter.subscribe(listener);

  emitter.emit();

  expect(listener).not.toHaveBeenCalled();
});

test('ending one of two subscriptions of the same listener leaves the other', () => {
  const emitter = new Emitter();
  const listener = jest.fn();
  const unsubscribe = emitter.subscribe(listener);
  emitter.subscribe(listener);

  unsubscribe();
  emitter.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});
