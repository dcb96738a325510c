import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SectionTitle, SPACING, Text, useTheme } from '../../ui';

/** The title above a run of `GroupedRow`s. */
export function GroupHeading({ title, count }: { title: string; count: number }): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <SectionTitle>{title}</SectionTitle>
      </View>
      <Text variant="state" isSecondary>
        {count}
      </Text>
    </View>
  );
}

export interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a rounded surface, for a list that mounts only the visible rows. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.card },
        outline,
        isFirst ? styles.first : { borderTopWidth: 0 },
        isLast ? styles.last : { borderBottomWidth: 0 },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sectionGap,
    paddingBottom: SPACING.gap,
    paddingEnd: 8,
    gap: SPACING.gap,
  },
  title: { flex: 1 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: 6 },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, paddingBottom: 6 },
});
