import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, formatPercent, type Tone } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useNowMs } from '../../runtime/hooks';
import { Button, Icon, RADIUS, SPACING, Text, useTheme } from '../../ui';
import type { Alert, ResponseState } from './alert';
import { AlertImage } from './alert-image';
import { getImageTarget } from './alert-images';
import { getAlertTone } from './alert-tone';
import { InboxCard } from './inbox-card';
import { type AlertOptions, getPayloadKind, parseActions, parseOptions, removeFormatting } from './payload';
import { SwipeToDelete } from './swipe-to-delete';
import { useAlertCommands } from './use-alert-commands';

const RESPONSES: Record<ResponseState, { icon: string; tone: Tone; text: string }> = {
  pending: { icon: 'timer-sand', tone: 'transition', text: 'is waiting for your hub, for up to 5 minutes' },
  sent: { icon: 'check-circle-outline', tone: 'secure', text: 'sent' },
  notSent: { icon: 'alert-circle-outline', tone: 'alert', text: "wasn't sent" },
  uncertain: { icon: 'help-circle-outline', tone: 'alert', text: 'may not have been sent' },
};

function StatusLine({ icon, tone, text }: { icon: string; tone: Tone; text: string }): ReactNode {
  const color = useTheme().colors.tones[tone].text;
  return (
    <View style={styles.status}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="state" color={color} aria-live="polite" style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

function Chronometer({ timeMs }: { timeMs: number }): ReactNode {
  const remainingSeconds = (timeMs - useNowMs(1_000)) / 1000;
  return (
    <Text variant="label">{`${formatDuration(Math.abs(remainingSeconds))} ${remainingSeconds > 0 ? 'left' : 'elapsed'}`}</Text>
  );
}

function ProgressBar({ current, max }: { current: number; max: number }): ReactNode {
  const { colors, outline } = useTheme();
  const percent = Math.round((current / max) * 100);
  const label = formatPercent(percent, useRuntime().platform.device.info.locale);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.status}>
      <View style={[styles.track, { backgroundColor: colors.raised }, outline]}>
        <View style={[styles.level, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      <Text variant="label">{label}</Text>
    </View>
  );
}

/** Returns null for an alert that is only text. */
function useDetails(alert: Alert, { progress, chronometerTimeMs }: AlertOptions): ReactNode {
  const imageTarget = getImageTarget(useRuntime(), alert);
  const commands = useAlertCommands();
  const { isCleared, response } = alert;
  const actions = isCleared ? [] : parseActions(alert);
  const status = response && RESPONSES[response.state];
  const details = [
    imageTarget && <AlertImage key="image" alert={alert} target={imageTarget} />,
    !isCleared && progress && !progress.isIndeterminate && <ProgressBar key="progress" {...progress} />,
    !isCleared && chronometerTimeMs && <Chronometer key="chronometer" timeMs={chronometerTimeMs} />,
    actions.length > 0 && (
      <View key="actions" style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={index}
            label={action.title}
            variant={index === 0 ? 'tonal' : 'neutral'}
            isDisabled={response?.state === 'pending'}
            onPress={() => commands.runAction(alert, action)}
            style={styles.action}
          />
        ))}
      </View>
    ),
    status && <StatusLine key="response" {...status} text={`“${response.title}” ${status.text}`} />,
  ].filter(Boolean);
  return details.length > 0 ? details : null;
}

export interface AlertCardProps {
  alert: Alert;
  caption: string;
  hasDeleteButton?: boolean;
}

export function AlertCard({ alert, caption, hasDeleteButton = true }: AlertCardProps): ReactNode {
  const commands = useAlertCommands();
  const options = parseOptions(alert, alert.receivedAtMs);
  const details = useDetails(alert, options);
  const content =
    getPayloadKind(alert) === 'alert'
      ? {
          icon: options.iconName ?? 'bell',
          tone: alert.isCleared ? 'neutral' : getAlertTone(options),
          title: removeFormatting(alert.title),
          message: removeFormatting(alert.message),
        }
      : {
          icon: 'code-tags',
          tone: 'neutral' as const,
          title: 'Unsupported command',
          message: `Your hub sent “${alert.message}”, which this app doesn't carry out.`,
        };
  const remove = (): void => commands.remove([alert]);
  return (
    <SwipeToDelete testID={`swipe-${alert.id}`} onDelete={remove}>
      <InboxCard
        {...content}
        caption={alert.isCleared ? `${caption} · Cleared by your hub` : caption}
        isUnread={!alert.isRead}
        onPress={() => commands.open(alert)}
        removal={hasDeleteButton ? { label: `Delete ${content.title || content.message}`, onPress: remove } : undefined}
      >
        {details}
      </InboxCard>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  action: { maxWidth: '100%', paddingHorizontal: SPACING.margin },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  track: { flex: 1, height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
  level: { height: '100%', borderRadius: RADIUS.pill },
});
