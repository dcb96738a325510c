import * as z from 'zod/mini';
import { serviceCallSchema } from '../entities/service-call';
import type { ActionRequest, ActionSource } from './action';

export const MAX_LABEL_LENGTH = 30;
export const MAX_QS_TILE_COUNT = 10;

export const bindingSchema = z.object({
  /** Random, so that it can appear in a link or an intent. */
  id: z.string(),
  serverId: z.string(),
  kind: z.enum(['actionWidget', 'sensorWidget', 'qsTile', 'favourite', 'nfcTag']),
  entityId: z.string(),
  /** Null runs the entity's default action. Codes are asked for each time, so `data` never holds one. */
  call: z.nullable(
    serviceCallSchema.check(z.refine((call) => !('code' in call.data), 'call.data must not hold a code.')),
  ),
  label: z.string().check(z.minLength(1), z.maxLength(MAX_LABEL_LENGTH)),
  position: z.number(),
  /** Which of Android's quick-settings tiles shows a `qsTile`. It stays the same when tiles are reordered or deleted. */
  slot: z.optional(z.int().check(z.gte(0), z.lt(MAX_QS_TILE_COUNT))),
});

/** A saved action, used by a widget, a quick-settings tile, a tag or a favourite. */
export type Binding = z.infer<typeof bindingSchema>;

export function selectBindings(bindings: readonly Binding[], ...kinds: Binding['kind'][]): Binding[] {
  return bindings.filter(({ kind }) => kinds.includes(kind)).sort((first, second) => first.position - second.position);
}

export function createBindingRequest(binding: Binding, source: ActionSource, createdAtMs?: number): ActionRequest {
  const { serverId, call, entityId } = binding;
  return { serverId, source, createdAtMs, ...(call ? { call } : { entityId }) };
}
