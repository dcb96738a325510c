import { type ReactNode, useState } from 'react';
import { isOnline } from '../../connection/connection-status';
import type { Server } from '../../connection/server';
import { useRuntime } from '../../runtime/context';
import { useConnectionStatus } from '../../runtime/hooks';
import { Button, ListRow, RowSpinner, Section, Sheet, Text, useOverlays } from '../../ui';
import { openSignIn } from '../controls';
import type { DeletionResult } from './remove-server';

const TOKEN_ADVICE =
  "This device's sign-in is still valid on the hub. Delete it there in your profile, under Security.";

function listRemainingSteps({ deviceName, userIsAdmin }: Server, result: DeletionResult): string[] {
  const subject = userIsAdmin ? 'You' : 'An administrator';
  const registrationAdvice = `The hub may still list “${deviceName}”. ${subject} can delete it there under Settings, Devices & services, Mobile App.`;
  return [
    ...(result.isRegistrationDeleted ? [] : [registrationAdvice]),
    ...(result.isTokenRevoked ? [] : [TOKEN_ADVICE]),
  ];
}

function RemainingStepsSheet({ steps, onClose }: { steps: string[]; onClose(): void }): ReactNode {
  return (
    <Sheet title="Left on your hub" onDismiss={onClose}>
      {steps.map((step) => (
        <Text key={step} isSecondary>
          {step}
        </Text>
      ))}
      <Button isLarge label="OK" onPress={onClose} />
    </Sheet>
  );
}

/** Signs in, signs out and deletes the server in scope. */
export function AccountSection({ server }: { server: Server }): ReactNode {
  const { servers } = useRuntime();
  const { askConfirmation, runReportingErrors, showSheet } = useOverlays();
  const status = useConnectionStatus();
  const [runningAction, setRunningAction] = useState<'signOut' | 'delete' | null>(null);

  async function runAction(action: 'signOut' | 'delete', operation: () => Promise<string[]>): Promise<void> {
    setRunningAction(action);
    await runReportingErrors(async () => {
      const steps = await operation();
      if (steps.length > 0) void showSheet((close) => <RemainingStepsSheet steps={steps} onClose={() => close()} />);
    });
    setRunningAction(null);
  }

  async function signOut(): Promise<void> {
    const message =
      'Controls, alerts and sharing stop until you sign in again. Your dashboards, widgets and tags stay.';
    if (!(await askConfirmation({ title: `Sign out of ${server.name}?`, message, confirmLabel: 'Sign out' }))) return;
    await runAction('signOut', async () => ((await servers.signOut(server.id)).isTokenRevoked ? [] : [TOKEN_ADVICE]));
  }

  async function deleteServer(): Promise<void> {
    const warning = isOnline(status) ? '' : " The app isn't connected, so the hub may keep its record of this device.";
    const message = `This removes its dashboards, widgets, tags, alerts and saved states from this device.${warning}`;
    const options = { title: `Delete ${server.name}?`, message, confirmLabel: 'Delete', isDestructive: true };
    if (!(await askConfirmation(options))) return;
    await runAction('delete', async () => listRemainingSteps(server, await servers.deleteServer(server.id)));
  }

  const spinner = <RowSpinner label="Working" />;
  const isDisabled = runningAction !== null;
  return (
    <Section title="Account" footnote={`Home Assistant ${server.hubVersion}`}>
      <ListRow
        icon="account-outline"
        tone="primary"
        title={server.userName || 'Hub user'}
        subtitle={server.userIsAdmin ? 'Administrator' : 'Household member'}
      />
      {server.authState === 'signedIn' || runningAction ? (
        <ListRow
          icon="logout"
          title="Sign out"
          isDisabled={isDisabled}
          trailing={runningAction === 'signOut' && spinner}
          onPress={() => void signOut()}
        />
      ) : (
        <ListRow icon="login" title="Sign in again" hasChevron onPress={() => openSignIn(server.id)} />
      )}
      <ListRow
        icon="delete-outline"
        tone="alert"
        title="Delete server"
        isDisabled={isDisabled}
        trailing={runningAction === 'delete' && spinner}
        onPress={() => void deleteServer()}
      />
    </Section>
  );
}
