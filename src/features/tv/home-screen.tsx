import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOnline } from '../../connection/connection-status';
import { useConnectionStatus, useServer } from '../../runtime/hooks';
import { Chip, IconButton, Screen, useTheme } from '../../ui';
import { ConnectionBanner } from '../controls';
import { EntityCard } from '../dashboards';
import { RegistrationBanner, STATUS_LABELS } from '../servers';
import { AreaCard } from './area-card';
import { AreaPlaceholder } from './area-placeholder';
import { CardRow } from './card-row';
import { CAMERA_CARD_WIDTH } from './dimensions';
import { FavouritesRow } from './favourites-row';
import { useAreaSections } from './use-area-sections';

function AreaAndCameraRows(): ReactNode {
  const sections = useAreaSections();
  if (!sections?.length) return <AreaPlaceholder isEmpty={sections !== null} />;
  const cameras = sections.flatMap(({ cards }) => cards.filter(({ kind }) => kind === 'camera'));
  return (
    <>
      <CardRow title="Areas">
        {sections.map((section) => (
          <AreaCard key={section.id} section={section} />
        ))}
      </CardRow>
      {cameras.length > 0 && (
        <CardRow title="Cameras">
          {cameras.map(({ entityId }) => (
            <View key={entityId} style={styles.camera}>
              <EntityCard entityId={entityId} />
            </View>
          ))}
        </CardRow>
      )}
    </>
  );
}

function TvHome(): ReactNode {
  const status = useConnectionStatus();
  const actions = (
    <View style={styles.actions}>
      <Chip
        label={STATUS_LABELS[status.state]}
        icon="home-circle"
        tone={isOnline(status) ? 'secure' : 'neutral'}
        onPress={() => router.push('/servers')}
      />
      <IconButton icon="magnify" label="Search" onPress={() => router.push('/search')} />
    </View>
  );
  return (
    <Screen kind="tab" isFullWidth title={useServer()?.name ?? 'Home'} actions={actions}>
      <ConnectionBanner />
      <RegistrationBanner />
      <FavouritesRow />
      <AreaAndCameraRows />
    </Screen>
  );
}

/** The ten-foot layout on a TV, and `dashboard` on every other device. */
export function HomeScreen({ dashboard }: { dashboard: ReactNode }): ReactNode {
  return useTheme().isTv ? <TvHome /> : dashboard;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingEnd: 12 },
  camera: { width: CAMERA_CARD_WIDTH },
});
