import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { ActionResult, Confirmation } from '../../actions/action';
import { getCodeMessage, getErrorMessage } from '../../common/error-messages';
import { getDomainIcon, getTargetEntityIds, presentEntity, type Tone } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useEntity, useHome } from '../../runtime/hooks';
import { Button, IconCircle, navigateBack, Screen, SPACING, Surface, Text } from '../../ui';
import { ConfirmationForm, ServerScope } from '../controls';

const SCREEN_TITLE = 'Confirm';

type Step = { status: 'asking' | 'sending' | 'expired' } | ActionResult;

interface HeroProps {
  icon: string;
  tone: Tone | 'primary';
  title: string;
  message?: string;
  isCompact?: boolean;
}

function Hero({ icon, tone, title, message, isCompact }: HeroProps): ReactNode {
  return (
    <View aria-live="polite" style={styles.hero}>
      <IconCircle name={icon} tone={tone} size={isCompact ? 72 : 120} />
      <Text variant="headline" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message && (
        <Text isSecondary isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

export interface OutcomeScreenProps extends HeroProps {
  action?: { label: string; onPress(): void };
}

export function OutcomeScreen({ action, ...hero }: OutcomeScreenProps): ReactNode {
  const footer = (
    <>
      {action && <Button isLarge {...action} />}
      <Button isLarge variant={action ? 'neutral' : 'filled'} label="Close" onPress={navigateBack} />
    </>
  );
  return (
    <Screen title={SCREEN_TITLE} footer={footer}>
      <Hero {...hero} />
    </Screen>
  );
}

export function ExpiredScreen({ action }: Pick<OutcomeScreenProps, 'action'>): ReactNode {
  const message = getCodeMessage('confirmationExpired');
  return (
    <OutcomeScreen
      icon="timer-sand-complete"
      tone="transition"
      title="Confirmation expired"
      message={message}
      action={action}
    />
  );
}

export function FailureScreen({ error, action }: { error: unknown } & Pick<OutcomeScreenProps, 'action'>): ReactNode {
  return (
    <OutcomeScreen
      icon="alert-circle-outline"
      tone="alert"
      title="That didn't work"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

export function ProgressScreen({ message }: { message: string }): ReactNode {
  return (
    <Screen title={SCREEN_TITLE}>
      <View style={styles.hero}>
        <ActivityIndicator size={56} aria-label={message} />
        <Text isSecondary isCentered style={styles.title}>
          {message}
        </Text>
      </View>
    </Screen>
  );
}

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
  return (
    <Screen title={SCREEN_TITLE} onBack={cancel}>
      <ServerScope serverId={serverId}>
        <Question confirmation={confirmation} originText={originText} />
      </ServerScope>
      <Surface isPadded>
        <ConfirmationForm confirmation={confirmation} onConfirm={(code) => void confirm(code)} onCancel={cancel} />
      </Surface>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.margin,
    gap: SPACING.gap,
  },
  title: { marginTop: SPACING.gap },
});
