import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { createConnectionReport } from './connection-report';

test('starts with the app, Android and hub versions', async () => {
  const { runtime } = await startPhone(await startFakeHub());

  expect((await createConnectionReport(runtime)).split('\n').slice(0, 4)).toEqual([
    'Home Companion 1.0.0',
    'Android 17, Google Pixel 9',
    'Network: wifi',
    'Hub 1: Home Assistant 2027.1.0, admin, local',
  ]);
});

test('redacts saved credentials and remote hosts wherever they occur', async () => {
  const { runtime, serverId } = await startPhone(await startFakeHub());
  runtime.serverRecords.update(serverId, { cloudUrl: 'https://relay.example.com' });
  await runtime.credentials.update(serverId, () => ({ headers: { 'X-Token': 'proxy-secret' } }));
  const { tokens, webhook } = await runtime.credentials.get(serverId);
  const values = [
    tokens?.accessToken,
    tokens?.refreshToken,
    webhook.webhookId,
    webhook.secret,
    'proxy-secret',
    'relay.example.com',
  ];

  runtime.log.add(`Values: ${values.join(' ')}.`);

  expect(await createConnectionReport(runtime)).toContain(`Values:${' [redacted]'.repeat(6)}.`);
});
