import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServer } from '../../runtime/hooks';
import { Button, Illustration, ListRow, Notice, Section, SPACING, Text, useOverlays, useTheme } from '../../ui';
import { useAlertSettings, useEnableAlerts } from './hooks';
import { NotificationPermissionHint } from './permission-hint';
import { QUEUE_EXPLANATION, QUEUE_NEEDS_ADMIN, QUEUE_QUESTION } from './queue-texts';
import { useQueueChoice } from './use-queue-choice';

/** Registration's last step, for the server in scope. Nothing is requested or created before the user turns alerts on. */
export function AlertsStep({ onDone }: { onDone(): void }): ReactNode {
  const { isTv } = useTheme();
  const enableAlerts = useEnableAlerts();
  const settings = useAlertSettings();
  const isAdmin = useServer()?.userIsAdmin;
  const { runReportingErrors } = useOverlays();
  const { failure, choose } = useQueueChoice();
  const [keepsAlerts, setKeepsAlerts] = useState<boolean | null>(null);
  const [isBusy, setBusy] = useState(false);

  async function turnOn(answer: boolean): Promise<void> {
    setBusy(true);
    await runReportingErrors(async () => {
      if ((await enableAlerts()) && (await choose(answer))) onDone();
    });
    setBusy(false);
  }

  return (
    <>
      <View style={styles.introduction}>
        {!isTv && (
          <Illustration
            icon="bell-ring"
            satelliteIcons={['doorbell', 'smoke-detector', 'garage', 'water-alert']}
            size={140}
          />
        )}
        <Text isSecondary isCentered>
          Alerts come straight from your hub, with no other service in between. Android will ask to allow notifications
          and to let the app run in the background.
        </Text>
      </View>
      <View role="radiogroup" aria-label={QUEUE_QUESTION}>
        <Section
          title={QUEUE_QUESTION}
          footnote={isAdmin ? QUEUE_EXPLANATION : `${QUEUE_EXPLANATION} ${QUEUE_NEEDS_ADMIN}`}
        >
          <ListRow
            icon="tray-arrow-down"
            tone={keepsAlerts === true ? 'primary' : 'neutral'}
            title="Yes, keep them"
            subtitle="They arrive when this device is back online"
            isSelected={keepsAlerts === true}
            isDisabled={isBusy}
            onPress={() => setKeepsAlerts(true)}
          />
          <ListRow
            icon="tray-remove"
            tone={keepsAlerts === false ? 'primary' : 'neutral'}
            title="No"
            subtitle="Alerts sent in that time are lost"
            isSelected={keepsAlerts === false}
            isDisabled={isBusy}
            onPress={() => setKeepsAlerts(false)}
          />
        </Section>
      </View>
      {settings?.isPermissionMissing && <NotificationPermissionHint />}
      {failure && (
        <Notice kind="warning" icon="tray-alert" title="Alerts are on, but missed ones aren't kept" message={failure} />
      )}
      <View style={[styles.buttons, isTv && styles.tvButtons]}>
        <Button
          isLarge
          label={failure ? 'Try again' : 'Turn on alerts'}
          isDisabled={keepsAlerts === null}
          isBusy={isBusy}
          onPress={() => keepsAlerts !== null && void turnOn(keepsAlerts)}
        />
        <Button label="Not now" variant="text" onPress={onDone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.margin },
  tvButtons: { flexDirection: 'row', justifyContent: 'center' },
  buttons: { marginTop: 'auto', gap: SPACING.gap },
});
