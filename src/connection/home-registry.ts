import { Emitter } from '../common/emitter';
import { isObject } from '../common/parse';
import type { DisplayContext } from '../entities/presentation';
import type { Area, Floor, Registries, RegistryEntry } from '../hub/registries';
import type { Translations } from '../hub/translations';
import type { Observable } from '../platform/core';
import type { CacheTable } from '../storage/cache';
import { CachedMap } from '../storage/cached-map';
import type { ConnectionContext } from './context';

interface HomeSummary {
  floors: Floor[];
  areas: Area[];
  temperatureUnit: string;
  translations: Translations;
}

/** How one hub organises and labels its entities. */
export interface Home extends DisplayContext {
  /** False until the hub has sent its registries once. */
  isKnown: boolean;
  floors: readonly Floor[];
  areas: readonly Area[];
  getDisplayEntry(entityId: string): RegistryEntry | undefined;
  getArea(entityId: string): Area | undefined;
  /** Before the registries are live this reads the whole cache, so keep it off the start-up path. */
  getEntries(): ReadonlyMap<string, RegistryEntry>;
}

const SUMMARY_KEY = 'summary';

// The cache holds only what this class wrote, so these guards detect damage and do not check each field.
function isHomeSummary(value: unknown): value is HomeSummary {
  return isObject(value) && Array.isArray(value.floors) && Array.isArray(value.areas) && isObject(value.translations);
}

function isRegistryEntry(value: unknown): value is RegistryEntry {
  return isObject(value) && typeof value.isHidden === 'boolean';
}

function isSameEntry(previous: RegistryEntry, current: RegistryEntry): boolean {
  return JSON.stringify(previous) === JSON.stringify(current);
}

/** Holds the `Home` of one server: from the cache at first, and a new object after each update from the hub. */
export class HomeRegistry implements Observable<Home> {
  private readonly emitter = new Emitter();
  readonly subscribe = this.emitter.subscribe;
  private readonly summaryTable: CacheTable;
  private readonly entries: CachedMap<RegistryEntry>;
  private home: Home | null = null;

  constructor(
    private readonly context: ConnectionContext,
    serverId: string,
  ) {
    this.summaryTable = context.cache.openTable(serverId, 'home');
    this.entries = new CachedMap({
      table: context.cache.openTable(serverId, 'registry'),
      scheduler: context.platform.scheduler,
      decode: (value) => (isRegistryEntry(value) ? value : undefined),
      encode: (entry) => entry,
    });
  }

  readonly get = (): Home => {
    if (this.home) return this.home;
    const summary = this.summaryTable.read(SUMMARY_KEY);
    return (this.home = this.createHome(isHomeSummary(summary) ? summary : null));
  };

  update({ entries, ...summary }: Registries & HomeSummary): void {
    this.entries.replaceAll(entries, isSameEntry);
    this.summaryTable.write([[SUMMARY_KEY, summary]]);
    this.home = this.createHome(summary);
    this.emitter.emit();
  }

  saveNow(): void {
    this.entries.saveNow();
  }

  /** Discards everything in memory. Later reads go to the cache. */
  reset(): void {
    this.entries.reset();
    this.home = null;
    this.emitter.emit();
  }

  private createHome(summary: HomeSummary | null): Home {
    const areas = summary?.areas ?? [];
    const areasById = new Map<string | undefined, Area>(areas.map((area) => [area.id, area]));
    return {
      isKnown: summary !== null,
      floors: summary?.floors ?? [],
      areas,
      locale: this.context.platform.device.info.locale,
      temperatureUnit: summary?.temperatureUnit ?? '°C',
      getTranslation: (key) => summary?.translations[key],
      getDisplayEntry: (entityId) => this.entries.get(entityId),
      getArea: (entityId) => areasById.get(this.entries.get(entityId)?.areaId),
      getEntries: () => this.entries.getAll(),
    };
  }
}
