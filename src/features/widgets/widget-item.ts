import type { Binding } from '../../actions/binding';
import type { ErrorCode } from '../../common/app-error';
import { getDomain } from '../../entities';
import type { WidgetItem } from '../../platform/widgets';
import { type BindingItem, getIconCodePoint } from '../bindings/service';
import { getEntityRoute } from '../links/service';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const FAILURE_ICON = 'alert-circle-outline';

/** Short enough for a widget. The toast has the whole message. */
const FAILURE_TEXTS: Partial<Record<ErrorCode, string>> = {
  entityUnavailable: 'Unavailable',
  entityMissing: 'Not found',
  commandExpired: 'Not sent in time',
  callUnconfirmed: 'No answer',
  unreachable: 'Hub offline',
  timeout: 'Hub offline',
  noEndpoint: 'Hub offline',
  noNetwork: 'No network',
  signedOut: 'Signed out',
  authFailed: 'Signed out',
};

/** What the last tap on a binding is doing. */
export type TapState = { status: 'pending' } | { status: 'failed'; code: ErrorCode };

export interface WidgetItemContext {
  tapState?: TapState;
  locale: string;
  nowMs: number;
}

/** A widget is not redrawn as time passes, so this is a clock time and not an age. */
function formatUpdateTime(timeMs: number, { locale, nowMs }: WidgetItemContext): string {
  const date = new Date(timeMs);
  if (nowMs - timeMs > WEEK_MS) return date.toLocaleDateString(locale, { day: 'numeric', month: 'short' });
  const isToday = date.toDateString() === new Date(nowMs).toDateString();
  return date.toLocaleString(locale, { weekday: isToday ? undefined : 'short', hour: 'numeric', minute: '2-digit' });
}

function getNoteText(binding: Binding, item: BindingItem, context: WidgetItemContext): string | null {
  if (item.updatedAtMs === null) return item.isStale ? 'Not up to date' : null;
  if (item.isStale) return `Last seen ${formatUpdateTime(item.updatedAtMs, context)}`;
  return binding.kind === 'sensorWidget' ? `Updated ${formatUpdateTime(item.updatedAtMs, context)}` : null;
}

export function createWidgetItem(binding: Binding, item: BindingItem, context: WidgetItemContext): WidgetItem {
  const { id, label, icon, iconCodePoint, stateText } = item;
  const isSensor = binding.kind === 'sensorWidget';
  const widgetItem: WidgetItem = {
    id,
    label,
    icon,
    iconCodePoint,
    stateText,
    // A lock has a tone in both of its states, but a quick-settings tile has only on and off.
    isActive: item.isActive && !(getDomain(binding.entityId) === 'lock' && item.tone === 'secure'),
    noteText: getNoteText(binding, item, context),
    tone: item.isStale ? 'neutral' : item.tone,
    status: item.isStale ? 'stale' : 'ready',
    isSensitive: item.isSensitive && !isSensor,
    // A tap on a sensor widget reads its value again.
    route: item.hasAction || isSensor ? null : getEntityRoute(binding),
  };
  const { tapState } = context;
  if (!tapState) return widgetItem;
  if (tapState.status === 'pending') return { ...widgetItem, status: 'pending' };
  return {
    ...widgetItem,
    status: 'failed',
    tone: 'alert',
    icon: FAILURE_ICON,
    iconCodePoint: getIconCodePoint(FAILURE_ICON),
    stateText: FAILURE_TEXTS[tapState.code] ?? 'Failed',
    noteText: null,
  };
}
