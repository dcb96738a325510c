import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStringAttribute } from '../../../entities';
import { Text, useTheme } from '../../../ui';
import { Sparkline } from '../../history';
import type { CardProps } from './card-model';
import { Age, cardStyles, CardSurface, CardText } from './card-parts';

const SPARKLINE_WIDTH = 72;
const SPARKLINE_HEIGHT = 28;

/** Splits `412 W` into a large `412` and a small ` W`. A temperature keeps only its degree sign. */
function splitMeasurement(stateLabel: string, unit: string | null): { value: string; suffix: string } {
  const suffix = ` ${unit}`;
  if (!unit || !stateLabel.endsWith(suffix)) return { value: stateLabel, suffix: '' };
  const value = stateLabel.slice(0, -suffix.length);
  return unit.startsWith('°') ? { value: `${value}°`, suffix: '' } : { value, suffix };
}

/** A numeric state as a large value, with the trend of the last day. */
export function SensorCard(card: CardProps): ReactNode {
  const { entity, presentation, name, colors, isDisabled } = card;
  const { primary } = useTheme().colors;
  // The line needs the hub's history, so the first paint leaves out its query.
  const isPainted = useDeferredValue(true, false);
  const { value, suffix } = splitMeasurement(
    presentation.stateLabel,
    getStringAttribute(entity, 'unit_of_measurement'),
  );
  return (
    <CardSurface card={card} style={cardStyles.tile}>
      <View style={styles.valueRow}>
        <Text variant="headline" color={colors.name} numberOfLines={1} style={styles.value}>
          {value}
          <Text variant="label" color={colors.detail}>
            {suffix}
          </Text>
        </Text>
        {isPainted && !isDisabled && (
          <View style={styles.sparkline}>
            <Sparkline entityId={entity.entityId} color={primary} width={SPARKLINE_WIDTH} height={SPARKLINE_HEIGHT} />
          </View>
        )}
      </View>
      <CardText name={name} detail={<Age isPhrase timeMs={entity.lastChanged} />} colors={colors} />
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  valueRow: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flexShrink: 1 },
  // A long value hides the older end of the line.
  sparkline: { flex: 1, alignItems: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
});
