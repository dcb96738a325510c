import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Home } from '../../connection/home-registry';
import type { HubDevice } from '../../hub/devices';
import { useCanControl, useConnection, useHome, useServer } from '../../runtime/hooks';
import { EmptyState, IconButton, IconCircle, Notice, Screen, SPACING, Surface, Text } from '../../ui';
import { ConnectionBanner, ServerScope } from '../controls';
import { EntityRow } from '../entity-browser';
import { describeProblem, findDeviceProblem, getProblemIcon } from './device-health';
import { getIntegrationIcon } from './device-list';
import { DevicesPlaceholder } from './devices-placeholder';
import { GroupedRow, GroupHeading } from './grouped-row';
import { useDevices } from './use-devices';
import { useOpenHubPage } from './use-open-hub-page';

const CATEGORIES = [
  { category: undefined, title: 'Controls and sensors' },
  { category: 'config', title: 'Settings' },
  { category: 'diagnostic', title: 'Diagnostics' },
];

type EntityListItem =
  { type: 'heading'; key: string; count: number } | { type: 'entity'; key: string; isFirst: boolean; isLast: boolean };

function listEntityItems(entityIds: string[], home: Home): EntityListItem[] {
  return CATEGORIES.flatMap(({ category, title }): EntityListItem[] => {
    const members = entityIds.filter((entityId) => home.getDisplayEntry(entityId)?.category === category);
    if (members.length === 0) return [];
    return [
      { type: 'heading', key: title, count: members.length },
      ...members.map((key, index) => ({
        type: 'entity' as const,
        key,
        isFirst: index === 0,
        isLast: index === members.length - 1,
      })),
    ];
  });
}

function ProblemNotice({ entityIds }: { entityIds: string[] }): ReactNode {
  const { entities } = useConnection();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = entityIds.map((entityId) => entities.subscribe(entityId, listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [entities, entityIds],
  );
  // A snapshot must be comparable by identity, which the description is and the problem is not.
  const title = useSyncExternalStore(subscribe, () => {
    const currentProblem = findDeviceProblem(entityIds, entities);
    return currentProblem && describeProblem(currentProblem);
  });
  const problem = findDeviceProblem(entityIds, entities);
  if (!problem || !title) return null;
  const isUnavailable = problem.kind === 'unavailable';
  return (
    <Notice
      kind={isUnavailable ? 'error' : 'warning'}
      icon={getProblemIcon(problem)}
      title={title}
      message={isUnavailable ? 'Check that it has power and is in range of your hub.' : 'Replace or charge it soon.'}
    />
  );
}

function DeviceSummary({ device }: { device: HubDevice }): ReactNode {
  const { manufacturer, model, integrationName, softwareVersion } = device;
  const details = [integrationName, softwareVersion && `Firmware ${softwareVersion}`].filter(Boolean).join(' · ');
  return (
    <Surface isPadded style={styles.summary}>
      <IconCircle name={getIntegrationIcon(device.integration)} tone="primary" size={56} />
      <View style={styles.summaryText}>
        <Text variant="section">{[manufacturer, model].filter(Boolean).join(' ') || device.name}</Text>
        {details !== '' && <Text isSecondary>{details}</Text>}
      </View>
    </Surface>
  );
}

function DeviceDetails({ device }: { device: HubDevice }): ReactNode {
  const home = useHome();
  const isAdmin = useServer()?.userIsAdmin;
  const canControl = useCanControl();
  const openHubPage = useOpenHubPage();
  const entityIds = useMemo(
    () => [...home.getEntries()].filter(([, { deviceId }]) => deviceId === device.id).map(([entityId]) => entityId),
    [home, device.id],
  );
  const manageButton = isAdmin && (
    <IconButton
      icon="open-in-new"
      label="Manage on your hub's web page"
      isDisabled={!canControl}
      onPress={() => openHubPage(`/config/devices/device/${device.id}`)}
    />
  );

  return (
    <Screen
      title={device.name}
      subtitle={home.areas.find(({ id }) => id === device.areaId)?.name}
      isScrollable={false}
      actions={manageButton}
    >
      <FlashList
        data={listEntityItems(entityIds, home)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <GroupHeading title={item.key} count={item.count} />
          ) : (
            <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
              <EntityRow
                hasChevron
                entityId={item.key}
                impliedAreaId={device.areaId}
                onPress={() => router.push(`/entity/${item.key}`)}
              />
            </GroupedRow>
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <ConnectionBanner />
            <DeviceSummary device={device} />
            <ProblemNotice entityIds={entityIds} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="shape-outline"
            size={140}
            title="Nothing to control"
            message="This device has no controls or sensors."
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function DeviceLookup({ deviceId }: { deviceId: string }): ReactNode {
  const { devices, ...loadState } = useDevices();
  const device = devices?.find(({ id }) => id === deviceId);
  if (device) return <DeviceDetails device={device} />;
  return (
    <Screen title="Device">
      <ConnectionBanner />
      {devices ? (
        <EmptyState
          icon="help"
          title="Device not found"
          message="It was removed from your hub, or it is disabled."
          action={{ label: 'Show all devices', onPress: () => router.dismissTo('/devices') }}
        />
      ) : (
        <DevicesPlaceholder {...loadState} />
      )}
    </Screen>
  );
}

export function DeviceScreen(): ReactNode {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  return (
    <ServerScope>
      <DeviceLookup deviceId={deviceId} />
    </ServerScope>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.margin, paddingBottom: 24 },
  header: { gap: SPACING.gap, paddingTop: 4 },
  summary: { flexDirection: 'row', alignItems: 'center' },
  summaryText: { flex: 1 },
});
