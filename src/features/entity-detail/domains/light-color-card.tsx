import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent, getNumberAttribute, type ServiceCall } from '../../../entities';
import {
  DISABLED_STYLE,
  Icon,
  MIN_TARGET_SIZE,
  ON_ACCENT_COLOR,
  SegmentedControl,
  Touchable,
  useTheme,
} from '../../../ui';
import { Card } from '../controls/cards';
import { HorizontalSlider } from '../controls/horizontal-slider';
import { clamp, PERCENT_RANGE, type Range } from '../controls/range';
import { useAdjustment } from '../controls/use-adjustment';
import { useDetail } from '../detail-context';
import {
  COLOR_PRESETS,
  formatHexColor,
  getHueSaturation,
  HUE_GRADIENT,
  supportsColorMode,
  supportsHue,
  WHITE_GRADIENT,
  WHITE_PRESETS,
} from './light-colors';

const SWATCH_COUNT = 6;
const TABS = [
  { value: 'white', label: 'White' },
  { value: 'color', label: 'Colour' },
] as const;

type Tab = (typeof TABS)[number]['value'];

interface Swatch {
  label: string;
  color: string;
  /** The data of `light.turn_on`. */
  data: ServiceCall['data'];
  isSelected: boolean;
}

function SwatchRow({ swatches }: { swatches: Swatch[] }): ReactNode {
  const { colors, outline } = useTheme();
  const { isDisabled, callService } = useDetail();
  return (
    <View style={[styles.swatches, isDisabled && DISABLED_STYLE]}>
      {swatches.map(({ label, color, data, isSelected }) => (
        <Touchable
          key={label}
          aria-label={label}
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={() => void callService('turn_on', data)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.divider }, outline]}>
            {isSelected && <Icon name="check" color={ON_ACCENT_COLOR} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function WhiteSlider({ range, kelvin }: { range: Range; kelvin: number | null }): ReactNode {
  const { sendValue } = useDetail();
  const adjustment = useAdjustment({
    label: 'Colour temperature',
    value: kelvin,
    range,
    formatValue: (value) => `${value} K`,
    send: (value) => sendValue('turn_on', { color_temp_kelvin: value }),
  });
  return <HorizontalSlider adjustment={adjustment} gradient={WHITE_GRADIENT} hasCaption={false} />;
}

function ColorSliders(): ReactNode {
  const { entity, home, sendValue } = useDetail();
  const color = getHueSaturation(entity);
  const hue = useAdjustment({
    label: 'Hue',
    value: color?.hue ?? null,
    range: { min: 0, max: 360, step: 1, buttonStep: 15 },
    formatValue: (value) => `${Math.round(value)}°`,
    // Without saturation, a new hue would have no visible effect.
    send: (value) => sendValue('turn_on', { hs_color: [value, color?.saturation || 100] }),
  });
  const saturation = useAdjustment({
    label: 'Saturation',
    value: color?.saturation ?? null,
    range: PERCENT_RANGE,
    formatValue: (value) => formatPercent(value, home.locale),
    send: (value) => sendValue('turn_on', { hs_color: [hue.value ?? 0, value] }),
  });
  const saturationGradient = [0, 100].map((value) => formatHexColor({ hue: hue.value ?? 0, saturation: value }));
  return (
    <>
      <HorizontalSlider adjustment={hue} gradient={HUE_GRADIENT} hasCaption={false} />
      <HorizontalSlider adjustment={saturation} gradient={saturationGradient} hasCaption={false} />
    </>
  );
}

/** Renders nothing for a light with one fixed colour. */
export function LightColorCard(): ReactNode {
  const { entity } = useDetail();
  const color = getHueSaturation(entity);
  const hasWhites = supportsColorMode(entity, 'color_temp');
  const hasColors = supportsHue(entity);
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  if (!hasWhites && !hasColors) return null;

  const isWhiteTab = hasWhites && (chosenTab ?? (color ? 'color' : 'white')) === 'white';
  const kelvin = color ? null : getNumberAttribute(entity, 'color_temp_kelvin');
  const min = getNumberAttribute(entity, 'min_color_temp_kelvin') ?? 2000;
  const max = getNumberAttribute(entity, 'max_color_temp_kelvin') ?? 6500;

  const whiteSwatches = WHITE_PRESETS.filter((preset) => clamp(preset.kelvin, min, max) === preset.kelvin).map(
    (preset) => ({ ...preset, data: { color_temp_kelvin: preset.kelvin }, isSelected: preset.kelvin === kelvin }),
  );
  const colorSwatches = COLOR_PRESETS.map((preset) => ({
    label: preset.label,
    color: formatHexColor(preset),
    data: { hs_color: [preset.hue, preset.saturation] },
    isSelected: preset.hue === color?.hue && preset.saturation === color.saturation,
  }));
  const swatches = [...(isWhiteTab ? whiteSwatches : []), ...(hasColors ? colorSwatches : [])].slice(0, SWATCH_COUNT);

  const tabs = hasWhites && hasColors && (
    <SegmentedControl<Tab>
      label="Colour mode"
      options={TABS}
      value={isWhiteTab ? 'white' : 'color'}
      onChange={setChosenTab}
    />
  );
  return (
    <Card title="Colour" accessory={tabs}>
      {isWhiteTab ? <WhiteSlider range={{ min, max, step: 50, buttonStep: 250 }} kelvin={kelvin} /> : <ColorSliders />}
      <SwatchRow swatches={swatches} />
    </Card>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 3, borderRadius: MIN_TARGET_SIZE / 2 },
  swatch: {
    flex: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
