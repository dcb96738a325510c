import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { TEST_DOMAIN } from './constants';
import type { RealHub } from './real-hub';

/**
 * Lets tests operate the hub's process, which belongs to the runner because it outlives each test file. Resolves with
 * the server's URL. The client is test/support/hub-real-backend.ts.
 */
export async function startControlServer(hub: RealHub): Promise<string> {
  const operations: Record<string, () => Promise<unknown>> = {
    '/start': () => hub.start(),
    '/stop': () => hub.stop(),
    '/reset': () => hub.admin.callService(TEST_DOMAIN, 'reset'),
    '/count-failed-logins': () => hub.countFailedLogins(),
  };

  // Operations run in sequence: one from a test that timed out may still be in progress when the next test begins.
  let queue: Promise<unknown> = Promise.resolve();
  const server = createServer((request, response) => {
    const operation = operations[request.url ?? ''];
    if (!operation) {
      response.writeHead(404).end();
      return;
    }
    queue = queue.then(operation).then(
      (result) => response.end(JSON.stringify(result)),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
