import type { ReactNode } from 'react';
import { LAWN_MOWER_FEATURES, VACUUM_FEATURES } from '../../../entities';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Hero, StateBadge, StateHeader } from '../controls/hero';
import { AttributeOptionRow } from '../controls/option-row';
import { useDetail } from '../detail-context';

interface RobotHeroProps {
  /** The state in which Pause replaces Start. */
  workingState: string;
  startService: string;
  features: { start: number; pause: number; stop: number };
  /** Further buttons. */
  children: ReactNode;
}

function RobotHero({ workingState, startService, features, children }: RobotHeroProps): ReactNode {
  const { state } = useDetail().entity;
  return (
    <Hero>
      <StateBadge size={220} />
      <StateHeader />
      <ActionRow>
        {state === workingState ? (
          <ServiceButton service="pause" icon="pause" variant="filled" feature={features.pause} />
        ) : (
          <ServiceButton service={startService} icon="play" variant="filled" feature={features.start} />
        )}
        <ServiceButton service="stop" icon="stop" feature={features.stop} />
        {children}
      </ActionRow>
    </Hero>
  );
}

export function VacuumControls(): ReactNode {
  return (
    <>
      <RobotHero workingState="cleaning" startService="start" features={VACUUM_FEATURES}>
        <ServiceButton service="return_to_base" icon="home-import-outline" feature={VACUUM_FEATURES.returnHome} />
        <ServiceButton service="clean_spot" icon="target" feature={VACUUM_FEATURES.cleanSpot} />
        <ServiceButton service="locate" icon="map-marker-outline" feature={VACUUM_FEATURES.locate} />
      </RobotHero>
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
  return (
    <RobotHero workingState="mowing" startService="start_mowing" features={LAWN_MOWER_FEATURES}>
      <ServiceButton service="dock" icon="home-import-outline" feature={LAWN_MOWER_FEATURES.dock} />
    </RobotHero>
  );
}
