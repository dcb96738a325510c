import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { FONTS } from '../../src/ui/tokens';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

function getFontPath(family: string): string {
  return family === FONTS.icons
    ? `@react-native-vector-icons/material-design-icons/fonts/${family}.ttf`
    : `@expo-google-fonts/figtree/${family.replace('Figtree_', '')}/${family}.ttf`;
}

/** Copies the fonts and CanvasKit, which a phone has built in, to where the preview serves them. */
function copyPublicFiles(): void {
  const publicDirectory = path.join(PREVIEW_DIRECTORY, 'public');
  mkdirSync(publicDirectory, { recursive: true });
  for (const file of [...Object.values(FONTS).map(getFontPath), 'canvaskit-wasm/bin/full/canvaskit.wasm']) {
    copyFileSync(path.join(MODULES_DIRECTORY, file), path.join(publicDirectory, path.basename(file)));
  }
}

/** Runs the Expo CLI on the preview project, without its network features. */
export function spawnExpo(cliArguments: string[], environment: Record<string, string> = {}): ChildProcess {
  copyPublicFiles();
  return spawn(process.execPath, [path.join(MODULES_DIRECTORY, 'expo/bin/cli'), ...cliArguments], {
    cwd: PREVIEW_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...environment,
    },
  });
}

/** Writes the production build of the preview to `outputDirectory`. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    NODE_ENV: 'production',
    // One bundle, as on the phone.
    EXPO_NO_BUNDLE_SPLITTING: '1',
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
}
