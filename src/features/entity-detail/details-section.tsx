import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../entities';
import { Icon, RADIUS, SPACING, Surface, Text, Touchable, useTheme } from '../../ui';
import { getAttributeRows } from './attribute-rows';
import { useDetail } from './detail-context';

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <Text isSecondary>{label}</Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function DetailsSection(): ReactNode {
  const { entity, home } = useDetail();
  const [isExpanded, setExpanded] = useState(false);
  const lastChanged = formatDateTime(new Date(entity.lastChanged).toISOString(), home.locale);
  return (
    <Surface>
      <Touchable
        aria-label="Details"
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="section">Details</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && (
        <View style={styles.rows}>
          {getAttributeRows(entity, home).map(({ name, label, value }) => (
            <DetailRow key={name} label={label} value={value} />
          ))}
          {lastChanged && <DetailRow label="Last changed" value={lastChanged} />}
          <DetailRow label="Entity ID" value={entity.entityId} />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingHorizontal: SPACING.margin,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  rows: { paddingHorizontal: SPACING.margin, paddingBottom: 4 },
  row: {
    paddingVertical: 11,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.margin,
  },
  value: { flexShrink: 1 },
});
