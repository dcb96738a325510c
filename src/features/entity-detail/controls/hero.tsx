import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeAgo, isInactiveState, isMissingState } from '../../../entities';
import { useNowMs } from '../../../runtime/hooks';
import { addAlpha, IconCircle, Text, type TextProps, useTheme } from '../../../ui';
import { useDetail } from '../detail-context';

const AGE_INTERVAL_MS = 30_000;
const MAX_VALUE_LENGTH = 11;
const MAX_TITLE_LENGTH = 32;

/** The top of the screen: the state and the one large control. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.hero}>{children}</View>;
}

/** Returns `5 min ago` or `just now`, and keeps it current. */
export function useRelativeTime(timeMs: number): string {
  return formatTimeAgo(useNowMs(AGE_INTERVAL_MS) - timeMs);
}

function selectVariant({ length }: string): TextProps['variant'] {
  if (length <= MAX_VALUE_LENGTH) return 'value';
  return length <= MAX_TITLE_LENGTH ? 'title' : 'appBar';
}

/** Shows the state and the time of its last change, unless `title` or `caption` replace them. */
export function StateHeader({ title, caption }: { title?: string; caption?: string | null }): ReactNode {
  const { entity, presentation } = useDetail();
  const changeTime = useRelativeTime(entity.lastChanged);
  const text = title ?? presentation.stateLabel;
  return (
    <View>
      <Text variant={selectVariant(text)} isCentered>
        {text}
      </Text>
      <Text isSecondary isCentered>
        {caption ?? `Changed ${changeTime}`}
      </Text>
    </View>
  );
}

/** A translucent disc of `color` behind a smaller one. */
export function Halo({ size, color, children }: { size: number; color: string; children: ReactNode }): ReactNode {
  return (
    <View style={[styles.halo, { width: size, height: size, backgroundColor: addAlpha(color, 0.35) }]}>{children}</View>
  );
}

/** The entity's icon in the colour of its state. */
export function StateBadge({ size = 160 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  const { entity, presentation } = useDetail();
  const { icon, tone } = presentation;
  // Grey would make a value, such as a reading or a date, look switched off.
  const isValue = tone === 'neutral' && !isInactiveState(entity.state) && !isMissingState(entity.state);
  const fill = isValue ? colors.primaryContainer : colors.tones[tone].fill;
  return (
    <Halo size={size} color={fill}>
      <IconCircle name={icon} tone={isValue ? 'primary' : tone} size={size * 0.74} />
    </Halo>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 20, paddingTop: 8, paddingBottom: 12 },
  halo: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
