import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import notifee, { AndroidImportance, AuthorizationStatus, type Event } from 'react-native-notify-kit';
import { CompanionPush } from '../../../modules/companion-push';
import type { Tray, TrayEvent, TrayNotification } from '../../platform/notifications';
import {
  createGroupSummary,
  DEFAULT_COLOR,
  getGroupId,
  SUMMARY_ID_PREFIX,
  toLibraryNotification,
  toTrayEvent,
} from './tray-notification';

const CODE_POINTS: Record<string, number> = glyphMap;
/** The channel of PushService.kt. Blocking it hides the service's notification and stops no alert. */
const SERVICE_CHANNEL_ID = 'push_service';
/** Android drops an app's notifications beyond 50, counting summaries and the service's. */
const MAX_SHOWN_COUNT = 45;

const IMPORTANCES = {
  min: AndroidImportance.MIN,
  low: AndroidImportance.LOW,
  default: AndroidImportance.DEFAULT,
  high: AndroidImportance.HIGH,
};

async function renderIcon({ iconName, color = DEFAULT_COLOR }: TrayNotification): Promise<string | undefined> {
  const codePoint = iconName && CODE_POINTS[iconName];
  if (!codePoint) return undefined;
  try {
    return await CompanionPush.renderIcon(codePoint, color);
  } catch (error) {
    console.warn(`Rendering iconName=${iconName} failed. The alert is shown without it.`, error);
    return undefined;
  }
}

/** Removes the oldest alerts from a full tray, so that Android accepts a new one. They stay in the inbox. */
async function removeOverflow(): Promise<void> {
  const shown = await notifee.getDisplayedNotifications();
  const excessIds = shown
    .filter(({ notification }) => notification.data?.alertId && !notification.android?.ongoing)
    .sort((first, second) => Number(first.date) - Number(second.date))
    .slice(0, Math.max(0, shown.length - MAX_SHOWN_COUNT))
    .flatMap(({ id }) => id ?? []);
  if (excessIds.length > 0) await cancel(excessIds);
}

async function show(notification: TrayNotification): Promise<void> {
  const { id, name, importance } = notification.channel;
  await notifee.createChannel({ id, name, importance: IMPORTANCES[importance], sound: 'default' });
  await removeOverflow();
  await notifee.displayNotification(toLibraryNotification(notification, await renderIcon(notification)));
  const groupId = getGroupId(notification);
  if (groupId) await notifee.displayNotification(createGroupSummary(notification, groupId));
}

/** Also removes each summary that has no child left. */
async function cancel(ids: string[]): Promise<void> {
  const shown = await notifee.getDisplayedNotifications();
  const shownIds = shown.flatMap(({ id }) => id ?? []);
  const usedSummaryIds = shown
    .filter(({ id = '' }) => !ids.includes(id) && !id.startsWith(SUMMARY_ID_PREFIX))
    .map(({ notification }) => SUMMARY_ID_PREFIX + notification.android?.groupId);
  const unusedSummaryIds = shownIds.filter((id) => id.startsWith(SUMMARY_ID_PREFIX) && !usedSummaryIds.includes(id));
  await notifee.cancelDisplayedNotifications([...ids, ...unusedSummaryIds]);
}

export function createTray(): Tray {
  let listener: ((event: TrayEvent) => Promise<void>) | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** The library works on a thread pool, where a later `cancel` could overtake an earlier `show`. */
  function enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function handleEvent(event: Event): Promise<void> {
    const trayEvent = toTrayEvent(event);
    if (trayEvent) await listener?.(trayEvent);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));

  return {
    show: (notification) => enqueue(() => show(notification)),
    cancel: (ids) => enqueue(() => cancel(ids)),
    deleteChannel: (channelId) => enqueue(() => notifee.deleteChannel(channelId)),
    getShownIds: () => enqueue(async () => (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? [])),
    async isEnabled() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },
    async getBlockedChannelNames() {
      const channels = await notifee.getChannels();
      return channels.filter(({ id, blocked }) => blocked && id !== SERVICE_CHANNEL_ID).map(({ name }) => name);
    },
    subscribe(newListener) {
      listener = newListener;
      return () => {
        listener = null;
      };
    },
  };
}
