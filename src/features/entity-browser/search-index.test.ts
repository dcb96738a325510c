import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { createSearchIndex, normalizeText, type SearchEntry, searchEntities } from './search-index';

const INDEX: SearchEntry[] = [
  { entityId: 'light.a', domain: 'light', areaId: 'hall', name: 'ceiling', text: 'ceiling hall light.a' },
  { entityId: 'light.b', domain: 'light', areaId: 'study', name: 'ceiling', text: 'ceiling study light.b' },
  { entityId: 'fan.c', domain: 'fan', areaId: 'study', name: 'ceiling', text: 'ceiling study fan.c' },
];

test.each([
  ['Kitchen 2', 'kitchen 2'],
  ['Küche', 'kuche'],
  ['CAFE\u0301', 'cafe'],
])('normalises %s to %s', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each([
  [{ query: ' ' }, ['light.a', 'light.b', 'fan.c']],
  [{ query: 'Study ceil' }, ['light.b', 'fan.c']],
  [{ query: 'ceil', areaId: 'study', domain: 'light' }, ['light.b']],
])('the filter %j finds %j', (filter, expectedIds) => {
  expect(searchEntities(INDEX, filter).map(({ entityId }) => entityId)).toEqual(expectedIds);
});

test('configuration, diagnostic and hidden entities come last', async () => {
  const { connection } = await startPhone(await startFakeHub());
  const home = connection.home.get();

  const ranks = createSearchIndex(connection.entities, home)
    .map(({ entityId }) => home.getDisplayEntry(entityId))
    .map((entry) => (entry?.isHidden || entry?.category ? 'secondary' : 'primary'));

  expect(ranks.indexOf('secondary')).toBe(ranks.lastIndexOf('primary') + 1);
});
