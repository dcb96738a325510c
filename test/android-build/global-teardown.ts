import { rmSync } from 'node:fs';

import { getBuildDirectory } from './expo-cli';

export default function deleteBuildDirectory(): void {
  rmSync(getBuildDirectory(), { recursive: true, force: true });
}
