import type { DiscoveredService } from '../../platform/core';
import { mergeService } from './discovered-hubs';

function createService(txt: Record<string, string>, addresses = ['192.168.1.10']): DiscoveredService {
  return { name: 'Home', addresses, port: 8123, txt: { uuid: 'abc', ...txt } };
}

test('falls back to the resolved address when the advertised URL is empty', () => {
  expect(mergeService([], createService({ internal_url: '' }, ['fe80::1', '192.168.1.10']))).toEqual([
    { key: 'abc', name: 'Home', origins: ['http://192.168.1.10:8123'] },
  ]);
});

test('lists a hub that advertises on two interfaces once', () => {
  const hubs = mergeService(mergeService([], createService({})), createService({}, ['192.168.2.10']));

  expect(hubs.map(({ origins }) => origins)).toEqual([['http://192.168.1.10:8123', 'http://192.168.2.10:8123']]);
});

test('keeps two hubs with the same name apart', () => {
  expect(mergeService(mergeService([], createService({})), createService({ uuid: 'other' }))).toHaveLength(2);
});

test('ignores an advertised external URL, and an http URL outside the home', () => {
  const service = createService({ internal_url: 'http://example.com:8123', external_url: 'https://example.com' });

  expect(mergeService([], service)[0]?.origins).toEqual(['http://192.168.1.10:8123']);
});
