import { router } from 'expo-router';
import { type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { getDomain } from '../../entities';
import { useCanControl, useConnection } from '../../runtime/hooks';
import { IconCircle, RADIUS, SPACING, Text, Touchable, useTheme } from '../../ui';
import type { ViewSection } from '../dashboards';
import { CARD_WIDTH } from './dimensions';

function useLitLightCount({ cards }: ViewSection): number {
  const { entities } = useConnection();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = cards.map(({ entityId }) => entities.subscribe(entityId, listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [cards, entities],
  );
  return useSyncExternalStore(
    subscribe,
    () =>
      cards.filter(({ entityId }) => getDomain(entityId) === 'light' && entities.get(entityId)?.state === 'on').length,
  );
}

function describeArea(deviceCount: number, litLightCount: number): string {
  if (litLightCount > 0) return litLightCount === 1 ? '1 light on' : `${litLightCount} lights on`;
  return deviceCount === 1 ? '1 device' : `${deviceCount} devices`;
}

export function AreaCard({ section }: { section: ViewSection }): ReactNode {
  const { colors, outline } = useTheme();
  const canControl = useCanControl();
  const litLightCount = useLitLightCount(section);
  const summary = describeArea(section.cards.length, litLightCount);
  return (
    <Touchable
      aria-label={`${section.title}, ${summary}`}
      onPress={() => router.push({ pathname: '/area', params: { sectionId: section.id } })}
      style={[styles.card, { backgroundColor: colors.card }, outline]}
    >
      <IconCircle name={section.icon ?? 'texture-box'} tone={canControl && litLightCount > 0 ? 'on' : 'neutral'} />
      <Text variant="appBar" numberOfLines={2} style={styles.title}>
        {section.title}
      </Text>
      <Text isSecondary>{summary}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, paddingHorizontal: SPACING.margin, paddingVertical: 14, borderRadius: RADIUS.card },
  title: { marginTop: SPACING.gap },
});
