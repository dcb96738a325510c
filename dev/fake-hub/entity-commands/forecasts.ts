import * as z from 'zod/mini';
import { CommandError } from '../core/errors';
import type { Hub } from '../core/hub';
import { formatTimestamp, type JsonObject } from '../core/values';
import { requireEntity } from './entity-lookup';

const FORECAST_TYPES = {
  daily: { featureBit: 1, periodHours: 24, periodCount: 7 },
  hourly: { featureBit: 2, periodHours: 1, periodCount: 24 },
  twice_daily: { featureBit: 4, periodHours: 12, periodCount: 8 },
};
type ForecastType = keyof typeof FORECAST_TYPES;

const CONDITION_CYCLE = [
  { condition: 'partlycloudy', precipitation_probability: 10 },
  { condition: 'sunny', precipitation_probability: 0 },
  { condition: 'sunny', precipitation_probability: 0 },
  { condition: 'cloudy', precipitation_probability: 20 },
  { condition: 'rainy', precipitation_probability: 70 },
  { condition: 'pouring', precipitation_probability: 90 },
  { condition: 'partlycloudy', precipitation_probability: 15 },
];

function createForecast(type: ForecastType, currentTemperature: number): JsonObject[] {
  const { periodHours, periodCount } = FORECAST_TYPES[type];
  const startHour = Math.ceil(Date.now() / 3_600_000);
  return Array.from({ length: periodCount }, (_, index) => {
    const temperature = Math.round(currentTemperature + 2 + 4 * Math.sin((index / periodCount) * 2 * Math.PI));
    return {
      datetime: formatTimestamp((startHour + index * periodHours) * 3600),
      ...CONDITION_CYCLE[Math.floor((index / periodCount) * CONDITION_CYCLE.length)],
      temperature,
      ...(type !== 'hourly' && { templow: temperature - 5 - (index % 3) }),
      ...(type === 'twice_daily' && { is_daytime: index % 2 === 0 }),
    };
  });
}

export function registerForecasts(hub: Hub): void {
  const fields = { entity_id: z.string(), forecast_type: z.enum(['daily', 'hourly', 'twice_daily']) };
  hub.commands.add('weather/subscribe_forecast', fields, ({ entity_id, forecast_type: type }, command) => {
    const { attributes } = requireEntity(hub, 'weather', entity_id);
    if ((Number(attributes.supported_features) & FORECAST_TYPES[type].featureBit) === 0) {
      throw new CommandError('forecast_not_supported', `${entity_id} does not support forecast_type=${type}`);
    }
    // The forecast never changes, so there is no listener to remove.
    command.addSubscription(() => undefined);
    command.sendResult();
    command.sendEvent({ type, forecast: createForecast(type, Number(attributes.temperature) || 0) });
  });
}
