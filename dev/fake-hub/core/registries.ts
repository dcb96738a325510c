import type { FakeArea, FakeDevice, FakeEntity, FakeFloor, FakeHome } from '../home/types';
import type { EventBus } from './event-bus';

export type EntityEntry = NonNullable<FakeEntity['registry']> & { id: string; name?: string; isDisabled?: boolean };
export type DeviceEntry = FakeDevice & {
  configEntryId?: string;
  identifier?: string;
  nameByUser?: string;
  softwareVersion?: string;
};

/** Entries by id. Each write fires `<kind>_registry_updated`. */
export class Registry<Entry extends { id: string }> {
  private readonly kind: string;
  private readonly events: EventBus;
  private readonly entries: Map<string, Entry>;

  constructor(kind: string, events: EventBus, entries: Entry[]) {
    this.kind = kind;
    this.events = events;
    this.entries = new Map(entries.map((entry) => [entry.id, entry]));
  }

  get(id: string | undefined): Entry | undefined {
    return id === undefined ? undefined : this.entries.get(id);
  }

  getAll(): Entry[] {
    return [...this.entries.values()];
  }

  set(entry: Entry): void {
    const action = this.entries.has(entry.id) ? 'update' : 'create';
    this.entries.set(entry.id, entry);
    this.fireUpdate(action, entry.id);
  }

  remove(id: string): void {
    if (this.entries.delete(id)) this.fireUpdate('remove', id);
  }

  private fireUpdate(action: string, id: string): void {
    this.events.fire(`${this.kind}_registry_updated`, { action, [`${this.kind}_id`]: id });
  }
}

export interface Registries {
  floors: Registry<FakeFloor>;
  areas: Registry<FakeArea>;
  devices: Registry<DeviceEntry>;
  /** An entry's `id` is its entity id. */
  entities: Registry<EntityEntry>;
  labels: Registry<{ id: string; name: string }>;
}

export function createRegistries(home: FakeHome, events: EventBus): Registries {
  const entities = home.entities.flatMap(({ entityId, registry }) => (registry ? [{ ...registry, id: entityId }] : []));
  const labelIds = new Set(entities.flatMap((entity) => entity.labelIds ?? []));
  const labels = [...labelIds].map((id) => ({ id, name: id.replaceAll('_', ' ') }));
  return {
    floors: new Registry('floor', events, home.floors),
    areas: new Registry('area', events, home.areas),
    devices: new Registry<DeviceEntry>('device', events, home.devices),
    entities: new Registry<EntityEntry>('entity', events, entities),
    labels: new Registry('label', events, labels),
  };
}
