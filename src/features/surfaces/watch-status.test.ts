import { describeWatchStatus } from './watch-status';

const WATCH = { name: 'Pixel Watch', isNearby: true, hasApp: true };

test.each([
  [null, 'No watch paired', false],
  [[], 'No watch connected', false],
  [[{ ...WATCH, isNearby: false }], 'Pixel Watch', false],
  [[{ ...WATCH, hasApp: false }], 'Pixel Watch', false],
  [[{ name: 'Old watch', isNearby: true, hasApp: false }, WATCH], 'Pixel Watch', true],
])('nodes=%j has title=%s and isConnected=%s', (nodes, title, isConnected) => {
  expect(describeWatchStatus(nodes)).toMatchObject({ title, isConnected });
});
