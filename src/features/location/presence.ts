import * as z from 'zod/mini';
import type { Zone } from '../../hub/location';
import type { LocationFix } from '../../platform/location';
import { getEdgeDistanceM } from './geometry';

const MAX_ACCURACY_M = 200;
/** A fix at least this accurate proves a departure without the delay. */
const PRECISE_ACCURACY_M = 50;
const DEPARTURE_DELAY_MS = 60_000;
const DEPARTURE_RECHECK_MS = 5 * 60_000;
/** The system may answer a request with a fix from just before the event that prompted it. */
const MAX_FIX_LAG_MS = 30_000;

export const presenceSchema = z.object({
  /** The zones that contain the phone, sorted. Null until the first evidence. */
  zoneIds: z.nullable(z.array(z.string())),
  /** Exits that are not confirmed yet. The phone still counts as inside those zones. */
  departures: z.array(z.object({ zoneId: z.string(), dueMs: z.number(), cause: z.enum(['geofence', 'fix']) })),
  /** The time of the newest evidence. */
  observedMs: z.number(),
});
export type Presence = z.infer<typeof presenceSchema>;

type Departure = Presence['departures'][number];

export const UNKNOWN_PRESENCE: Presence = { zoneIds: null, departures: [], observedMs: 0 };

/** False for an inaccurate fix, and for one that was delivered after newer evidence. */
export function isFixUsable(fix: LocationFix, { observedMs }: Presence, nowMs: number): boolean {
  const wasClockSetBack = observedMs > nowMs;
  return fix.accuracyM <= MAX_ACCURACY_M && (wasClockSetBack || fix.timeMs >= observedMs - MAX_FIX_LAG_MS);
}

function addZone(presence: Presence, zoneId: string): Presence {
  return {
    ...presence,
    zoneIds: [...new Set([...(presence.zoneIds ?? []), zoneId])].sort(),
    departures: presence.departures.filter((departure) => departure.zoneId !== zoneId),
  };
}

export function removeZone(presence: Presence, zoneId: string): Presence {
  return {
    ...presence,
    zoneIds: (presence.zoneIds ?? []).filter((id) => id !== zoneId),
    departures: presence.departures.filter((departure) => departure.zoneId !== zoneId),
  };
}

function findDeparture(presence: Presence, zoneId: string): Departure | undefined {
  return presence.departures.find((departure) => departure.zoneId === zoneId);
}

/** Returns `presence` itself for an event that repeats what is known. */
export function applyEnter(presence: Presence, zoneId: string, nowMs: number): Presence {
  if (presence.zoneIds?.includes(zoneId) && !findDeparture(presence, zoneId)) return presence;
  return { ...addZone(presence, zoneId), observedMs: nowMs };
}

/** Starts a departure. Returns `presence` itself for an event that repeats what is known. */
export function applyExit(presence: Presence, zoneId: string, cause: Departure['cause'], nowMs: number): Presence {
  const isKnownOutside = presence.zoneIds !== null && !presence.zoneIds.includes(zoneId);
  if (isKnownOutside || findDeparture(presence, zoneId)) return presence;
  return { ...presence, departures: [...presence.departures, { zoneId, cause, dueMs: nowMs + DEPARTURE_DELAY_MS }] };
}

/**
 * A fix leaves a zone only when its whole accuracy circle is outside. It enters when its centre is inside, and the
 * first fix also when its circle overlaps the zone.
 */
export function applyFix(presence: Presence, zones: Zone[], fix: LocationFix, nowMs: number): Presence {
  let result: Presence = { ...presence, zoneIds: presence.zoneIds ?? [], observedMs: fix.timeMs };
  for (const zone of zones) {
    const edgeDistanceM = getEdgeDistanceM(fix, zone);
    if (edgeDistanceM > fix.accuracyM) {
      result =
        fix.accuracyM <= PRECISE_ACCURACY_M ? removeZone(result, zone.id) : applyExit(result, zone.id, 'fix', nowMs);
    } else if (edgeDistanceM <= 0 || presence.zoneIds === null) {
      // A geofence's exit stays pending until that geofence reports an entry, since it will not report the exit again.
      const departures = result.departures.filter(({ zoneId, cause }) => zoneId !== zone.id || cause === 'geofence');
      result = { ...addZone(result, zone.id), departures };
    }
  }
  return result;
}

/** A precise fix decides by its centre, so that staying just outside a zone does not cause endless rechecks. */
function isPossiblyInside(fix: LocationFix, zone: Zone): boolean {
  return getEdgeDistanceM(fix, zone) <= (fix.accuracyM <= PRECISE_ACCURACY_M ? 0 : fix.accuracyM);
}

/** Confirms the departures that are due. One that `fix` contradicts is checked again later. */
export function resolveDepartures(presence: Presence, zones: Zone[], fix: LocationFix | null, nowMs: number): Presence {
  let result = presence;
  for (const { zoneId, cause } of presence.departures.filter(({ dueMs }) => dueMs <= nowMs)) {
    const zone = zones.find(({ id }) => id === zoneId);
    if (fix && zone && isPossiblyInside(fix, zone)) {
      const otherDepartures = result.departures.filter((departure) => departure.zoneId !== zoneId);
      result = { ...result, departures: [...otherDepartures, { zoneId, cause, dueMs: nowMs + DEPARTURE_RECHECK_MS }] };
    } else {
      result = removeZone(result, zoneId);
    }
  }
  return result;
}
