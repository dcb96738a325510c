import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  applyPersistentEvent,
  type PersistentNotification,
  SUBSCRIBE_PERSISTENT_COMMAND,
} from '../../hub/persistent-notifications';
import { useRuntime } from '../../runtime/context';
import { useConnection, useObservable } from '../../runtime/hooks';
import type { AlertController } from './alert-controller';
import type { AlertSettings } from './alert-settings';

export function useUnreadCount(): number {
  return useObservable(useRuntime().notifications.inbox.unreadCount);
}

/** The settings of the server in scope. Undefined until one is changed, which means that alerts are off. */
export function useAlertSettings(): AlertSettings | undefined {
  const { settings } = useRuntime().notifications;
  const { serverId } = useConnection();
  return useSyncExternalStore(settings.subscribe, () => settings.getById(serverId));
}

/** `ServerScope` mounts its children anew for another server. */
export function useAlertController(): AlertController {
  const { notifications } = useRuntime();
  const { serverId } = useConnection();
  return useState(() => notifications.getController(serverId))[0];
}

/** The function asks for the permission and the battery exemption, and resolves with whether alerts are on. */
export function useEnableAlerts(): () => Promise<boolean> {
  const { notifications, log } = useRuntime();
  const controller = useAlertController();
  return async () => {
    if (!(await controller.enable())) return false;
    // Some devices have no such dialog. Alerts are on without the exemption, and their settings offer it again.
    await notifications
      .requestBatteryExemption()
      .catch((error: unknown) => log.addError('Requesting the battery exemption', error));
    return true;
  };
}

/** Subscribes only while the UI is visible, so that the background socket stays quiet. */
export function usePersistentNotifications(): readonly PersistentNotification[] {
  const connection = useConnection();
  const isForeground = useObservable(useRuntime().platform.isForeground);
  const [notifications, setNotifications] = useState<readonly PersistentNotification[]>([]);
  useEffect(() => {
    if (!isForeground) return;
    return connection.subscribe(SUBSCRIBE_PERSISTENT_COMMAND, (event) =>
      setNotifications((previous) => applyPersistentEvent(previous, event)),
    );
  }, [connection, isForeground]);
  return notifications;
}
