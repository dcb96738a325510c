import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getShortName } from '../../entities';
import { useEntity } from '../../runtime/hooks';
import { EmptyState, navigateBack, Screen, Skeleton, SPACING } from '../../ui';
import { ConnectionBanner, ServerScope } from '../controls';
import { CARD_GAP, CARD_HEIGHT } from './dimensions';
import { ToggleCard } from './toggle-card';
import { useAreaSections } from './use-area-sections';

const COLUMN_COUNT = 4;

function AreaCell({ entityId, areaName }: { entityId: string; areaName: string }): ReactNode {
  const name = getShortName(useEntity(entityId)?.friendlyName ?? entityId, areaName);
  return (
    <View style={styles.cell}>
      <ToggleCard entityId={entityId} name={name} />
    </View>
  );
}

function AreaGrid(): ReactNode {
  const { sectionId } = useLocalSearchParams<{ sectionId?: string }>();
  const sections = useAreaSections();
  const section = sections?.find(({ id }) => id === sectionId);
  if (!section) {
    return (
      <Screen isFullWidth title="Area">
        <ConnectionBanner />
        {sections ? (
          <EmptyState
            icon="texture-box"
            title="Nothing in this area"
            message="It has no devices, or is no longer on your hub."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        ) : (
          <Skeleton rowCount={2} columnCount={COLUMN_COUNT} rowHeight={CARD_HEIGHT} />
        )}
      </Screen>
    );
  }
  return (
    <Screen isFullWidth isScrollable={false} title={section.title} subtitle={section.floorName ?? undefined}>
      <ConnectionBanner style={styles.banner} />
      <FlashList
        data={section.cards}
        numColumns={COLUMN_COUNT}
        // The focus can only move to a row that is mounted.
        drawDistance={CARD_HEIGHT * 3}
        keyExtractor={({ entityId }) => entityId}
        renderItem={({ item }) => <AreaCell entityId={item.entityId} areaName={section.title} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

/** The devices of one area, as large cards. */
export function AreaScreen(): ReactNode {
  return (
    <ServerScope>
      <AreaGrid />
    </ServerScope>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.margin, marginBottom: SPACING.gap },
  grid: { paddingHorizontal: SPACING.margin - CARD_GAP / 2 },
  cell: { flexGrow: 1, padding: CARD_GAP / 2 },
});
