import { spawn, spawnSync, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const JEST_SCRIPT = require.resolve('jest/bin/jest');

/** Throws unless `command` is on PATH. `description` tells the reader what to install. */
export function requireCommand(command: string, description: string): void {
  const { status } = spawnSync('sh', ['-c', 'command -v "$0"', command]);
  if (status !== 0) throw new Error(`"${command}" is not on PATH. Install ${description}.`);
}

/** Runs a command in the project directory with this process's output, and resolves with its exit code. */
export async function runCommand(command: string, args: string[], options: SpawnOptions = {}): Promise<number> {
  const child = spawn(command, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit', ...options });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

export async function runCommandOrThrow(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  const exitCode = await runCommand(command, args, options);
  if (exitCode !== 0) throw new Error(`${path.basename(command)} exited with code ${exitCode}.`);
}

/** Runs a script's `main` and exits with its result, or prints its error message and exits with 1. */
export function runScript(main: () => Promise<number>): void {
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
