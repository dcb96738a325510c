import type { ReactNode } from 'react';
import type { EntityState } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useConnection, useObservable } from '../../runtime/hooks';
import { Button, EmptyState, moveItem, ReorderableRow, Screen, Section, useOverlays, useTheme } from '../../ui';
import { ConnectionBanner, ServerScope } from '../controls';
import { useEntityPicker } from '../entity-browser';
import { FavouriteRow } from './favourite-row';

function FavouriteList(): ReactNode {
  const { favourites, connections } = useRuntime();
  const { serverId } = useConnection();
  const { runReportingErrors } = useOverlays();
  // A TV is a separate install with favourites of its own.
  const surfaceNames = useTheme().isTv ? 'on this TV' : 'in your car and on your watch';
  const pickEntity = useEntityPicker();
  const list = useObservable(favourites.list);
  const hasSeveralServers = useObservable(connections.all).length > 1;

  async function addFavourite(): Promise<void> {
    const isIncluded = (entity: EntityState): boolean => !favourites.find(serverId, entity.entityId);
    const entityId = await pickEntity({ title: 'Add a favourite', isIncluded });
    if (entityId) await runReportingErrors(() => favourites.add(serverId, entityId));
  }

  function moveFavourite(fromIndex: number, toIndex: number): void {
    void runReportingErrors(() => favourites.reorder(moveItem(list, fromIndex, toIndex).map(({ id }) => id)));
  }

  return (
    <Screen
      title="Favourites"
      footer={<Button isLarge icon="plus" label="Add favourite" onPress={() => void addFavourite()} />}
    >
      <ConnectionBanner />
      {list.length === 0 ? (
        <EmptyState
          icon="star-outline"
          satelliteIcons={['lightbulb', 'car', 'watch', 'garage']}
          title="No favourites"
          message={`Star the devices you use most to have them at hand ${surfaceNames}.`}
        />
      ) : (
        <Section footnote={`They appear in this order ${surfaceNames}. Select one to rename or remove it.`}>
          {list.map((favourite, index) => (
            <ReorderableRow
              key={favourite.id}
              name={favourite.label}
              index={index}
              itemCount={list.length}
              onMove={moveFavourite}
            >
              <ServerScope serverId={favourite.serverId}>
                <FavouriteRow favourite={favourite} hasServerName={hasSeveralServers} />
              </ServerScope>
            </ReorderableRow>
          ))}
        </Section>
      )}
    </Screen>
  );
}

/** Lists the favourites of every server, and adds those of the selected one. */
export function FavouritesScreen(): ReactNode {
  return (
    <ServerScope>
      <FavouriteList />
    </ServerScope>
  );
}
