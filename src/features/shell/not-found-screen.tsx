import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Link">
      <EmptyState
        icon="link-off"
        title="Nothing here"
        message="This link doesn't lead to a screen of the app."
        action={{ label: 'Go home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
