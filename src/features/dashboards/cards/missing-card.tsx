import { type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { createEntityState } from '../../../entities';
import { useConnection, useObservable } from '../../../runtime/hooks';
import { Text, Touchable, useTheme } from '../../../ui';
import { getCardColors } from './card-model';
import { CardIcon, cardStyles, CardText } from './card-parts';

function useHasAllStates(): boolean {
  const progress = useObservable(useConnection().session)?.progress;
  const subscribe = useCallback((listener: () => void) => progress?.subscribe(listener) ?? (() => {}), [progress]);
  return useSyncExternalStore(subscribe, () => progress?.get().hasAllStates ?? false);
}

/** Stands in for an entity without a state. Only a complete snapshot proves that the entity is gone. */
export function MissingCard({ entityId, onRepoint }: { entityId: string; onRepoint?(): void }): ReactNode {
  const { colors: palette } = useTheme();
  const isGone = useHasAllStates();
  const colors = getCardColors(palette, 'neutral', true);
  const name = createEntityState(entityId, 'unknown', {}, 0).friendlyName;
  const detail = isGone ? 'No longer on your hub' : 'No saved state';
  const canRepoint = isGone && onRepoint !== undefined;
  return (
    <Touchable
      aria-label={`${name}, ${detail}`}
      accessibilityHint={canRepoint ? 'Choose another device for this card' : undefined}
      disabled={!canRepoint}
      onPress={onRepoint}
      style={[cardStyles.surface, cardStyles.tile, styles.border, { borderColor: palette.secondaryText }]}
    >
      <View style={cardStyles.topRow}>
        <CardIcon name="help" colors={colors} />
        {canRepoint && (
          <Text variant="label" color={palette.primary}>
            Replace
          </Text>
        )}
      </View>
      <CardText name={name} detail={detail} colors={colors} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ border: { borderWidth: 1, borderStyle: 'dashed' } });
