import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { Notice, useOverlays } from '../../ui';

export interface PermissionHintProps {
  icon?: string;
  title?: string;
  /** What to allow, and what that enables. */
  message: string;
}

/** Explains a denied permission and links to the app's page in the system settings. */
export function PermissionHint({
  icon = 'shield-alert-outline',
  title = 'Permission needed',
  message,
}: PermissionHintProps): ReactNode {
  const { permissions } = useRuntime().platform;
  const { runReportingErrors } = useOverlays();
  return (
    <Notice
      kind="warning"
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'Open settings', onPress: () => void runReportingErrors(() => permissions.openSettings()) }}
    />
  );
}
