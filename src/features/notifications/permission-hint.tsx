import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { Notice, useOverlays } from '../../ui';

export function PermissionHint(): ReactNode {
  const { permissions } = useRuntime().platform;
  const { runReportingErrors } = useOverlays();
  return (
    <Notice
      kind="warning"
      icon="bell-off-outline"
      title="Notifications aren't allowed"
      message="Allow them in the system settings, then turn alerts on."
      action={{ label: 'Open settings', onPress: () => void runReportingErrors(() => permissions.openSettings()) }}
    />
  );
}
