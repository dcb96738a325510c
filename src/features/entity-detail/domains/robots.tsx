import type { ReactNode } from 'react';
import { LAWN_MOWER_FEATURES, VACUUM_FEATURES } from '../../../entities';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Hero, StateBadge, StateHeader } from '../controls/hero';
import { AttributeOptionRow } from '../controls/option-row';
import { useDetail } from '../detail-context';

export function VacuumControls(): ReactNode {
  const { state } = useDetail().entity;
  return (
    <>
      <Hero>
        <StateBadge size={220} />
        <StateHeader />
        <ActionRow>
          {state === 'cleaning' ? (
            <ServiceButton service="pause" icon="pause" variant="filled" feature={VACUUM_FEATURES.pause} />
          ) : (
            <ServiceButton service="start" icon="play" variant="filled" feature={VACUUM_FEATURES.start} />
          )}
          <ServiceButton service="stop" icon="stop" feature={VACUUM_FEATURES.stop} />
          <ServiceButton service="return_to_base" icon="home-import-outline" feature={VACUUM_FEATURES.returnHome} />
          <ServiceButton service="clean_spot" icon="target" feature={VACUUM_FEATURES.cleanSpot} />
          <ServiceButton service="locate" icon="map-marker-outline" feature={VACUUM_FEATURES.locate} />
        </ActionRow>
      </Hero>
      <AttributeOptionRow
        title="Suction"
        icon="fan"
        listName="fan_speed_list"
        valueName="fan_speed"
        service="set_fan_speed"
        feature={VACUUM_FEATURES.fanSpeed}
      />
    </>
  );
}

export function LawnMowerControls(): ReactNode {
  const { state } = useDetail().entity;
  return (
    <Hero>
      <StateBadge size={220} />
      <StateHeader />
      <ActionRow>
        {state === 'mowing' ? (
          <ServiceButton service="pause" icon="pause" variant="filled" feature={LAWN_MOWER_FEATURES.pause} />
        ) : (
          <ServiceButton service="start_mowing" icon="play" variant="filled" feature={LAWN_MOWER_FEATURES.start} />
        )}
        <ServiceButton service="stop" icon="stop" feature={LAWN_MOWER_FEATURES.stop} />
        <ServiceButton service="dock" icon="home-import-outline" feature={LAWN_MOWER_FEATURES.dock} />
      </ActionRow>
    </Hero>
  );
}
