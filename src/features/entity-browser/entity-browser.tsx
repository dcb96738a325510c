import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type EntityState, getDomainIcon, getDomainLabel, parseIconName } from '../../entities';
import { useConnection, useHome } from '../../runtime/hooks';
import { Chip, ChipRow, EmptyState, SearchField, SPACING, useOverlays } from '../../ui';
import { createSearchIndex, type SearchEntry, searchEntities } from './search-index';

export interface EntityBrowserProps {
  /** Must keep its identity between renders. */
  isIncluded?(entity: EntityState): boolean;
  renderRow(entityId: string): ReactNode;
  autoFocus?: boolean;
}

function useSearchIndex(isIncluded: EntityBrowserProps['isIncluded']): SearchEntry[] {
  const { entities, home } = useConnection();
  const [index, setIndex] = useState(() => createSearchIndex(entities, home.get(), isIncluded));
  useEffect(() => {
    const rebuild = (): void => setIndex(createSearchIndex(entities, home.get(), isIncluded));
    const subscriptions = [entities.observeAll(), entities.onBulkChange.subscribe(rebuild), home.subscribe(rebuild)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [entities, home, isIncluded]);
  return index;
}

interface FilterChipProps {
  title: string;
  icon: string;
  options: { id: string; name: string; icon: string }[];
  selectedId: string | undefined;
  onSelect(id: string | undefined): void;
}

function FilterChip({ title, icon, options, selectedId, onSelect }: FilterChipProps): ReactNode {
  const { showMenu } = useOverlays();
  const selectedOption = options.find(({ id }) => id === selectedId);
  const showOptions = (): void =>
    showMenu(
      title,
      [{ id: undefined, name: 'All', icon }, ...options].map(({ id, name, icon: optionIcon }) => ({
        title: name,
        icon: optionIcon,
        isSelected: id === selectedId,
        onPress: () => onSelect(id),
      })),
    );
  return <Chip icon={icon} label={selectedOption?.name ?? title} isSelected={!!selectedOption} onPress={showOptions} />;
}

/** Every entity of the server in scope, with a search field and filters by area and by type. */
export function EntityBrowser({ isIncluded, renderRow, autoFocus }: EntityBrowserProps): ReactNode {
  const { areas } = useHome();
  const index = useSearchIndex(isIncluded);
  const [query, setQuery] = useState('');
  const [areaId, setAreaId] = useState<string>();
  const [domain, setDomain] = useState<string>();
  const results = useMemo(() => searchEntities(index, { query, areaId, domain }), [index, query, areaId, domain]);

  const areaOptions = areas.map(({ id, name, icon }) => ({ id, name, icon: parseIconName(icon) ?? 'texture-box' }));
  const domainOptions = useMemo(
    () =>
      [...new Set(index.map((entry) => entry.domain))]
        .map((id) => ({ id, name: getDomainLabel(id), icon: getDomainIcon(id) }))
        .sort((first, second) => first.name.localeCompare(second.name)),
    [index],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search devices" value={query} onChangeText={setQuery} autoFocus={autoFocus} />
      </View>
      <ChipRow>
        <FilterChip title="Area" icon="floor-plan" options={areaOptions} selectedId={areaId} onSelect={setAreaId} />
        <FilterChip
          title="Type"
          icon="shape-outline"
          options={domainOptions}
          selectedId={domain}
          onSelect={setDomain}
        />
      </ChipRow>
      <FlashList
        data={results}
        keyExtractor={({ entityId }) => entityId}
        renderItem={({ item }) => <>{renderRow(item.entityId)}</>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon="magnify" size={140} title="Nothing found" message="Try another name, or remove a filter." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.margin, paddingBottom: 4 } });
