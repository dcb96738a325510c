import type { ReactNode } from 'react';
import { getDefaultAction, LOCK_FEATURES } from '../../../entities';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Hero, StateHeader } from '../controls/hero';
import { LargeSwitch } from '../controls/large-switch';
import { useDetail } from '../detail-context';

export function LockControls(): ReactNode {
  const { entity, runCall } = useDetail();
  const call = getDefaultAction(entity);
  return (
    <Hero>
      <StateHeader />
      <LargeSwitch
        label="Locked"
        isOn={entity.state === 'locked'}
        onToggle={call ? () => void runCall(call) : undefined}
      />
      <ActionRow>
        <ServiceButton service="lock" icon="lock" />
        <ServiceButton service="unlock" icon="lock-open-variant" />
        <ServiceButton service="open" icon="door-open" feature={LOCK_FEATURES.open} />
      </ActionRow>
    </Hero>
  );
}
