/** The service type of each running scan, by scan id. */
export const activeScans = new Map<string, string>();

/** Sends an event of the library's native module to each running scan. */
export function emitZeroconfEvent(eventName: 'RNZeroconfResolved' | 'RNZeroconfError', payload: object): void {
  const { DeviceEventEmitter } = require('react-native');
  for (const scanId of activeScans.keys()) DeviceEventEmitter.emit(eventName, { ...payload, scanId });
}

/** Mocks only the native module, so the library's JavaScript runs. */
export function installMock(): void {
  activeScans.clear();
  require('react-native').NativeModules.RNZeroconf = {
    scan: (scanId: string, type: string, protocol: string) => activeScans.set(scanId, `_${type}._${protocol}`),
    stop: (scanId: string) => activeScans.delete(scanId),
  };
}
