import type { Binding } from '../../actions/binding';
import { isSensitiveEntity } from '../../actions/confirmation-policy';
import type { Core } from '../../runtime/core';
import { DARK_PALETTE } from '../../ui/tokens';
import type { BindingItem } from '../bindings/service';
import type { Snapshot, SurfaceItem } from './messages';

export function createSurfaceItem({ entityId }: Binding, item: BindingItem): SurfaceItem {
  const { id, label, stateText, iconCodePoint, isStale, hasAction, isSensitive } = item;
  const { fill, text } = DARK_PALETTE.tones[item.tone];
  // The neutral tone's grey looks disabled, so only an unavailable item keeps it.
  const contentColor = item.tone === 'neutral' && item.isAvailable ? DARK_PALETTE.text : text;
  return {
    id,
    label,
    stateText,
    iconCodePoint,
    fillColor: fill,
    contentColor,
    isStale,
    hasAction,
    isSensitive,
    isSecurityDevice: isSensitiveEntity(entityId),
  };
}

/** With several servers, the status is `ready` while any favourite can be used. */
export function getSnapshotStatus(
  { serverRecords, connections }: Core,
  favourites: readonly { serverId: string; isStale: boolean }[],
): Snapshot['status'] {
  const signedInIds = serverRecords.get().flatMap(({ id, authState }) => (authState === 'signedIn' ? id : []));
  if (favourites.length === 0) return signedInIds.length > 0 ? 'empty' : 'signedOut';

  const signedInFavourites = favourites.filter(({ serverId }) => signedInIds.includes(serverId));
  if (signedInFavourites.length === 0) return 'signedOut';

  const isOffline = signedInFavourites.every(({ serverId, isStale }) => {
    const { state } = connections.get(serverId).status.get();
    // Without a socket, only the last read through the webhook shows whether the hub is reachable.
    return state === 'offline' || (state === 'idle' && isStale);
  });
  return isOffline ? 'offline' : 'ready';
}
