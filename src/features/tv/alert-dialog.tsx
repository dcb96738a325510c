import { usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { Button, FocusGroup, Sheet, useOverlays } from '../../ui';
import { AlertCard } from '../notifications';

/** The ids of the new alerts that would make a sound on a phone, oldest first. A quiet alert appears in a snackbar. */
function useNewAlertIds(): { alertIds: string[]; removeAlertId(alertId: string): void } {
  const { onAlertShown } = useRuntime().notifications;
  const { showSnackbar } = useOverlays();
  const [alertIds, setAlertIds] = useState<string[]>([]);
  useEffect(() => {
    const shownTrayIds = new Set<string>();
    return onAlertShown.subscribe(({ id, alertId, alertsOnce, isSilent, channel, title, message }) => {
      const isQuietUpdate = alertsOnce && shownTrayIds.has(id);
      shownTrayIds.add(id);
      if (isSilent || isQuietUpdate || channel.importance === 'min') return;
      if (channel.importance === 'low') showSnackbar(title ? `${title}: ${message}` : message);
      else setAlertIds((ids) => [...ids.filter((otherId) => otherId !== alertId), alertId]);
    });
  }, [onAlertShown, showSnackbar]);
  return { alertIds, removeAlertId: (alertId) => setAlertIds((ids) => ids.filter((id) => id !== alertId)) };
}

/** Android TV shows no heads-up notifications, so new alerts appear in a dialog, newest first. */
export function AlertDialog(): ReactNode {
  const alerts = useObservable(useRuntime().notifications.inbox.alerts);
  const { alertIds, removeAlertId } = useNewAlertIds();
  const openAlerts = alertIds.flatMap((id) => alerts.find((alert) => alert.id === id && !alert.isCleared) ?? []);
  const alert = openAlerts.at(-1);
  const dismissAlert = (): void => alert && removeAlertId(alert.id);

  // An alert's link opens a screen, which the dialog must not cover.
  const pathname = usePathname();
  const [previousPathname, setPreviousPathname] = useState(pathname);
  if (pathname !== previousPathname) {
    setPreviousPathname(pathname);
    dismissAlert();
  }

  if (!alert) return null;
  const title = openAlerts.length === 1 ? 'New alert' : `${openAlerts.length} new alerts`;
  return (
    <Sheet key={alert.id} title={title} onDismiss={dismissAlert}>
      <AlertCard alert={alert} caption="Also in your inbox" hasDeleteButton={false} />
      {/* The dialog can open just before a press, which must not run one of the alert's actions. */}
      <FocusGroup priority="preferred">
        <Button variant="neutral" label={openAlerts.length === 1 ? 'Dismiss' : 'Next alert'} onPress={dismissAlert} />
      </FocusGroup>
    </Sheet>
  );
}
