import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, requireCommand, runCommandOrThrow } from './commands';

const ENVIRONMENT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/hub');
const REQUIREMENTS_FILE = path.join(__dirname, 'requirements.txt');
const INSTALLED_REQUIREMENTS_FILE = path.join(ENVIRONMENT_DIRECTORY, 'installed-requirements.txt');

export const HUB_PYTHON = path.join(ENVIRONMENT_DIRECTORY, 'bin/python');

function isEnvironmentCurrent(): boolean {
  return (
    fs.existsSync(HUB_PYTHON) &&
    fs.existsSync(INSTALLED_REQUIREMENTS_FILE) &&
    fs.readFileSync(INSTALLED_REQUIREMENTS_FILE).equals(fs.readFileSync(REQUIREMENTS_FILE))
  );
}

/** Installs Home Assistant on first use and after requirements.txt changes. Call it outside the network namespace. */
export async function ensureHubEnvironment(): Promise<void> {
  if (isEnvironmentCurrent()) return;
  requireCommand('uv', 'uv');
  requireCommand('python3.14', 'Python 3.14.2 or newer');

  console.log(`Installing Home Assistant into ${ENVIRONMENT_DIRECTORY} (1.4 GB).`);
  const env = { UV_NATIVE_TLS: '1', UV_PYTHON_DOWNLOADS: 'never', ...process.env };
  await runCommandOrThrow('uv', ['venv', '--quiet', '--allow-existing', '--python', '3.14', ENVIRONMENT_DIRECTORY], {
    env,
  });
  await runCommandOrThrow('uv', ['pip', 'sync', '--quiet', '--python', HUB_PYTHON, REQUIREMENTS_FILE], { env });
  fs.copyFileSync(REQUIREMENTS_FILE, INSTALLED_REQUIREMENTS_FILE);
}
