import {
  BOOLEAN_FIELD,
  checkOption,
  createNumberField,
  createSelectField,
  createStateField,
  defineAttributeService,
  definePowerServices,
  defineStateService,
  formatTimestamp,
  hasFeature,
  OBJECT_FIELD,
  PERCENT_FIELD,
  requireField,
  TEXT_FIELD,
  type Attributes,
  type DomainServices,
  type ServiceData,
  type ServiceDefinition,
  type ServiceEntity,
  type StateChange,
} from './definition';

const LIGHT_OFF: StateChange = {
  state: 'off',
  attributes: { brightness: null, color_mode: null, color_temp_kelvin: null, hs_color: null, rgb_color: null },
};

function convertHsToRgb(hue: number, saturation: number): number[] {
  return [5, 3, 1].map((offset) => {
    const sector = (offset + hue / 60) % 6;
    return Math.round(255 * (1 - (saturation / 100) * Math.max(0, Math.min(sector, 4 - sector, 1))));
  });
}

function convertRgbToHs(red: number, green: number, blue: number): number[] {
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  if (chroma === 0) return [0, 0];
  let sector = (red - green) / chroma + 4;
  if (max === red) sector = (green - blue) / chroma + 6;
  else if (max === green) sector = (blue - red) / chroma + 2;
  return [Math.round(sector * 60) % 360, Math.round((chroma / max) * 100)];
}

function getColorAttributes({ hs_color: hs, rgb_color: rgb, color_temp_kelvin: kelvin }: ServiceData): Attributes {
  if (Array.isArray(hs))
    return { color_mode: 'hs', color_temp_kelvin: null, hs_color: hs, rgb_color: convertHsToRgb(hs[0], hs[1]) };
  if (Array.isArray(rgb))
    return {
      color_mode: 'hs',
      color_temp_kelvin: null,
      hs_color: convertRgbToHs(rgb[0], rgb[1], rgb[2]),
      rgb_color: rgb,
    };
  if (kelvin !== undefined)
    return { color_mode: 'color_temp', color_temp_kelvin: Number(kelvin), hs_color: null, rgb_color: null };
  return {};
}

function turnOnLight({ attributes }: ServiceEntity, data: ServiceData): StateChange {
  const brightness =
    data.brightness_pct === undefined
      ? Number(data.brightness ?? attributes.brightness ?? 255)
      : Math.round((Number(data.brightness_pct) * 255) / 100);
  if (brightness === 0) return LIGHT_OFF;
  const defaultMode = Array.isArray(attributes.supported_color_modes) ? attributes.supported_color_modes[0] : 'onoff';
  if (defaultMode === 'onoff') return { state: 'on', attributes: { color_mode: 'onoff' } };
  return {
    state: 'on',
    attributes: {
      brightness,
      color_mode: attributes.color_mode ?? defaultMode,
      ...getColorAttributes(data),
      ...(data.effect !== undefined && { effect: data.effect }),
    },
  };
}

function setFanSpeed(percentage: number): StateChange {
  return { state: percentage > 0 ? 'on' : 'off', attributes: { percentage, preset_mode: null } };
}

const runService: ServiceDefinition = {
  apply: (_entity, _data, nowMs) => ({ attributes: { last_triggered: formatTimestamp(nowMs) } }),
};
const pressService: ServiceDefinition = { apply: (_entity, _data, nowMs) => ({ state: formatTimestamp(nowMs) }) };

export const POWER_SERVICES: Record<string, DomainServices> = {
  light: definePowerServices(
    {
      fields: {
        brightness_pct: PERCENT_FIELD,
        color_temp_kelvin: { selector: { color_temp: { unit: 'kelvin', min: 2000, max: 6500 } } },
        rgb_color: { selector: { color_rgb: {} } },
        hs_color: OBJECT_FIELD,
        effect: createStateField('effect'),
        transition: createNumberField(0, 300, 1, 'seconds'),
      },
      apply: turnOnLight,
    },
    { apply: () => LIGHT_OFF },
  ),
  switch: definePowerServices(),
  input_boolean: definePowerServices(),
  fan: {
    ...definePowerServices(
      {
        features: 32,
        fields: { percentage: PERCENT_FIELD },
        apply: (entity, data) =>
          hasFeature(entity, 1)
            ? setFanSpeed(Number(data.percentage ?? (entity.attributes.percentage || 50)))
            : { state: 'on' },
      },
      { features: 16, apply: (entity) => (hasFeature(entity, 1) ? setFanSpeed(0) : { state: 'off' }) },
    ),
    set_percentage: {
      features: 1,
      fields: { percentage: requireField(PERCENT_FIELD) },
      apply: (_, data) => setFanSpeed(Number(data.percentage)),
    },
    oscillate: defineAttributeService('oscillating', BOOLEAN_FIELD, 2),
    set_direction: defineAttributeService('direction', createSelectField(['forward', 'reverse']), 4),
    set_preset_mode: {
      features: 8,
      fields: { preset_mode: requireField(createStateField('preset_mode')) },
      apply: (entity, { preset_mode }) =>
        checkOption(entity, 'preset_modes', preset_mode) ?? { state: 'on', attributes: { preset_mode } },
    },
  },
  siren: definePowerServices(
    {
      ...defineStateService('on', 1),
      fields: { tone: TEXT_FIELD, volume_level: createNumberField(0, 1, 0.05), duration: TEXT_FIELD },
    },
    defineStateService('off', 2),
  ),
  remote: {
    ...definePowerServices({
      fields: { activity: TEXT_FIELD },
      apply: (entity, data) => ({
        state: 'on',
        attributes: { current_activity: data.activity ?? entity.attributes.current_activity },
      }),
    }),
    send_command: {
      fields: { command: requireField(OBJECT_FIELD) },
      apply: (_, data) => ({ attributes: { last_command_sent: [data.command].flat().at(-1) } }),
    },
  },
  automation: { ...definePowerServices(), trigger: { ...runService, fields: { skip_condition: BOOLEAN_FIELD } } },
  // Scripts of the fake home finish at once, so their state stays `off`.
  script: definePowerServices(runService),
  scene: { turn_on: pressService },
  button: { press: pressService },
  input_button: { press: pressService },
};
