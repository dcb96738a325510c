import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatAttributeValue,
  formatDegrees,
  formatNumber,
  getHvacAction,
  getNumberAttribute,
  getStringAttribute,
} from '../../../entities';
import { SegmentedControl } from '../../../ui';
import { Dial, DialFace } from '../controls/dial';
import { DialReadout } from '../controls/dial-readout';
import { type AdjustmentOptions, useAdjustment } from '../controls/use-adjustment';
import { useDetail } from '../detail-context';

interface TemperatureScale extends Pick<AdjustmentOptions, 'range' | 'formatValue'> {
  /** What the device is doing, else its mode. */
  status: string;
  currentValue: number | null;
  caption: string | null;
}

function useTemperatureScale(): TemperatureScale {
  const { entity, presentation, home } = useDetail();
  const isFahrenheit = (getStringAttribute(entity, 'temperature_unit') ?? home.temperatureUnit) === '°F';
  const step = getNumberAttribute(entity, 'target_temp_step') || (isFahrenheit ? 1 : 0.5);
  const action = getHvacAction(entity);
  const currentValue = getNumberAttribute(entity, 'current_temperature');
  return {
    range: {
      min: getNumberAttribute(entity, 'min_temp') ?? (isFahrenheit ? 45 : 7),
      max: getNumberAttribute(entity, 'max_temp') ?? (isFahrenheit ? 95 : 35),
      step,
    },
    formatValue: (value) => `${formatNumber(value, home.locale, Number.isInteger(step) ? undefined : 1)}°`,
    status: action ? formatAttributeValue(entity, 'hvac_action', action, home) : presentation.stateLabel,
    currentValue,
    caption: currentValue === null ? null : `Now ${formatDegrees(currentValue, home.locale)}`,
  };
}

/** For a device without a target in its current mode. */
export function TemperatureReading(): ReactNode {
  const { tone } = useDetail().presentation;
  const { status, currentValue, formatValue } = useTemperatureScale();
  return (
    <DialFace tone={tone}>
      <DialReadout
        status={status}
        tone={tone}
        value={currentValue === null ? '–' : formatValue(currentValue)}
        caption="Current temperature"
      />
    </DialFace>
  );
}

export function TemperatureDial(): ReactNode {
  const { entity, presentation, sendValue } = useDetail();
  const { tone } = presentation;
  const { range, formatValue, status, currentValue, caption } = useTemperatureScale();
  const adjustment = useAdjustment({
    label: 'Target temperature',
    value: getNumberAttribute(entity, 'temperature'),
    range,
    formatValue,
    send: (temperature) => sendValue('set_temperature', { temperature }),
  });
  const target = { adjustment, tone, direction: tone === 'cool' ? 'lower' : 'raise' } as const;
  return (
    <Dial targets={[target]} selectedAdjustment={adjustment} currentValue={currentValue} tone={tone}>
      <DialReadout status={status} tone={tone} value={adjustment.text} caption={caption} />
    </Dial>
  );
}

/** The hub needs both ends of the range in each call. */
export function TemperatureRangeDial(): ReactNode {
  const { entity, presentation, sendValue } = useDetail();
  const { range, formatValue, status, currentValue, caption } = useTemperatureScale();
  const [selectedEnd, setSelectedEnd] = useState<'low' | 'high'>('low');
  const lowValue = getNumberAttribute(entity, 'target_temp_low');
  const highValue = getNumberAttribute(entity, 'target_temp_high');

  const low = useAdjustment({
    label: 'Heating target',
    value: lowValue,
    range,
    limits: { max: highValue },
    formatValue,
    send: (value): Promise<boolean> =>
      sendValue('set_temperature', { target_temp_low: value, target_temp_high: high.value }),
  });
  const high = useAdjustment({
    label: 'Cooling target',
    value: highValue,
    range,
    limits: { min: low.value },
    formatValue,
    send: (value) => sendValue('set_temperature', { target_temp_low: low.value, target_temp_high: value }),
  });

  const targets = [
    { adjustment: low, tone: 'heat', direction: 'raise' },
    { adjustment: high, tone: 'cool', direction: 'lower' },
  ] as const;
  const ends = [
    { value: 'low', label: 'Heat to' },
    { value: 'high', label: 'Cool to' },
  ] as const;
  const { tone } = presentation;
  return (
    <>
      <Dial
        targets={targets}
        selectedAdjustment={selectedEnd === 'low' ? low : high}
        currentValue={currentValue}
        tone={tone}
      >
        <DialReadout status={status} tone={tone} value={`${low.text}–${high.text}`} caption={caption} />
      </Dial>
      <SegmentedControl
        label="Target to change"
        options={ends}
        value={selectedEnd}
        onChange={setSelectedEnd}
        style={styles.ends}
      />
    </>
  );
}

const styles = StyleSheet.create({ ends: { alignSelf: 'center', minWidth: 220, marginTop: -12, marginBottom: 12 } });
