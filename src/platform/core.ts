export type Unsubscribe = () => void;

/** A value that the device owns and changes. `get` returns the same object until the value changes. */
export interface Observable<T> {
  get(): T;
  subscribe(listener: () => void): Unsubscribe;
}

/** The clock, and timers that also fire while the app is in the background. */
export interface Scheduler {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Runs `callback` once after `delayMs`, and returns a function that cancels it. */
  schedule(delayMs: number, callback: () => void): Unsubscribe;
}

export interface SocketHandlers {
  onMessage(text: string): void;
  /** Called once when the socket fails to open or closes, unless `close` was called first. */
  onClose(): void;
}

export interface RawSocket {
  send(data: string | Uint8Array): void;
  /** Closes the socket, also while it is still connecting. No handler is called afterwards. */
  close(): void;
}

export interface Transport {
  fetch: typeof fetch;
  openSocket(url: string, headers: Record<string, string>, handlers: SocketHandlers): RawSocket;
}

export interface NetworkState {
  type: 'wifi' | 'ethernet' | 'cellular' | 'vpn' | 'other' | 'none';
  /** The Wi-Fi name, or null when it is unreadable or the link is not Wi-Fi. */
  ssid: string | null;
  /** Differs between two networks, also when their type and name are equal. */
  networkId: string;
}

/** One row to write. A null `value` deletes the row. */
export interface RowChange {
  table: string;
  key: string;
  value: string | null;
}

/** Durable text rows. Every method is synchronous and throws on failure. */
export interface Database {
  getRow(table: string, key: string): string | undefined;
  getRows(table: string): { key: string; value: string }[];
  getKeys(table: string): string[];
  /** Applies all of `changes` or none. */
  write(changes: RowChange[]): void;
  deleteTables(namePrefix: string): void;
}

export interface DatabaseProvider {
  /** `records` holds what the user created. `cache` holds what the hub can send again. */
  open(name: 'records' | 'cache'): Database;
  /** Closes and deletes the cache database, so that the next `open` starts empty. */
  deleteCache(): void;
}

/** Keys consist of letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
  digestSha256(bytes: Uint8Array): Promise<Uint8Array>;
}

export type PermissionName =
  'localNetwork' | 'location' | 'backgroundLocation' | 'notifications' | 'activityRecognition' | 'microphone';

/** A permission that this Android version does not have counts as granted. */
export interface Permissions {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt unless the permission is already granted. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface DeviceInfo {
  name: string;
  manufacturer: string;
  model: string;
  osVersion: string;
  appId: string;
  appVersion: string;
  /** BCP 47 tag, such as `en-GB`. */
  locale: string;
  isTv: boolean;
}

export interface Device {
  info: DeviceInfo;
  /** Whether the keyguard is showing. */
  isLocked(): boolean;
  vibrate(effect: 'toggle' | 'limit' | 'error'): void;
  /** Opens an http(s) URL in the browser. */
  openBrowser(url: string): Promise<void>;
}

/** An mDNS advertisement. Every field is unauthenticated. */
export interface DiscoveredService {
  name: string;
  addresses: string[];
  port: number;
  txt: Record<string, string>;
}

export interface Discovery {
  /** Scans for `_home-assistant._tcp` until the returned function is called. */
  startScan(onService: (service: DiscoveredService) => void, onError: (error: Error) => void): Unsubscribe;
}

export interface CorePlatform {
  scheduler: Scheduler;
  transport: Transport;
  network: Observable<NetworkState>;
  /** Whether the UI is visible. False in a process that a headless task started. */
  isForeground: Observable<boolean>;
  databases: DatabaseProvider;
  secureStorage: SecureStorage;
  crypto: CryptoProvider;
  permissions: Permissions;
  device: Device;
  discovery: Discovery;
}
