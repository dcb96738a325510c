import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../entities/presentation';
import { Button } from './button';
import { Icon } from './icon';
import type { Action } from './notice';
import { Text } from './text';
import { useTheme } from './theme';

/** Leaves room for the text and the action in a TV's height of 540 dp, and at a large font size. */
const COMPACT_ILLUSTRATION_SIZE = 140;

/** Where each satellite sits, as a fraction of the illustration's size. */
const SATELLITE_SLOTS: { tone: Tone; left: number; top: number }[] = [
  { tone: 'on', left: 0.06, top: 0.12 },
  { tone: 'heat', left: 0.77, top: 0.17 },
  { tone: 'secure', left: 0.02, top: 0.63 },
  { tone: 'cool', left: 0.68, top: 0.77 },
];

interface IllustrationProps {
  icon: string;
  /** Up to four small icons that orbit the main one. */
  satelliteIcons?: readonly string[];
  size?: number;
}

export function Illustration({ icon, satelliteIcons = [], size = 200 }: IllustrationProps): ReactNode {
  const { colors, outline } = useTheme();
  const getSquare = (scale: number, radiusScale: number) => ({
    width: size * scale,
    height: size * scale,
    borderRadius: size * scale * radiusScale,
  });
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <View style={[styles.ring, getSquare(1, 0.5), { borderColor: colors.divider }]} />
      <View style={[styles.ring, getSquare(0.73, 0.5), { borderColor: colors.divider }]} />
      <View style={[styles.centered, getSquare(0.43, 0.33), { backgroundColor: colors.primaryContainer }, outline]}>
        <Icon name={icon} size={size * 0.22} color={colors.onPrimaryContainer} />
      </View>
      {SATELLITE_SLOTS.map(({ tone, left, top }, index) => {
        const satelliteIcon = satelliteIcons[index];
        const placement = { left: left * size, top: top * size, backgroundColor: colors.tones[tone].fill };
        return (
          satelliteIcon && (
            <View key={tone} style={[styles.centered, styles.satellite, getSquare(0.19, 0.33), placement, outline]}>
              <Icon name={satelliteIcon} size={size * 0.095} color={colors.tones[tone].text} />
            </View>
          )
        );
      })}
    </View>
  );
}

export interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: Action & { icon?: string };
  /** Leaves the illustration out on a TV, for a screen whose controls need the height. */
  isCompactOnTv?: boolean;
}

/** Fills the free space of a screen. Also shows an error: its cause as `message`, and a way on as `action`. */
export function EmptyState({ title, message, action, isCompactOnTv, ...illustration }: EmptyStateProps): ReactNode {
  const { isTv, hasLargeFont } = useTheme();
  return (
    <View style={[styles.centered, styles.container, isTv && styles.tvContainer]}>
      {!(isTv && isCompactOnTv) && (
        <Illustration {...illustration} size={isTv || hasLargeFont ? COMPACT_ILLUSTRATION_SIZE : illustration.size} />
      )}
      <Text variant="headline" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text isSecondary isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  container: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 24 },
  tvContainer: { paddingVertical: 0 },
  ring: { position: 'absolute', borderWidth: 1 },
  satellite: { position: 'absolute' },
  title: { marginTop: 32 },
  message: { marginTop: 8, maxWidth: 340 },
  action: { marginTop: 24 },
});
