import { createObservableValue } from '../../src/common/observable-value';
import { getDistanceM } from '../../src/features/location/geometry';
import type { Unsubscribe } from '../../src/platform/core';
import type { Coordinates, Geofence, LocationEvent, LocationFix, LocationPlatform } from '../../src/platform/location';
import type { FakeCorePlatform } from './core';
import { FakePeriodicTask } from './sensors';

/** The zones of the fake hub's furnished home, and a position outside both. */
export const FAKE_POSITIONS = {
  home: { latitude: 52.3731, longitude: 4.8922 },
  work: { latitude: 52.3386, longitude: 4.8721 },
  away: { latitude: 52.2, longitude: 5.4 },
} satisfies Record<string, Coordinates>;

export interface FakePosition extends Coordinates {
  accuracyM: number;
}

export class FakeLocationPlatform implements LocationPlatform {
  /** Null is a phone that gets no fix. */
  readonly position = createObservableValue<FakePosition | null>({ ...FAKE_POSITIONS.home, accuracyM: 12 });
  readonly isSwitchedOn = createObservableValue(true);
  readonly periodicTask = new FakePeriodicTask();
  geofences: Geofence[] = [];
  areUpdatesEnabled = false;
  private handler: ((event: LocationEvent) => Promise<void>) | null = null;
  private readonly lastEventKinds = new Map<string, 'enter' | 'exit'>();

  constructor(private readonly core: FakeCorePlatform) {}

  /** Moves the phone, and resolves when the app has handled the resulting events. */
  async moveTo(coordinates: Coordinates, accuracyM = 12): Promise<void> {
    this.position.set({ latitude: coordinates.latitude, longitude: coordinates.longitude, accuracyM });
    await this.emitTransitions();
    const fix = this.readFix();
    if (fix && this.areUpdatesEnabled) await this.emit({ kind: 'fixes', fixes: [fix] });
  }

  async emit(event: LocationEvent): Promise<void> {
    await this.handler?.(event);
  }

  async isProviderEnabled(): Promise<boolean> {
    return this.isSwitchedOn.get();
  }

  async getCurrentFix(): Promise<LocationFix | null> {
    return this.readFix();
  }

  async setGeofences(geofences: Geofence[]): Promise<void> {
    this.geofences = geofences;
    this.lastEventKinds.clear();
    if (geofences.length > 0) this.core.scheduler.schedule(0, () => void this.emitTransitions());
  }

  async setUpdatesEnabled(isEnabled: boolean): Promise<void> {
    this.areUpdatesEnabled = isEnabled;
  }

  setHandler(handler: (event: LocationEvent) => Promise<void>): Unsubscribe {
    this.handler = handler;
    return () => (this.handler = null);
  }

  private readFix(): LocationFix | null {
    const position = this.isSwitchedOn.get() ? this.position.get() : null;
    return position && { ...position, timeMs: this.core.scheduler.getTimeMs() };
  }

  private async emitTransitions(): Promise<void> {
    for (const geofence of this.geofences) {
      const fix = this.readFix();
      if (!fix) return;
      const kind = getDistanceM(fix, geofence) <= geofence.radiusM ? 'enter' : 'exit';
      if (this.lastEventKinds.get(geofence.id) === kind) continue;
      this.lastEventKinds.set(geofence.id, kind);
      await this.emit({ kind, geofenceId: geofence.id });
    }
  }
}

export function createFakeLocationPlatform(core: FakeCorePlatform): FakeLocationPlatform {
  return new FakeLocationPlatform(core);
}
