import type { ActionResult } from '../../actions/action';
import { type Binding, selectBindings } from '../../actions/binding';
import { Timer } from '../../common/timer';
import type { WidgetItem } from '../../platform/widgets';
import type { Core } from '../../runtime/core';
import { BindingTracker } from '../bindings/service';
import { resolveSlotConflicts } from './qs-tile-slots';
import { createWidgetItem, type TapState } from './widget-item';

export const FAILURE_DISPLAY_MS = 15_000;

/** Writes the snapshot that widgets and quick-settings tiles render, whenever what they show changes. */
export class SnapshotPublisher {
  private readonly tracker: BindingTracker;
  private readonly tapStates = new Map<string, TapState>();
  private readonly failureTimer: Timer;
  private bindings: readonly Binding[] = [];
  private writtenJson: string | null = null;

  constructor(private readonly core: Core) {
    this.tracker = new BindingTracker(core, { name: 'widgets', onChange: () => this.writeSnapshot() });
    this.failureTimer = new Timer(core.platform.scheduler);
    core.cleanups.add(
      this.failureTimer.cancel,
      core.bindings.subscribe(() => this.updateBindings()),
    );
    this.updateBindings();
  }

  publishNow(): void {
    this.tracker.publishNow();
  }

  async refresh(): Promise<void> {
    this.updateBindings();
    await this.tracker.refresh();
    this.publishNow();
  }

  setPending(bindingId: string, isPending: boolean): void {
    if (isPending) this.tapStates.set(bindingId, { status: 'pending' });
    else this.tapStates.delete(bindingId);
    this.publishNow();
  }

  showResult(binding: Binding, result: ActionResult): void {
    this.tapStates.delete(binding.id);
    if (result.status === 'failed') {
      this.tapStates.set(binding.id, { status: 'failed', code: result.error.code });
      this.failureTimer.start(FAILURE_DISPLAY_MS, () => this.clearFailures());
    }
    this.tracker.recordResult(binding, result);
    this.publishNow();
  }

  private clearFailures(): void {
    for (const [bindingId, { status }] of this.tapStates) if (status === 'failed') this.tapStates.delete(bindingId);
    this.publishNow();
  }

  private updateBindings(): void {
    this.repairSlots();
    const allBindings = this.core.bindings.get();
    const favourites = selectBindings(allBindings, 'favourite');
    const showsFavourites = favourites.length > 0 && this.core.platform.widgets.hasFavouritesWidget();
    this.bindings = [
      ...selectBindings(allBindings, 'actionWidget', 'sensorWidget', 'qsTile'),
      ...(showsFavourites ? favourites : []),
    ];
    this.tracker.setBindings(this.bindings);
  }

  private repairSlots(): void {
    const { bindings, records, log } = this.core;
    const changedQsTiles = resolveSlotConflicts(bindings.get(), new Set(this.bindings.map(({ id }) => id)));
    try {
      if (changedQsTiles.length > 0) records.runTransaction(() => changedQsTiles.forEach((item) => bindings.put(item)));
    } catch (error) {
      log.addError('Assigning quick-settings slots', error);
    }
  }

  private createItem(binding: Binding): WidgetItem {
    const { device, scheduler } = this.core.platform;
    return createWidgetItem(binding, this.tracker.getItem(binding), {
      tapState: this.tapStates.get(binding.id),
      locale: device.info.locale,
      nowMs: scheduler.getTimeMs(),
    });
  }

  private writeSnapshot(): void {
    const bindings = this.bindings.filter(({ serverId }) => this.core.connections.find(serverId));
    const createItems = (kind: Binding['kind']): WidgetItem[] =>
      selectBindings(bindings, kind).map((binding) => this.createItem(binding));
    const snapshot = {
      actionWidgets: createItems('actionWidget'),
      sensorWidgets: createItems('sensorWidget'),
      favourites: createItems('favourite'),
      qsTiles: selectBindings(bindings, 'qsTile').flatMap((binding) =>
        binding.slot === undefined ? [] : { ...this.createItem(binding), slot: binding.slot },
      ),
    };
    const json = JSON.stringify(snapshot);
    if (json === this.writtenJson) return;
    this.writtenJson = json;
    this.core.platform.widgets.writeSnapshot(snapshot);
  }
}
