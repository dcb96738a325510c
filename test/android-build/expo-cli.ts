import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** The temporary directory of this test run. */
export function getBuildDirectory(): string {
  const directory = process.env.ANDROID_BUILD_TEST_DIRECTORY;
  if (!directory) throw new Error('ANDROID_BUILD_TEST_DIRECTORY is not set. Run `npm run test:android`.');
  return directory;
}

/** Runs an executable of node_modules/.bin offline and returns its standard output. */
export function runCli(
  [executableName, ...args]: [string, ...string[]],
  workingDirectory: string,
  environment: Record<string, string> = {},
): string {
  const result = spawnSync(path.join(PROJECT_ROOT, 'node_modules/.bin', executableName), args, {
    cwd: workingDirectory,
    env: { ...process.env, NODE_ENV: 'production', ...OFFLINE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    const output = result.error?.message ?? `${result.stdout}\n${result.stderr}`;
    throw new Error(`${executableName} ${args.join(' ')} exited with status ${result.status}:\n${output}`);
  }
  return result.stdout;
}
