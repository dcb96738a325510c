import { getStringAttribute } from '../attributes';
import { joinSummary } from '../format-text';
import { getTableValue } from '../table';
import type { DomainDefinition } from './definition';

const STATE_LABELS = { on: 'Event now', off: 'No event now' };

export const CALENDAR: DomainDefinition = {
  label: 'Calendars',
  icon: 'calendar-blank',
  stateIcons: { on: 'calendar-check' },
  tones: { on: 'cool' },
  // The hub's own labels are "On" and "Off".
  formatValue: (_, state) => getTableValue(STATE_LABELS, state) ?? null,
  // `message` is the title of the current event, or of the next one.
  getSummary: (calendar, stateLabel) =>
    joinSummary(stateLabel, calendar.state === 'on' ? getStringAttribute(calendar, 'message') : null),
};
