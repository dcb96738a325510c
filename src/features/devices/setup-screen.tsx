import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { getCodeMessage, getErrorMessage } from '../../common/error-messages';
import { useCanControl, useConnection, useHome, useObservable, useServer } from '../../runtime/hooks';
import { EmptyState, Notice, Screen, Skeleton } from '../../ui';
import { ConnectionBanner, ServerScope } from '../controls';
import { DONE_ACTION, FlowStepView } from './flow-step-view';
import { createFlowTranslator } from './flow-text';
import { SetupFlow } from './setup-flow';

function Setup({ flowId }: { flowId: string }): ReactNode {
  const connection = useConnection();
  const { locale } = useHome();
  const canControl = useCanControl();
  const [flow] = useState(() => new SetupFlow(connection, flowId, locale));
  useEffect(() => flow.start(), [flow]);
  const { step, translations, isBusy, error } = useObservable(flow.state);

  if (step === 'gone') {
    const message = 'It was finished somewhere else, or your hub has restarted since.';
    return (
      <EmptyState icon="information-outline" title="This setup has ended" message={message} action={DONE_ACTION} />
    );
  }
  if (step === null) {
    if (!canControl) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          title="Not connected"
          message="Setup continues once the app is connected to your hub."
        />
      );
    }
    if (error === null) return <Skeleton rowCount={3} />;
    const action = { label: 'Retry', onPress: () => flow.refresh() };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't start the setup"
        message={getErrorMessage(error)}
        action={action}
      />
    );
  }
  return (
    <>
      {error !== null && (
        <Notice
          kind="error"
          icon="alert-circle-outline"
          title={getErrorMessage(error)}
          action={step.type === 'progress' ? { label: 'Retry', onPress: () => flow.refresh() } : undefined}
        />
      )}
      <FlowStepView
        key={step.step_id}
        flow={flow}
        step={step}
        translate={createFlowTranslator(translations, step)}
        isBusy={isBusy}
      />
    </>
  );
}

/** The hub counts a member's request for a step as a failed login, so a member's app never sends one. */
function AdminOnlySetup({ flowId }: { flowId: string }): ReactNode {
  if (useServer()?.userIsAdmin) return <Setup key={flowId} flowId={flowId} />;
  return (
    <EmptyState
      icon="shield-account-outline"
      title="For administrators"
      message={getCodeMessage('adminRequired')}
      action={DONE_ACTION}
    />
  );
}

export function SetupScreen(): ReactNode {
  const { flowId } = useLocalSearchParams<{ flowId: string }>();
  return (
    <ServerScope>
      <Screen title="Set up a device">
        <ConnectionBanner />
        <AdminOnlySetup flowId={flowId} />
      </Screen>
    </ServerScope>
  );
}
