import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntityStore } from '../../connection/entity-store';
import { useCanControl, useConnection, useConnectionStatus, useNowMs, useServer } from '../../runtime/hooks';
import { EmptyState, IconButton, Screen, SearchField, SegmentedControl, Skeleton, SPACING } from '../../ui';
import { ConnectionBanner } from '../controls';
import { useOpenHubPage } from '../devices';
import { createMatcher, normalizeText } from '../entity-browser';
import { AutomationCard } from './automation-card';
import { type AutomationDomain, getCreationPath } from './automation-rules';

const CLOCK_INTERVAL_MS = 30_000;
const DOMAINS = {
  automation: {
    label: 'Automations',
    icon: 'robot-outline',
    purpose: 'An automation makes devices act by themselves.',
  },
  scene: { label: 'Scenes', icon: 'palette-outline', purpose: 'A scene sets several devices with one tap.' },
  script: { label: 'Scripts', icon: 'script-text-outline', purpose: 'A script runs a series of steps with one tap.' },
};
const DOMAIN_IDS: AutomationDomain[] = ['automation', 'scene', 'script'];
const DOMAIN_OPTIONS = DOMAIN_IDS.map((value) => ({ value, label: DOMAINS[value].label }));

interface ListEntry {
  entityId: string;
  /** The normalised name. */
  text: string;
}

function listEntries(entities: EntityStore): ListEntry[] {
  return entities
    .getEntityIds()
    .filter((entityId) => DOMAIN_IDS.some((domain) => entityId.startsWith(`${domain}.`)))
    .map((entityId) => ({ entityId, text: normalizeText(entities.get(entityId)?.friendlyName ?? entityId) }))
    .sort((first, second) => (first.text < second.text ? -1 : 1));
}

function useEntries(): ListEntry[] {
  const { entities } = useConnection();
  const [entries, setEntries] = useState(() => listEntries(entities));
  useEffect(() => entities.onBulkChange.subscribe(() => setEntries(listEntries(entities))), [entities]);
  return entries;
}

export function AutomationsScreen(): ReactNode {
  const entries = useEntries();
  const isAdmin = useServer()?.userIsAdmin ?? false;
  const isConnecting = useConnectionStatus().state === 'connecting';
  const canControl = useCanControl();
  const openHubPage = useOpenHubPage();
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const [selectedDomain, setSelectedDomain] = useState<AutomationDomain>('automation');
  const [query, setQuery] = useState('');

  // A search covers all three kinds, since people seldom remember which one a name belongs to.
  const isSearching = query.trim() !== '';
  const results = useMemo(() => {
    const isMatch = createMatcher(query);
    return entries.filter(({ entityId, text }) =>
      isSearching ? isMatch(text) : entityId.startsWith(`${selectedDomain}.`),
    );
  }, [entries, query, isSearching, selectedDomain]);

  const creation = {
    label: `New ${selectedDomain}`,
    icon: 'plus',
    onPress: () => openHubPage(getCreationPath(selectedDomain)),
  };

  function renderEmptyState(): ReactNode {
    if (isSearching) {
      const action = { label: 'Show all', onPress: () => setQuery('') };
      return <EmptyState icon="magnify" size={140} title="Nothing found" message="Try another name." action={action} />;
    }
    if (isConnecting) return <Skeleton rowHeight={124} />;
    const { label, icon, purpose } = DOMAINS[selectedDomain];
    return (
      <EmptyState
        icon={icon}
        satelliteIcons={['lightbulb', 'weather-sunset', 'lock', 'clock-outline']}
        title={`No ${label.toLowerCase()}`}
        message={isAdmin ? purpose : `${purpose} An administrator of your hub can create one.`}
        action={isAdmin && canControl ? creation : undefined}
      />
    );
  }

  return (
    <Screen
      kind="tab"
      title="Automations"
      isScrollable={false}
      actions={isAdmin && <IconButton {...creation} isDisabled={!canControl} />}
    >
      <View style={styles.search}>
        <SearchField label="Search by name" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        key={isSearching ? 'search' : 'all'}
        data={results}
        keyExtractor={({ entityId }) => entityId}
        renderItem={({ item }) => (
          <AutomationCard entityId={item.entityId} nowMs={nowMs} onEdit={isAdmin ? openHubPage : undefined} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ConnectionBanner />
            {!isSearching && (
              <SegmentedControl
                label="Kind"
                options={DOMAIN_OPTIONS}
                value={selectedDomain}
                onChange={setSelectedDomain}
              />
            )}
          </View>
        }
        ListEmptyComponent={<>{renderEmptyState()}</>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.gap },
  header: { paddingBottom: SPACING.gap, gap: SPACING.gap },
  list: { flexGrow: 1, paddingHorizontal: SPACING.margin, paddingBottom: SPACING.margin },
});
