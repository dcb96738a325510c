import { useState } from 'react';
import { getErrorMessage } from '../../common/error-messages';
import { useAlertController } from './hooks';
import { QUEUE_FAILURES } from './queue-texts';

export interface QueueChoice {
  /** Why the latest choice did not take effect. */
  failure: string | null;
  /** Resolves with whether it took effect. */
  choose(keepsAlerts: boolean): Promise<boolean>;
}

export function useQueueChoice(): QueueChoice {
  const controller = useAlertController();
  const [failure, setFailure] = useState<string | null>(null);

  async function choose(keepsAlerts: boolean): Promise<boolean> {
    setFailure(null);
    const message = await controller
      .setKeepsAlerts(keepsAlerts)
      .then((outcome) => (outcome && outcome !== 'ready' ? QUEUE_FAILURES[outcome] : null), getErrorMessage);
    setFailure(message);
    return message === null;
  }

  return { failure, choose };
}
