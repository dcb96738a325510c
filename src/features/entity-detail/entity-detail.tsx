import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { type EntityState, getShortName } from '../../entities';
import {
  useCanControl,
  useConnection,
  useConnectionStatus,
  useEntity,
  useHome,
  useObservable,
} from '../../runtime/hooks';
import { EmptyState, IconButton, Notice, Screen, Skeleton, SPACING, useOverlays } from '../../ui';
import { ConnectionBanner } from '../controls';
import { useOpenHubPage } from '../devices';
import { FavouriteButton } from '../favourites';
import { HistorySection } from '../history';
import { DetailProvider } from './detail-context';
import { DetailsSection } from './details-section';
import { DomainControls } from './domains';
import { MembersSection } from './members-section';

export interface EntityDetailProps {
  entityId: string;
  onClose(): void;
}

function MenuButton({ entity }: { entity: EntityState }): ReactNode {
  const isConnected = useObservable(useConnection().session) !== null;
  const openHubPage = useOpenHubPage();
  const { showMenu } = useOverlays();
  const webItem = {
    title: "Open on your hub's web page",
    subtitle: isConnected ? 'Rename it or change its settings there' : 'Needs a connection to your hub',
    icon: 'open-in-new',
    isDisabled: !isConnected,
    onPress: () => openHubPage(`/?more-info-entity-id=${encodeURIComponent(entity.entityId)}`),
  };
  return (
    <IconButton icon="dots-vertical" label="More options" onPress={() => showMenu(entity.friendlyName, [webItem])} />
  );
}

function MissingEntity({ onClose }: Pick<EntityDetailProps, 'onClose'>): ReactNode {
  const status = useConnectionStatus();
  const canControl = useCanControl();
  const isLoading = status.state === 'connecting' || ('isHubStarting' in status && status.isHubStarting);
  if (isLoading) return <Skeleton rowCount={3} rowHeight={160} />;
  return (
    <EmptyState
      icon={canControl ? 'help' : 'cloud-off-outline'}
      title={canControl ? 'No longer on your hub' : 'Not available offline'}
      message={
        canControl
          ? 'This device was removed, disabled or given a new ID.'
          : 'This device can be shown once your hub is connected again.'
      }
      action={{ label: 'Go back', onPress: onClose }}
    />
  );
}

/** The controls, history and attributes of one entity of the server in scope. */
export function EntityDetail({ entityId, onClose }: EntityDetailProps): ReactNode {
  const connection = useConnection();
  const entity = useEntity(entityId);
  const areaName = useHome().getArea(entityId)?.name;
  // Only the selected server sends every entity.
  useEffect(() => connection.watchEntities([entityId]), [connection, entityId]);

  if (!entity) {
    return (
      <Screen title="Device" onBack={onClose}>
        <ConnectionBanner />
        <MissingEntity onClose={onClose} />
      </Screen>
    );
  }

  const actions = (
    <>
      <FavouriteButton entityId={entityId} />
      <MenuButton entity={entity} />
    </>
  );
  return (
    <Screen
      key={entityId}
      title={getShortName(entity.friendlyName, areaName)}
      subtitle={areaName}
      actions={actions}
      onBack={onClose}
    >
      <DetailProvider entity={entity}>
        <View style={styles.content}>
          <ConnectionBanner />
          {entity.state === 'unavailable' && (
            <Notice
              kind="warning"
              icon="power-plug-off-outline"
              title="Your hub can't reach this device"
              message="Check its power and its connection."
            />
          )}
          <DomainControls />
          <MembersSection />
          <HistorySection entityId={entityId} />
          <DetailsSection />
        </View>
      </DetailProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gap } });
