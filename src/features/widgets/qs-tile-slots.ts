import { type Binding, MAX_QS_TILE_COUNT, selectBindings } from '../../actions/binding';

export const QS_TILE_LIMIT_MESSAGE = `You have ${MAX_QS_TILE_COUNT} quick-settings tiles, which is the limit. Delete one to add another.`;

/** Returns the lowest slot that no tile uses, or undefined when all are in use. */
export function findFreeSlot(bindings: readonly Binding[]): number | undefined {
  const usedSlots = selectBindings(bindings, 'qsTile').map(({ slot }) => slot);
  return Array.from({ length: MAX_QS_TILE_COUNT }, (_, slot) => slot).find((slot) => !usedSlots.includes(slot));
}

/**
 * Returns the tiles whose slot must change, with their new slot. An import can bring a tile without a slot, or with
 * one that is in use; a tile in `establishedIds` keeps its own. Tiles beyond the limit get none.
 */
export function resolveSlotConflicts(bindings: readonly Binding[], establishedIds: ReadonlySet<string>): Binding[] {
  const qsTiles = selectBindings(bindings, 'qsTile').sort(
    (first, second) => Number(establishedIds.has(second.id)) - Number(establishedIds.has(first.id)),
  );
  const owners = qsTiles.filter(
    (qsTile) => qsTile.slot !== undefined && qsTiles.find(({ slot }) => slot === qsTile.slot) === qsTile,
  );
  const changedQsTiles: Binding[] = [];
  for (const qsTile of qsTiles.filter((candidate) => !owners.includes(candidate))) {
    const slot = findFreeSlot([...owners, ...changedQsTiles]);
    if (slot !== qsTile.slot) changedQsTiles.push({ ...qsTile, slot });
  }
  return changedQsTiles;
}
