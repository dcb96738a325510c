import type { ReactNode } from 'react';
import {
  formatAttributeValue,
  formatPercent,
  getDeviceClass,
  getNumberAttribute,
  getStringAttribute,
  HUMIDIFIER_FEATURES,
} from '../../../entities';
import { Dial } from '../controls/dial';
import { DialReadout } from '../controls/dial-readout';
import { ModeButtons } from '../controls/mode-buttons';
import { AttributeOptionRow } from '../controls/option-row';
import { type Adjustment, useAdjustment } from '../controls/use-adjustment';
import { useDetail } from '../detail-context';

/** The target humidity of a humidifier or a thermostat. */
export function useHumidityAdjustment(): Adjustment {
  const { entity, home, sendValue } = useDetail();
  return useAdjustment({
    label: 'Target humidity',
    value: getNumberAttribute(entity, 'humidity'),
    range: {
      min: getNumberAttribute(entity, 'min_humidity') ?? 0,
      max: getNumberAttribute(entity, 'max_humidity') ?? 100,
      step: getNumberAttribute(entity, 'target_humidity_step') || 1,
    },
    formatValue: (humidity) => formatPercent(humidity, home.locale),
    send: (humidity) => sendValue('set_humidity', { humidity }),
  });
}

export function HumidifierControls(): ReactNode {
  const { entity, presentation, home, callService } = useDetail();
  const { tone } = presentation;
  const adjustment = useHumidityAdjustment();
  const currentValue = getNumberAttribute(entity, 'current_humidity');
  const action = entity.state === 'on' ? getStringAttribute(entity, 'action') : null;
  const status =
    action && action !== 'off' ? formatAttributeValue(entity, 'action', action, home) : presentation.stateLabel;
  const direction = getDeviceClass(entity) === 'dehumidifier' ? 'lower' : 'raise';
  const modes = [
    { label: 'Off', icon: 'power', isSelected: entity.state === 'off', onSelect: () => void callService('turn_off') },
    { label: 'On', icon: 'water', isSelected: entity.state === 'on', onSelect: () => void callService('turn_on') },
  ];
  return (
    <>
      <Dial
        targets={[{ adjustment, tone, direction }]}
        selectedAdjustment={adjustment}
        currentValue={currentValue}
        tone={tone}
      >
        <DialReadout
          status={status}
          tone={tone}
          value={adjustment.text}
          caption={currentValue === null ? null : `Now ${formatPercent(currentValue, home.locale)}`}
        />
      </Dial>
      <ModeButtons label="Power" modes={modes} />
      <AttributeOptionRow
        title="Mode"
        icon="tune-variant"
        listName="available_modes"
        valueName="mode"
        service="set_mode"
        feature={HUMIDIFIER_FEATURES.modes}
      />
    </>
  );
}
