import { type Attributes, createEntityState } from '../../entities';
import { getAttributeRows } from './attribute-rows';

const CONTEXT = {
  locale: 'en-GB',
  temperatureUnit: '°C',
  getDisplayEntry: () => undefined,
  getTranslation: () => undefined,
};

function formatRows(attributes: Attributes): string[] {
  const entity = createEntityState('camera.door', 'idle', attributes, 0);
  return getAttributeRows(entity, CONTEXT).map(({ label, value }) => `${label}: ${value}`);
}

test('names attributes in plain words', () => {
  expect(formatRows({ min_temp: 7, motion_detection: true })).toEqual(['Lowest target: 7 °C', 'Motion detection: Yes']);
});

test('writes abbreviations in capitals', () => {
  expect(formatRows({ user_id: 'a1', ip_address: '192.168.1.2' })).toEqual(['User ID: a1', 'IP address: 192.168.1.2']);
});

test('groups the digits of a quantity, but not of a year or a port', () => {
  expect(formatRows({ frames: 2027, year: 2027, port: 8123 })).toEqual(['Frames: 2,027', 'Year: 2027', 'Port: 8123']);
});

test('omits tokens, pictures and attributes without a value', () => {
  expect(formatRows({ access_token: 'abc', entity_picture: '/picture?token=abc', brand: null })).toEqual([]);
});

test('omits a nested password', () => {
  expect(formatRows({ network: { name: 'Guests', password: 'tulip' } })).toEqual(['Network: Name: Guests']);
});

test('removes the credentials from a URL', () => {
  const rows = formatRows({ stream: 'rtsp://admin:tulip@camera.local/live?authSig=abc&channel=1' });

  expect(rows).toEqual(['Stream: rtsp://camera.local/live?authSig=…&channel=1']);
});
