import * as z from 'zod/mini';
import type { Observable } from '../../platform/core';
import type { Core } from '../../runtime/core';
import { type Document, openDocument } from '../../storage/document';
import type { FavouriteService } from '../favourites/service';
import { SensorReporter, type SensorSetting } from '../sensors/service';
import { type SensorMessage, SurfaceHost } from '../surfaces/service';
import { WATCH_SENSORS } from './watch-sensors';

const settingsSchema = z.object({
  id: z.string(),
  isEnabled: z.boolean(),
  /** The sensors that were switched off because the watch refused their permission. */
  deniedSensorKeys: z.array(z.string()),
});

export type WatchSettings = z.infer<typeof settingsSchema>;

/** Adds the opt-in and the watch's sensors to a `SurfaceHost`. */
export class WatchService {
  readonly settings: Observable<WatchSettings>;
  readonly sensorSettings: Observable<readonly SensorSetting[]>;
  private readonly document: Document<WatchSettings>;
  private readonly reporter: SensorReporter;
  private readonly host: SurfaceHost;
  private signedInKey: string;

  constructor(
    private readonly core: Core,
    favourites: FavouriteService,
  ) {
    this.document = openDocument(core.records, settingsSchema, { id: 'watch', isEnabled: false, deniedSensorKeys: [] });
    this.settings = this.document;
    this.reporter = new SensorReporter(core, 'watchSensors', WATCH_SENSORS);
    this.sensorSettings = this.reporter.settings;
    this.host = new SurfaceHost(core, {
      source: 'watch',
      channel: core.platform.watch,
      favourites,
      isEnabled: () => this.document.get().isEnabled,
      getSensorKeys: () => this.getSharedKeys(),
      onSensors: (message) => core.log.catchErrors('Reporting watch sensors', this.reportSensors(message)),
    });
    this.signedInKey = this.getSignedInKey();
    core.cleanups.add(core.serverRecords.subscribe(() => this.handleServerChange()));
  }

  /** Switching off also switches off every sensor, and tells the watch to delete its copy of the favourites. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    this.document.update({ isEnabled, deniedSensorKeys: [] });
    if (!isEnabled) await this.disableSensors(WATCH_SENSORS.map(({ key }) => key));
    this.host.sendSnapshot();
  }

  async setSensorEnabled(serverId: string, key: string, isEnabled: boolean): Promise<void> {
    await this.reporter.setEnabled(serverId, key, isEnabled);
    const { deniedSensorKeys } = this.document.get();
    this.document.update({ deniedSensorKeys: deniedSensorKeys.filter((deniedKey) => deniedKey !== key) });
    this.host.sendSnapshot();
  }

  private getSignedInKey(): string {
    const servers = this.core.serverRecords.get();
    return servers.flatMap(({ id, authState }) => (authState === 'signedIn' ? id : [])).join();
  }

  /** A sign-out clears the watch's favourites and stops its sensors, and a sign-in restores both. */
  private handleServerChange(): void {
    const signedInKey = this.getSignedInKey();
    if (signedInKey === this.signedInKey) return;
    this.signedInKey = signedInKey;
    if (this.document.get().isEnabled) this.host.sendSnapshot();
  }

  private getSharedKeys(): string[] {
    const servers = this.core.serverRecords.get();
    return WATCH_SENSORS.map(({ key }) => key).filter((key) =>
      servers.some(({ id }) => this.reporter.isSharing(id, key)),
    );
  }

  private async disableSensors(keys: readonly string[]): Promise<void> {
    for (const { serverId, key, isEnabled } of this.sensorSettings.get()) {
      if (isEnabled && keys.includes(key)) await this.reporter.setEnabled(serverId, key, false);
    }
  }

  private async reportSensors({ sensorKeys, values, deniedKeys }: SensorMessage): Promise<void> {
    const newDeniedKeys = this.getSharedKeys().filter((key) => deniedKeys.includes(key));
    if (newDeniedKeys.length > 0) {
      this.document.update({ deniedSensorKeys: [...this.document.get().deniedSensorKeys, ...newDeniedKeys] });
      await this.disableSensors(newDeniedKeys);
    }
    // The watch misses a change of the switches while it is out of range.
    if ([...sensorKeys].sort().join() !== this.getSharedKeys().sort().join()) this.host.sendSnapshot();
    await Promise.all(this.core.serverRecords.get().map(({ id }) => this.reporter.report(id, values)));
  }
}
