import type { EntityStore } from '../../src/connection/entity-store';
import type { Home } from '../../src/connection/home-registry';
import { type Attributes, createEntityState } from '../../src/entities';
import type { Area, Floor, RegistryEntry } from '../../src/hub/registries';
import { createDisplayContext } from './entity-fixtures';

export type EntityFixture = Partial<RegistryEntry> & { state?: string; attributes?: Attributes };

export function createTestArea(id: string, overrides: Partial<Area> = {}): Area {
  return { id, name: id, icon: null, floorId: null, temperatureEntityId: null, humidityEntityId: null, ...overrides };
}

/** A home without a hub. States are read from `fixtures` at each call, so a test can change them. */
export function createTestHome(
  fixtures: Record<string, EntityFixture>,
  areas: Area[] = [],
  floors: Floor[] = [],
): { home: Home; entities: Pick<EntityStore, 'getEntityIds' | 'getReported'> } {
  const entries = new Map(Object.entries(fixtures).map(([id, fixture]) => [id, { isHidden: false, ...fixture }]));
  return {
    home: {
      ...createDisplayContext(),
      isKnown: true,
      floors,
      areas,
      getDisplayEntry: (entityId) => entries.get(entityId),
      getArea: (entityId) => areas.find(({ id }) => id === entries.get(entityId)?.areaId),
      getEntries: () => entries,
    },
    entities: {
      getEntityIds: () => Object.keys(fixtures),
      getReported(entityId) {
        const fixture = fixtures[entityId];
        return fixture && createEntityState(entityId, fixture.state ?? 'off', fixture.attributes ?? {}, 0);
      },
    },
  };
}
