import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getBuildDirectory, PROJECT_ROOT, runCli } from './expo-cli';

const MAX_BYTECODE_BYTES = 8_000_000;

let bytecodePath: string;
/** Paths relative to the project root. */
let sourcePaths: string[];

beforeAll(() => {
  const outputDirectory = path.join(getBuildDirectory(), 'export');
  runCli(['expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory], PROJECT_ROOT);

  const [bundleName] = globSync('_expo/static/js/android/*.hbc', { cwd: outputDirectory });
  if (!bundleName) throw new Error(`expo export wrote no .hbc file to ${outputDirectory}.`);
  bytecodePath = path.join(outputDirectory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  sourcePaths = sources.map((source) => source.replace(PROJECT_ROOT, '').replace(/^\//, ''));
});

test('the bundle contains the entry point, the Android adapters and the routes', () => {
  expect(sourcePaths).toEqual(expect.arrayContaining(['index.ts', 'src/android/core/index.ts', 'src/app/_layout.tsx']));
});

test.each([
  ['dev/', /^dev\//],
  ['test/', /^test\//],
  ['bench/', /^bench\//],
  ['a unit test', /^src\/.*\.test\.tsx?$/],
  ['react-native-web', /node_modules\/react-native-web\//],
])('the bundle contains nothing from %s', (_name, pattern) => {
  expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
});

test('the bytecode is at most 8 MB', () => {
  expect(statSync(bytecodePath).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
});
