import { createEntityState, type Attributes, type DisplayContext, type EntityState } from '../../src/entities';

export function createTestEntity(domain: string, state: string, attributes: Attributes = {}): EntityState {
  return createEntityState(`${domain}.example`, state, attributes, 0);
}

export function createDisplayContext(overrides: Partial<DisplayContext> = {}): DisplayContext {
  return {
    locale: 'en-GB',
    temperatureUnit: '°C',
    getDisplayEntry: () => undefined,
    getTranslation: () => undefined,
    ...overrides,
  };
}
