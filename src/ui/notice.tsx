import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS } from './tokens';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress(): void;
}

export interface NoticeProps {
  kind?: 'info' | 'success' | 'warning' | 'error';
  icon: string;
  title?: string;
  message?: string;
  action?: Action;
}

/** A coloured strip that explains a state and can offer one way on. */
export function Notice({ kind = 'info', icon, title, message, action }: NoticeProps): ReactNode {
  const { colors, outline } = useTheme();
  const { fill, text } = {
    info: { fill: colors.primaryContainer, text: colors.onPrimaryContainer },
    success: colors.tones.secure,
    warning: colors.tones.transition,
    error: colors.tones.alert,
  }[kind];
  return (
    <View style={[styles.notice, { backgroundColor: fill }, outline]}>
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        {title && (
          <Text variant="label" color={text} aria-live="polite">
            {title}
          </Text>
        )}
        {message && (
          <Text variant="state" color={text}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="name" color={text} isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 56,
    paddingStart: 16,
    paddingEnd: 8,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '35%',
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
