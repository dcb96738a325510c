import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export default function createBuildDirectory(): void {
  process.env.ANDROID_BUILD_TEST_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'android-build-'));
}
