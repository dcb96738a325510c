import fs from 'node:fs';
import path from 'node:path';
import { JEST_SCRIPT, PROJECT_DIRECTORY, runCommand, runScript } from './commands';
import { HUB_CREDENTIALS, TEST_DOMAIN } from './constants';
import { startControlServer } from './control-server';
import { furnishHome } from './furnish-home';
import { ensureHubEnvironment } from './hub-environment';
import { checkNamespacePrerequisites, runInNetworkNamespace } from './network-namespace';
import { RealHub } from './real-hub';

const JEST_OPTIONS = ['--config', path.join(__dirname, 'jest.config.js'), '--runInBand'];

function saveLog(hub: RealHub): void {
  const logFile = path.join(PROJECT_DIRECTORY, `.cache/hub-${process.pid}.log`);
  fs.writeFileSync(logFile, hub.readLog());
  console.log(`The hub's log is in ${logFile}.`);
}

async function runTests(signal: AbortSignal): Promise<number> {
  const hub = await RealHub.create({
    homeDirectory: path.join(__dirname, 'home'),
    signal,
  });
  try {
    await furnishHome(hub.admin);
    for (const user of Object.values(HUB_CREDENTIALS))
      await hub.admin.callService(TEST_DOMAIN, 'rehash_password', user);
    const env = {
      ...process.env,
      REAL_HUB_CONTROL_URL: await startControlServer(hub),
    };
    const args = [JEST_SCRIPT, ...JEST_OPTIONS, ...process.argv.slice(2)];
    const exitCode = await runCommand(process.execPath, args, { env, signal });
    if (exitCode !== 0) saveLog(hub);
    return exitCode;
  } finally {
    await hub.dispose();
  }
}

runScript(async () => {
  checkNamespacePrerequisites();
  await ensureHubEnvironment();
  return runInNetworkNamespace(runTests);
});
