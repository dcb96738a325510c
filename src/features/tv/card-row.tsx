import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING, Text } from '../../ui';
import { CARD_GAP } from './dimensions';

/** A titled row of cards that scrolls sideways with the focus. */
export function CardRow({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="appBar" role="heading" style={styles.title}>
        {title}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cards}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.gap },
  title: { paddingHorizontal: 4 },
  cards: { gap: CARD_GAP },
});
