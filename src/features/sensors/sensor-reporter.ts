import type { ServerConnection } from '../../connection/server-connection';
import {
  assertSensorRegistered,
  createSensorRegistrationRequest,
  createSensorUpdateRequest,
  parseSensorUpdateResult,
  type SensorState,
  type SensorUpdate,
  UNAVAILABLE_STATE,
} from '../../hub/sensors';
import type { Observable } from '../../platform/core';
import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import { watchUserChanges } from '../servers/service';
import { getSensorDueMs, type SensorDefinition, type SensorSetting, sensorSettingSchema } from './sensor-setting';
import { SyncLoop } from './sync-loop';

/** By sensor key. A sensor without an entry keeps its previous value. */
export type SensorStates = Record<string, SensorState | undefined>;

function getSettingId(serverId: string, key: string): string {
  return `${serverId}:${key}`;
}

/**
 * Shares a set of sensors through each server's registration. It stores the switches and pending values, registers,
 * limits the rate, retries, and marks a sensor unavailable when it is off. Its owner supplies the values.
 */
export class SensorReporter {
  readonly settings: Observable<readonly SensorSetting[]>;
  private readonly collection: Collection<SensorSetting>;
  private readonly loop: SyncLoop;
  private readonly forcedServerIds = new Set<string>();

  /** `collectionName` and the keys of `definitions` must differ from those of every other reporter. */
  constructor(
    private readonly core: Core,
    collectionName: string,
    private readonly definitions: readonly SensorDefinition[],
  ) {
    this.collection = core.records.openCollection(collectionName, sensorSettingSchema);
    this.settings = this.collection;
    this.loop = new SyncLoop(core, 'Sending sensors', (connection) => this.syncServer(connection));
    core.cleanups.add(watchUserChanges(core, (serverId) => this.disableAll(serverId)));
  }

  getSetting(serverId: string, key: string): SensorSetting | undefined {
    return this.collection.getById(getSettingId(serverId, key));
  }

  /** Whether the sensor is on and its server is signed in. */
  isSharing(serverId: string, key: string): boolean {
    const isSignedIn = this.core.serverRecords.getById(serverId)?.authState === 'signedIn';
    return isSignedIn && this.getSetting(serverId, key)?.isEnabled === true;
  }

  /** Asks for the sensor's permission when switching it on. Resolves when the setting is stored, before any send. */
  async setEnabled(serverId: string, key: string, isEnabled: boolean): Promise<void> {
    const permission = this.definitions.find((definition) => definition.key === key)?.permission;
    const isPermissionDenied = isEnabled && !!permission && !(await this.core.platform.permissions.request(permission));
    if (!this.core.serverRecords.getById(serverId)) return;
    this.collection.put({
      id: getSettingId(serverId, key),
      serverId,
      key,
      isEnabled: isEnabled && !isPermissionDenied,
      isPermissionDenied,
      hasValueAtHub: this.getSetting(serverId, key)?.hasValueAtHub ?? false,
      latest: null,
      sent: null,
    });
    void this.loop.run(serverId);
  }

  /**
   * Stores the values of the sensors that are shared, and resolves after trying to send those that are due.
   * `isForced` sends them all, regardless of rate limits.
   */
  async report(serverId: string, states: SensorStates, { isForced = false } = {}): Promise<void> {
    this.core.records.runTransaction(() => {
      for (const [key, state] of Object.entries(states)) {
        if (state === undefined || !this.isSharing(serverId, key)) continue;
        this.collection.update(getSettingId(serverId, key), { latest: { state } });
      }
    });
    if (isForced) this.forcedServerIds.add(serverId);
    await this.loop.run(serverId);
  }

  /** The next sync marks the sensors unavailable, since the hub keeps their values across registrations. */
  private disableAll(serverId: string): void {
    const changes = { isEnabled: false, isPermissionDenied: false, latest: null, sent: null };
    this.core.records.runTransaction(() => {
      for (const { key } of this.definitions) this.collection.update(getSettingId(serverId, key), changes);
    });
  }

  private async syncServer(connection: ServerConnection): Promise<number | null> {
    const { serverId } = connection;
    const isForced = this.forcedServerIds.delete(serverId);
    await this.applyPermissions(serverId);
    const server = this.core.serverRecords.getById(serverId);
    if (server?.authState !== 'signedIn') {
      for (const { key } of this.definitions) this.collection.update(getSettingId(serverId, key), { latest: null });
      return null;
    }

    const { registrationId } = server;
    const getDueUpdates = (sensors: readonly SensorDefinition[]): SensorUpdate[] =>
      sensors.flatMap((sensor) => this.findDueUpdate(serverId, sensor, registrationId, isForced) ?? []);
    const isRegistered = (key: string): boolean =>
      this.getSetting(serverId, key)?.sent?.registrationId === registrationId;

    const updates = getDueUpdates(this.definitions).filter(
      ({ sensor }) => isRegistered(sensor.key) || !this.isSharing(serverId, sensor.key),
    );
    if (updates.length > 0) await this.sendUpdates(connection, updates, registrationId);
    // Each setting is read just before its request, because the user can switch it off during the previous one.
    for (const sensor of this.definitions) {
      if (isRegistered(sensor.key) || !this.isSharing(serverId, sensor.key)) continue;
      const [update] = getDueUpdates([sensor]);
      if (update) await this.registerSensor(connection, update, registrationId);
    }
    return this.getNextDueMs(serverId, registrationId);
  }

  /** Switches off the sensors whose permission was revoked, and clears the hint of those that have it again. */
  private async applyPermissions(serverId: string): Promise<void> {
    for (const { key, permission } of this.definitions) {
      const setting = this.getSetting(serverId, key);
      if (!permission || !(setting?.isEnabled || setting?.isPermissionDenied)) continue;
      const isGranted = await this.core.platform.permissions.isGranted(permission);
      if (isGranted) this.collection.update(setting.id, { isPermissionDenied: false });
      else this.collection.update(setting.id, { isPermissionDenied: true, isEnabled: false, latest: null, sent: null });
    }
  }

  private findDueUpdate(
    serverId: string,
    sensor: SensorDefinition,
    registrationId: string,
    isForced: boolean,
  ): SensorUpdate | undefined {
    const setting = this.getSetting(serverId, sensor.key);
    if (!setting) return undefined;
    const nowMs = this.core.platform.scheduler.getTimeMs();
    const isDue = (getSensorDueMs(sensor, setting, registrationId, nowMs) ?? Infinity) <= nowMs;
    if (!setting.isEnabled) return isDue ? { sensor, state: UNAVAILABLE_STATE } : undefined;
    return setting.latest && (isDue || isForced) ? { sensor, state: setting.latest.state } : undefined;
  }

  private getNextDueMs(serverId: string, registrationId: string): number | null {
    const nowMs = this.core.platform.scheduler.getTimeMs();
    const dueTimesMs = this.definitions.flatMap((sensor) => {
      const setting = this.getSetting(serverId, sensor.key);
      return (setting && getSensorDueMs(sensor, setting, registrationId, nowMs)) ?? [];
    });
    return dueTimesMs.length > 0 ? Math.min(...dueTimesMs) : null;
  }

  private async registerSensor(
    { serverId, webhook }: ServerConnection,
    update: SensorUpdate,
    registrationId: string,
  ): Promise<void> {
    this.collection.update(getSettingId(serverId, update.sensor.key), { hasValueAtHub: true });
    assertSensorRegistered(await webhook.send(createSensorRegistrationRequest(update)));
    this.saveSentState(serverId, update, registrationId);
  }

  private async sendUpdates(
    { serverId, webhook }: ServerConnection,
    updates: SensorUpdate[],
    registrationId: string,
  ): Promise<void> {
    const offKeys = updates.map(({ sensor }) => sensor.key).filter((key) => !this.isSharing(serverId, key));
    const reply = await webhook.send(createSensorUpdateRequest(updates));
    this.core.records.runTransaction(() => {
      for (const update of updates) {
        const { key } = update.sensor;
        const id = getSettingId(serverId, key);
        const result = parseSensorUpdateResult(reply, key);
        // Repeating a rejected value cannot succeed, so it counts as sent.
        if (result === 'rejected') this.core.log.add(`The hub rejected the value of sensor key=${key}.`);
        if (offKeys.includes(key)) this.collection.update(id, { hasValueAtHub: false });
        else if (result === 'notRegistered') this.collection.update(id, { sent: null });
        else this.saveSentState(serverId, update, registrationId);
      }
    });
  }

  private saveSentState(serverId: string, { sensor, state }: SensorUpdate, registrationId: string): void {
    const sent = { state, registrationId, timeMs: this.core.platform.scheduler.getTimeMs() };
    this.collection.update(getSettingId(serverId, sensor.key), { sent });
  }
}
