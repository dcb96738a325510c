import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseNumericState, presentEntity } from '../../../entities';
import { useEntity, useHome } from '../../../runtime/hooks';
import { Icon, Text } from '../../../ui';
import type { HeaderRow } from '../layout/rows';

function useReading(entityId = ''): string | null {
  const entity = useEntity(entityId);
  const home = useHome();
  return entity && parseNumericState(entity.state) !== null ? presentEntity(entity, home).stateLabel : null;
}

/** An area's temperature and humidity. */
function Readings({ entityIds }: { entityIds: string[] }): ReactNode {
  const readings = [useReading(entityIds[0]), useReading(entityIds[1])];
  return (
    <Text variant="state" isSecondary>
      {readings.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function SectionHeader({ row: { title, icon, readingEntityIds } }: { row: HeaderRow }): ReactNode {
  return (
    <View style={styles.header}>
      {icon && <Icon name={icon} size={22} />}
      <Text variant="section" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {readingEntityIds.length > 0 && <Readings entityIds={readingEntityIds} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    paddingTop: 12,
    paddingBottom: 8,
  },
  title: { flex: 1 },
});
