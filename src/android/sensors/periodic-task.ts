import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { PeriodicTask } from '../../platform/sensors';

const INTERVAL_MINUTES = 15;

/** Defines the task at once, so call it while the entry file loads. The system stores `taskName`: never rename it. */
export function createPeriodicTask(taskName: string): PeriodicTask {
  let currentHandler: (() => Promise<void>) | null = null;
  let latestChange = Promise.resolve();

  defineTask(taskName, async () => {
    await currentHandler?.();
    return BackgroundTaskResult.Success;
  });

  return {
    setEnabled(isEnabled) {
      const applyChange = (): Promise<void> =>
        isEnabled ? registerTaskAsync(taskName, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(taskName);
      // Both functions check the registration before changing it, so overlapping calls could finish out of order.
      latestChange = latestChange.then(applyChange, applyChange);
      return latestChange;
    },
    setHandler(handler) {
      currentHandler = handler;
      return () => (currentHandler = null);
    },
  };
}
