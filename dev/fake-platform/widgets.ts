import { createObservableValue } from '../../src/common/observable-value';
import type {
  CommandOutcome,
  LauncherShortcut,
  WidgetCommand,
  WidgetItem,
  WidgetKind,
  WidgetPlatform,
  WidgetSnapshot,
} from '../../src/platform/widgets';
import { FakeCommandChannel } from './command-channel';
import type { FakeCorePlatform } from './core';

const FAVOURITES_WIDGET_KEY = 'widgets:hasFavouritesWidget';

/** A launcher and a quick-settings panel. */
export class FakeWidgetPlatform implements WidgetPlatform {
  /** Null until the app writes one. */
  readonly snapshot = createObservableValue<WidgetSnapshot | null>(null);
  readonly shortcuts = createObservableValue<LauncherShortcut[]>([]);
  readonly commands = new FakeCommandChannel<WidgetCommand>();
  readonly handleCommands = this.commands.setHandler;
  readonly pinRequests: { kind: WidgetKind; bindingId: string | null }[] = [];
  readonly qsTileRequests: number[] = [];
  /** Binding ids by `appWidgetId`. */
  readonly assignments = new Map<number, string>();
  snapshotWriteCount = 0;
  /** False for a launcher without pinning and an Android version without the tile prompt. */
  hasPlacementPrompts = true;

  constructor(private readonly core: FakeCorePlatform) {}

  writeSnapshot(snapshot: WidgetSnapshot): void {
    this.snapshotWriteCount += 1;
    this.snapshot.set(JSON.parse(JSON.stringify(snapshot)));
  }

  hasFavouritesWidget(): boolean {
    return this.core.store.get(FAVOURITES_WIDGET_KEY) === 'true';
  }

  requestPinWidget(kind: WidgetKind, bindingId: string | null): boolean {
    if (!this.hasPlacementPrompts) return false;
    this.pinRequests.push({ kind, bindingId });
    if (kind === 'favouritesWidget') void this.setFavouritesWidgetPlaced(true);
    return true;
  }

  assignWidget(_kind: WidgetKind, appWidgetId: number, bindingId: string): void {
    this.assignments.set(appWidgetId, bindingId);
  }

  requestAddQsTile(slot: number): boolean {
    if (this.hasPlacementPrompts) this.qsTileRequests.push(slot);
    return this.hasPlacementPrompts;
  }

  async setShortcuts(shortcuts: LauncherShortcut[]): Promise<void> {
    this.shortcuts.set(shortcuts);
  }

  findItem(bindingId: string): WidgetItem | undefined {
    const { actionWidgets = [], sensorWidgets = [], favourites = [], qsTiles = [] } = this.snapshot.get() ?? {};
    return [...actionWidgets, ...sensorWidgets, ...favourites, ...qsTiles].find(({ id }) => id === bindingId);
  }

  /** Resolves when the app has handled the tap, which needs a running process. */
  tap(source: 'widget' | 'qsTile', bindingId: string): Promise<CommandOutcome> {
    return this.commands.enqueue({ source, bindingId, createdAtMs: this.core.scheduler.getTimeMs() });
  }

  requestRefresh(): Promise<CommandOutcome> {
    return this.commands.enqueue({ source: 'refresh', createdAtMs: this.core.scheduler.getTimeMs() });
  }

  async setFavouritesWidgetPlaced(isPlaced: boolean): Promise<void> {
    this.core.store.set(FAVOURITES_WIDGET_KEY, String(isPlaced));
    await this.requestRefresh();
  }
}

export function createFakeWidgetPlatform(core: FakeCorePlatform): FakeWidgetPlatform {
  return new FakeWidgetPlatform(core);
}
