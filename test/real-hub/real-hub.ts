import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { HubClient } from '../support/hub-client';
import { requestJson } from '../support/hub-http';
import { getClientId } from '../support/hub-login';
import { waitUntil } from '../support/wait-until';
import { HUB_CREDENTIALS, HUB_URL } from './constants';
import { createConfigurationDirectory } from './hub-configuration';
import { HUB_PYTHON } from './hub-environment';
import { assertNetworkIsolation } from './network-namespace';

const START_TIMEOUT_MS = 180_000;
const FAILED_LOGIN_MESSAGE = 'Login attempt or request with invalid authentication';
const LOG_EXCERPT_LENGTH = 4000;

export interface RealHubOptions {
  /** Holds configuration.yaml and any further files of the hub's configuration directory. */
  homeDirectory: string;
  /** Origins from which a browser may call the hub. */
  corsOrigins?: string[];
  /** Aborting kills the hub's process. */
  signal?: AbortSignal;
}

/** A Home Assistant process with a temporary configuration directory and the users of `HUB_CREDENTIALS`. */
export class RealHub {
  readonly url = HUB_URL;
  readonly admin = new HubClient(HUB_URL, HUB_CREDENTIALS.admin);
  private readonly logFile: string;
  private process?: ChildProcess;

  private constructor(
    private readonly directory: string,
    private readonly signal?: AbortSignal,
  ) {
    // The hub rotates its own log file on each start; this one spans restarts.
    this.logFile = path.join(directory, 'output.log');
  }

  /** Resolves when the hub is `RUNNING`. Call it inside `runInNetworkNamespace`, and call `dispose` afterwards. */
  static async create({ homeDirectory, corsOrigins = [], signal }: RealHubOptions): Promise<RealHub> {
    assertNetworkIsolation();
    const hub = new RealHub(createConfigurationDirectory(homeDirectory, corsOrigins), signal);
    try {
      await hub.launch(() => hub.createUsers());
      return hub;
    } catch (error) {
      await hub.dispose();
      throw error;
    }
  }

  /** Starts the hub again if it has stopped. */
  async start(): Promise<void> {
    if (!this.process) await this.launch(() => this.admin.waitUntilRunning());
  }

  /** Shuts the hub down in order, so that it saves its data. */
  stop(): Promise<void> {
    return this.terminate('SIGTERM');
  }

  async dispose(): Promise<void> {
    await this.terminate('SIGKILL');
    fs.rmSync(this.directory, { recursive: true, force: true });
  }

  readLog(): string {
    return fs.readFileSync(this.logFile, 'utf8');
  }

  async countFailedLogins(): Promise<number> {
    if (this.process) await this.flushLog();
    return this.readLog().split(FAILED_LOGIN_MESSAGE).length - 1;
  }

  /** The hub logs through a queue: once a new message is in the file, so are all earlier ones. */
  private async flushLog(): Promise<void> {
    const message = `Log marker ${randomUUID()}`;
    await this.admin.callService('system_log', 'write', { message, level: 'warning' });
    await waitUntil(() => {
      if (!this.readLog().includes(message)) throw new Error(`The hub's log lacks "${message}".`);
    });
  }

  private async launch(waitUntilReady: () => Promise<void>): Promise<void> {
    const logDescriptor = fs.openSync(this.logFile, 'a');
    const child = spawn(HUB_PYTHON, ['-m', 'homeassistant', '--config', this.directory, '--skip-pip'], {
      cwd: this.directory,
      stdio: ['ignore', logDescriptor, logDescriptor],
      signal: this.signal,
      killSignal: 'SIGKILL',
    });
    fs.closeSync(logDescriptor);
    this.process = child;
    child.on('exit', () => (this.process = undefined));

    const failure = once(child, 'exit').then(([exitCode]) => {
      const excerpt = this.readLog().slice(-LOG_EXCERPT_LENGTH);
      throw new Error(`The hub exited with code ${exitCode} during startup. Its log ends with:\n${excerpt}`);
    });
    await Promise.race([waitUntilReady(), failure]);
  }

  private async terminate(signal: NodeJS.Signals): Promise<void> {
    const child = this.process;
    if (!child?.pid) return;
    const exit = new Promise((resolve) => child.once('exit', resolve));
    child.kill(signal);
    await exit;
    await this.admin.close();
  }

  private async createUsers(): Promise<void> {
    const { admin, member } = HUB_CREDENTIALS;
    await waitUntil(() => requestJson(`${HUB_URL}/api/onboarding`), START_TIMEOUT_MS);
    await requestJson(`${HUB_URL}/api/onboarding/users`, {
      body: { name: 'Admin', ...admin, client_id: getClientId(HUB_URL), language: 'en' },
    });
    await this.admin.waitUntilRunning();
    const { user } = await this.admin.sendCommand<{ user: { id: string } }>({
      type: 'config/auth/create',
      name: 'Member',
      group_ids: ['system-users'],
    });
    await this.admin.sendCommand({ type: 'config/auth_provider/homeassistant/create', user_id: user.id, ...member });
  }
}
