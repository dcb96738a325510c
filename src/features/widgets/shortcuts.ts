import type { Binding } from '../../actions/binding';
import type { LauncherShortcut } from '../../platform/widgets';
import type { Core } from '../../runtime/core';
import { getIconCodePoint, presentBinding } from '../bindings/service';
import type { FavouriteService } from '../favourites/service';
import { getEntityRoute, getShortcutRoute } from '../links/service';

/** Launchers show four shortcuts, and Assist is one. */
const MAX_FAVOURITE_COUNT = 3;

function createFavouriteShortcut({ connections }: Core, favourite: Binding): LauncherShortcut[] {
  const connection = connections.find(favourite.serverId);
  if (!connection) return [];
  const entity = connection.entities.getReported(favourite.entityId);
  const { id, label, iconCodePoint, hasAction } = presentBinding(favourite, entity, connection.home.get());
  return [{ id, label, iconCodePoint, route: hasAction ? getShortcutRoute(id) : getEntityRoute(favourite) }];
}

/** Keeps the launcher's shortcuts current. Android limits such changes in the background, and none is needed there. */
export function startShortcutSync(core: Core, favourites: FavouriteService): void {
  const { platform, connections, cleanups, log } = core;
  if (platform.device.info.isTv) return;
  let writtenJson: string | null = null;

  function updateShortcuts(): void {
    if (!platform.isForeground.get()) return;
    const assist = { id: 'assist', label: 'Assist', iconCodePoint: getIconCodePoint('microphone'), route: '/assist' };
    const firstFavourites = favourites.list.get().slice(0, MAX_FAVOURITE_COUNT);
    const shortcuts = connections.selected.get()
      ? [assist, ...firstFavourites.flatMap((favourite) => createFavouriteShortcut(core, favourite))]
      : [];
    const json = JSON.stringify(shortcuts);
    if (json === writtenJson) return;
    writtenJson = json;
    platform.widgets.setShortcuts(shortcuts).catch((error: unknown) => {
      writtenJson = null;
      log.addError('Setting launcher shortcuts', error);
    });
  }

  cleanups.add(
    platform.isForeground.subscribe(updateShortcuts),
    favourites.list.subscribe(updateShortcuts),
    connections.selected.subscribe(updateShortcuts),
  );
  updateShortcuts();
}
