import fs from 'node:fs';
import path from 'node:path';

const LOGIC_PATH = /\/src\/main\/java\/(.+\/)?logic\//;
const TEST_PATH = /\/src\/test\/java\//;

export function findKotlinFiles(directory: string): string[] {
  return fs
    .globSync('**/*.{kt,kts}', { cwd: directory, exclude: ['**/build', '**/.gradle', '**/node_modules'] })
    .map((file) => path.join(directory, file));
}

/** By convention, files in a `logic` directory import nothing from Android. */
export function isLogicFile(file: string): boolean {
  return LOGIC_PATH.test(file);
}

export function isTestFile(file: string): boolean {
  return TEST_PATH.test(file);
}

/** Returns the qualified names of a file's JUnit classes, which are top-level and end in `Test`. */
export function getTestClassNames(file: string): string[] {
  const source = fs.readFileSync(file, 'utf8');
  if (!source.includes('@Test')) return [];
  const packageName = /^package (\S+)/m.exec(source)?.[1];
  const classNames = [...source.matchAll(/^(?:internal )?class (\w+Test)\b/gm)].map(([, name]) => name);
  if (!packageName || classNames.length === 0) {
    throw new Error(`${file} uses @Test, so it needs a package and a top-level class whose name ends in "Test".`);
  }
  return classNames.map((name) => `${packageName}.${name}`);
}
