import type { ReactNode } from 'react';
import {
  FAN_FEATURES,
  formatPercent,
  getBooleanAttribute,
  getNumberAttribute,
  getStringAttribute,
  hasFeature,
} from '../../../entities';
import { ACCENTS } from '../../../ui';
import { ActionRow, PowerButton } from '../controls/action-buttons';
import { FeatureSwitch } from '../controls/feature-switch';
import { Hero, StateHeader } from '../controls/hero';
import { AttributeOptionRow } from '../controls/option-row';
import { useAdjustment } from '../controls/use-adjustment';
import { VerticalSlider } from '../controls/vertical-slider';
import { useDetail } from '../detail-context';
import { SwitchControls } from './switch';

function SpeedControl(): ReactNode {
  const { entity, presentation, home, sendValue } = useDetail();
  const step = getNumberAttribute(entity, 'percentage_step') || 1;
  // The hub rounds up to the next speed: of three speeds, 66 % is the second and 67 % the third.
  const speed = useAdjustment({
    label: 'Speed',
    value: presentation.level,
    range: { min: 0, max: 100, step, buttonStep: step * Math.ceil(10 / step) },
    formatValue: (level) => (level === 0 ? 'Off' : formatPercent(Math.floor(level), home.locale)),
    send: (level) => sendValue('set_percentage', { percentage: Math.floor(level) }),
  });
  return (
    <Hero>
      <StateHeader title={speed.isHeld || speed.value ? speed.text : undefined} />
      <VerticalSlider adjustment={speed} accent={ACCENTS.fan} />
      <ActionRow>
        <PowerButton onFeature={FAN_FEATURES.turnOn} offFeature={FAN_FEATURES.turnOff} />
      </ActionRow>
    </Hero>
  );
}

export function FanControls(): ReactNode {
  const { entity, callService } = useDetail();
  return (
    <>
      {hasFeature(entity, FAN_FEATURES.speed) ? <SpeedControl /> : <SwitchControls />}
      <AttributeOptionRow
        title="Preset"
        icon="tune-variant"
        listName="preset_modes"
        valueName="preset_mode"
        service="set_preset_mode"
        feature={FAN_FEATURES.preset}
      />
      <FeatureSwitch
        title="Oscillate"
        icon="arrow-oscillating"
        isOn={getBooleanAttribute(entity, 'oscillating') === true}
        feature={FAN_FEATURES.oscillate}
        onChange={(oscillating) => void callService('oscillate', { oscillating })}
      />
      <FeatureSwitch
        title="Reverse direction"
        icon="rotate-left"
        isOn={getStringAttribute(entity, 'direction') === 'reverse'}
        feature={FAN_FEATURES.direction}
        onChange={(isOn) => void callService('set_direction', { direction: isOn ? 'reverse' : 'forward' })}
      />
    </>
  );
}
