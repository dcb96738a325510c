import type { ReactNode } from 'react';
import { getBooleanAttribute, getDefaultAction } from '../../../entities';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Hero, StateHeader } from '../controls/hero';
import { LargeSwitch } from '../controls/large-switch';
import { useDetail } from '../detail-context';
import { GenericControls } from './generic';

/** Switches between `on` and `off` with the entity's default action. */
export function PowerSwitch(): ReactNode {
  const { entity, runCall } = useDetail();
  const call = getDefaultAction(entity);
  return (
    <LargeSwitch label="Power" isOn={entity.state === 'on'} onToggle={call ? () => void runCall(call) : undefined} />
  );
}

export function SwitchControls(): ReactNode {
  // The hub only assumes the state of a one-way device, so both commands must always be possible.
  const isStateAssumed = getBooleanAttribute(useDetail().entity, 'assumed_state');
  return (
    <Hero>
      <StateHeader />
      <PowerSwitch />
      {isStateAssumed && (
        <ActionRow>
          <ServiceButton service="turn_on" icon="power" />
          <ServiceButton service="turn_off" icon="power-off" />
        </ActionRow>
      )}
    </Hero>
  );
}

/** A group of locks or people has no power state. Its members are listed below the controls. */
export function GroupControls(): ReactNode {
  if (!getDefaultAction(useDetail().entity)) return <GenericControls />;
  return (
    <Hero>
      <StateHeader />
      <PowerSwitch />
    </Hero>
  );
}
