import type { ReactNode } from 'react';
import { ALARM_FEATURES, hasFeature } from '../../../entities';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Hero, StateBadge, StateHeader } from '../controls/hero';
import { ModeButtons } from '../controls/mode-buttons';
import { useDetail } from '../detail-context';

const ARM_MODES = [
  { name: 'home', label: 'Home', icon: 'shield-home', feature: ALARM_FEATURES.armHome },
  { name: 'away', label: 'Away', icon: 'shield-lock', feature: ALARM_FEATURES.armAway },
  { name: 'night', label: 'Night', icon: 'shield-moon', feature: ALARM_FEATURES.armNight },
  { name: 'vacation', label: 'Vacation', icon: 'shield-airplane', feature: ALARM_FEATURES.armVacation },
  { name: 'custom_bypass', label: 'Bypass', icon: 'shield-half-full', feature: ALARM_FEATURES.armCustomBypass },
];

/** The keypad opens with each call that needs a code. */
export function AlarmControls(): ReactNode {
  const { entity, callService } = useDetail();
  const modes = ARM_MODES.filter(({ feature }) => hasFeature(entity, feature)).map(({ name, label, icon }) => ({
    label,
    icon,
    isSelected: entity.state === `armed_${name}`,
    onSelect: () => void callService(`alarm_arm_${name}`),
  }));
  return (
    <>
      <Hero>
        <StateBadge size={220} />
        <StateHeader />
        {entity.state !== 'disarmed' && (
          <ActionRow>
            <ServiceButton service="alarm_disarm" icon="shield-off-outline" variant="filled" />
          </ActionRow>
        )}
      </Hero>
      <ModeButtons label="Arm" modes={modes} />
    </>
  );
}
