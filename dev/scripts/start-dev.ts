import { parseArgs } from 'node:util';
import { FakeHub } from '../fake-hub';
import { generateHome } from '../fake-hub/home';
import { spawnExpo } from './preview-project';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    'hub-port': { type: 'string', default: '8124' },
    entities: { type: 'string' },
  },
});

async function startDev(): Promise<void> {
  const home = options.entities ? generateHome({ entityCount: Number(options.entities), seed: 1 }) : undefined;
  const hub = await FakeHub.start({ home, port: Number(options['hub-port']) });
  console.log(`Fake hub: ${hub.url} (sign in as admin / admin or member / member)`);
  console.log(`Preview:  http://localhost:${options.port}`);

  const expo = spawnExpo(['start', '--web', '--localhost', '--port', options.port], {
    EXPO_PUBLIC_HUB_URL: hub.url,
    EXPO_NO_METRO_LAZY: '1',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

void startDev();
