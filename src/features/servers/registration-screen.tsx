import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useNavigation, usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { toAppError } from '../../common/app-error';
import { getErrorMessage } from '../../common/error-messages';
import type { Server } from '../../connection/server';
import { useRuntime } from '../../runtime/context';
import { Button, FormField, ListRow, Notice, RADIUS, Screen, Section, useOverlays, useTheme } from '../../ui';
import { ServerScope } from '../controls';
import { LocationSection } from '../location';
import { AlertsStep } from '../notifications';
import { SensorSection } from '../sensors';
import { resetNavigation } from './navigation';
import { registrationFormSchema } from './server-form';
import { discardSignIn, type SignIn } from './sign-in';

const STEP_NAMES = ['Name', 'Sharing', 'Alerts'] as const;

interface StepScreenProps {
  step: (typeof STEP_NAMES)[number];
  footer?: ReactNode;
  children: ReactNode;
}

function StepScreen({ step, footer, children }: StepScreenProps): ReactNode {
  const { colors, outline } = useTheme();
  const { isTv } = useRuntime().platform.device.info;
  const stepNames = STEP_NAMES.filter((name) => !isTv || name !== 'Sharing');
  const stepIndex = stepNames.findIndex((name) => name === step);
  return (
    <Screen
      title="Set up this device"
      subtitle={`Step ${stepIndex + 1} of ${stepNames.length} · ${step}`}
      footer={footer}
    >
      <View aria-hidden style={styles.progress}>
        {stepNames.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, outline, { backgroundColor: index <= stepIndex ? colors.primary : colors.raised }]}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}

function describeRegistrationError(error: unknown): string {
  return toAppError(error).hubError?.code === '404'
    ? "Your hub doesn't have the Mobile App integration. Add “mobile_app:” to its configuration and restart it."
    : getErrorMessage(error);
}

function NameStep({ signIn, onRegistered }: { signIn: SignIn; onRegistered(server: Server): void }): ReactNode {
  const runtime = useRuntime();
  const { platform, servers } = runtime;
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();
  const [deviceId] = useState(() => platform.crypto.createUuid());
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(registrationFormSchema),
    defaultValues: { deviceName: platform.device.info.name },
  });

  usePreventRemove(true, async ({ data }) => {
    if (formState.isSubmitting) return;
    const message = "This hub isn't saved yet, so you would have to sign in again.";
    const options = { title: 'Stop setting up?', message, confirmLabel: 'Stop', cancelLabel: 'Continue setup' };
    if (!(await askConfirmation({ ...options, isDestructive: true }))) return;
    servers.pendingSignIn.set(null);
    discardSignIn(runtime, signIn);
    navigation.dispatch(data.action);
  });

  const submit = handleSubmit(async ({ deviceName }) => {
    try {
      const server = await servers.addServer(signIn, deviceName, deviceId);
      servers.pendingSignIn.set(null);
      onRegistered(server);
    } catch (error) {
      runtime.log.addError('Registering', error);
      setError('root', { message: describeRegistrationError(error) });
    }
  });

  const failureMessage = formState.errors.root?.message;
  const footer = <Button isLarge label="Register" isBusy={formState.isSubmitting} onPress={() => void submit()} />;
  return (
    <StepScreen step="Name" footer={footer}>
      <Section
        title="What should your hub call it?"
        footnote="Your hub gets this name, the model, and the Android and app versions."
        isPadded
      >
        <FormField
          control={control}
          name="deviceName"
          label="Device name"
          hint="Automations use this name to send you alerts."
          returnKeyType="done"
          onSubmitEditing={() => formState.isSubmitting || void submit()}
        />
      </Section>
      {failureMessage && (
        <Notice kind="error" icon="alert-circle-outline" title="Couldn't register" message={failureMessage} />
      )}
      <Section title="You choose next">
        {!platform.device.info.isTv && (
          <>
            <ListRow icon="map-marker-off-outline" title="Location" subtitle="Off until you turn it on" />
            <ListRow icon="battery-off-outline" title="Sensors" subtitle="Off until you turn them on" />
          </>
        )}
        <ListRow icon="bell-outline" title="Alerts" subtitle="Leaks, doorbells and whatever your hub sends" />
      </Section>
    </StepScreen>
  );
}

function ChoiceSteps({ server }: { server: Server }): ReactNode {
  const { isTv } = useRuntime().platform.device.info;
  const [step, setStep] = useState<'sharing' | 'alerts' | 'finished'>(isTv ? 'alerts' : 'sharing');
  // The server is saved, so Back leads to the previous choice or to the dashboard.
  usePreventRemove(step !== 'finished', () => setStep(step === 'alerts' && !isTv ? 'sharing' : 'finished'));
  useEffect(() => {
    if (step === 'finished') resetNavigation('/');
  }, [step]);

  if (step === 'sharing') {
    return (
      <StepScreen
        key={step}
        step="Sharing"
        footer={<Button isLarge label="Continue" onPress={() => setStep('alerts')} />}
      >
        <Notice
          icon="shield-lock-outline"
          title={`Registered as ${server.deviceName}`}
          message="What you share goes to your hub and nowhere else."
        />
        <LocationSection serverId={server.id} />
        <SensorSection serverId={server.id} />
      </StepScreen>
    );
  }
  return (
    <StepScreen step="Alerts">
      <AlertsStep onDone={() => setStep('finished')} />
    </StepScreen>
  );
}

export function RegistrationScreen(): ReactNode {
  const [signIn] = useState(useRuntime().servers.pendingSignIn.get);
  const [server, setServer] = useState<Server>();
  if (!signIn) return <Redirect href="/servers/add" />;
  if (!server) return <NameStep signIn={signIn} onRegistered={setServer} />;
  return (
    <ServerScope serverId={server.id}>
      <ChoiceSteps server={server} />
    </ServerScope>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
});
