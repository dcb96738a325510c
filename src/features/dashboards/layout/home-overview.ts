import { CleanupStack } from '../../../common/cleanup-stack';
import { createObservableValue, type ObservableValue } from '../../../common/observable-value';
import { Timer } from '../../../common/timer';
import type { ConnectionContext } from '../../../connection/context';
import type { ServerConnection } from '../../../connection/server-connection';
import type { Unsubscribe } from '../../../platform/core';
import type { CacheTable } from '../../../storage/cache';
import { readFirstScreen, writeFirstScreen } from './first-screen';
import { generateSections, type ViewSection } from './sections';
import { EMPTY_SUMMARY, type Summary, SummaryIndex, type SummaryKind } from './summary';

/** How long the cached first screen waits for the hub's registries before the whole cache is read instead. */
const CACHE_READ_DELAY_MS = 1_500;
/** Merges a burst of bulk changes, such as those of an integration that is loading, into one rebuild. */
const REBUILD_DELAY_MS = 100;
const SAVE_DELAY_MS = 5_000;

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * The generated layout and the chip values of one server. Construction reads one small cache row. Everything whose
 * cost grows with the home runs after `start`, which the screen calls once it is painted.
 */
export class HomeOverview {
  /** Null until the hub's areas are known. Only the first screenful until the first rebuild. */
  readonly sections: ObservableValue<readonly ViewSection[] | null>;
  readonly summary: ObservableValue<Summary>;
  private readonly table: CacheTable;
  private readonly rebuildTimer: Timer;
  private readonly saveTimer: Timer;
  private index: SummaryIndex | null = null;

  constructor(
    private readonly context: ConnectionContext,
    private readonly connection: ServerConnection,
  ) {
    this.table = context.cache.openTable(connection.serverId, 'overview');
    const firstScreen = readFirstScreen(this.table);
    this.sections = createObservableValue<readonly ViewSection[] | null>(firstScreen?.sections ?? null);
    this.summary = createObservableValue(firstScreen?.summary ?? EMPTY_SUMMARY);
    this.rebuildTimer = new Timer(context.platform.scheduler);
    this.saveTimer = new Timer(context.platform.scheduler);
  }

  /** Follows the server until the returned function is called. */
  start(): Unsubscribe {
    const { entities, home, session } = this.connection;
    const { isForeground } = this.context.platform;
    const isWaitingForHub = this.sections.get() !== null && !session.get()?.progress.get().hasLiveRegistry;
    this.rebuildTimer.start(isWaitingForHub ? CACHE_READ_DELAY_MS : 0, this.rebuild);

    const cleanups = new CleanupStack();
    cleanups.add(
      this.rebuildTimer.cancel,
      this.saveTimer.cancel,
      home.subscribe(() => this.rebuildTimer.start(0, this.rebuild)),
      entities.onBulkChange.subscribe(this.scheduleRebuild),
      entities.onEntityChange.subscribe(this.updateSummary),
      isForeground.subscribe(() => (isForeground.get() ? this.scheduleRebuild() : this.save())),
    );
    return cleanups.run;
  }

  /** Replaces the cached first screen with the whole home now, for a user who wants more than it holds. */
  readonly loadAll = (): void => {
    if (!this.index) this.rebuild();
  };

  getSummaryEntityIds(kind: SummaryKind): string[] {
    return this.index?.getEntityIds(kind) ?? [];
  }

  private readonly scheduleRebuild = (): void => {
    if (!this.rebuildTimer.isPending) this.rebuildTimer.start(REBUILD_DELAY_MS, this.rebuild);
  };

  private readonly rebuild = (): void => {
    this.rebuildTimer.cancel();
    // Widgets cause bulk changes in the background. The return to the foreground schedules the rebuild again.
    if (!this.context.platform.isForeground.get()) return;
    const { entities } = this.connection;
    const home = this.connection.home.get();
    const sections = home.isKnown ? generateSections(home, entities) : null;
    this.index = home.isKnown ? new SummaryIndex(home, entities) : null;
    if (!isSameJson(sections, this.sections.get())) this.sections.set(sections);
    this.summary.set(this.index?.getSummary() ?? EMPTY_SUMMARY);
    this.save();
  };

  private readonly updateSummary = (entityId: string): void => {
    if (!this.index?.update(entityId)) return;
    this.summary.set(this.index.getSummary());
    if (!this.saveTimer.isPending) this.saveTimer.start(SAVE_DELAY_MS, this.save);
  };

  private readonly save = (): void => {
    this.saveTimer.cancel();
    const sections = this.sections.get();
    // A deleted server must leave no cache row behind.
    const isServerSaved = this.context.serverRecords.getById(this.connection.serverId) !== undefined;
    if (sections && isServerSaved) writeFirstScreen(this.table, sections, this.summary.get());
  };
}
