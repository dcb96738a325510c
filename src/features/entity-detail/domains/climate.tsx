import type { ReactNode } from 'react';
import {
  CLIMATE_FEATURES,
  formatState,
  getNumberAttribute,
  getStringListAttribute,
  hasFeature,
  HVAC_MODE_ICONS,
} from '../../../entities';
import { Surface } from '../../../ui';
import { HorizontalSlider } from '../controls/horizontal-slider';
import { ModeButtons } from '../controls/mode-buttons';
import { AttributeOptionRow } from '../controls/option-row';
import { useDetail } from '../detail-context';
import { useHumidityAdjustment } from './humidifier';
import { TemperatureDial, TemperatureRangeDial, TemperatureReading } from './temperature-dial';

/** In the order of the buttons. */
const MODE_ICONS = { off: 'power', ...HVAC_MODE_ICONS };

/** Each has the attributes `<valueName>` and `<valueName>s`, and the service `set_<valueName>`. */
const SETTINGS = [
  { title: 'Preset', icon: 'tune-variant', valueName: 'preset_mode', feature: CLIMATE_FEATURES.preset },
  { title: 'Fan', icon: 'fan', valueName: 'fan_mode', feature: CLIMATE_FEATURES.fanMode },
  { title: 'Swing', icon: 'arrow-up-down', valueName: 'swing_mode', feature: CLIMATE_FEATURES.swingMode },
  {
    title: 'Horizontal swing',
    icon: 'arrow-left-right',
    valueName: 'swing_horizontal_mode',
    feature: CLIMATE_FEATURES.horizontalSwingMode,
  },
];

/** A thermostat that supports both kinds of target reports only the kind that its current mode uses. */
function TargetControl(): ReactNode {
  const { entity } = useDetail();
  const hasValue = (name: string): boolean => getNumberAttribute(entity, name) !== null;
  const hasTarget = hasFeature(entity, CLIMATE_FEATURES.temperature) && hasValue('temperature');
  const hasRange =
    hasFeature(entity, CLIMATE_FEATURES.temperatureRange) &&
    hasValue('target_temp_low') &&
    hasValue('target_temp_high');
  if (hasRange && (!hasTarget || entity.state === 'heat_cool')) return <TemperatureRangeDial />;
  return hasTarget ? <TemperatureDial /> : <TemperatureReading />;
}

function HumiditySlider(): ReactNode {
  return (
    <Surface isPadded>
      <HorizontalSlider adjustment={useHumidityAdjustment()} />
    </Surface>
  );
}

export function ClimateControls(): ReactNode {
  const { entity, home, callService } = useDetail();
  const supportedModes = getStringListAttribute(entity, 'hvac_modes');
  const modes = Object.entries(MODE_ICONS)
    .filter(([mode]) => supportedModes.includes(mode))
    .map(([mode, icon]) => ({
      label: formatState(entity, mode, home),
      icon,
      isSelected: entity.state === mode,
      onSelect: () => void callService('set_hvac_mode', { hvac_mode: mode }),
    }));
  return (
    <>
      <TargetControl />
      <ModeButtons label="Mode" modes={modes} />
      {hasFeature(entity, CLIMATE_FEATURES.humidity) && <HumiditySlider />}
      {SETTINGS.map((setting) => (
        <AttributeOptionRow
          key={setting.valueName}
          {...setting}
          listName={`${setting.valueName}s`}
          service={`set_${setting.valueName}`}
        />
      ))}
    </>
  );
}
