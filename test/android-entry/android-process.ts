import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { CorePlatform } from '../../src/platform/core';
import { addCleanup } from '../support/cleanup';
import { MockProcess } from './mock-process';
import { installNativeModules } from './native-module-mock';

interface MockFile {
  installMock?(process: MockProcess): void;
}

const MOCKS_DIRECTORY = path.join(__dirname, 'mocks');

// Loaded before the first module reset, so that tests import the same instances and `beforeEach` is still allowed.
const mockFiles = readdirSync(MOCKS_DIRECTORY).map((name): MockFile => require(path.join(MOCKS_DIRECTORY, name)));

let currentProcess: MockProcess | undefined;

/**
 * Ends the previous process and starts one with an empty module registry and every mock installed.
 * Load the code under test with `require` after this call. The process ends with the test.
 */
export function startAndroidProcess(): MockProcess {
  currentProcess?.exit();
  const process = new MockProcess();
  currentProcess = process;
  addCleanup(() => process.exit());

  jest.resetModules();
  installNativeModules(process);
  for (const mockFile of mockFiles) mockFile.installMock?.(process);
  return process;
}

/** Starts a process that runs only the core adapters. */
export function startCorePlatform(): CorePlatform {
  startAndroidProcess();
  const core: typeof import('../../src/android/core') = require('../../src/android/core');
  return core.createAndroidCorePlatform();
}
