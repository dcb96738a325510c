import * as fc from 'fast-check';
import { parseHubUrl } from './hub-url';

const PROPERTY_OPTIONS = { seed: 8123, numRuns: 2_000 };

test.each([
  ['hub.local:8123', 'http://hub.local:8123'],
  [' HTTP://Hub.Local:8123/ ', 'http://hub.local:8123'],
  ['http://hub.local:8123/lovelace/0?edit=1', 'http://hub.local:8123'],
  ['http:/hub.local.:8123', 'http://hub.local:8123'],
  ['http//hub.local:8123', 'http://hub.local:8123'],
  ['\u200bhub．local：８１２３\n', 'http://hub.local:8123'],
  ['192.168.001.010', 'http://192.168.1.10:8123'],
  ['100.101.102.103:8123', 'http://100.101.102.103:8123'],
  ['homeassistant', 'http://homeassistant:8123'],
  ['[FD00:0::1]:8123', 'http://[fd00::1]:8123'],
  ['fd00::1', 'http://[fd00::1]:8123'],
  ['hub.lan:443', 'https://hub.lan'],
])('reads %j as the internal URL %s', (text, origin) => {
  expect(parseHubUrl(text)).toMatchObject({ urlKind: 'internal', origins: { 0: origin } });
});

test.each([
  ['home.example.com', 'https://home.example.com'],
  ['home.example.com:8123/config', 'https://home.example.com:8123'],
  ['203.0.113.7:8123', 'https://203.0.113.7:8123'],
])('reads %j as the external URL %s', (text, origin) => {
  expect(parseHubUrl(text)).toMatchObject({ urlKind: 'external', origins: { 0: origin } });
});

test.each([
  ['  ', "Enter your hub's address."],
  ['http://192.168..10:8123', 'The address has an extra dot.'],
  ['http://hub.local::8123', 'The address has more than one colon before the port.'],
  ['192.168.1.256', 'An IP address has four numbers from 0 to 255, such as 192.168.1.10.'],
  ['192.168.1.10.8123', 'An IP address has four numbers from 0 to 255, such as 192.168.1.10.'],
  ['192,168,1,10', "An address can't contain “,”."],
  ['hub.local:81230', 'The port must be a number from 1 to 65535.'],
  ['hub local', "An address can't contain spaces."],
  ['ftp://hub.local', 'The address must start with http:// or https://.'],
  ['http://https://hub.local', 'The address has http:// or https:// twice.'],
  ['http://', "The address is missing the hub's name or IP address."],
  ['https://me:secret@hub.local', 'Leave out the user name and password. You sign in next.'],
  ['http://home.example.com', 'An address outside your home must start with https://.'],
])('refuses %j with its cause', (text, message) => {
  expect(parseHubUrl(text)).toEqual({ isValid: false, message });
});

test('tries port 8123, port 80 and https for a local name without a port', () => {
  expect(parseHubUrl('hub.local')).toHaveProperty('origins', [
    'http://hub.local:8123',
    'http://hub.local',
    'https://hub.local',
  ]);
});

test('allows http for a public name that the user chose as the internal URL', () => {
  expect(parseHubUrl('http://home.example.com:8123', 'internal')).toHaveProperty('origins', [
    'http://home.example.com:8123',
  ]);
});

const urlLikeText = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        'http://',
        'https://',
        'hub',
        '.local',
        '.com',
        '.',
        ':',
        '8123',
        '192.168.1.',
        '0x',
        'xn--',
        '[',
        ']',
        '::',
        '/',
      ),
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.nat(300).map(String),
    ),
    { maxLength: 7 },
  )
  .map((parts) => parts.join(''));

function listOrigins(text: string, kind?: 'external'): string[] {
  const url = parseHubUrl(text, kind);
  return url.isValid ? url.origins : [];
}

test('every accepted text yields canonical origins', async () => {
  await fc.assert(
    fc.property(urlLikeText, (text) => {
      expect(listOrigins(text).map((origin) => new URL(origin).origin)).toEqual(listOrigins(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('no text yields an external URL without https', async () => {
  await fc.assert(
    fc.property(urlLikeText, (text) => {
      expect(listOrigins(text, 'external').filter((origin) => !origin.startsWith('https://'))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('case, padding and a pasted path do not change the result', async () => {
  const host = fc.oneof(fc.ipV4(), fc.domain());
  const padding = fc.constantFrom('', ' ', '\n', '\u00a0', '\u200b');
  const path = fc.constantFrom('', '/', '/lovelace/0?edit=1', '?a=b@c', '#top');
  await fc.assert(
    fc.property(host, fc.integer({ min: 1, max: 65_535 }), padding, path, (name, port, space, suffix) => {
      const cleanText = `https://${name}:${port}`;
      expect(listOrigins(`${space}${cleanText.toUpperCase()}${suffix}${space}`)).toEqual([new URL(cleanText).origin]);
    }),
    PROPERTY_OPTIONS,
  );
});
