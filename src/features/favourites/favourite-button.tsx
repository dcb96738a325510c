import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { useConnection, useSelector } from '../../runtime/hooks';
import { IconButton, useOverlays, useTheme } from '../../ui';
import { useRemoveFavourite } from './use-remove-favourite';

/** The star that makes an entity of the server in scope a favourite. */
export function FavouriteButton({ entityId }: { entityId: string }): ReactNode {
  const { favourites } = useRuntime();
  const { serverId } = useConnection();
  const { colors } = useTheme();
  const { runReportingErrors, showSnackbar } = useOverlays();
  const removeFavourite = useRemoveFavourite();
  const favourite = useSelector(favourites.list, () => favourites.find(serverId, entityId));

  async function addFavourite(): Promise<void> {
    if (!(await runReportingErrors(() => favourites.add(serverId, entityId)))) return;
    showSnackbar('Added to favourites', { label: 'View', onPress: () => router.push('/favourites') });
  }

  return favourite ? (
    <IconButton
      icon="star"
      label="Remove from favourites"
      color={colors.primary}
      onPress={() => void removeFavourite(favourite)}
    />
  ) : (
    <IconButton icon="star-outline" label="Add to favourites" onPress={() => void addFavourite()} />
  );
}
