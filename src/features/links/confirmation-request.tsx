import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { ActionRequest, ActionResult } from '../../actions/action';
import { useRuntime } from '../../runtime/context';
import { ConfirmationView } from './confirmation-view';
import { getEntityRoute } from './service';
import { FailureScreen, ProgressScreen } from './status-screens';

export interface ConfirmationRequestProps {
  request: ActionRequest;
  originText: string;
}

function ConfirmationAttempt({
  request,
  originText,
  onRetry,
}: ConfirmationRequestProps & { onRetry(): void }): ReactNode {
  const { actions } = useRuntime();
  const [result, setResult] = useState<ActionResult | null>(null);
  const requestConfirmation = useEffectEvent(() => actions.executeAction({ ...request, alwaysConfirms: true }));
  useEffect(() => void requestConfirmation().then(setResult), []);

  if (result?.status === 'needsConfirmation') {
    return <ConfirmationView confirmation={result.confirmation} originText={originText} onRetry={onRetry} />;
  }
  if (result?.status !== 'failed') return <ProgressScreen message="Checking the device…" />;
  const action =
    result.error.code === 'noAction' && 'entityId' in request
      ? { label: 'Open device', onPress: () => router.replace(getEntityRoute(request)) }
      : { label: 'Try again', onPress: onRetry };
  return <FailureScreen error={result.error} action={action} />;
}

/** Asks whether to run `request`, whatever its target is. Until the user's tap it only reads states. */
export function ConfirmationRequest(props: ConfirmationRequestProps): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0);
  return <ConfirmationAttempt key={attemptCount} {...props} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}
