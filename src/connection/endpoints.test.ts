import { getBackoffDelayMs } from './backoff';
import { selectEndpoints } from './endpoints';

const server = {
  internalUrl: 'http://192.168.1.2:8123',
  externalUrl: 'https://home.example.com',
  cloudUrl: 'https://relay.example.com',
  isCloudEnabled: true,
  homeSsids: ['Home'],
};

function selectKinds(changes, type, ssid = null) {
  return selectEndpoints({ ...server, ...changes }, { type, ssid, networkId: '1' }).map(({ kind }) => kind);
}

test.each([
  ['home Wi-Fi', 'wifi', 'Home', ['local', 'remote', 'cloud']],
  ['Wi-Fi with an unreadable name', 'wifi', null, ['local', 'remote', 'cloud']],
  ['Ethernet', 'ethernet', null, ['local', 'remote', 'cloud']],
  ['a VPN', 'vpn', null, ['local', 'remote', 'cloud']],
  ['another Wi-Fi', 'wifi', 'Café', ['remote', 'cloud']],
  ['mobile data', 'cellular', null, ['remote', 'cloud']],
  ['no network', 'none', null, []],
])('orders the endpoints on %s', (_name, type, ssid, expectedKinds) => {
  expect(selectKinds({}, type, ssid)).toEqual(expectedKinds);
});

test('tries the internal URL on any Wi-Fi when no home name is saved', () => {
  expect(selectKinds({ homeSsids: [] }, 'wifi', 'Café')).toEqual(['local', 'remote', 'cloud']);
});

test('tries an https internal URL last when away', () => {
  expect(selectKinds({ internalUrl: 'https://hub.lan' }, 'cellular')).toEqual(['remote', 'cloud', 'local']);
});

test('leaves out the cloud URL while the relay is off', () => {
  expect(selectKinds({ isCloudEnabled: false }, 'cellular')).toEqual(['remote']);
});

test('never uses an http URL remotely', () => {
  expect(
    selectKinds({ externalUrl: 'http://home.example.com', cloudUrl: 'http://relay.example.com' }, 'cellular'),
  ).toEqual([]);
});

test('backoff doubles from 2 s to at most 60 s', () => {
  expect([1, 2, 3, 4, 5, 6, 50].map(getBackoffDelayMs)).toEqual([2000, 4000, 8000, 16000, 32000, 60000, 60000]);
});
