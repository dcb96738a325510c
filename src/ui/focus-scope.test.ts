import { FocusScope } from './focus-scope';

test('the first control of the highest priority requests the focus', () => {
  const scope = new FocusScope();

  scope.registerControl('back', 'fallback');
  scope.registerControl('first', 'normal');
  scope.registerControl('second', 'normal');

  expect(scope.requestedId.get()).toBe('first');
});

test('a preferred control that mounts later takes over the request', () => {
  const scope = new FocusScope();
  scope.registerControl('connect', 'normal');
  scope.handleFocus('connect');

  scope.registerControl('hub', 'preferred');

  expect(scope.requestedId.get()).toBe('hub');
});

test('no control requests the focus after the user has moved it', () => {
  const scope = new FocusScope();
  scope.registerControl('connect', 'normal');
  scope.handleFocus('address');

  scope.registerControl('hub', 'preferred');

  expect(scope.requestedId.get()).toBeNull();
});

test('the first control requests the focus again when the focused one unregisters', () => {
  const scope = new FocusScope();
  scope.registerControl('first', 'normal');
  const unregister = scope.registerControl('second', 'normal');
  scope.handleFocus('second');

  unregister();

  expect(scope.requestedId.get()).toBe('first');
});

test("Android's default focus on a fallback control keeps the request", () => {
  const scope = new FocusScope();
  scope.registerControl('back', 'fallback');
  scope.registerControl('first', 'normal');

  scope.handleFocus('back');

  expect(scope.requestedId.get()).toBe('first');
});
