import type { ReactNode } from 'react';
import { useCanControl, useObservable, useServer } from '../../runtime/hooks';
import { ButtonListRow, ListRow, Notice, Section, SwitchRow, useOverlays } from '../../ui';
import { type AlertSettings, getQueueState, type QueueState } from './alert-settings';
import { useAlertController } from './hooks';
import { QUEUE_EXPLANATION, QUEUE_NEEDS_ADMIN, QUEUE_QUESTION } from './queue-texts';
import { canShareQueue } from './queue-watcher';
import { useQueueChoice } from './use-queue-choice';

const PROBLEM_TITLES: Partial<Record<QueueState, string>> = {
  notSetUp: 'Not set up on your hub',
  automationOff: 'The automation is turned off',
  automationMissing: 'The automation was deleted',
};

function getMemberAdvice(state: QueueState, hubVersion: string): string {
  if (!canShareQueue(hubVersion)) return 'For your user, this needs Home Assistant 2025.12 or newer.';
  return state === 'notSetUp' ? QUEUE_NEEDS_ADMIN : 'An administrator of your hub can repair it in their app.';
}

export function QueueSection({ settings }: { settings: AlertSettings }): ReactNode {
  const controller = useAlertController();
  const { userIsAdmin = false, hubVersion = '' } = useServer() ?? {};
  const canControl = useCanControl();
  const isSettingUp = useObservable(controller.isSettingUpQueue);
  const { askConfirmation, runReportingErrors, showSnackbar } = useOverlays();
  const { failure, choose } = useQueueChoice();
  const state = getQueueState(settings);
  const problemTitle = PROBLEM_TITLES[state];
  const repairButton = {
    label: state === 'notSetUp' ? 'Set up' : 'Repair',
    isDisabled: !canControl,
    onPress: () => void choose(true),
  };

  async function changeAnswer(keepsAlerts: boolean): Promise<void> {
    const question = { title: QUEUE_QUESTION, message: QUEUE_EXPLANATION, confirmLabel: 'Keep alerts' };
    if (!keepsAlerts || (await askConfirmation(question))) await choose(keepsAlerts);
  }

  async function removeQueue(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Remove the automation?',
      message: 'No device in your household will get the alerts that it misses.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed && (await runReportingErrors(() => controller.removeQueue()))) showSnackbar('Automation removed');
  }

  return (
    <>
      <Section title="Missed alerts">
        <SwitchRow
          icon="tray-arrow-down"
          title="Keep alerts while offline"
          subtitle={
            state === 'ready'
              ? 'Your hub keeps them in its activity log until this device is back'
              : 'Alerts sent while this device is out of reach are lost'
          }
          isOn={settings.keepsAlerts === true}
          isDisabled={isSettingUp}
          onChange={(isOn) => void changeAnswer(isOn)}
        />
        {isSettingUp && <ListRow icon="timer-sand" title="Setting up…" subtitle="Testing the automation on your hub" />}
        {!isSettingUp && problemTitle && (
          <ButtonListRow
            icon="alert-outline"
            tone="transition"
            title={problemTitle}
            subtitle={userIsAdmin ? undefined : getMemberAdvice(state, hubVersion)}
            button={userIsAdmin ? repairButton : undefined}
          />
        )}
        {userIsAdmin && settings.queue && !isSettingUp && (
          <ListRow
            icon="trash-can-outline"
            tone="alert"
            title="Remove the automation"
            subtitle="For everyone in your household"
            isDisabled={!canControl}
            onPress={() => void removeQueue()}
          />
        )}
      </Section>
      {failure && <Notice kind="error" icon="alert-circle-outline" title="Couldn't set this up" message={failure} />}
    </>
  );
}
