import { type ReactNode, useEffect, useState } from 'react';
import type { ActionResult, Confirmation } from '../../actions/action';
import { getDomainIcon, getTargetEntityIds, presentEntity } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useEntity, useHome } from '../../runtime/hooks';
import { navigateBack, Screen, Surface } from '../../ui';
import { ConfirmationForm, ServerScope } from '../controls';
import { ExpiredScreen, FailureScreen, Hero, OutcomeScreen, ProgressScreen, SCREEN_TITLE } from './status-screens';

type Step = { status: 'asking' | 'sending' | 'expired' } | ActionResult;

function Question({ confirmation, originText }: { confirmation: Confirmation; originText: string }): ReactNode {
  const { call, description, codeFormat } = confirmation;
  const entity = useEntity(getTargetEntityIds(call)[0] ?? '');
  const home = useHome();
  const presentation = entity && presentEntity(entity, home);
  return (
    <Hero
      icon={presentation?.icon ?? getDomainIcon(call.domain)}
      tone={presentation?.tone ?? 'primary'}
      title={`${description}?`}
      message={presentation ? `Now: ${presentation.summary}\n${originText}` : originText}
      isCompact={codeFormat !== null}
    />
  );
}

export interface ConfirmationViewProps {
  confirmation: Confirmation;
  /** Says what asked, so that the user can tell whether they did. */
  originText: string;
  /** Asks anew after a failure or the timeout: a confirmation works once. */
  onRetry?(): void;
}

/** Asks for one confirmation, and shows how it ends. */
export function ConfirmationView({ confirmation, originText, onRetry }: ConfirmationViewProps): ReactNode {
  const { actions, platform } = useRuntime();
  const [step, setStep] = useState<Step>({ status: 'asking' });
  const { confirmationId, description, expiresAtMs, serverId, source } = confirmation;
  const isAsking = step.status === 'asking';

  useEffect(() => {
    const { scheduler } = platform;
    if (isAsking)
      return scheduler.schedule(Math.max(0, expiresAtMs - scheduler.getTimeMs()), () => setStep({ status: 'expired' }));
  }, [platform, expiresAtMs, isAsking]);

  async function confirm(code: string): Promise<void> {
    setStep({ status: 'sending' });
    const result = await actions.confirmAction(confirmationId, { source, code });
    platform.device.vibrate(result.status === 'done' ? 'toggle' : 'error');
    setStep(result);
  }

  function cancel(): void {
    actions.cancelConfirmation(confirmationId);
    navigateBack();
  }

  const retryAction = onRetry && { label: 'Try again', onPress: onRetry };
  if (step.status === 'sending') return <ProgressScreen message={`${description}…`} />;
  if (step.status === 'done') return <OutcomeScreen icon="check" tone="secure" title="Done" message={description} />;
  if (step.status === 'failed') return <FailureScreen error={step.error} action={retryAction} />;
  if (step.status === 'expired') return <ExpiredScreen action={retryAction} />;
  const hasCode = confirmation.codeFormat !== null;
  const form = (
    <ConfirmationForm confirmation={confirmation} onConfirm={(code) => void confirm(code)} onCancel={cancel} />
  );
  return (
    <Screen title={SCREEN_TITLE} onBack={cancel} footer={!hasCode && form}>
      <ServerScope serverId={serverId}>
        <Question confirmation={confirmation} originText={originText} />
      </ServerScope>
      {hasCode && <Surface isPadded>{form}</Surface>}
    </Screen>
  );
}
