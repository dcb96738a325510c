import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../../entities';
import { useNowMs } from '../../../runtime/hooks';
import { addAlpha, IconCircle, Text, useTheme } from '../../../ui';
import { useDetail } from '../detail-context';

const AGE_INTERVAL_MS = 30_000;
/** These keep the grey of the neutral tone. Other neutral states are values, such as a reading or a date. */
const INACTIVE_STATES = [
  'off',
  'standby',
  'idle',
  'closed',
  'docked',
  'disarmed',
  'not_home',
  'unknown',
  'unavailable',
];
const MAX_LARGE_TITLE_LENGTH = 11;

/** The top of the screen: the state and the one large control. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.hero}>{children}</View>;
}

/** Returns `5 min ago` or `just now`, and keeps it current. */
export function useRelativeTime(timeMs: number): string {
  const age = formatAge(useNowMs(AGE_INTERVAL_MS) - timeMs);
  return age === 'now' ? 'just now' : `${age} ago`;
}

/** Shows the state and the time of its last change, unless `title` or `caption` replace them. */
export function StateHeader({ title, caption }: { title?: string; caption?: string | null }): ReactNode {
  const { entity, presentation } = useDetail();
  const changeTime = useRelativeTime(entity.lastChanged);
  const text = title ?? presentation.stateLabel;
  return (
    <View>
      <Text variant={text.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'value'} isCentered>
        {text}
      </Text>
      <Text isSecondary isCentered>
        {caption ?? `Changed ${changeTime}`}
      </Text>
    </View>
  );
}

/** The entity's icon in the colour of its state. `children` replace the icon. */
export function StateBadge({ size = 160, children }: { size?: number; children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { entity, presentation } = useDetail();
  const { icon, tone } = presentation;
  const isValue = tone === 'neutral' && !INACTIVE_STATES.includes(entity.state);
  const fill = isValue ? colors.primaryContainer : colors.tones[tone].fill;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: addAlpha(fill, 0.35) }]}>
      {children ?? <IconCircle name={icon} tone={isValue ? 'primary' : tone} size={size * 0.74} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 20, paddingTop: 8, paddingBottom: 12 },
  badge: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
