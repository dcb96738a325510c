import { formatNumber, parseNumericState } from '../format-number';
import { getTableValue } from '../table';
import type { DomainDefinition } from './definition';

const PRESENCE_LABELS = { home: 'Home', not_home: 'Away' };

export const PERSON: DomainDefinition = {
  label: 'People',
  icon: 'account',
  stateIcons: { not_home: 'account-arrow-right' },
  // Any other state is the name of a zone.
  getStateLabel: (_, state) => getTableValue(PRESENCE_LABELS, state) ?? state,
  tones: { home: 'secure' },
  getTone: (_, state) => (getTableValue(PRESENCE_LABELS, state) ? undefined : 'cool'),
};

export const DEVICE_TRACKER: DomainDefinition = {
  ...PERSON,
  label: 'Device trackers',
  icon: 'crosshairs-gps',
  stateIcons: {},
};

export const ZONE: DomainDefinition = {
  label: 'Zones',
  icon: 'map-marker-radius',
  formatValue(_, state, { locale }) {
    const count = parseNumericState(state);
    if (count === null) return null;
    return count === 0 ? 'Nobody here' : `${formatNumber(count, locale)} ${count === 1 ? 'person' : 'people'}`;
  },
};
