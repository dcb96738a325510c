import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge, formatTimeAgo } from '../../../entities';
import { useRuntime } from '../../../runtime/context';
import { useSelector } from '../../../runtime/hooks';
import { Icon, RADIUS, Text, Touchable, type TouchableProps, useTheme } from '../../../ui';
import { CARD_HEIGHT, type CardColors, type CardProps } from './card-model';
import { getMinuteTick } from './minute-tick';

/** The pressable surface of a card, with its accessible name. */
export function CardSurface({ card, style, ...props }: { card: CardProps } & TouchableProps): ReactNode {
  const { outline } = useTheme();
  return (
    <Touchable
      aria-label={`${card.entity.friendlyName}, ${card.presentation.summary}`}
      disabled={card.isDisabled}
      onPress={card.onPress}
      onLongPress={card.onLongPress}
      {...props}
      style={[cardStyles.surface, { backgroundColor: card.colors.fill }, outline, style]}
    />
  );
}

export function CardIcon({ name, colors, size = 40 }: { name: string; colors: CardColors; size?: number }): ReactNode {
  const { outline } = useTheme();
  return (
    <View style={[cardStyles.icon, { width: size, height: size, backgroundColor: colors.accentFill }, outline]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={colors.detail} />
    </View>
  );
}

interface CardTextProps {
  name: string;
  detail: ReactNode;
  colors: CardColors;
  detailLineCount?: number;
}

export function CardText({ name, detail, colors, detailLineCount = 1 }: CardTextProps): ReactNode {
  return (
    <View style={cardStyles.text}>
      <Text variant="name" color={colors.name} numberOfLines={2}>
        {name}
      </Text>
      <Text variant="state" color={colors.detail} numberOfLines={detailLineCount}>
        {detail}
      </Text>
    </View>
  );
}

/** The time since `timeMs` as bare text: `5 min`, or `5 min ago` with `isPhrase`. It re-renders when that changes. */
export function Age({ timeMs, isPhrase }: { timeMs: number; isPhrase?: boolean }): ReactNode {
  const { platform } = useRuntime();
  const formatTime = isPhrase ? formatTimeAgo : formatAge;
  const text = useSelector(getMinuteTick(platform), () => formatTime(platform.scheduler.getTimeMs() - timeMs));
  return isPhrase ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** The icon and the last-changed time above the name and `detail`. */
export function TileContent({ card, detail }: { card: CardProps; detail: string }): ReactNode {
  const { entity, presentation, name, colors } = card;
  return (
    <>
      <View style={cardStyles.topRow}>
        <CardIcon name={presentation.icon} colors={colors} />
        <Text variant="caption" color={colors.detail} style={cardStyles.age}>
          <Age timeMs={entity.lastChanged} />
        </Text>
      </View>
      <CardText name={name} detail={detail} colors={colors} />
    </>
  );
}

export const cardStyles = StyleSheet.create({
  surface: { flexGrow: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  tile: { minHeight: CARD_HEIGHT, padding: 14, paddingBottom: 12, gap: 8, justifyContent: 'space-between' },
  wide: { minHeight: 80, padding: 14, gap: 12, flexDirection: 'row', alignItems: 'center' },
  topRow: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  icon: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  age: { marginTop: 4 },
  text: { flexShrink: 1 },
  fill: { flex: 1 },
});
