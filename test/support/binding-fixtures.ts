import { randomUUID } from 'node:crypto';
import type { Binding } from '../../src/actions/binding';
import type { Runtime } from '../../src/runtime/create-runtime';
import type { TestPhone } from './test-phone';

/** Saves a binding of the selected server, as an import does. */
export function putBinding(
  runtime: Runtime,
  kind: Binding['kind'],
  entityId: string,
  fields: Partial<Binding> = {},
): Binding {
  const serverId = runtime.connections.selected.get()?.serverId ?? '';
  const position = runtime.bindings.get().length;
  const binding = { id: randomUUID(), serverId, kind, entityId, call: null, label: 'Test', position, ...fields };
  runtime.bindings.put(binding);
  return binding;
}

/** Closes the app, and starts a process without UI as a widget or a tag does. Forgets the traffic so far. */
export function restartHeadless(phone: TestPhone): void {
  phone.closeApp();
  phone.platform.transport.records.length = 0;
  phone.startProcess({ isForeground: false });
}

export function getConfirmationId({ route }: { route?: string }): string {
  const confirmationId = /^\/confirm\/([\w-]+)$/.exec(route ?? '')?.[1];
  if (!confirmationId) throw new Error(`route=${route} is not a confirmation.`);
  return confirmationId;
}
