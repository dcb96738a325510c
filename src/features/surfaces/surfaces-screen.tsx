import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { useSelector } from '../../runtime/hooks';
import { ListRow, Screen, Section } from '../../ui';
import { ServerScope } from '../controls';
import { CarSection } from './car-section';
import { TvSection } from './tv-section';
import { WatchSection } from './watch-section';

function FavouritesSection(): ReactNode {
  const favouriteCount = useSelector(useRuntime().favourites.list, (favourites) => favourites.length);
  return (
    <Section>
      <ListRow
        hasChevron
        icon="star"
        tone="on"
        title="Favourites"
        subtitle={
          favouriteCount === 0 ? 'Choose what your car and watch show' : `${favouriteCount} for your car and watch`
        }
        onPress={() => router.push('/favourites')}
      />
    </Section>
  );
}

export function SurfacesScreen(): ReactNode {
  const { isTv } = useRuntime().platform.device.info;
  return (
    <ServerScope>
      <Screen title="Car, watch & TV">
        {!isTv && (
          <>
            <FavouritesSection />
            <CarSection />
            <WatchSection />
          </>
        )}
        <TvSection />
      </Screen>
    </ServerScope>
  );
}
