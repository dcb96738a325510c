import { FakeHub, type FakeHubOptions } from '../../dev/fake-hub';
import { createFakePlatform, type FakePlatform } from '../../dev/fake-platform';
import type { FakeCoreOptions } from '../../dev/fake-platform/core';
import { createNodeTransport } from '../../dev/fake-platform/node-transport';
import { addServerWithLogin, type Login } from '../../dev/preview/login-flow';
import type { ConnectionStatus } from '../../src/connection/connection-status';
import type { ServerConnection } from '../../src/connection/server-connection';
import { createRuntime, type Runtime } from '../../src/runtime/create-runtime';
import { addCleanup } from './cleanup';
import { waitUntil } from './wait-until';

type Role = 'admin' | 'member';

/** A `FakeHub` or a `TestHub`. */
interface Hub {
  url: string;
  credentials?: Record<Role, Login>;
}

/** A fake phone with the app's runtime on it. It stops after the test. */
export class TestPhone {
  readonly platform: FakePlatform;
  runtime: Runtime;

  constructor(options: Partial<FakeCoreOptions> = {}) {
    this.platform = createFakePlatform({ transport: createNodeTransport(globalThis.nodeFetch), ...options });
    this.runtime = createRuntime(this.platform);
    addCleanup(() => this.killProcess());
  }

  /** The selected server's connection. */
  get connection(): ServerConnection {
    const connection = this.runtime.connections.selected.get();
    if (!connection) throw new Error('The phone has no server.');
    return connection;
  }

  get serverId(): string {
    return this.connection.serverId;
  }

  /** Signs in and registers without the screens, then waits for the states and registries. Returns the server's id. */
  async addServer(hub: Hub, role: Role = 'admin'): Promise<string> {
    const login = hub.credentials?.[role] ?? { username: role, password: role };
    const { id } = await addServerWithLogin(this.runtime, hub.url, login);
    await this.waitUntilLive();
    return id;
  }

  async waitUntilLive(): Promise<void> {
    await waitUntil(() => expect(this.connection.session.get()?.progress.get().hasLiveRegistry).toBe(true));
  }

  async waitForStatus(status: Partial<ConnectionStatus>, timeoutMs?: number): Promise<void> {
    await waitUntil(() => expect(this.connection.status.get()).toMatchObject(status), timeoutMs);
  }

  /** Ends the process without a chance to save. */
  killProcess(): void {
    this.runtime.stop();
    this.platform.scheduler.cancelAll();
  }

  /** Starts a new process on the same storage: with the UI visible, or headless as for a widget or the push service. */
  startProcess({ isForeground }: { isForeground: boolean }): void {
    this.platform.isForeground.set(isForeground);
    this.runtime = createRuntime(this.platform);
  }

  /** Leaves the app, which saves the cache, and ends the process. */
  closeApp(): void {
    this.platform.isForeground.set(false);
    this.killProcess();
  }
}

/** Starts a `FakeHub` that stops after the test. `startTestHub` is for tests that also run against the real hub. */
export async function startFakeHub(options?: FakeHubOptions): Promise<FakeHub> {
  const hub = await FakeHub.start(options);
  addCleanup(() => hub.stop());
  return hub;
}

/** A phone that is signed in to `hub` and live. */
export async function startPhone(
  hub: Hub,
  role: Role = 'admin',
  options?: Partial<FakeCoreOptions>,
): Promise<TestPhone> {
  const phone = new TestPhone(options);
  await phone.addServer(hub, role);
  return phone;
}
