import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, requireCommand, runCommandOrThrow } from '../real-hub/commands';

const LIBRARY_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/kotlin-libraries');
const COPY_GOAL = 'org.apache.maven.plugins:maven-dependency-plugin:3.11.0:copy';

const ARTIFACTS = [
  // Android includes org.json, so code that runs on the phone may use it.
  'org.json:json:20260814',
  // The versions in react-native/gradle/libs.versions.toml.
  'com.squareup.okhttp3:okhttp:4.9.2',
  'com.squareup.okio:okio:2.9.0',
  'junit:junit:4.13.2',
  'org.hamcrest:hamcrest:3.0',
];

/** The JDK of a conda environment ignores the system's certificates, so Maven runs on the system's JDK. */
function getMavenEnvironment(): NodeJS.ProcessEnv {
  const condaPrefix = process.env.CONDA_PREFIX;
  if (!condaPrefix || !process.env.JAVA_HOME?.startsWith(condaPrefix)) return process.env;
  const directories = (process.env.PATH ?? '')
    .split(path.delimiter)
    .filter((directory) => !directory.startsWith(condaPrefix));
  return { ...process.env, JAVA_HOME: undefined, PATH: directories.join(path.delimiter) };
}

async function fetchArtifact(artifact: string): Promise<string> {
  const [, name, version] = artifact.split(':');
  const jarFile = path.join(LIBRARY_DIRECTORY, `${name}-${version}.jar`);
  if (!fs.existsSync(jarFile)) {
    requireCommand('mvn', 'Maven');
    const options = [`-Dartifact=${artifact}`, `-DoutputDirectory=${LIBRARY_DIRECTORY}`];
    await runCommandOrThrow('mvn', ['--batch-mode', '--quiet', COPY_GOAL, ...options], { env: getMavenEnvironment() });
  }
  return jarFile;
}

/** Downloads the libraries that are not cached yet, and returns the paths of all jar files. */
export async function fetchLibraries(): Promise<string[]> {
  const jarFiles: string[] = [];
  for (const artifact of ARTIFACTS) jarFiles.push(await fetchArtifact(artifact));
  return jarFiles;
}
