import { waitUntil } from '../support/wait-until';
import { startCorePlatform } from './android-process';
import { companionCore, enqueueCommand, setNetworkState } from './mocks/companion-core';
import { openedBrowserUrls, playedHaptics } from './mocks/expo-device';
import { androidSystem, setAppState } from './mocks/react-native';
import { activeScans, emitZeroconfEvent } from './mocks/zeroconf';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

describe('scheduler', () => {
  test('runs a callback on the native timer', async () => {
    const callback = jest.fn();

    startCorePlatform().scheduler.schedule(5, callback);

    expect(companionCore.getCalls('startTimer')).toEqual([[1, 5]]);
    await waitUntil(() => expect(callback).toHaveBeenCalledTimes(1));
  });

  test('cancels the native timer', () => {
    const cancelTimer = startCorePlatform().scheduler.schedule(60_000, jest.fn());

    cancelTimer();

    expect(companionCore.getCalls('cancelTimer')).toEqual([[1]]);
  });

  test('ignores a timer event that was in flight during cancellation', () => {
    const callback = jest.fn();
    startCorePlatform().scheduler.schedule(60_000, callback)();

    companionCore.emit('onTimer', { timerId: 1 });

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('network', () => {
  test('is known synchronously at process start', () => {
    setNetworkState({ type: 'vpn', ssid: null, networkId: '7-1' });

    expect(startCorePlatform().network.get()).toEqual({ type: 'vpn', ssid: null, networkId: '7-1' });
  });

  test('reports a change between two networks with the same name', () => {
    setNetworkState({ type: 'wifi', ssid: 'Home', networkId: '1' });
    const { network } = startCorePlatform();
    const networkIds: string[] = [];
    network.subscribe(() => networkIds.push(network.get().networkId));

    setNetworkState({ type: 'wifi', ssid: 'Home', networkId: '2' });

    expect(networkIds).toEqual(['2']);
  });

  test('keeps the same object while the state is equal', () => {
    const { network } = startCorePlatform();
    const initialState = network.get();

    setNetworkState({ ...initialState });

    expect(network.get()).toBe(initialState);
  });

  test('reads the SSID again on return to the foreground', () => {
    const { network } = startCorePlatform();
    companionCore.setReturnValue('getNetworkState', { type: 'wifi', ssid: 'Home', networkId: '100' });

    setAppState('active');

    expect(network.get().ssid).toBe('Home');
  });

  test('reads the state again when a native command arrives', () => {
    const { network } = startCorePlatform();
    companionCore.setReturnValue('getNetworkState', { type: 'cellular', ssid: null, networkId: '101' });

    enqueueCommand('widget', '{}');

    expect(network.get().networkId).toBe('101');
  });
});

describe('isForeground', () => {
  test('is false in a process without an Activity', () => {
    expect(startCorePlatform().isForeground.get()).toBe(false);
  });

  test('follows the Activity', () => {
    const { isForeground } = startCorePlatform();
    const values: boolean[] = [];
    isForeground.subscribe(() => values.push(isForeground.get()));

    setAppState('active');
    setAppState('background');

    expect(values).toEqual([true, false]);
  });
});

describe('secure storage', () => {
  test('keeps an item across a process restart', async () => {
    await startCorePlatform().secureStorage.setItem('server.a', 'token');

    expect(await startCorePlatform().secureStorage.getItem('server.a')).toBe('token');
  });

  test('returns null for a deleted item', async () => {
    const { secureStorage } = startCorePlatform();
    await secureStorage.setItem('server.a', 'token');

    await secureStorage.deleteItem('server.a');

    expect(await secureStorage.getItem('server.a')).toBeNull();
  });
});

describe('crypto', () => {
  test('computes SHA-256', async () => {
    const digest = await startCorePlatform().crypto.digestSha256(Uint8Array.of(97, 98, 99));

    expect(Buffer.from(digest).toString('hex')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('returns the requested number of random bytes', () => {
    const bytes = startCorePlatform().crypto.getRandomBytes(32);

    expect(bytes).toHaveLength(32);
    expect(bytes).not.toEqual(new Uint8Array(32));
  });

  test('creates a UUID', () => {
    expect(startCorePlatform().crypto.createUuid()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  });
});

describe('permissions', () => {
  test.each([
    ['localNetwork', 36, true],
    ['localNetwork', 37, false],
    ['notifications', 32, true],
    ['notifications', 33, false],
    ['activityRecognition', 28, true],
    ['activityRecognition', 29, false],
    ['microphone', 26, false],
  ] as const)('isGranted(%s) on API %i is %s before any prompt', async (name, apiLevel, expected) => {
    androidSystem.apiLevel = apiLevel;

    expect(await startCorePlatform().permissions.isGranted(name)).toBe(expected);
  });

  test('prompts once for local network access', async () => {
    const { permissions } = startCorePlatform();

    const results = [await permissions.request('localNetwork'), await permissions.request('localNetwork')];

    expect(results).toEqual([true, true]);
    expect(androidSystem.prompts).toEqual([['android.permission.ACCESS_LOCAL_NETWORK']]);
  });

  test('treats approximate location as denied', async () => {
    androidSystem.refusedPermissions.add(FINE_LOCATION);

    expect(await startCorePlatform().permissions.request('location')).toBe(false);
  });

  test('requests background location in a second prompt', async () => {
    await startCorePlatform().permissions.request('backgroundLocation');

    expect(androidSystem.prompts).toEqual([
      [FINE_LOCATION, COARSE_LOCATION],
      ['android.permission.ACCESS_BACKGROUND_LOCATION'],
    ]);
  });

  test('skips the background prompt after foreground location is refused', async () => {
    androidSystem.refusedPermissions.add(FINE_LOCATION);

    await startCorePlatform().permissions.request('backgroundLocation');

    expect(androidSystem.prompts).toEqual([[FINE_LOCATION, COARSE_LOCATION]]);
  });

  test('opens the system settings', async () => {
    await startCorePlatform().permissions.openSettings();

    expect(androidSystem.settingsOpenCount).toBe(1);
  });
});

describe('device', () => {
  test('describes the phone and the app', () => {
    expect(startCorePlatform().device.info).toEqual({
      name: 'Test phone',
      manufacturer: 'Google',
      model: 'Pixel 9',
      osVersion: '37',
      appId: 'app.hearth.companion',
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      locale: 'en-GB',
      isTv: false,
    });
  });

  test('reads the keyguard on each call', () => {
    const { device } = startCorePlatform();

    companionCore.setReturnValue('isKeyguardLocked', true);

    expect(device.isLocked()).toBe(true);
  });

  test.each([
    ['toggle', 'context-click'],
    ['limit', 'clock-tick'],
    ['error', 'error'],
  ] as const)('plays the %s effect as %s', (effect, expectedHaptic) => {
    startCorePlatform().device.vibrate(effect);

    expect(playedHaptics).toEqual([expectedHaptic]);
  });

  test('opens an https URL in the browser', async () => {
    await startCorePlatform().device.openBrowser('https://hub.example/config');

    expect(openedBrowserUrls).toEqual(['https://hub.example/config']);
  });

  test('refuses a URL with another scheme', async () => {
    await expect(startCorePlatform().device.openBrowser('intent://scan')).rejects.toThrow('http or https');
  });
});

describe('discovery', () => {
  test('scans for hubs until it is stopped', () => {
    const stopScan = startCorePlatform().discovery.startScan(jest.fn(), jest.fn());
    expect([...activeScans.values()]).toEqual(['_home-assistant._tcp']);

    stopScan();

    expect(activeScans.size).toBe(0);
  });

  test('reports a resolved service', () => {
    const onService = jest.fn();
    const service = { name: 'Home', addresses: ['192.168.1.2'], port: 8123, txt: { location_name: 'Home' } };
    startCorePlatform().discovery.startScan(onService, jest.fn());

    emitZeroconfEvent('RNZeroconfResolved', { ...service, host: 'home.local.' });

    expect(onService.mock.calls).toEqual([[service]]);
  });

  test('reports a failed scan but not an unresolved service', () => {
    const messages: string[] = [];
    startCorePlatform().discovery.startScan(jest.fn(), (error) => messages.push(error.message));

    emitZeroconfEvent('RNZeroconfError', { message: 'Resolve timed out', serviceName: 'Cabin' });
    emitZeroconfEvent('RNZeroconfError', { message: 'Discovery failed' });

    expect(messages).toEqual(['Discovery failed']);
  });
});
