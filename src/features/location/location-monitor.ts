import { runWithTimeout } from '../../common/timeout';
import type { Coordinates, LocationFix } from '../../platform/location';
import type { Core } from '../../runtime/core';
import { selectGeofences } from './geofences';
import type { LocationSetting } from './location-setting';

/** Leaves time to send before expo-task-manager ends a location task, which it does after 15 s. */
const FIX_TIMEOUT_MS = 8_000;

/** Keeps the system's geofences, location updates and periodic task in step with the settings in force. */
export class LocationMonitor {
  private position: Coordinates | null = null;
  /** The configuration that the system was last given, or null when that is unknown. */
  private appliedKey: string | null;
  private latestUpdate = Promise.resolve();

  constructor(
    private readonly core: Core,
    private readonly getActiveSettings: () => LocationSetting[],
  ) {
    // A process in which location is off makes no native call.
    this.appliedKey = getActiveSettings().length === 0 ? JSON.stringify(this.getConfiguration()) : null;
  }

  /** Ranks the zones from `position`. It is kept in memory only. */
  setPosition(position: Coordinates): void {
    this.position = position;
    this.update();
  }

  /** Returns null when no fix arrives in time. */
  async requestFix(): Promise<LocationFix | null> {
    const { scheduler, location } = this.core.platform;
    try {
      return await runWithTimeout({ scheduler, timeoutMs: FIX_TIMEOUT_MS }, () => location.getCurrentFix());
    } catch (error) {
      this.core.log.addError('Requesting a location fix', error);
      return null;
    }
  }

  /** Configures the system, unless the configuration is unchanged. */
  update(): void {
    const configuration = this.getConfiguration();
    const key = JSON.stringify(configuration);
    if (key === this.appliedKey) return;
    this.appliedKey = key;
    const { location } = this.core.platform;
    this.latestUpdate = this.latestUpdate
      .then(async () => {
        await location.periodicTask.setEnabled(configuration.isActive);
        await location.setUpdatesEnabled(configuration.needsUpdates);
        await location.setGeofences(configuration.geofences);
      })
      .catch((error: unknown) => {
        this.appliedKey = null;
        this.core.log.addError('Configuring location', error);
      });
  }

  /** Configures the system again. Android silently drops geofences while location is switched off. */
  renew(): Promise<void> {
    this.appliedKey = null;
    this.update();
    return this.latestUpdate;
  }

  private getConfiguration() {
    const settings = this.getActiveSettings();
    return {
      isActive: settings.length > 0,
      needsUpdates: settings.some(({ mode }) => mode === 'background'),
      geofences: selectGeofences(settings, this.position),
    };
  }
}
