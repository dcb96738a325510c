import { CleanupStack } from '../../common/cleanup-stack';
import { createObservableValue } from '../../common/observable-value';
import type { ServerConnection } from '../../connection/server-connection';
import { createFixUpdateRequest, createZoneUpdateRequest, parseZones, ZONES_REQUEST } from '../../hub/location';
import type { Observable, Unsubscribe } from '../../platform/core';
import type { LocationEvent, LocationFix } from '../../platform/location';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import { SyncLoop } from '../sensors/service';
import { watchUserChanges } from '../servers/service';
import { MAX_GEOFENCE_COUNT, parseGeofenceId } from './geofences';
import { LocationMonitor } from './location-monitor';
import {
  createLocationSetting,
  getCurrentZones,
  getLocationDueMs,
  type LocationMode,
  type LocationSetting,
  locationSettingSchema,
} from './location-setting';
import {
  applyEnter,
  applyExit,
  applyFix,
  isFixUsable,
  removeZone,
  resolveDepartures,
  UNKNOWN_PRESENCE,
} from './presence';
import { watchZoneChanges } from './watch-zones';

/** Turns geofence events and fixes into location updates for each server, as far as its mode allows. */
export class LocationService {
  readonly settings: Observable<readonly LocationSetting[]>;
  private readonly isProviderEnabledValue = createObservableValue(true);
  /** False while a mode is on and location is switched off in the system settings. */
  readonly isProviderEnabled: Observable<boolean> = this.isProviderEnabledValue;
  private readonly collection: Collection<LocationSetting>;
  private readonly monitor: LocationMonitor;
  private readonly loop: SyncLoop;
  /** The ids of the servers whose next sync must fetch the zones, take a fix, or send regardless of rate limits. */
  private readonly requests = { zones: new Set<string>(), fix: new Set<string>(), send: new Set<string>() };

  constructor(private readonly core: Core) {
    const { platform, records, serverRecords, connections, cleanups } = core;
    this.collection = records.openCollection('locationSettings', locationSettingSchema);
    this.settings = this.collection;
    this.monitor = new LocationMonitor(core, () => this.getActiveSettings());
    this.loop = new SyncLoop(core, 'Sending location', (connection) => this.syncServer(connection));
    cleanups.add(
      watchUserChanges(core, (serverId) => this.collection.remove(serverId)),
      this.collection.subscribe(() => this.monitor.update()),
      serverRecords.subscribe(() => this.monitor.update()),
      connections.onConnection((connection) => this.followZones(connection)),
      platform.isForeground.subscribe(() => this.handleForegroundChange()),
      platform.location.setHandler((event) =>
        this.handleEvent(event).catch((error: unknown) => core.log.addError(`The location event ${event.kind}`, error)),
      ),
      platform.location.periodicTask.setHandler(() => this.runPeriodicTask()),
    );
    this.monitor.update();
  }

  /** Asks for the permission unless `mode` is `off`. Resolves when the setting is stored, before any send. */
  async setMode(serverId: string, mode: LocationMode): Promise<void> {
    const isPermissionDenied = mode !== 'off' && !(await this.core.platform.permissions.request('backgroundLocation'));
    if (!this.core.serverRecords.getById(serverId)) return;
    this.collection.put({ ...createLocationSetting(serverId, isPermissionDenied ? 'off' : mode), isPermissionDenied });
    void this.loop.run(serverId);
  }

  /** Sends the current location, as far as the mode allows. */
  async sendCurrent(serverId: string): Promise<void> {
    if (!this.findActiveSetting(serverId)) return;
    this.requests.fix.add(serverId);
    this.requests.send.add(serverId);
    await this.loop.run(serverId);
  }

  /** The setting of a server that is signed in and whose mode is not `off`. */
  private findActiveSetting(serverId: string): LocationSetting | undefined {
    const setting = this.collection.getById(serverId);
    const isSignedIn = this.core.serverRecords.getById(serverId)?.authState === 'signedIn';
    return isSignedIn && setting?.mode !== 'off' ? setting : undefined;
  }

  private getActiveSettings(): LocationSetting[] {
    return this.collection.get().filter(({ serverId }) => this.findActiveSetting(serverId));
  }

  private getTimeMs(): number {
    return this.core.platform.scheduler.getTimeMs();
  }

  /** Watches the zones of `connection` while its setting is active. */
  private followZones(connection: ServerConnection): Unsubscribe {
    const { serverId } = connection;
    const watch = new CleanupStack();
    let isWatching = false;
    const update = (): void => {
      if (isWatching === !!this.findActiveSetting(serverId)) return;
      isWatching = !isWatching;
      if (!isWatching) return watch.run();
      watch.add(
        watchZoneChanges(connection, () => {
          this.requests.zones.add(serverId);
          void this.loop.run(serverId);
        }),
      );
    };
    const cleanups = new CleanupStack();
    cleanups.add(watch.run, this.collection.subscribe(update), this.core.serverRecords.subscribe(update));
    update();
    return cleanups.run;
  }

  private handleForegroundChange(): void {
    if (this.core.platform.isForeground.get() && this.getActiveSettings().length > 0) void this.monitor.renew();
  }

  private async runPeriodicTask(): Promise<void> {
    const settings = this.getActiveSettings();
    const zoneCount = settings.flatMap(({ zones }) => zones ?? []).length;
    for (const { serverId } of settings) {
      this.requests.zones.add(serverId);
      if (zoneCount > MAX_GEOFENCE_COUNT) this.requests.fix.add(serverId);
    }
    if (settings.length === 0) await this.monitor.renew();
    await this.loop.runAll();
  }

  private async handleEvent(event: LocationEvent): Promise<void> {
    if (event.kind !== 'fixes') return this.handleTransition(event.kind, event.geofenceId);
    for (const { serverId } of this.getActiveSettings()) for (const fix of event.fixes) this.saveFix(serverId, fix);
    await this.loop.runAll();
  }

  private async handleTransition(kind: 'enter' | 'exit', geofenceId: string): Promise<void> {
    const { serverId, zoneId } = parseGeofenceId(geofenceId);
    const setting = this.findActiveSetting(serverId);
    if (!setting?.zones?.some(({ id }) => id === zoneId)) return;
    const presence =
      kind === 'enter'
        ? applyEnter(setting.presence, zoneId, this.getTimeMs())
        : applyExit(setting.presence, zoneId, 'geofence', this.getTimeMs());
    if (presence === setting.presence) return;
    // An event carries no position, and the stored fix is from the other side of the zone's edge.
    this.collection.update(serverId, { presence, fix: null });
    if (kind === 'exit' || setting.mode === 'background') this.requests.fix.add(serverId);
    await this.loop.run(serverId);
  }

  /** Returns whether `fix` was usable. */
  private saveFix(serverId: string, fix: LocationFix): boolean {
    const setting = this.findActiveSetting(serverId);
    if (!setting?.zones || !isFixUsable(fix, setting.presence, this.getTimeMs())) return false;
    const presence = applyFix(setting.presence, setting.zones, fix, this.getTimeMs());
    // The hub derives the zone from coordinates, so an unconfirmed departure withholds them.
    const isShareable = setting.mode === 'background' && presence.departures.length === 0;
    this.collection.update(serverId, { presence, fix: isShareable ? fix : null });
    this.monitor.setPosition(fix);
    return true;
  }

  private async syncServer(connection: ServerConnection): Promise<number | null> {
    const { serverId } = connection;
    await this.applyPermission(serverId);
    const setting = this.findActiveSetting(serverId);
    if (!setting) {
      this.collection.update(serverId, { presence: UNKNOWN_PRESENCE, fix: null });
      return null;
    }
    await this.checkProvider();
    if (setting.zones === null) await this.fetchZones(connection);
    await this.updatePresence(serverId);
    await this.sendDueUpdate(connection);
    // Fetched last, so that an unreachable hub does not stop the presence from being recorded.
    if (this.requests.zones.has(serverId)) await this.fetchZones(connection);
    return this.getNextDueMs(serverId);
  }

  /** Switches location off when the permission was revoked, and clears the hint when it is granted again. */
  private async applyPermission(serverId: string): Promise<void> {
    const setting = this.collection.getById(serverId);
    if (!setting || (setting.mode === 'off' && !setting.isPermissionDenied)) return;
    const isGranted = await this.core.platform.permissions.isGranted('backgroundLocation');
    if (isGranted) this.collection.update(serverId, { isPermissionDenied: false });
    else this.collection.update(serverId, { ...createLocationSetting(serverId, 'off'), isPermissionDenied: true });
  }

  private async checkProvider(): Promise<void> {
    const isEnabled = await this.core.platform.location.isProviderEnabled();
    if (isEnabled && !this.isProviderEnabledValue.get()) void this.monitor.renew();
    this.isProviderEnabledValue.set(isEnabled);
  }

  private async fetchZones({ serverId, webhook }: ServerConnection): Promise<void> {
    this.requests.zones.delete(serverId);
    const zones = parseZones(await webhook.send(ZONES_REQUEST));
    const setting = this.findActiveSetting(serverId);
    if (!setting || JSON.stringify(zones) === JSON.stringify(setting.zones)) return;
    const deletedIds = (setting.presence.zoneIds ?? []).filter((zoneId) => !zones.some(({ id }) => id === zoneId));
    this.collection.update(serverId, { zones, presence: deletedIds.reduce(removeZone, setting.presence) });
  }

  private async updatePresence(serverId: string): Promise<void> {
    const presence = this.findActiveSetting(serverId)?.presence;
    if (!presence) return;
    const isDepartureDue = presence.departures.some(({ dueMs }) => dueMs <= this.getTimeMs());
    const isFixRequested = this.requests.fix.delete(serverId);
    if (!isFixRequested && !isDepartureDue && presence.zoneIds !== null) return;

    const fix = await this.monitor.requestFix();
    const usableFix = fix && this.saveFix(serverId, fix) ? fix : null;
    const setting = this.findActiveSetting(serverId);
    if (!setting?.zones) return;
    const resolvedPresence = resolveDepartures(setting.presence, setting.zones, usableFix, this.getTimeMs());
    this.collection.update(serverId, { presence: resolvedPresence });
    // The departure no longer withholds the fix that confirmed it.
    if (usableFix && resolvedPresence !== setting.presence) this.saveFix(serverId, usableFix);
  }

  private async sendDueUpdate({ serverId, webhook }: ServerConnection): Promise<void> {
    const isForced = this.requests.send.delete(serverId);
    const setting = this.findActiveSetting(serverId);
    const server = this.core.serverRecords.getById(serverId);
    if (!setting?.presence.zoneIds || !server) return;
    const { registrationId, hubVersion } = server;
    const nowMs = this.getTimeMs();
    if (!isForced && (getLocationDueMs(setting, registrationId, nowMs) ?? Infinity) > nowMs) return;

    const { mode, fix } = setting;
    const { zoneIds } = setting.presence;
    await webhook.send(
      fix ? createFixUpdateRequest(fix) : createZoneUpdateRequest(getCurrentZones(setting), hubVersion),
    );
    // After a change of mode during the request, the new mode still has its first update to send.
    if (this.findActiveSetting(serverId)?.mode !== mode) return;
    this.collection.update(serverId, { sent: { timeMs: this.getTimeMs(), registrationId, zoneIds, fix } });
  }

  private getNextDueMs(serverId: string): number | null {
    const setting = this.findActiveSetting(serverId);
    const server = this.core.serverRecords.getById(serverId);
    if (!setting || !server) return null;
    const updateDueMs = getLocationDueMs(setting, server.registrationId, this.getTimeMs()) ?? Infinity;
    const dueMs = Math.min(updateDueMs, ...setting.presence.departures.map((departure) => departure.dueMs));
    return Number.isFinite(dueMs) ? dueMs : null;
  }
}
