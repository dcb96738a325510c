import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../src/common/error-messages';
import { notifySelf } from '../../src/features/notifications/notify-self';
import type { TrayNotification } from '../../src/platform/notifications';
import { useObservable } from '../../src/runtime/hooks';
import { Button, ButtonRow, Chip, IconButton, ListRow, Section, Text, TextField } from '../../src/ui';
import type { FakeTray } from '../fake-platform/notifications';
import { PanelGroup, type PanelProps } from './panel-controls';
import { SAMPLE_ALERTS } from './sample-alerts';

function TrayItem({ tray, notification }: { tray: FakeTray; notification: TrayNotification }): ReactNode {
  const { title, message, iconName = 'bell', actions, isPersistent } = notification;
  const [replyText, setReplyText] = useState('');
  return (
    <View>
      <ListRow
        icon={iconName}
        title={title || message}
        subtitle={title && message}
        onPress={() => void tray.press(notification)}
        trailing={
          !isPersistent && (
            <IconButton icon="close" label="Swipe away" onPress={() => void tray.dismiss(notification)} />
          )
        }
      />
      <View style={{ paddingHorizontal: 16, gap: 8 }}>
        {actions.some(({ hasInput }) => hasInput) && (
          <TextField label="Reply text" value={replyText} onChangeText={setReplyText} />
        )}
        <ButtonRow>
          {actions.map((action, index) => (
            <Button
              key={index}
              variant="text"
              label={action.title}
              onPress={() => void tray.pressAction(notification, action.title, action.hasInput ? replyText : undefined)}
            />
          ))}
        </ButtonRow>
      </View>
    </View>
  );
}

export function NotificationPanel({ platform, runtime }: PanelProps): ReactNode {
  const { tray, pushService } = platform.notifications;
  const notifications = useObservable(tray.notifications);
  const isServiceRunning = useObservable(pushService.isRunning);
  const isBatteryExempt = useObservable(pushService.batteryExemption);
  const connection = useObservable(runtime.connections.selected);
  const [failure, setFailure] = useState<string | null>(null);

  function sendSample(payload: Record<string, unknown>): void {
    setFailure(null);
    if (connection) notifySelf(runtime, connection, payload).catch((error) => setFailure(getErrorMessage(error)));
  }

  return (
    <>
      <Section title="Notification tray">
        {notifications.length === 0 && <ListRow icon="bell-outline" title="The tray is empty" />}
        {notifications.map((notification) => (
          <TrayItem key={notification.id} tray={tray} notification={notification} />
        ))}
      </Section>
      <PanelGroup title="Have the hub send an alert" footnote="Turn on alerts in the app first.">
        {Object.entries(SAMPLE_ALERTS).map(([label, payload]) => (
          <Button
            key={label}
            variant="neutral"
            label={label}
            isDisabled={!connection}
            onPress={() => sendSample(payload)}
          />
        ))}
        {failure && <Text variant="state">{failure}</Text>}
      </PanelGroup>
      <PanelGroup title="Background delivery">
        <Chip
          label="Service running"
          isSelected={isServiceRunning}
          onPress={() => pushService.isRunning.set(!isServiceRunning)}
        />
        <Chip
          label="Battery exemption"
          isSelected={isBatteryExempt}
          onPress={() => pushService.batteryExemption.set(!isBatteryExempt)}
        />
      </PanelGroup>
    </>
  );
}
