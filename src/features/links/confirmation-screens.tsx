import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { ActionSource } from '../../actions/action';
import { createBindingRequest } from '../../actions/binding';
import { useRuntime } from '../../runtime/context';
import { ConfirmationRequest } from './confirmation-request';
import { ConfirmationView } from './confirmation-view';
import { ExpiredScreen, OutcomeScreen } from './status-screens';

/** The car and the watch confirm on their own screens, and the app in a sheet. */
const ORIGIN_TEXTS: Partial<Record<ActionSource, string>> = {
  widget: 'You tapped a widget.',
  qsTile: 'You tapped a quick-settings tile.',
  nfc: 'You scanned a tag.',
};

function PendingConfirmation({ confirmationId }: { confirmationId: string }): ReactNode {
  const { actions } = useRuntime();
  const [confirmation] = useState(() => actions.getConfirmation(confirmationId));
  const [isRetrying, setRetrying] = useState(false);
  const originText = confirmation && ORIGIN_TEXTS[confirmation.source];
  if (!confirmation || !originText) return <ExpiredScreen />;

  const { serverId, source, call } = confirmation;
  if (isRetrying) return <ConfirmationRequest request={{ serverId, source, call }} originText={originText} />;
  // Only the confirmation of a scan reports it to the hub, so a tag is scanned again instead.
  const onRetry = source === 'nfc' ? undefined : () => setRetrying(true);
  return <ConfirmationView confirmation={confirmation} originText={originText} onRetry={onRetry} />;
}

/** The confirmation that a widget, a quick-settings tile or a tag scan is waiting for. */
export function ConfirmationScreen(): ReactNode {
  const { confirmationId } = useLocalSearchParams<{ confirmationId: string }>();
  return <PendingConfirmation key={confirmationId} confirmationId={confirmationId} />;
}

/** A launcher shortcut arrives as a link, which any app can send. */
export function ShortcutScreen(): ReactNode {
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  const binding = useRuntime().bindings.getById(bindingId);
  if (binding?.kind === 'favourite') {
    return (
      <ConfirmationRequest
        key={binding.id}
        request={createBindingRequest(binding, 'shortcut')}
        originText="A shortcut opened this."
      />
    );
  }
  return (
    <OutcomeScreen
      icon="star-off-outline"
      tone="neutral"
      title="No longer a favourite"
      message="This shortcut belongs to a favourite that was removed."
      action={{ label: 'Choose favourites', onPress: () => router.replace('/favourites') }}
    />
  );
}
