import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCanControl, useConnection, useHome, useObservable, useServer } from '../../runtime/hooks';
import { EmptyState, IconButton, ListRow, Screen, SearchField, SegmentedControl, SPACING } from '../../ui';
import { ConnectionBanner, ServerScope } from '../controls';
import { createMatcher, normalizeText } from '../entity-browser';
import { describeProblem, getProblemIcon } from './device-health';
import { createListItems, type DeviceListItem, getIntegrationIcon, type Grouping, indexDevices } from './device-list';
import { DevicesPlaceholder } from './devices-placeholder';
import { DiscoverySection } from './discovery-section';
import { GroupedRow, GroupHeading } from './grouped-row';
import { createProblemTracker } from './problem-tracker';
import { useDevices } from './use-devices';
import { INTEGRATIONS_PAGE_PATH, useOpenHubPage } from './use-open-hub-page';

const GROUPING_OPTIONS = [
  { value: 'area', label: 'By area' },
  { value: 'integration', label: 'By integration' },
] as const;

function ListItem({ item, grouping }: { item: DeviceListItem; grouping: Grouping }): ReactNode {
  if (item.type === 'heading') return <GroupHeading title={item.title} count={item.deviceCount} />;
  const { device, problem } = item;
  const details = problem
    ? [describeProblem(problem), device.areaName]
    : [grouping === 'area' ? device.integrationName : device.areaName, device.model];
  return (
    <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
      <ListRow
        hasChevron
        icon={problem ? getProblemIcon(problem) : getIntegrationIcon(device.integration)}
        tone={problem && (problem.kind === 'unavailable' ? 'alert' : 'transition')}
        title={device.name}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => router.push(`/devices/${device.id}`)}
      />
    </GroupedRow>
  );
}

function DeviceBrowser(): ReactNode {
  const { entities } = useConnection();
  const home = useHome();
  const isAdmin = useServer()?.userIsAdmin ?? false;
  const canControl = useCanControl();
  const openHubPage = useOpenHubPage();
  const { devices, ...loadState } = useDevices();
  const [grouping, setGrouping] = useState<Grouping>('area');
  const [typedQuery, setTypedQuery] = useState('');
  // Not deferred: FlashList changes its layout while it renders, and crashes when React interrupts that render.
  const query = typedQuery.trim();

  const problems = useObservable(useMemo(() => createProblemTracker(entities, home), [entities, home]));
  const index = useMemo(() => indexDevices(devices ?? [], home.areas, normalizeText), [devices, home.areas]);
  const items = useMemo(() => {
    const isMatch = createMatcher(query);
    const matches = index.filter(({ text }) => isMatch(text));
    return createListItems(matches, grouping, problems);
  }, [index, query, grouping, problems]);

  const isLoading = !devices && canControl && !loadState.error;
  const hasFilters = isLoading || index.length > 0;
  const addition = { label: 'Add a device', icon: 'plus', onPress: () => openHubPage(INTEGRATIONS_PAGE_PATH) };

  function renderEmptyState(): ReactNode {
    if (!devices) return <DevicesPlaceholder {...loadState} />;
    if (query !== '') {
      const message = 'Try the name of a device, an area, a brand or an integration.';
      const action = { label: 'Show all', onPress: () => setTypedQuery('') };
      return <EmptyState icon="magnify" size={140} title="Nothing found" message={message} action={action} />;
    }
    return (
      <EmptyState
        icon="devices"
        satelliteIcons={['lightbulb', 'thermostat', 'lock', 'speaker']}
        title="No devices"
        message={`Devices appear here when ${isAdmin ? 'you add' : 'an administrator adds'} them to your hub.`}
        action={isAdmin && canControl ? addition : undefined}
      />
    );
  }

  return (
    <Screen
      title="Devices"
      isScrollable={false}
      actions={isAdmin && <IconButton {...addition} isDisabled={!canControl} />}
    >
      {hasFilters && (
        <View style={styles.search}>
          <SearchField label="Search devices" value={typedQuery} onChangeText={setTypedQuery} />
        </View>
      )}
      <FlashList
        key={query === '' ? 'all' : 'search'}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <ListItem item={item} grouping={grouping} />}
        ListHeaderComponent={
          <>
            <View style={styles.header}>
              <ConnectionBanner />
              {hasFilters && (
                <SegmentedControl label="Grouping" options={GROUPING_OPTIONS} value={grouping} onChange={setGrouping} />
              )}
            </View>
            {isAdmin && canControl && query === '' && <DiscoverySection />}
          </>
        }
        ListEmptyComponent={<View style={styles.empty}>{renderEmptyState()}</View>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function DevicesScreen(): ReactNode {
  return (
    <ServerScope>
      <DeviceBrowser />
    </ServerScope>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.gap },
  header: { gap: SPACING.gap },
  list: { flexGrow: 1, paddingHorizontal: SPACING.margin, paddingBottom: 24 },
  empty: { flexGrow: 1, paddingTop: SPACING.margin },
});
