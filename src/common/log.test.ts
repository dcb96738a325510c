import { FakeScheduler } from '../../dev/fake-platform/scheduler';
import { createLog } from './log';

test.each([
  ['POST /api/webhook/3f2a-9c failed', 'POST /api/webhook/[redacted] failed'],
  [
    'GET /api/camera_proxy/camera.door?token=abc123&width=3',
    'GET /api/camera_proxy/camera.door?token=[redacted]&width=3',
  ],
  ['Bearer eyJhbGci.eyJpc3Mi.c2lnbmF0dXJl', 'Bearer [redacted]'],
  [`secret ${'ab'.repeat(32)}`, 'secret [redacted]'],
])('redacts the credential in %s', (message, expectedMessage) => {
  const log = createLog(new FakeScheduler('manual'));

  log.add(message);

  expect(log.entries.get()[0].message).toBe(expectedMessage);
});
