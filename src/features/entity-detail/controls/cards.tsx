import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, Surface, Text } from '../../../ui';

interface CardProps {
  title: string;
  /** A control at the end of the title's row. */
  accessory?: ReactNode;
  children: ReactNode;
}

function CardHeader({ title, accessory }: Omit<CardProps, 'children'>): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

export function Card({ children, ...header }: CardProps): ReactNode {
  return (
    <Surface isPadded>
      <CardHeader {...header} />
      {children}
    </Surface>
  );
}

/** A card whose rows reach its edges. */
export function ListCard({ children, ...header }: CardProps): ReactNode {
  return (
    <Surface style={styles.list}>
      <View style={styles.listHeader}>
        <CardHeader {...header} />
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  list: { paddingBottom: 6 },
  listHeader: { padding: SPACING.margin, paddingBottom: 4 },
});
