import type { Runtime } from '../../src/runtime/create-runtime';
import type { TestHub } from '../support/test-hub';
import { startAndroidProcess } from './android-process';

const ACCESS_TOKEN_LIFETIME_MS = 30 * 60_000;

/**
 * Runs the production index.ts as Android does in a process without an Activity, and returns its runtime.
 * Networking and SQLite are real. A second call in one test is a process restart, which keeps stored data.
 * Use it from a `*.test.tsx` file in this directory, and set the state of the mocks before calling it.
 *
 * A module in modules/ needs no mock. `getNativeModule(name)` of native-module-mock.ts is built from its Kotlin
 * definition, and has `setReturnValue`, `implement`, `getCalls` and `emit`.
 *
 * Every file in mocks/ is loaded for every test. To mock a library or give a module defaults, add a file that:
 * - exports `installMock(process: MockProcess)` if it mocks a library. That runs at each process start, calls
 *   `jest.doMock`, and releases its resources in `process.onExit`;
 * - resets its state, and sets the defaults of its native module, in a top-level `beforeEach`;
 * - exports what tests need to drive and inspect it;
 * - loads React, React Native and src/ with `require` inside functions, because each process has its own instances.
 */
export function startAndroidEntry(): Runtime {
  const process = startAndroidProcess();
  // AppRoot lists the routes with `require.context`, which only Metro implements.
  jest.doMock('../../src/app-root', () => ({ AppRoot: () => null }));

  const { runtime }: typeof import('../../index') = require('../../index');
  process.onExit(() => runtime.stop());
  return runtime;
}

/** Signs in as the admin, registers the phone with `hub`, and returns the id of the saved server. */
export async function addTestServer(runtime: Runtime, hub: TestHub): Promise<string> {
  const { clientId, ...tokens } = await hub.requestTokens('admin');
  const server = await runtime.servers.addServer(
    {
      address: { url: hub.url, headers: {} },
      urlKind: 'internal',
      clientId,
      tokens: { ...tokens, tokenExpiry: Date.now() + ACCESS_TOKEN_LIFETIME_MS },
    },
    'Test phone',
  );
  return server.id;
}
