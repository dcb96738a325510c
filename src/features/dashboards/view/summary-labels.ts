import type { Tone } from '../../../entities';
import type { SummaryKind } from '../layout/summary';

interface SummaryLabels {
  icon: string;
  tone: Tone;
  formatCount(count: number): string;
  listTitle: string;
  emptyTitle: string;
}

export const SUMMARY_LABELS: Record<SummaryKind, SummaryLabels> = {
  inAlarm: {
    icon: 'alarm-light',
    tone: 'alert',
    formatCount: (count) => `${count} in alarm`,
    listTitle: 'In alarm',
    emptyTitle: 'No alarms',
  },
  unlocked: {
    icon: 'lock-open-variant',
    tone: 'alert',
    formatCount: (count) => `${count} unlocked`,
    listTitle: 'Unlocked',
    emptyTitle: 'Everything is locked',
  },
  open: {
    icon: 'door-open',
    tone: 'cool',
    formatCount: (count) => `${count} open`,
    listTitle: 'Open doors and windows',
    emptyTitle: 'Everything is closed',
  },
  lightsOn: {
    icon: 'lightbulb-group',
    tone: 'neutral',
    formatCount: (count) => (count === 1 ? '1 light on' : `${count} lights on`),
    listTitle: 'Lights on',
    emptyTitle: 'All lights are off',
  },
  peopleHome: {
    icon: 'account-multiple',
    tone: 'neutral',
    formatCount: (count) => (count === 0 ? 'Nobody home' : `${count} home`),
    listTitle: 'People',
    emptyTitle: 'No people',
  },
};
