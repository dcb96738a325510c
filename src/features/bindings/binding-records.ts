import { type Binding, selectBindings } from '../../actions/binding';
import type { Core } from '../../runtime/core';

/** What the user chooses in the form. */
export type BindingDraft = Pick<Binding, 'serverId' | 'entityId' | 'call' | 'label'>;

/** Returns the position after the last binding of `kind`. */
export function getNextPosition(bindings: readonly Binding[], kind: Binding['kind']): number {
  return (selectBindings(bindings, kind).at(-1)?.position ?? -1) + 1;
}

export function reorderBindings({ records, bindings }: Core, orderedBindings: readonly Binding[]): void {
  records.runTransaction(() => orderedBindings.forEach(({ id }, position) => bindings.update(id, { position })));
}
