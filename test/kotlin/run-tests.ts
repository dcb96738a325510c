import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { JEST_SCRIPT, PROJECT_DIRECTORY, requireCommand, runCommandOrThrow, runScript } from '../real-hub/commands';
import { fetchLibraries } from './libraries';
import { findKotlinFiles, getTestClassNames, isLogicFile, isTestFile } from './sources';

const DEFAULT_DIRECTORIES = ['modules', 'wear'];

function findFiles(pathArguments: string[]): string[] {
  const missingPath = pathArguments.find((argument) => !fs.existsSync(argument));
  if (missingPath) throw new Error(`The directory "${missingPath}" does not exist.`);
  const directories = pathArguments.length > 0 ? pathArguments : DEFAULT_DIRECTORIES;
  const files = directories.flatMap((directory) => findKotlinFiles(path.resolve(PROJECT_DIRECTORY, directory)));
  if (files.length === 0) throw new Error(`There is no Kotlin file in: ${directories.join(', ')}.`);
  return files;
}

async function writeFixtures(fixtureDirectory: string): Promise<void> {
  fs.mkdirSync(fixtureDirectory);
  const args = [JEST_SCRIPT, '--runInBand', '--passWithNoTests', '\\.fixtures\\.test\\.ts$'];
  await runCommandOrThrow(process.execPath, args, {
    env: { ...process.env, KOTLIN_FIXTURE_DIRECTORY: fixtureDirectory },
  });
}

async function compileAndTest(sourceFiles: string[], outputDirectory: string): Promise<void> {
  const fixtureDirectory = path.join(outputDirectory, 'fixtures');
  const jarFile = path.join(outputDirectory, 'tests.jar');
  const testClassNames = sourceFiles.filter(isTestFile).flatMap(getTestClassNames);
  const libraries = (await fetchLibraries()).join(path.delimiter);

  await writeFixtures(fixtureDirectory);
  console.log(`Compiling ${sourceFiles.length} Android-free Kotlin files.`);
  await runCommandOrThrow('kotlinc', ['-classpath', libraries, '-include-runtime', '-d', jarFile, ...sourceFiles]);
  await runCommandOrThrow('java', [
    `-DfixtureDirectory=${fixtureDirectory}`,
    `--class-path=${jarFile}${path.delimiter}${libraries}`,
    'org.junit.runner.JUnitCore',
    ...testClassNames,
  ]);
}

runScript(async () => {
  requireCommand('ktlint', 'ktlint');
  requireCommand('kotlinc', 'the Kotlin compiler');
  requireCommand('java', 'a JDK');
  const files = findFiles(process.argv.slice(2));

  console.log(`Linting ${files.length} Kotlin files.`);
  await runCommandOrThrow('ktlint', ['--relative', ...files]);

  const sourceFiles = files.filter((file) => isLogicFile(file) || isTestFile(file));
  if (sourceFiles.length === 0) {
    console.log('There is no Android-free Kotlin to compile.');
    return 0;
  }
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kotlin-tests-'));
  try {
    await compileAndTest(sourceFiles, outputDirectory);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
  return 0;
});
