import { createContext, use } from 'react';
import type { PlatformViews } from '../platform/views';
import type { Runtime } from './create-runtime';

export interface AppDependencies {
  runtime: Runtime;
  views: PlatformViews;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('AppContext has no provider.');
  return dependencies;
}

export function useRuntime(): Runtime {
  return useDependencies().runtime;
}

export function useViews(): PlatformViews {
  return useDependencies().views;
}
