import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getBuildDirectory, PROJECT_ROOT, runCli } from './expo-cli';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'index.ts', 'assets', 'modules', 'plugins', 'src', 'wear'];

export interface AndroidProject {
  /** The generated android/ directory. */
  directory: string;
  /** Reads a file by its path in `directory`. */
  readFile(relativePath: string): string;
  hasFile(relativePath: string): boolean;
}

function copyProject(projectCopy: string): void {
  rmSync(projectCopy, { recursive: true, force: true });
  mkdirSync(projectCopy);
  for (const name of PREBUILD_INPUTS) {
    const sourcePath = path.join(PROJECT_ROOT, name);
    if (existsSync(sourcePath)) cpSync(sourcePath, path.join(projectCopy, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'), 'junction');
}

/**
 * Runs `expo prebuild` on a temporary copy of the project, with `environment` added to the environment variables.
 * Each distinct `environment` is built once per test run, so tests must not modify the result.
 */
export function prebuildAndroid(environment: Record<string, string> = {}): AndroidProject {
  const variantHash = createHash('sha256')
    .update(JSON.stringify(Object.entries(environment).sort()))
    .digest('hex');
  const projectCopy = path.join(getBuildDirectory(), `prebuild-${variantHash.slice(0, 12)}`);
  const completionMarker = path.join(projectCopy, '.prebuild-complete');

  if (!existsSync(completionMarker)) {
    copyProject(projectCopy);
    runCli(['expo', 'prebuild', '--platform', 'android', '--no-install'], projectCopy, environment);
    writeFileSync(completionMarker, '');
  }

  const directory = path.join(projectCopy, 'android');
  return {
    directory,
    readFile: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
    hasFile: (relativePath) => existsSync(path.join(directory, relativePath)),
  };
}
