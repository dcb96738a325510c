import type { ConfigPlugin } from 'expo/config-plugins';

/** Reads the environment variable `name`, which is on unless it is `0`. Throws for a value other than 0 or 1. */
export function isBuildSettingOn(name: string): boolean;

/** Links or excludes modules/<moduleName>. It also reverses an earlier prebuild of the same android/ directory. */
export const withOptionalModule: ConfigPlugin<{ moduleName: string; isIncluded: boolean }>;
