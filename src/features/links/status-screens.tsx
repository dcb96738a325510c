import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { getCodeMessage, getErrorMessage } from '../../common/error-messages';
import type { Tone } from '../../entities';
import { Button, IconCircle, navigateBack, Screen, SPACING, Text, useTheme } from '../../ui';

export const SCREEN_TITLE = 'Confirm';

interface HeroProps {
  icon: string;
  tone: Tone | 'primary';
  title: string;
  message?: string;
  /** Leaves room for a keypad. */
  isCompact?: boolean;
}

export function Hero({ icon, tone, title, message, isCompact }: HeroProps): ReactNode {
  const { hasLargeFont } = useTheme();
  const isTextOnly = isCompact && hasLargeFont;
  return (
    <View aria-live="polite" style={styles.hero}>
      {!isTextOnly && <IconCircle name={icon} tone={tone} size={isCompact ? 72 : 120} />}
      <Text variant={isTextOnly ? 'section' : 'headline'} role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message && (
        <Text variant={isTextOnly ? 'state' : 'body'} isSecondary isCentered>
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
