import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseNumericState, presentEntity } from '../../../entities';
import { useEntity, useHome } from '../../../runtime/hooks';
import { Icon, Text, useTheme } from '../../../ui';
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
  const { hasLargeFont } = useTheme();
  return (
    <View style={[styles.header, hasLargeFont && styles.wrappingHeader]}>
      {icon && !hasLargeFont && <Icon name={icon} size={22} />}
      <Text variant="section" role="heading" style={hasLargeFont ? styles.wrappingTitle : styles.title}>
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
    columnGap: 8,
    paddingHorizontal: 4,
    paddingTop: 12,
    paddingBottom: 8,
  },
  title: { flex: 1 },
  // The readings move below a title that leaves them no room.
  wrappingHeader: { flexWrap: 'wrap' },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
});
