import type { ReactNode } from 'react';
import { PermissionHint } from '../permissions';

export function NotificationPermissionHint(): ReactNode {
  return (
    <PermissionHint
      icon="bell-off-outline"
      title="Notifications aren't allowed"
      message="Allow them in the system settings, then turn alerts on."
    />
  );
}
