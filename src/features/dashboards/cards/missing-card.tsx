import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createEntityState } from '../../../entities';
import { Text, Touchable, useTheme } from '../../../ui';
import { useHasAllStates } from '../use-has-all-states';
import { getCardColors } from './card-model';
import { CardIcon, cardStyles, CardText } from './card-parts';

/** Stands in for an entity without a state. */
export function MissingCard({ entityId, onRepoint }: { entityId: string; onRepoint?(): void }): ReactNode {
  const { colors: palette, outline } = useTheme();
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
      style={[cardStyles.surface, cardStyles.tile, styles.border, { borderColor: palette.secondaryText }, outline]}
    >
      <View style={cardStyles.topRow}>
        <CardIcon name="help" colors={colors} />
        {canRepoint && (
          <Text variant="label" color={palette.primary}>
            Replace
          </Text>
        )}
      </View>
      <CardText name={name} detail={detail} colors={colors} detailLineCount={2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ border: { borderWidth: 1, borderStyle: 'dashed' } });
