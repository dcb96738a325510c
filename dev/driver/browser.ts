import { execFileSync } from 'node:child_process';
import { type Browser, chromium } from 'playwright-core';

/** Starts the Chromium that `CHROMIUM_PATH` names, else the one on PATH. */
export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  // Skia draws through WebGL, which needs the software renderer on a machine without a GPU.
  return chromium.launch({
    executablePath,
    args: ['--enable-unsafe-swiftshader', '--disable-quic', ...extraArguments],
  });
}
