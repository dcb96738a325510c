import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { FocusGroup, IconCircle, RADIUS, SPACING, Text, Touchable, useTheme } from '../../ui';
import { ServerScope } from '../controls';
import { CardRow } from './card-row';
import { CARD_GAP, CARD_HEIGHT, CARD_WIDTH } from './dimensions';
import { ToggleCard } from './toggle-card';

function EditCard({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const { colors, outline } = useTheme();
  const label = isEmpty ? 'Choose favourites' : 'Edit favourites';
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.push('/favourites')}
      style={[styles.editCard, isEmpty && styles.wideCard, { backgroundColor: colors.raised }, outline]}
    >
      <IconCircle name={isEmpty ? 'star-plus-outline' : 'pencil-outline'} tone="primary" size={52} />
      <Text variant={isEmpty ? 'appBar' : 'section'} isCentered>
        {label}
      </Text>
      {isEmpty && (
        <Text isSecondary isCentered>
          Your main devices, one press away
        </Text>
      )}
    </Touchable>
  );
}

/** The favourites of every server. The first one takes the focus. */
export function FavouritesRow(): ReactNode {
  const favourites = useObservable(useRuntime().favourites.list);
  return (
    <CardRow title="Favourites">
      <FocusGroup priority="preferred">
        {favourites.map(({ id, serverId, entityId, label }) => (
          <View key={id} style={styles.cell}>
            <ServerScope serverId={serverId}>
              <ToggleCard entityId={entityId} name={label} />
            </ServerScope>
          </View>
        ))}
        <EditCard isEmpty={favourites.length === 0} />
      </FocusGroup>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  cell: { width: CARD_WIDTH },
  editCard: {
    width: CARD_WIDTH,
    minHeight: CARD_HEIGHT,
    padding: SPACING.margin,
    gap: SPACING.gap,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideCard: { width: CARD_WIDTH * 2 + CARD_GAP },
});
