import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServer } from '../../../runtime/hooks';
import { EmptyState, Screen } from '../../../ui';

/** Renders `children` for an administrator of the server in scope. A member can get here only through a link. */
export function AdminGate({ children }: { children: ReactNode }): ReactNode {
  if (useServer()?.userIsAdmin) return children;
  return (
    <Screen title="Dashboards">
      <EmptyState
        icon="shield-account-outline"
        title="For administrators"
        message="Only an administrator of your hub can edit dashboards. Those they share appear in the menu on Home."
        action={{ label: 'Go home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
