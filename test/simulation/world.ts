import { createHub } from '../../dev/fake-hub/create-hub';
import { createEntity, createLight } from '../../dev/fake-hub/home/entity-factories';
import type { FakeHome } from '../../dev/fake-hub/home/types';
import { createFakePlatform, type FakePlatform } from '../../dev/fake-platform';
import { FAKE_NETWORKS } from '../../dev/fake-platform/core';
import { addServerWithLogin } from '../../dev/preview/login-flow';
import type { ServerConnection } from '../../src/connection/server-connection';
import type { CryptoProvider } from '../../src/platform/core';
import type { Runtime } from '../../src/runtime/create-runtime';
import { AppProcess } from './app-process';
import { Clock } from './clock';
import { createHubHost } from './hosts';
import { INTERNAL_URL, type InternalRoute, Network } from './network';
import { Random } from './random';

export const LIGHT_ID = 'light.hall';
export const LOCK_ID = 'lock.door';
export const METER_ID = 'sensor.meter';
export const SWITCH_IDS = ['switch.a', 'switch.b', 'switch.c', 'switch.d'];

export type NetworkName = keyof typeof FAKE_NETWORKS;

const INTERNAL_ROUTES: Record<NetworkName, InternalRoute> = {
  homeWifi: 'hub',
  unnamedWifi: 'hub',
  otherWifi: 'foreignHost',
  vpn: 'nothing',
  mobileData: 'nothing',
  none: 'nothing',
};

function createSmallHome(): FakeHome {
  const entities = [
    createLight('hall', 'Hall', 0),
    createEntity(LOCK_ID, 'Door', 'locked'),
    createEntity(METER_ID, 'Meter', '0'),
    ...SWITCH_IDS.map((entityId) => createEntity(entityId, entityId, 'off')),
  ];
  return { name: 'Home', floors: [], areas: [], devices: [], entities };
}

function createSeededCrypto(random: Random): Omit<CryptoProvider, 'digestSha256'> {
  const createHex = (byteCount: number): string => Buffer.from(random.getBytes(byteCount)).toString('hex');
  return {
    getRandomBytes: (byteCount) => random.getBytes(byteCount),
    createUuid: () => [4, 2, 2, 2, 6].map(createHex).join('-'),
  };
}

/**
 * A phone with the real runtime, a hub and the network between them, all in memory and on one clock. A test file that
 * uses it mocks `node:timers` with `hubTimers`.
 */
export class World {
  readonly clock = new Clock();
  readonly hub = createHub(createSmallHome(), '2027.1.0');
  readonly network: Network;
  readonly phone: FakePlatform;
  process: AppProcess;
  networkName: NetworkName = 'homeWifi';
  private readonly random: Random;

  private constructor(seed: number) {
    const { scheduler } = this.clock;
    this.random = new Random(seed);
    this.hub.url = INTERNAL_URL;
    this.network = new Network(scheduler, this.random, createHubHost(this.hub));
    this.phone = createFakePlatform({ transport: this.network, scheduler });
    Object.assign(this.phone.crypto, createSeededCrypto(this.random));
    this.process = new AppProcess(this.phone, this.random);
  }

  /** The phone is signed in as an admin, and live on the home Wi-Fi. */
  static async start(seed = 1): Promise<World> {
    const world = new World(seed);
    const login = { username: 'admin', password: 'admin' };
    await world.clock.runUntilSettled(addServerWithLogin(world.runtime, INTERNAL_URL, login));
    await world.runUntilLive();
    return world;
  }

  get runtime(): Runtime {
    return this.process.runtime;
  }

  get connection(): ServerConnection {
    const connection = this.runtime.connections.selected.get();
    if (!connection) throw new Error('The phone has no server.');
    return connection;
  }

  get serverId(): string {
    return this.connection.serverId;
  }

  runUntilLive(): Promise<void> {
    return this.clock.runUntil(() => this.connection.session.get()?.progress.get().hasLiveRegistry === true);
  }

  changeNetwork(name: NetworkName): void {
    if (name === this.networkName) return;
    this.networkName = name;
    this.network.changeRoute(INTERNAL_ROUTES[name]);
    this.phone.network.set(FAKE_NETWORKS[name]);
  }

  killProcess(): void {
    if (!this.process.isDead) this.process.kill();
    this.phone.isForeground.set(false);
  }

  /** Starts a headless process, unless one is running. */
  ensureProcess(): void {
    if (!this.process.isDead) return;
    this.network.voidVerification();
    this.process = new AppProcess(this.phone, this.random);
  }

  openApp(): void {
    this.phone.isForeground.set(true);
    this.ensureProcess();
  }
}
