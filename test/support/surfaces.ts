import type { FakeSurface } from '../../dev/fake-platform/surface';
import type { CommandResult } from '../../src/features/surfaces/messages';
import type { TestPhone } from './test-phone';
import { waitUntil } from './wait-until';

/** Returns the id of the new favourite. */
export function addFavourite({ runtime, serverId }: TestPhone, entityId: string): string {
  runtime.favourites.add(serverId, entityId);
  const favourite = runtime.favourites.find(serverId, entityId);
  if (!favourite) throw new Error(`entityId=${entityId} was not added to the favourites.`);
  return favourite.id;
}

/** Opens `surface` and waits until it shows live states. */
export async function openSurface(surface: FakeSurface): Promise<void> {
  surface.emitMessage({ type: 'open' });
  await waitUntil(() => expect(surface.snapshot.get()?.items[0]?.isStale).toBe(false));
}

export function getConfirmationId(result: CommandResult): string {
  if (result.outcome !== 'needsConfirmation') throw new Error(`Expected a confirmation: ${JSON.stringify(result)}`);
  return result.confirmationId;
}
