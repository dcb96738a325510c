import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatAge } from '../../entities';
import type { PersistentNotification } from '../../hub/persistent-notifications';
import { useRuntime } from '../../runtime/context';
import { useCanControl, useConnection, useNowMs, useObservable } from '../../runtime/hooks';
import { EmptyState, IconButton, Screen, SectionTitle, SPACING, Text, useOverlays } from '../../ui';
import { useRunAction } from '../controls';
import { AlertCard } from './alert-card';
import { useAlertSettings, usePersistentNotifications, useUnreadCount } from './hooks';
import { MAX_ALERT_COUNT } from './inbox';
import { InboxCard } from './inbox-card';
import { createInboxItems, formatAlertTime, type InboxItem, removeMarkdown } from './inbox-items';
import { InboxNotices, openAlertSettings } from './inbox-notices';
import { useAlertCommands } from './use-alert-commands';

function PersistentCard({ notification, nowMs }: { notification: PersistentNotification; nowMs: number }): ReactNode {
  const { id, title, message, createdAtMs } = notification;
  const runAction = useRunAction();
  const canControl = useCanControl();
  const { askConfirmation } = useOverlays();

  async function dismiss(): Promise<void> {
    const question = { title: 'Dismiss for everyone?', message: 'This removes the notice from your hub.' };
    if (!(await askConfirmation({ ...question, confirmLabel: 'Dismiss' }))) return;
    await runAction({
      domain: 'persistent_notification',
      service: 'dismiss',
      target: {},
      data: { notification_id: id },
    });
  }

  return (
    <InboxCard
      icon="home-assistant"
      tone="cool"
      title={title}
      message={removeMarkdown(message)}
      caption={formatAge(nowMs - createdAtMs)}
      removal={{ label: `Dismiss ${title || 'notice'}`, isDisabled: !canControl, onPress: () => void dismiss() }}
    />
  );
}

function InboxMenuButton(): ReactNode {
  const { inbox } = useRuntime().notifications;
  const { serverId } = useConnection();
  const { showMenu, runReportingErrors } = useOverlays();
  const commands = useAlertCommands();
  const unreadCount = useUnreadCount();

  function openMenu(): void {
    showMenu('Inbox', [
      {
        title: 'Mark all as read',
        icon: 'check-all',
        isDisabled: unreadCount === 0,
        onPress: () => void runReportingErrors(() => inbox.markAllRead()),
      },
      {
        title: 'Delete all',
        icon: 'trash-can-outline',
        isDisabled: inbox.alerts.get().length === 0,
        onPress: () => commands.remove(inbox.alerts.get()),
      },
      { title: 'Alert settings', icon: 'bell-cog-outline', onPress: () => openAlertSettings(serverId) },
    ]);
  }

  return <IconButton icon="dots-vertical" label="Inbox options" onPress={openMenu} />;
}

function EmptyInbox({ nowMs }: { nowMs: number }): ReactNode {
  const { serverId } = useConnection();
  const isEnabled = useAlertSettings()?.isEnabled;
  return (
    <ScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
      <InboxNotices nowMs={nowMs} isInboxEmpty />
      <EmptyState
        icon="bell"
        satelliteIcons={['doorbell', 'smoke-detector', 'garage', 'water-alert']}
        title="No notifications"
        message={
          isEnabled
            ? 'Alerts from your home, such as a leak or an open door, appear here.'
            : 'Turn on alerts to hear about a leak or an open door, wherever you are.'
        }
        action={{ label: isEnabled ? 'Alert settings' : 'Set up alerts', onPress: () => openAlertSettings(serverId) }}
      />
    </ScrollView>
  );
}

export function InboxScreen(): ReactNode {
  const { notifications, serverRecords, platform, log } = useRuntime();
  const { inbox } = notifications;
  const { locale } = platform.device.info;
  const alerts = useObservable(inbox.alerts);
  const servers = useObservable(serverRecords);
  const persistentNotifications = usePersistentNotifications();
  const nowMs = useNowMs(30_000);
  const items = useMemo(
    () => createInboxItems(alerts, persistentNotifications, { nowMs, locale }),
    [alerts, persistentNotifications, nowMs, locale],
  );
  // Alerts keep their unread mark until the user leaves the screen.
  useFocusEffect(
    useCallback(
      () => () => {
        try {
          inbox.markAllRead();
        } catch (error) {
          log.addError('Marking the inbox read', error);
        }
      },
      [inbox, log],
    ),
  );

  function renderItem(item: InboxItem): ReactNode {
    if (item.type === 'heading') return <SectionTitle>{item.title}</SectionTitle>;
    if (item.type === 'persistent') return <PersistentCard notification={item.notification} nowMs={nowMs} />;
    const { id, serverId, receivedAtMs } = item.alert;
    const serverName = servers.length > 1 && servers.find((server) => server.id === serverId)?.name;
    const caption = [formatAlertTime(receivedAtMs, nowMs, locale), serverName].filter(Boolean).join(' · ');
    // The key keeps a recycled row from showing the swipe or the image state of another alert.
    return <AlertCard key={id} alert={item.alert} caption={caption} />;
  }

  return (
    <Screen kind="tab" title="Inbox" isScrollable={false} actions={<InboxMenuButton />}>
      {items.length === 0 ? (
        <EmptyInbox nowMs={nowMs} />
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => (
            <View style={item.type === 'heading' ? styles.heading : styles.card}>{renderItem(item)}</View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<InboxNotices nowMs={nowMs} isInboxEmpty={false} />}
          ListFooterComponent={
            <Text variant="state" isSecondary isCentered style={styles.footer}>
              The inbox keeps the newest {MAX_ALERT_COUNT.toLocaleString('en-GB')} alerts.
            </Text>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin, paddingBottom: 24 },
  emptyContent: { flexGrow: 1 },
  heading: { paddingTop: 12, paddingBottom: SPACING.gap },
  card: { paddingBottom: SPACING.gap },
  footer: { paddingTop: SPACING.gap },
});
