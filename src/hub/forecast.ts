import * as z from 'zod/mini';
import { isObject, parseEach } from '../common/parse';
import { nullableNumberSchema, nullableTextSchema } from './schemas';
import type { Command } from './socket';

export type ForecastType = 'daily' | 'hourly' | 'twice_daily';

const periodSchema = z.object({
  datetime: z.string(),
  condition: nullableTextSchema,
  /** The highest temperature of a period that also has `templow`. */
  temperature: nullableNumberSchema,
  templow: nullableNumberSchema,
  precipitation_probability: nullableNumberSchema,
  /** Only in a `twice_daily` forecast. */
  is_daytime: z.catch(z.nullable(z.boolean()), null),
});

export type ForecastPeriod = z.infer<typeof periodSchema>;

export function createForecastSubscription(entityId: string, forecastType: ForecastType): Command {
  return { type: 'weather/subscribe_forecast', entity_id: entityId, forecast_type: forecastType };
}

/** Returns no periods when the integration has no forecast at present. */
export function parseForecastEvent(event: unknown): ForecastPeriod[] {
  return parseEach(periodSchema, isObject(event) ? event.forecast : null);
}
