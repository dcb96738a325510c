import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppContext, type AppDependencies } from './runtime/context';

const routeContext = require.context('./app', true, /^\.\/.*\.tsx?$/);

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <AppContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppContext>
  );
}
