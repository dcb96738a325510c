import { CompanionCore } from '../../../modules/companion-core';
import type { Unsubscribe } from '../../platform/core';

/** Stores `json` for native components, which read and observe it through `SnapshotStore`. */
export function writeSnapshot(name: string, json: string): void {
  CompanionCore.writeSnapshot(name, json);
}

/**
 * Delivers each command that native code passes to `CommandQueue.enqueue` for `channel`, once and in order,
 * starting with those that were enqueued before this call. `listener` is never called synchronously.
 * A channel supports one subscriber.
 */
export function subscribeToCommands(channel: string, listener: (json: string) => void): Unsubscribe {
  let isSubscribed = true;

  function drainChannel(): void {
    if (!isSubscribed) return;
    for (const json of CompanionCore.drainCommands(channel)) {
      try {
        listener(json);
      } catch (error) {
        console.error(`The listener of command channel "${channel}" threw.`, error);
      }
    }
  }

  const subscription = CompanionCore.addListener('onCommand', (event) => {
    if (event.channel === channel) drainChannel();
  });
  queueMicrotask(drainChannel);

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
