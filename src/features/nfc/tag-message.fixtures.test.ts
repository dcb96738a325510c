import * as fc from 'fast-check';
import { writeKotlinFixture } from '../../../test/kotlin/fixtures';
import { createCompactMessage, parseTagId, selectMessage } from './tag-message';

const TAG_ID = 'fbefbe00-1111-4222-8333-444455556666';
const APP_ID = 'app.hearth.companion';
const FULL_URI = `hearth://tag/${TAG_ID}`;
const COMPACT_URI = 'hearth://tag/----ABERQiKDM0REVVVmZg';

test.each([
  [92, { uri: FULL_URI, appId: APP_ID }],
  [91, { uri: FULL_URI, appId: null }],
  [53, { uri: COMPACT_URI, appId: null }],
  [40, { uri: COMPACT_URI, appId: null }],
  [39, null],
])('selects the message for a capacity of %i bytes', (capacityBytes, expectedMessage) => {
  expect(selectMessage(TAG_ID, APP_ID, capacityBytes)).toEqual(expectedMessage);
});

test('reads every UUID back from its compact form', async () => {
  await fc.assert(
    fc.property(fc.uuid(), (tagId) => {
      expect(parseTagId(createCompactMessage(tagId).uri.replace('hearth://tag/', ''))).toBe(tagId);
    }),
    { seed: 1 },
  );
});

test.each(['', 'kitchen', 'BBBBBBBBBBBBBBBBBBBBBB'])('rejects the id "%s"', (text) => {
  expect(parseTagId(text)).toBeNull();
});

test('produces the URIs that the Kotlin tests read', () => {
  const uris = { full: selectMessage(TAG_ID, APP_ID, 137)?.uri, compact: createCompactMessage(TAG_ID).uri };

  expect(uris).toEqual({ full: FULL_URI, compact: COMPACT_URI });
  writeKotlinFixture('tag-uris', uris);
});
