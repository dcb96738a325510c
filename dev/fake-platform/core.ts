import { createObservableValue, type ObservableValue } from '../../src/common/observable-value';
import type {
  CorePlatform,
  Device,
  DeviceInfo,
  DiscoveredService,
  Discovery,
  NetworkState,
  Transport,
} from '../../src/platform/core';
import { FakePermissions } from './permissions';
import { FakeScheduler } from './scheduler';
import { createFakeSecureStorage, FakeDatabaseProvider, type TextStore } from './storage';
import { FakeTransport } from './transport';

export const FAKE_NETWORKS = {
  homeWifi: { type: 'wifi', ssid: 'Home Wi-Fi', networkId: 'home' },
  unnamedWifi: { type: 'wifi', ssid: null, networkId: 'unnamed' },
  otherWifi: { type: 'wifi', ssid: 'Café', networkId: 'cafe' },
  vpn: { type: 'vpn', ssid: null, networkId: 'vpn' },
  mobileData: { type: 'cellular', ssid: null, networkId: 'cellular' },
  none: { type: 'none', ssid: null, networkId: 'none' },
} satisfies Record<string, NetworkState>;

const DEFAULT_DEVICE_INFO: DeviceInfo = {
  name: 'Pixel 9',
  manufacturer: 'Google',
  model: 'Pixel 9',
  osVersion: '17',
  appId: 'app.hearth.companion',
  appVersion: '1.0.0',
  locale: 'en-GB',
  isTv: false,
};

export interface FakeCoreOptions {
  transport: Transport;
  store?: TextStore;
  scheduler?: FakeScheduler;
  deviceInfo?: Partial<DeviceInfo>;
}

export interface FakeDevice extends Device {
  isKeyguardShowing: ObservableValue<boolean>;
  vibrations: string[];
  openedUrls: ObservableValue<string[]>;
}

export interface FakeDiscovery extends Discovery {
  /** What a scan finds. */
  services: DiscoveredService[];
}

export interface FakeCorePlatform extends CorePlatform {
  /** Everything that the phone has stored. A fake keeps here what must outlive a reload of the preview. */
  store: TextStore;
  scheduler: FakeScheduler;
  transport: FakeTransport;
  network: ObservableValue<NetworkState>;
  isForeground: ObservableValue<boolean>;
  databases: FakeDatabaseProvider;
  permissions: FakePermissions;
  device: FakeDevice;
  discovery: FakeDiscovery;
}

function createFakeDevice(info: DeviceInfo): FakeDevice {
  const isKeyguardShowing = createObservableValue(false);
  const vibrations: string[] = [];
  const openedUrls = createObservableValue<string[]>([]);
  return {
    info,
    isKeyguardShowing,
    vibrations,
    openedUrls,
    isLocked: isKeyguardShowing.get,
    vibrate: (effect) => void vibrations.push(effect),
    openBrowser: async (url) => openedUrls.set([...openedUrls.get(), url]),
  };
}

function createFakeDiscovery(scheduler: FakeScheduler): FakeDiscovery {
  const services: DiscoveredService[] = [];
  return { services, startScan: (onService) => scheduler.schedule(100, () => services.forEach(onService)) };
}

export function createFakeCorePlatform(options: FakeCoreOptions): FakeCorePlatform {
  const { store = new Map<string, string>(), scheduler = new FakeScheduler() } = options;
  const network = createObservableValue<NetworkState>(FAKE_NETWORKS.homeWifi);
  return {
    store,
    scheduler,
    network,
    transport: new FakeTransport(options.transport, network),
    isForeground: createObservableValue(true),
    databases: new FakeDatabaseProvider(store),
    secureStorage: createFakeSecureStorage(store),
    crypto: {
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createUuid: () => crypto.randomUUID(),
      digestSha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes))),
    },
    permissions: new FakePermissions(store),
    device: createFakeDevice({ ...DEFAULT_DEVICE_INFO, ...options.deviceInfo }),
    discovery: createFakeDiscovery(scheduler),
  };
}
