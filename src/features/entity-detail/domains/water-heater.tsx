import type { ReactNode } from 'react';
import { getStringAttribute, hasFeature, WATER_HEATER_FEATURES } from '../../../entities';
import { Surface, SwitchRow } from '../../../ui';
import { AttributeOptionRow } from '../controls/option-row';
import { useDetail } from '../detail-context';
import { TemperatureDial, TemperatureReading } from './temperature-dial';

export function WaterHeaterControls(): ReactNode {
  const { entity, presentation, isDisabled, callService } = useDetail();
  return (
    <>
      {hasFeature(entity, WATER_HEATER_FEATURES.temperature) ? <TemperatureDial /> : <TemperatureReading />}
      {hasFeature(entity, WATER_HEATER_FEATURES.onOff) && (
        <Surface>
          <SwitchRow
            title="Power"
            icon="power"
            isOn={presentation.tone !== 'neutral'}
            isDisabled={isDisabled}
            onChange={(isOn) => void callService(isOn ? 'turn_on' : 'turn_off')}
          />
        </Surface>
      )}
      <AttributeOptionRow
        title="Mode"
        icon="tune-variant"
        listName="operation_list"
        valueName="operation_mode"
        service="set_operation_mode"
        feature={WATER_HEATER_FEATURES.operationMode}
      />
      {hasFeature(entity, WATER_HEATER_FEATURES.awayMode) && (
        <Surface>
          <SwitchRow
            title="Away mode"
            icon="bag-suitcase-outline"
            isOn={getStringAttribute(entity, 'away_mode') === 'on'}
            isDisabled={isDisabled}
            onChange={(isOn) => void callService('set_away_mode', { away_mode: isOn })}
          />
        </Surface>
      )}
    </>
  );
}
