import type { ReactNode } from 'react';
import { getStringAttribute, hasFeature, WATER_HEATER_FEATURES } from '../../../entities';
import { FeatureSwitch } from '../controls/feature-switch';
import { AttributeOptionRow } from '../controls/option-row';
import { useDetail } from '../detail-context';
import { TemperatureDial, TemperatureReading } from './temperature-dial';

export function WaterHeaterControls(): ReactNode {
  const { entity, presentation, callService } = useDetail();
  return (
    <>
      {hasFeature(entity, WATER_HEATER_FEATURES.temperature) ? <TemperatureDial /> : <TemperatureReading />}
      <FeatureSwitch
        title="Power"
        icon="power"
        isOn={presentation.tone !== 'neutral'}
        feature={WATER_HEATER_FEATURES.onOff}
        onChange={(isOn) => void callService(isOn ? 'turn_on' : 'turn_off')}
      />
      <AttributeOptionRow
        title="Mode"
        icon="tune-variant"
        listName="operation_list"
        valueName="operation_mode"
        service="set_operation_mode"
        feature={WATER_HEATER_FEATURES.operationMode}
      />
      <FeatureSwitch
        title="Away mode"
        icon="bag-suitcase-outline"
        isOn={getStringAttribute(entity, 'away_mode') === 'on'}
        feature={WATER_HEATER_FEATURES.awayMode}
        onChange={(isOn) => void callService('set_away_mode', { away_mode: isOn })}
      />
    </>
  );
}
