import * as z from 'zod/mini';
import { getDomain } from './entity-state';

const idsSchema = z.optional(z.union([z.string(), z.array(z.string())]));

export const serviceCallSchema = z.object({
  domain: z.string(),
  service: z.string(),
  target: z.object({
    entity_id: idsSchema,
    device_id: idsSchema,
    area_id: idsSchema,
    floor_id: idsSchema,
    label_id: idsSchema,
  }),
  data: z.record(z.string(), z.unknown()),
});

export type ServiceCall = z.infer<typeof serviceCallSchema>;

/** Builds a call of a service in the domain of `entityId`. */
export function createServiceCall(entityId: string, service: string, data: ServiceCall['data'] = {}): ServiceCall {
  return { domain: getDomain(entityId), service, target: { entity_id: entityId }, data };
}

export function getTargetEntityIds(call: ServiceCall): string[] {
  return [call.target.entity_id ?? []].flat();
}
