import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, SPACING, Text, useTheme } from '../../ui';

const TITLE = 'Talk to your home';
const MESSAGE = 'Try “Turn on the kitchen lights”. Only your hub hears what you say.';

/** `isCompact` leaves room for a notice or the keyboard. */
export function Welcome({ isCompact }: { isCompact: boolean }): ReactNode {
  const { hasLargeFont } = useTheme();
  if (!hasLargeFont) {
    return (
      <EmptyState
        isCompactOnTv
        icon="microphone"
        size={isCompact ? 100 : 170}
        satelliteIcons={isCompact ? [] : ['lightbulb', 'thermometer', 'timer-outline', 'roller-shade']}
        title={TITLE}
        message={MESSAGE}
      />
    );
  }
  // At a large font size, either the text or a notice fills the space above the controls.
  if (isCompact) return <View style={styles.texts} />;
  return (
    <View style={styles.texts}>
      <Text variant="headline" role="heading" isCentered>
        {TITLE}
      </Text>
      <Text isSecondary isCentered>
        {MESSAGE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.margin, gap: SPACING.gap },
});
