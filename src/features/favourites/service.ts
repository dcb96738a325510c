import { type Binding, MAX_LABEL_LENGTH, selectBindings } from '../../actions/binding';
import type { Observable } from '../../platform/core';
import type { Core } from '../../runtime/core';

export interface FavouriteService {
  /** The favourites of every server, in the user's order. */
  list: Observable<readonly Binding[]>;
  find(serverId: string, entityId: string): Binding | undefined;
  add(serverId: string, entityId: string): void;
  remove(bindingId: string): void;
  /** Undoes `remove`. Does nothing when the entity is a favourite again, or its server is gone. */
  restore(favourite: Binding): void;
  rename(bindingId: string, label: string): void;
  reorder(bindingIds: readonly string[]): void;
}

export function createFavouriteService({ bindings, connections, platform, records }: Core): FavouriteService {
  let favourites: readonly Binding[] = [];

  function getFavourites(): readonly Binding[] {
    const current = selectBindings(bindings.get(), 'favourite');
    const isUnchanged =
      current.length === favourites.length && current.every((item, index) => item === favourites[index]);
    if (!isUnchanged) favourites = current;
    return favourites;
  }

  function find(serverId: string, entityId: string): Binding | undefined {
    return getFavourites().find((favourite) => favourite.serverId === serverId && favourite.entityId === entityId);
  }

  function add(serverId: string, entityId: string): void {
    if (find(serverId, entityId)) return;
    const name = connections.get(serverId).entities.get(entityId)?.friendlyName ?? entityId;
    bindings.put({
      id: platform.crypto.createUuid(),
      serverId,
      kind: 'favourite',
      entityId,
      call: null,
      label: name.trim().slice(0, MAX_LABEL_LENGTH),
      position: (getFavourites().at(-1)?.position ?? -1) + 1,
    });
  }

  return {
    list: { get: getFavourites, subscribe: bindings.subscribe },
    find,
    add,
    remove: (bindingId) => bindings.remove(bindingId),
    restore: (favourite) => {
      if (connections.find(favourite.serverId) && !find(favourite.serverId, favourite.entityId))
        bindings.put(favourite);
    },
    rename: (bindingId, label) => bindings.update(bindingId, { label }),
    reorder: (bindingIds) =>
      records.runTransaction(() => bindingIds.forEach((id, position) => bindings.update(id, { position }))),
  };
}
