import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { requireCommand } from './commands';

const UNSHARE_OPTIONS = ['--user', '--map-root-user', '--net'];
// Without the multicast route, the hub cannot create its HTTP client.
const SETUP_SCRIPT = 'ip link set lo up && ip route add 224.0.0.0/4 dev lo && exec "$@"';
const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** The hub opens mDNS sockets and has components that call the internet, so it must not see a network. */
export function assertNetworkIsolation(): void {
  const interfaceNames = Object.keys(os.networkInterfaces());
  if (!process.env.REAL_HUB_NETWORK_NAMESPACE || interfaceNames.some((name) => name !== 'lo')) {
    throw new Error(`A real hub runs only inside runInNetworkNamespace. Interfaces: ${interfaceNames.join(', ')}.`);
  }
}

export function checkNamespacePrerequisites(): void {
  if (process.platform !== 'linux') throw new Error(`A real hub needs Linux; this system is ${process.platform}.`);
  requireCommand('unshare', 'util-linux');
  requireCommand('ip', 'iproute2');
  const { status, stderr } = spawnSync('unshare', [...UNSHARE_OPTIONS, 'true']);
  if (status !== 0) throw new Error(`Cannot create a network namespace. Enable user namespaces. ${stderr}`);
}

async function restartScriptInNamespace(): Promise<number> {
  const command = [process.execPath, '--import', 'tsx', ...process.argv.slice(1)];
  const child = spawn('unshare', [...UNSHARE_OPTIONS, 'sh', '-c', SETUP_SCRIPT, 'sh', ...command], {
    env: { ...process.env, REAL_HUB_NETWORK_NAMESPACE: '1' },
    // The IPC channel closes even when this process receives SIGKILL, which lets the child clean up.
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
  });
  for (const signal of TERMINATION_SIGNALS) process.on(signal, () => child.kill(signal));
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/**
 * Starts the current script again in a new network namespace that has only loopback, runs `main` there, and resolves
 * with its exit code. The script's code before this call therefore runs twice. `main` must release its resources when
 * `signal` aborts.
 */
export function runInNetworkNamespace(main: (signal: AbortSignal) => Promise<number>): Promise<number> {
  if (!process.env.REAL_HUB_NETWORK_NAMESPACE) return restartScriptInNamespace();
  const controller = new AbortController();
  for (const event of [...TERMINATION_SIGNALS, 'disconnect']) process.on(event, () => controller.abort());
  return main(controller.signal);
}
