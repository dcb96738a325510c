import {
  AndroidGroupAlertBehavior,
  AndroidStyle,
  AndroidVisibility,
  type Event,
  EventType,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import type { TrayEvent, TrayNotification } from '../../platform/notifications';

export const DEFAULT_COLOR = '#00658f';
export const SUMMARY_ID_PREFIX = 'summary/';
const SMALL_ICON = 'ic_notification';
const ACTION_ID_PREFIX = 'action-';
const OPEN_APP = { id: 'default', launchActivity: 'default' };

const VISIBILITIES = {
  public: AndroidVisibility.PUBLIC,
  private: AndroidVisibility.PRIVATE,
  secret: AndroidVisibility.SECRET,
};

/** The library renders every text as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

/** The library rejects some keys whose value is undefined. */
function removeUndefined(android: NotificationAndroid): NotificationAndroid {
  return Object.fromEntries(Object.entries(android).filter(([, value]) => value !== undefined));
}

export function getGroupId({ group }: TrayNotification): string | undefined {
  return group && `group/${group}`;
}

function getStyle({ imageUri, message }: TrayNotification): NotificationAndroid['style'] {
  if (imageUri) return { type: AndroidStyle.BIGPICTURE, picture: imageUri };
  return message ? { type: AndroidStyle.BIGTEXT, text: escapeHtml(message) } : undefined;
}

export function toLibraryNotification(notification: TrayNotification, iconUri: string | undefined): Notification {
  const { isSilent, chronometerTimeMs, progress } = notification;
  const android = removeUndefined({
    channelId: notification.channel.id,
    smallIcon: SMALL_ICON,
    largeIcon: iconUri,
    color: notification.color ?? DEFAULT_COLOR,
    style: getStyle(notification),
    visibility: VISIBILITIES[notification.visibility ?? 'private'],
    // A paired watch shows a notification, with its actions, unless it is local-only or ongoing.
    localOnly: false,
    ongoing: notification.isPersistent,
    autoCancel: !notification.isSticky && !notification.isPersistent,
    onlyAlertOnce: isSilent || notification.alertsOnce,
    // Android mutes a group's child that leaves alerting to the summary. The library has no other way to be silent.
    groupId: getGroupId(notification) ?? (isSilent ? 'silent' : undefined),
    groupAlertBehavior: isSilent ? AndroidGroupAlertBehavior.SUMMARY : AndroidGroupAlertBehavior.ALL,
    timeoutAfter: notification.timeoutMs,
    timestamp: chronometerTimeMs ?? notification.timeMs,
    showTimestamp: true,
    showChronometer: chronometerTimeMs !== undefined,
    chronometerDirection: (chronometerTimeMs ?? 0) > notification.timeMs ? 'down' : 'up',
    progress: progress && { current: progress.current, max: progress.max, indeterminate: progress.isIndeterminate },
    pressAction: notification.opensApp ? OPEN_APP : null,
    actions: notification.actions.map(({ title, hasInput, opensApp }, index) => ({
      title: escapeHtml(title),
      pressAction: { ...(opensApp && OPEN_APP), id: ACTION_ID_PREFIX + index },
      ...(hasInput && { input: true as const }),
    })),
  });
  return {
    id: notification.id,
    ...(notification.title && { title: escapeHtml(notification.title) }),
    body: escapeHtml(notification.message),
    data: { alertId: notification.alertId },
    android,
  };
}

/** Android bundles a group's notifications only while the group has a summary. */
export function createGroupSummary({ channel, color, group = '' }: TrayNotification, groupId: string): Notification {
  return {
    id: SUMMARY_ID_PREFIX + groupId,
    subtitle: escapeHtml(group),
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON,
      color: color ?? DEFAULT_COLOR,
      groupId,
      groupSummary: true,
      groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
      pressAction: OPEN_APP,
      // Cancelling a summary also cancels its children.
      autoCancel: false,
    },
  };
}

export function toTrayEvent({ type, detail }: Event): TrayEvent | null {
  const alertId = String(detail.notification?.data?.alertId ?? '');
  if (type === EventType.PRESS) return { type: 'press', alertId };
  if (type === EventType.DISMISSED) return { type: 'dismiss', alertId };
  const actionId = detail.pressAction?.id;
  if (type !== EventType.ACTION_PRESS || !actionId?.startsWith(ACTION_ID_PREFIX)) return null;
  const actionIndex = Number(actionId.slice(ACTION_ID_PREFIX.length));
  return { type: 'action', alertId, actionIndex, replyText: detail.input };
}
