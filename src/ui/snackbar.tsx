import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { Button } from './button';
import type { Action } from './notice';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';

const DURATION_MS = 6_000;
/** Reaching the action takes several presses of a D-pad. */
const TV_DURATION_MS = 10_000;
/** Keeps a snackbar above the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 80;

interface SnackbarProps {
  message: string;
  action?: Action;
  onDismiss(): void;
}

/** Paper's own action has no focus ring. */
function TvContent({ message, action, onDismiss }: SnackbarProps): ReactNode {
  return (
    <View style={styles.tvContent}>
      <Text style={styles.tvMessage}>{message}</Text>
      {action && (
        <Button
          variant="tonal"
          label={action.label}
          onPress={() => {
            action.onPress();
            onDismiss();
          }}
        />
      )}
    </View>
  );
}

export function Snackbar(props: SnackbarProps): ReactNode {
  const { message, action, onDismiss } = props;
  const { colors, outline, isTv } = useTheme();
  return (
    <PaperSnackbar
      visible
      duration={isTv ? TV_DURATION_MS : DURATION_MS}
      action={action && !isTv ? { ...action, contentStyle: { minHeight: MIN_TARGET_SIZE } } : undefined}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, isTv && styles.tvWrapper]}
      // The focus ring has the colour of the inverse surface.
      style={[styles.snackbar, isTv && [{ backgroundColor: colors.raised }, outline]]}
    >
      {isTv ? <TvContent {...props} /> : message}
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: 560, alignSelf: 'center' },
  // Beside the centre of the screen, where a detail screen shows its state. The width includes the overscan.
  tvWrapper: { maxWidth: 376, alignSelf: 'flex-end' },
  snackbar: { borderRadius: RADIUS.field },
  tvContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.margin },
  tvMessage: { flex: 1 },
});
