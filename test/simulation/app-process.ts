import type { FakePlatform } from '../../dev/fake-platform';
import type { Database, Observable, RawSocket, Scheduler, SecureStorage, Transport } from '../../src/platform/core';
import { createRuntime, type Runtime } from '../../src/runtime/create-runtime';
import type { Random } from './random';

const MAX_SECURE_STORAGE_LATENCY_MS = 30;

export interface ResourceCounts {
  timerCount: number;
  platformListenerCount: number;
  socketCount: number;
}

/** One process of the app. It counts what the runtime holds, and can be suspended or killed between any two tasks. */
export class AppProcess {
  readonly runtime: Runtime;
  private readonly timers = new Set<object>();
  private readonly listeners = new Set<object>();
  private readonly sockets = new Set<RawSocket>();
  private readonly requests = new Set<AbortController>();
  private state: 'running' | 'suspended' | 'dead' = 'running';
  private readonly deferredCallbacks: (() => void)[] = [];

  constructor(
    private readonly phone: FakePlatform,
    private readonly random: Random,
  ) {
    const { databases } = phone;
    this.runtime = createRuntime({
      ...phone,
      scheduler: this.createScheduler(),
      transport: this.createTransport(),
      secureStorage: this.createSecureStorage(),
      network: this.wrapObservable(phone.network),
      isForeground: this.wrapObservable(phone.isForeground),
      databases: {
        open: (name) => this.wrapDatabase(databases.open(name)),
        deleteCache: () => databases.deleteCache(),
      },
    });
  }

  get isDead(): boolean {
    return this.state === 'dead';
  }

  countResources(): ResourceCounts {
    return { timerCount: this.timers.size, platformListenerCount: this.listeners.size, socketCount: this.sockets.size };
  }

  /** Holds back timers, messages and responses, as for a frozen process or a sleeping processor. */
  suspend(): void {
    if (this.state === 'running') this.state = 'suspended';
  }

  resume(): void {
    if (this.state === 'suspended') this.state = 'running';
    for (const callback of this.deferredCallbacks.splice(0)) this.phone.scheduler.schedule(0, () => this.run(callback));
  }

  /** Nothing that the process does afterwards has an effect. The kernel closes its connections. */
  kill(): void {
    this.state = 'dead';
    for (const socket of this.sockets) socket.close();
    for (const request of this.requests) request.abort();
    // Detaches the runtime from the fake platform, which outlives it.
    this.runtime.stop();
  }

  private run(callback: () => void): void {
    if (this.state === 'running') callback();
    else if (this.state === 'suspended') this.deferredCallbacks.push(callback);
  }

  private wrapPromise<T>(promise: Promise<T>): Promise<T> {
    return new Promise((resolve) => void Promise.allSettled([promise]).then(() => this.run(() => resolve(promise))));
  }

  /** Adds `callback` to `registry`. It does not run after its cancellation, even when it was deferred before. */
  private register(registry: Set<object>, callback: () => void, start: (notify: () => void) => () => void) {
    const key = {};
    registry.add(key);
    const stop = start(() => this.run(() => registry.has(key) && callback()));
    return () => {
      registry.delete(key);
      stop();
    };
  }

  private wrapObservable<T>(observable: Observable<T>): Observable<T> {
    return {
      get: observable.get,
      subscribe: (listener) => this.register(this.listeners, listener, observable.subscribe),
    };
  }

  private createScheduler(): Scheduler {
    const { scheduler } = this.phone;
    return {
      getTimeMs: () => scheduler.getTimeMs(),
      schedule: (delayMs, callback) => {
        const runOnce = (): void => {
          cancel();
          callback();
        };
        const cancel = this.register(this.timers, runOnce, (notify) => scheduler.schedule(delayMs, notify));
        return cancel;
      },
    };
  }

  private createTransport(): Transport {
    const { transport } = this.phone;
    return {
      fetch: (input, options) => {
        if (this.isDead) return new Promise(() => undefined);
        const request = new AbortController();
        options?.signal?.addEventListener('abort', () => request.abort());
        this.requests.add(request);
        const response = transport.fetch(input, { ...options, signal: request.signal });
        return this.wrapPromise(response.finally(() => this.requests.delete(request)));
      },
      openSocket: (url, headers, { onMessage, onClose }) => {
        const socket = transport.openSocket(url, headers, {
          onMessage: (text) => this.run(() => this.sockets.has(socket) && onMessage(text)),
          onClose: () => this.run(() => this.sockets.delete(socket) && onClose()),
        });
        const close = (): void => {
          if (this.sockets.delete(socket)) socket.close();
        };
        this.sockets.add(socket);
        if (this.isDead) close();
        return { send: (data) => this.isDead || socket.send(data), close };
      },
    };
  }

  private createSecureStorage(): SecureStorage {
    const { secureStorage, scheduler, databases } = this.phone;
    const waitForLatency = (): Promise<void> =>
      new Promise((resolve) => {
        scheduler.schedule(this.random.getInteger(0, MAX_SECURE_STORAGE_LATENCY_MS), () => this.run(resolve));
      });
    return {
      getItem: (key) => waitForLatency().then(() => secureStorage.getItem(key)),
      deleteItem: (key) => waitForLatency().then(() => secureStorage.deleteItem(key)),
      setItem: async (key, value) => {
        await waitForLatency();
        if (databases.isDiskFull) throw new Error('No space left on device');
        await secureStorage.setItem(key, value);
      },
    };
  }

  private wrapDatabase(database: Database): Database {
    return { ...database, write: (changes) => this.isDead || database.write(changes) };
  }
}
