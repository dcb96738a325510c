import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS } from './tokens';
import { Touchable } from './touchable';

/** A longer label would squeeze the text, so its button goes below it. */
const MAX_INLINE_LABEL_LENGTH = 8;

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
  const { colors, outline, hasLargeFont } = useTheme();
  const { fill, text } = {
    info: { fill: colors.primaryContainer, text: colors.onPrimaryContainer },
    success: colors.tones.secure,
    warning: colors.tones.transition,
    error: colors.tones.alert,
  }[kind];
  const isStacked = !!action && (hasLargeFont || action.label.length > MAX_INLINE_LABEL_LENGTH);
  const button = action && (
    <Touchable
      aria-label={action.label}
      onPress={() => action.onPress()}
      style={[styles.action, isStacked && styles.stackedAction]}
    >
      <Text variant="name" color={text}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.notice, { backgroundColor: fill }, outline]}>
      <View style={styles.row}>
        {!hasLargeFont && (
          <View style={styles.icon}>
            <Icon name={icon} color={text} />
          </View>
        )}
        <View style={[styles.text, isStacked && styles.stackedText, (!action || isStacked) && styles.lastText]}>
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
        {!isStacked && button}
      </View>
      {isStacked && button}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: 56, paddingStart: 12, paddingEnd: 6, borderRadius: 20, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginEnd: 10 },
  text: { flex: 1, paddingVertical: 10 },
  lastText: { paddingEnd: 8 },
  stackedText: { paddingBottom: 0 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  stackedAction: { alignSelf: 'flex-end' },
});
