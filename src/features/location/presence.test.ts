import type { Zone } from '../../hub/location';
import type { LocationFix } from '../../platform/location';
import { applyEnter, applyExit, applyFix, resolveDepartures, UNKNOWN_PRESENCE } from './presence';

const METRES_PER_DEGREE = 111_195;
const ZONE: Zone = { id: 'zone.home', name: 'Home', latitude: 0, longitude: 0, radiusM: 100, isPassive: false };

function createFix(distanceM: number, accuracyM: number): LocationFix {
  return { latitude: distanceM / METRES_PER_DEGREE, longitude: 0, accuracyM, timeMs: 0 };
}

test.each([
  { distanceM: 90, accuracyM: 20, zoneIds: ['zone.home'] },
  { distanceM: 110, accuracyM: 20, zoneIds: [] },
  { distanceM: 200, accuracyM: 150, zoneIds: ['zone.home'] },
  { distanceM: 300, accuracyM: 150, zoneIds: [] },
])('a due departure with a fix at $distanceM ± $accuracyM m leaves $zoneIds', ({ distanceM, accuracyM, zoneIds }) => {
  const departing = applyExit(applyEnter(UNKNOWN_PRESENCE, ZONE.id, 0), ZONE.id, 'geofence', 0);

  const presence = resolveDepartures(departing, [ZONE], createFix(distanceM, accuracyM), 60_000);

  expect(presence.zoneIds).toEqual(zoneIds);
});

test("a first fix that overlaps a zone keeps that geofence's initial exit pending", () => {
  const departing = applyExit(UNKNOWN_PRESENCE, ZONE.id, 'geofence', 0);

  const presence = applyFix(departing, [ZONE], createFix(200, 150), 0);

  expect(presence).toMatchObject({ zoneIds: ['zone.home'], departures: [{ zoneId: 'zone.home', dueMs: 60_000 }] });
});

test('a fix inside the zone cancels a departure that a fix started', () => {
  const departing = applyFix(applyEnter(UNKNOWN_PRESENCE, ZONE.id, 0), [ZONE], createFix(600, 150), 0);

  const presence = applyFix(departing, [ZONE], createFix(0, 150), 0);

  expect([departing.departures.length, presence.departures.length]).toEqual([1, 0]);
});
