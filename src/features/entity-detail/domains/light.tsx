import type { ReactNode } from 'react';
import { formatPercent, isDimmable, LIGHT_FEATURES } from '../../../entities';
import { ACCENTS, Button } from '../../../ui';
import { ActionRow, PowerButton, ServiceButton } from '../controls/action-buttons';
import { Hero, StateHeader } from '../controls/hero';
import { useAttributeOptions, useOptionMenu } from '../controls/option-row';
import { clamp, PERCENT_RANGE } from '../controls/range';
import { useAdjustment } from '../controls/use-adjustment';
import { VerticalSlider } from '../controls/vertical-slider';
import { useDetail } from '../detail-context';
import { LightColorCard } from './light-color-card';
import { formatHexColor, getHueSaturation, supportsColorMode } from './light-colors';
import { PowerSwitch } from './switch';

function BrightnessControl(): ReactNode {
  const { entity, presentation, home, sendValue } = useDetail();
  const brightness = useAdjustment({
    label: 'Brightness',
    value: presentation.level,
    range: PERCENT_RANGE,
    formatValue: (level) => (level === 0 ? 'Off' : formatPercent(level, home.locale)),
    send: (level) => (level === 0 ? sendValue('turn_off') : sendValue('turn_on', { brightness_pct: level })),
  });
  const color = getHueSaturation(entity);
  // A paler fill would vanish on the page, and a stronger one would hide the icon.
  const accent = color ? formatHexColor({ ...color, saturation: clamp(color.saturation, 30, 60) }) : ACCENTS.on;
  const hasLevel = brightness.isHeld || (entity.state === 'on' && brightness.value !== null);
  return (
    <>
      <StateHeader title={hasLevel ? brightness.text : undefined} />
      <VerticalSlider adjustment={brightness} accent={accent} />
    </>
  );
}

export function LightControls(): ReactNode {
  const { entity, isDisabled } = useDetail();
  const effects = useAttributeOptions({
    listName: 'effect_list',
    valueName: 'effect',
    service: 'turn_on',
    feature: LIGHT_FEATURES.effect,
  });
  const openEffectMenu = useOptionMenu('Effect', effects);
  return (
    <>
      <Hero>
        {isDimmable(entity) ? (
          <BrightnessControl />
        ) : (
          <>
            <StateHeader />
            <PowerSwitch />
          </>
        )}
        <ActionRow>
          <PowerButton />
          {effects.length > 0 && (
            <Button variant="neutral" icon="creation" label="Effect" isDisabled={isDisabled} onPress={openEffectMenu} />
          )}
          {supportsColorMode(entity, 'white') && (
            <ServiceButton service="turn_on" data={{ white: true }} icon="white-balance-sunny" label="White" />
          )}
        </ActionRow>
      </Hero>
      <LightColorCard />
    </>
  );
}
