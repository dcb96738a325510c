import { createObservableValue } from '../../common/observable-value';
import type { Observable, Unsubscribe } from '../../platform/core';
import type { Core } from '../../runtime/core';
import { PHONE_SENSORS, type PhoneSensor } from './phone-sensors';
import { SensorReporter, type SensorStates } from './sensor-reporter';
import type { SensorSetting } from './sensor-setting';

/** Reads the phone's sensors for a `SensorReporter`, and watches only those that are shared or on screen. */
export class SensorService {
  private readonly statesValue = createObservableValue<SensorStates>({});
  /** The latest readings. They are current while `watchStates` is held. */
  readonly states: Observable<SensorStates> = this.statesValue;
  readonly settings: Observable<readonly SensorSetting[]>;
  private readonly reporter: SensorReporter;
  private watcherCount = 0;
  /** What the platform was last told. Both start as "nothing", so that an idle process makes no native call. */
  private watchedSourcesKey = '';
  private isPeriodicTaskEnabled = false;

  constructor(private readonly core: Core) {
    const { platform, serverRecords, cleanups } = core;
    this.reporter = new SensorReporter(core, 'sensorSettings', PHONE_SENSORS);
    this.settings = this.reporter.settings;
    const refresh = (): void => this.startRefresh();
    cleanups.add(
      this.settings.subscribe(() => this.configurePlatform()),
      serverRecords.subscribe(refresh),
      platform.network.subscribe(refresh),
      platform.isForeground.subscribe(refresh),
      platform.sensors.subscribe(refresh),
      platform.sensors.periodicTask.setHandler(() => this.runPeriodicTask()),
    );
    refresh();
  }

  /** Asks for the sensor's permission when switching it on. Rejects when the setting cannot be stored. */
  async setEnabled(serverId: string, key: string, isEnabled: boolean): Promise<void> {
    await this.reporter.setEnabled(serverId, key, isEnabled);
    this.startRefresh();
  }

  /** Sends the current value of every enabled sensor now. */
  async sendAll(serverId: string): Promise<void> {
    await this.reporter.report(serverId, await this.readStates(), { isForced: true });
  }

  /** Keeps `states` current for all sensors, also those that are off, while the UI is visible. */
  watchStates(): Unsubscribe {
    this.watcherCount += 1;
    this.startRefresh();
    return () => {
      this.watcherCount -= 1;
      this.configurePlatform();
    };
  }

  private getSharedSensors(): PhoneSensor[] {
    const servers = this.core.serverRecords.get();
    return PHONE_SENSORS.filter(({ key }) => servers.some(({ id }) => this.reporter.isSharing(id, key)));
  }

  private getWatchedSensors(): readonly PhoneSensor[] {
    const isOnScreen = this.watcherCount > 0 && this.core.platform.isForeground.get();
    return isOnScreen ? PHONE_SENSORS : this.getSharedSensors();
  }

  /** True also while a sensor that is off has yet to be marked unavailable. */
  private needsPeriodicTask(): boolean {
    return this.settings
      .get()
      .some(
        ({ serverId, isEnabled, hasValueAtHub }) =>
          (isEnabled || hasValueAtHub) && this.core.serverRecords.getById(serverId)?.authState === 'signedIn',
      );
  }

  private configurePlatform(): void {
    const { platform, log } = this.core;
    const allSources = new Set(this.getWatchedSensors().map(({ source }) => source));
    const sources = [...allSources].filter((source) => source !== 'network' && source !== 'stepCounter');
    if (sources.join() !== this.watchedSourcesKey) {
      this.watchedSourcesKey = sources.join();
      platform.sensors.watchSources(sources);
    }
    if (this.needsPeriodicTask() !== this.isPeriodicTaskEnabled) {
      this.isPeriodicTaskEnabled = !this.isPeriodicTaskEnabled;
      log.catchErrors('Scheduling sensors', platform.sensors.periodicTask.setEnabled(this.isPeriodicTaskEnabled));
    }
  }

  private async runPeriodicTask(): Promise<void> {
    // The task may be left from a process that died before it could disable it.
    this.isPeriodicTaskEnabled = true;
    await this.refresh().catch((error: unknown) => this.core.log.addError('Reading sensors', error));
  }

  private startRefresh(): void {
    this.core.log.catchErrors('Reading sensors', this.refresh());
  }

  private async refresh(): Promise<void> {
    this.configurePlatform();
    const states = await this.readStates();
    await Promise.all(this.core.serverRecords.get().map(({ id }) => this.reporter.report(id, states)));
  }

  private async readStates(): Promise<SensorStates> {
    const { sensors, network } = this.core.platform;
    const watchedSensors = this.getWatchedSensors();
    if (watchedSensors.length === 0) return {};
    const isSharingSteps = this.getSharedSensors().some(({ source }) => source === 'stepCounter');
    const stepCount = isSharingSteps ? await sensors.readStepCount() : null;
    // Read after the await, so that of two overlapping calls the later result has the newer values.
    const readings = { ...sensors.readDeviceState(), network: network.get(), stepCount };
    const states = Object.fromEntries(watchedSensors.map((sensor) => [sensor.key, sensor.getState(readings)]));
    this.statesValue.set(states);
    return states;
  }
}
