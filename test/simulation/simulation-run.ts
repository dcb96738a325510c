import { sendNotification } from '../../dev/fake-hub/mobile-app/notify';
import type { ActionResult } from '../../src/actions/action';
import { hasErrorCode } from '../../src/common/app-error';
import { MAX_UNOBSERVED_CHANGE_COUNT } from '../../src/connection/sensor-filter';
import { createServiceCall } from '../../src/entities';
import type { ResourceCounts } from './app-process';
import { EXTERNAL_URL } from './network';
import type { Scenario, Step } from './steps';
import { LIGHT_ID, LOCK_ID, METER_ID, SWITCH_IDS, type World } from './world';

/** Longer than the slowest recovery: a snapshot timeout of 60 s, a retry, and the push channel's retry. */
const RECOVERY_MS = 100_000;
const TRANSIENT_ENTITY_ID = 'sensor.transient';

export interface Tap {
  /** Identifies the tap's service call: its brightness, its code, or the switch that only this tap uses. */
  key: string;
  tappedAtMs: number;
  isReportedDone: boolean;
}

export interface RunResources extends ResourceCounts {
  hubSocketCount: number;
  hubSubscriptionCount: number;
}

/** Plays one scenario, and records what the user and the hub did for the invariants to compare. */
export class SimulationRun {
  readonly taps: Tap[] = [];
  readonly hubCalls: { key: string; receivedAtMs: number }[] = [];
  readonly sentAlerts: string[] = [];
  readonly savedDashboardTitles: string[] = [];
  readonly savedBindingIds: string[] = [];
  /** What a mounted card shows: the state that it read when its listener last ran. */
  readonly shownStates = new Map<string, string | undefined>();
  initialResources: RunResources | undefined;
  private readonly unusedWidgets: { id: string; entityId: string }[] = [];
  private mountedRuntime: unknown;
  private nextId = 1;

  constructor(
    readonly world: World,
    private readonly scenario: Scenario,
  ) {}

  async play(): Promise<void> {
    const { clock, network } = this.world;
    await this.setUp();
    network.maxLatencyMs = this.scenario.maxLatencyMs;
    for (const step of this.scenario.steps) {
      await this.runStep(step);
      await clock.runFor(step.pauseMs);
    }
    // A network change reconnects, which would hide a connection that is stuck. So the hub's last route is kept.
    const { networkName } = this.world;
    const hasRoute = this.scenario.hasExternalUrl ? networkName !== 'none' : networkName === 'unnamedWifi';
    if (!hasRoute) this.world.changeNetwork('homeWifi');
    this.openApp();
    await clock.runFor(RECOVERY_MS);
  }

  /** Counts between two pings, when no request is under way. */
  async countResources(): Promise<RunResources> {
    const { clock, connection, hub, process } = this.world;
    await clock.runUntilSettled(connection.sendCommand({ type: 'ping' }));
    const hubSubscriptionCount = [...hub.connections].reduce((sum, { subscriptions }) => sum + subscriptions.size, 0);
    return { ...process.countResources(), hubSocketCount: hub.connections.size, hubSubscriptionCount };
  }

  private async setUp(): Promise<void> {
    const { clock, hub, runtime, serverId } = this.world;
    for (const entityId of SWITCH_IDS) {
      const { id } = runtime.widgets.create('actionWidget', { serverId, entityId, call: null, label: entityId });
      this.unusedWidgets.push({ id, entityId });
      this.savedBindingIds.push(id);
    }
    if (this.scenario.hasExternalUrl) runtime.serverRecords.update(serverId, { externalUrl: EXTERNAL_URL });
    await this.world.runUntilLive();
    if (this.scenario.hasAlerts) {
      const controller = runtime.notifications.getController(serverId);
      await clock.runUntilSettled(controller.enable().then(() => controller.setKeepsAlerts(true)));
    }
    this.openApp();
    await clock.runFor(3_000);
    this.initialResources = await this.countResources();

    hub.events.subscribe(({ event_type: eventType, data }) => {
      if (eventType !== 'call_service') return;
      const { brightness, code, entity_id: entityId } = data.service_data;
      this.hubCalls.push({ key: String(brightness ?? code ?? entityId), receivedAtMs: clock.elapsedMs });
    });
  }

  private async runStep(step: Step): Promise<void> {
    const { world } = this;
    const { hub, network, phone } = world;
    switch (step.type) {
      case 'tapCard':
        return this.tapCard();
      case 'unlockDoor':
        return void this.unlockDoor(step.confirmationDelayMs);
      case 'tapWidget':
        return this.tapWidget(step.deliveryDelayMs);
      case 'saveRecords':
        return this.saveRecords();
      case 'changeState':
        return this.changeState(step.entityId);
      case 'addOrRemoveEntity':
        if (hub.states.get(TRANSIENT_ENTITY_ID)) return hub.states.remove(TRANSIENT_ENTITY_ID);
        return hub.states.set(TRANSIENT_ENTITY_ID, '1', {});
      case 'changeUnobservedSensor':
        for (let count = 0; count < MAX_UNOBSERVED_CHANGE_COUNT; count++)
          hub.states.set(METER_ID, `${this.nextId++}`, {});
        return;
      case 'sendAlert':
        return this.sendAlert();
      case 'changeNetwork':
        return world.changeNetwork(step.name);
      case 'closeSockets':
        return hub.faults.closeSockets();
      case 'makeSocketsHalfOpen':
        return network.makeSocketsHalfOpen();
      case 'losePackets':
        network.isLosingPackets = true;
        return this.schedule(step.durationMs, () => (network.isLosingPackets = false));
      case 'restartHub':
        return this.restartHub(step.downtimeMs, step.startupMs);
      case 'openApp':
        return this.openApp();
      case 'leaveApp':
        return phone.isForeground.set(false);
      case 'killProcess':
        return world.killProcess();
      case 'startPushService':
        return world.ensureProcess();
      case 'fillDisk':
        phone.databases.isDiskFull = true;
        return this.schedule(step.durationMs, () => (phone.databases.isDiskFull = false));
      case 'suspendProcess':
        return this.suspendProcess(step.durationMs, step.meanwhile);
    }
  }

  private schedule(delayMs: number, callback: () => void): void {
    this.world.clock.scheduler.schedule(delayMs, callback);
  }

  private get isHubRunning(): boolean {
    return this.world.network.isHubUp && this.world.hub.runState === 'RUNNING';
  }

  private openApp(): void {
    this.world.openApp();
    if (this.mountedRuntime === this.world.runtime) return;
    this.mountedRuntime = this.world.runtime;
    const { entities } = this.world.connection;
    for (const entityId of [LIGHT_ID, LOCK_ID, TRANSIENT_ENTITY_ID, ...SWITCH_IDS]) {
      const render = (): void => void this.shownStates.set(entityId, entities.get(entityId)?.state);
      entities.subscribe(entityId, render);
      render();
    }
  }

  private recordTap(key: string): (result: Pick<ActionResult, 'status'>) => void {
    const tap = { key, tappedAtMs: this.world.clock.elapsedMs, isReportedDone: false };
    this.taps.push(tap);
    return ({ status }) => (tap.isReportedDone = status === 'done');
  }

  private tapCard(): void {
    this.openApp();
    const { runtime, serverId } = this.world;
    const brightness = this.nextId++;
    const call = createServiceCall(LIGHT_ID, 'turn_on', { brightness });
    void runtime.actions.executeAction({ serverId, source: 'app', call }).then(this.recordTap(String(brightness)));
  }

  private async unlockDoor(confirmationDelayMs: number): Promise<void> {
    this.openApp();
    const { runtime, serverId } = this.world;
    const code = String(this.nextId++);
    const call = createServiceCall(LOCK_ID, 'unlock');
    const result = await runtime.actions.executeAction({ serverId, source: 'app', call });
    if (result.status !== 'needsConfirmation') return;
    runtime.platform.scheduler.schedule(confirmationDelayMs, () => {
      const { confirmationId } = result.confirmation;
      void runtime.actions.confirmAction(confirmationId, { source: 'app', code }).then(this.recordTap(code));
    });
  }

  /** Android can take `deliveryDelayMs` to start the process and hand it the command. */
  private tapWidget(deliveryDelayMs: number): void {
    const { clock, phone } = this.world;
    const widget = this.unusedWidgets.pop();
    if (!widget) return;
    const recordResult = this.recordTap(widget.entityId);
    const command = { source: 'widget', bindingId: widget.id, createdAtMs: clock.scheduler.getTimeMs() } as const;
    this.schedule(deliveryDelayMs, async () => {
      this.world.ensureProcess();
      const { message } = await phone.widgets.commands.enqueue(command);
      recordResult({ status: message ? 'failed' : 'done' });
    });
  }

  private saveRecords(): void {
    this.openApp();
    const { phone, runtime, serverId } = this.world;
    const title = `Record ${this.nextId++}`;
    const tagId = phone.crypto.createUuid();
    try {
      runtime.dashboards.create(serverId, title, [{ title: '', cards: [{ entityId: LIGHT_ID, kind: 'toggle' }] }]);
      this.savedDashboardTitles.push(title);
      runtime.nfc.create(tagId, { serverId, entityId: LIGHT_ID, call: null, label: title });
      this.savedBindingIds.push(tagId);
    } catch (error) {
      if (!hasErrorCode(error, 'storageWriteFailed')) throw error;
    }
  }

  private changeState(entityId: string): void {
    const { states } = this.world.hub;
    const entity = states.get(entityId);
    if (!entity) return;
    const [first, second] = entityId === LOCK_ID ? ['locked', 'unlocked'] : ['on', 'off'];
    states.set(entityId, entity.state === first ? second : first, { ...entity.attributes, revision: this.nextId++ });
  }

  private async sendAlert(): Promise<void> {
    if (!this.scenario.hasAlerts || !this.isHubRunning) return;
    const { hub } = this.world;
    const message = `Alert ${this.nextId++}`;
    this.sentAlerts.push(message);
    for (const registration of hub.registrations.values()) await sendNotification(hub, registration, { message });
  }

  private restartHub(downtimeMs: number, startupMs: number): void {
    const { hub, network } = this.world;
    if (!this.isHubRunning) return;
    network.isHubUp = false;
    hub.faults.closeSockets();
    hub.lifecycle.emit('stop');
    this.schedule(downtimeMs, () => {
      network.isHubUp = true;
      hub.faults.beginStartup({ areWebhooksLoaded: startupMs < 2_500 });
      this.schedule(startupMs, () => hub.faults.finishStartup());
    });
  }

  private async suspendProcess(durationMs: number, meanwhile: Step): Promise<void> {
    const { clock, phone, process } = this.world;
    phone.isForeground.set(false);
    await clock.runFor(0);
    process.suspend();
    await clock.runFor(durationMs - 1_000);
    await this.runStep(meanwhile);
    await clock.runFor(1_000);
    process.resume();
    await clock.runFor(0);
  }
}
