import { useCallback } from 'react';
import type { ActionResult, Confirmation } from '../../actions/action';
import { getErrorMessage } from '../../common/error-messages';
import type { ServiceCall } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useConnection } from '../../runtime/hooks';
import { Sheet, useOverlays } from '../../ui';
import { ConfirmationForm } from './confirmation-form';

/** Resolves with whether the hub confirmed the call. `isSilent` leaves out the vibration, for a drag. */
export type RunAction = (call: ServiceCall, options?: { isSilent?: boolean }) => Promise<boolean>;

/** Runs a call on the server in scope. It asks for confirmation and a code where needed, and shows a failure. */
export function useRunAction(): RunAction {
  const { actions, platform } = useRuntime();
  const { serverId } = useConnection();
  const { showSheet, showSnackbar } = useOverlays();

  return useCallback<RunAction>(
    async (call, { isSilent = false } = {}) => {
      const source = platform.device.info.isTv ? 'tv' : 'app';

      async function askAndConfirm(confirmation: Confirmation): Promise<ActionResult | null> {
        const code = await showSheet<string>((close) => (
          <Sheet title={`${confirmation.description}?`} onDismiss={() => close()}>
            <ConfirmationForm confirmation={confirmation} onConfirm={close} onCancel={() => close()} />
          </Sheet>
        ));
        if (code !== undefined) return actions.confirmAction(confirmation.confirmationId, { source, code });
        actions.cancelConfirmation(confirmation.confirmationId);
        return null;
      }

      if (!isSilent) platform.device.vibrate('toggle');
      const firstResult = await actions.executeAction({ serverId, source, call });
      const result =
        firstResult.status === 'needsConfirmation' ? await askAndConfirm(firstResult.confirmation) : firstResult;
      if (result?.status === 'failed') {
        platform.device.vibrate('error');
        showSnackbar(getErrorMessage(result.error));
      }
      return result?.status === 'done';
    },
    [actions, platform, serverId, showSheet, showSnackbar],
  );
}
