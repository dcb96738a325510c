import { createRuntime } from '../../../src/runtime/create-runtime';
import { createFakePlatform } from '../../fake-platform';
import { createNodeTransport } from '../../fake-platform/node-transport';
import { addServerWithLogin } from '../../preview/login-flow';
import type { Scene } from '../scene';
import { revokeSession } from '../steps';

async function registerTv(hubUrl: string): Promise<void> {
  const deviceInfo = { isTv: true, name: 'Living room TV', model: 'BRAVIA 8' };
  const platform = createFakePlatform({ transport: createNodeTransport(fetch), deviceInfo });
  const runtime = createRuntime(platform);
  await addServerWithLogin(runtime, hubUrl, { username: 'member', password: 'member' });
  runtime.stop();
  platform.scheduler.cancelAll();
}

export const scenes: Scene[] = [
  {
    name: 'surfaces-first-visit',
    async run({ page, navigate, capture }) {
      await page.evaluate(() => window.preview.platform.watch.nodes.set(null));
      await navigate('/surfaces');
      await page.getByText('No TV yet').waitFor();
      await capture('surfaces-nothing-connected');
    },
  },
  {
    name: 'surfaces-connected',
    async run({ page, hub, navigate, capture }) {
      await registerTv(hub.url);
      await page.evaluate(() => window.preview.platform.car.isConnected.set(true));
      await navigate('/surfaces');
      await page.getByText('Registered · BRAVIA 8').waitFor();
      await capture('surfaces-connected');

      await page.getByRole('switch', { name: /^Control from the watch/ }).click();
      for (const name of [/^Watch battery/, /^Steps today/, /^Heart rate/]) {
        await page.getByRole('switch', { name }).click();
      }
      await page.waitForFunction(() => window.preview.platform.watch.snapshot.get()?.sensorKeys.length === 3);
      await page.evaluate(() =>
        window.preview.platform.watch.reportSensors({ watch_battery_level: 64 }, ['watch_heart_rate']),
      );
      await page.getByText('64 % · sent just now').waitFor();
      await capture('surfaces-watch-sensors', page.getByText(/^Each TV connects/));
    },
  },
  {
    name: 'surfaces-unavailable',
    async run({ page, hub, navigate, capture }) {
      await page.evaluate(() => {
        window.preview.platform.car.isIncluded = false;
        window.preview.platform.watch.isIncluded = false;
      });
      await hub.stop();
      await navigate('/surfaces');
      await capture('surfaces-not-in-build-and-offline', page.getByText('Your TVs appear when it is back.'));
    },
  },
  {
    name: 'surfaces-signed-out',
    async run(context) {
      const { page, navigate, capture } = context;
      await revokeSession(context);
      await navigate('/surfaces');
      await capture('surfaces-signed-out', page.getByText('Sign in to see your TVs.'));
    },
  },
  {
    name: 'surfaces-error',
    async run({ page, hub, navigate, capture }) {
      hub.core.commands.remove('config_entries/get');
      await navigate('/surfaces');
      await capture('surfaces-error', page.getByText("Couldn't load your TVs"));
    },
  },
];
