import { AppError } from '../common/app-error';
import { CleanupStack } from '../common/cleanup-stack';
import { createObservableValue } from '../common/observable-value';
import type { Observable, Unsubscribe } from '../platform/core';
import type { Preferences } from '../storage/preferences';
import type { ConnectionContext } from './context';
import { ServerConnection } from './server-connection';

/** Keeps one `ServerConnection` for each saved server. */
export class ConnectionManager {
  private readonly allValue = createObservableValue<readonly ServerConnection[]>([]);
  private readonly selectedValue = createObservableValue<ServerConnection | null>(null);
  /** In the order of the server list. */
  readonly all: Observable<readonly ServerConnection[]> = this.allValue;
  /** Null only when no server is saved. */
  readonly selected: Observable<ServerConnection | null> = this.selectedValue;
  private readonly cleanups = new CleanupStack();

  constructor(
    private readonly context: ConnectionContext,
    private readonly preferences: Observable<Preferences>,
  ) {
    const update = (): void => this.update();
    this.cleanups.add(context.serverRecords.subscribe(update), preferences.subscribe(update));
    update();
  }

  find(serverId: string): ServerConnection | undefined {
    return this.all.get().find((connection) => connection.serverId === serverId);
  }

  /** Throws `serverMissing` for an unknown id. */
  get(serverId: string): ServerConnection {
    const connection = this.find(serverId);
    if (!connection) throw new AppError('serverMissing', `No server has id=${serverId}.`);
    return connection;
  }

  /** Calls `start` for each present and future server. The function that it returns runs when the server is deleted. */
  onConnection(start: (connection: ServerConnection) => Unsubscribe): Unsubscribe {
    const stacks = new Map<ServerConnection, CleanupStack>();
    const update = (connections: readonly ServerConnection[]): void => {
      for (const [connection, stack] of stacks) {
        if (connections.includes(connection)) continue;
        stacks.delete(connection);
        stack.run();
      }
      for (const connection of connections.filter((candidate) => !stacks.has(candidate))) {
        const stack = new CleanupStack();
        stacks.set(connection, stack);
        stack.add(start(connection));
      }
    };
    const unsubscribe = this.all.subscribe(() => update(this.all.get()));
    update(this.all.get());
    return () => {
      unsubscribe();
      update([]);
    };
  }

  dispose(): void {
    this.cleanups.run();
    for (const connection of this.all.get()) connection.dispose();
  }

  private update(): void {
    const servers = [...this.context.serverRecords.get()].sort((first, second) => first.position - second.position);
    const previous = this.all.get();
    const current = servers.map(({ id }) => this.find(id) ?? new ServerConnection(this.context, id));
    const { selectedServerId } = this.preferences.get();
    const selected = current.find(({ serverId }) => serverId === selectedServerId) ?? current[0] ?? null;

    for (const connection of previous) if (!current.includes(connection)) connection.dispose();
    const isChanged = current.length !== previous.length || current.some((item, index) => item !== previous[index]);
    if (isChanged) this.allValue.set(current);
    this.selectedValue.set(selected);
    for (const connection of current) connection.setSelected(connection === selected);
  }
}
