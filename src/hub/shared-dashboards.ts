import * as z from 'zod/mini';
import { isObject, parseEach } from '../common/parse';
import type { Unsubscribe } from '../platform/core';
import type { CommandSender } from './command-sender';
import type { HubSocket } from './socket';
import { isVersionAtLeast } from './version';

/** The first version with `frontend/set_system_data`. */
export const MIN_SHARING_VERSION = '2025.12';
const INDEX_KEY = 'hearth.dashboards';

export function supportsSharing(hubVersion: string): boolean {
  return isVersionAtLeast(hubVersion, MIN_SHARING_VERSION);
}

function getDashboardKey(shareId: string): string {
  return `hearth.dashboard.${shareId}`;
}

function getValue(message: unknown): unknown {
  return isObject(message) ? (message.value ?? null) : null;
}

/** Returns undefined for a malformed index. An unset key is an empty index. */
function parseIndex(value: unknown): string[] | undefined {
  if (value === null) return [];
  return Array.isArray(value) ? [...new Set(parseEach(z.string(), value))] : undefined;
}

async function setValue(sender: CommandSender, key: string, value: unknown): Promise<void> {
  await sender.sendCommand({ type: 'frontend/set_system_data', key, value });
}

/** A write replaces the whole index, so it is read again first to keep the entries of other administrators. */
async function setIndexEntry(sender: CommandSender, shareId: string, isListed: boolean): Promise<void> {
  const result = await sender.sendCommand({ type: 'frontend/get_system_data', key: INDEX_KEY });
  const shareIds = parseIndex(getValue(result)) ?? [];
  if (shareIds.includes(shareId) === isListed) return;
  await setValue(sender, INDEX_KEY, isListed ? [...shareIds, shareId] : shareIds.filter((id) => id !== shareId));
}

/** Writes the value before the index, so that the index never lists an unset key. */
export async function putSharedDashboard(sender: CommandSender, shareId: string, value: unknown): Promise<void> {
  await setValue(sender, getDashboardKey(shareId), value);
  await setIndexEntry(sender, shareId, true);
}

export async function removeSharedDashboard(sender: CommandSender, shareId: string): Promise<void> {
  await setIndexEntry(sender, shareId, false);
  await setValue(sender, getDashboardKey(shareId), null);
}

export interface SharedDashboardListener {
  onIndex(): void;
  onValue(shareId: string): void;
  onError(error: unknown): void;
}

/** Follows the index, and the key of each dashboard that it lists. */
export class SharedDashboardSubscription {
  private hasIndex = false;
  private readonly entries = new Map<string, { value: unknown; unsubscribe: Unsubscribe }>();
  private readonly unsubscribeFromIndex: Unsubscribe;

  constructor(
    private readonly socket: HubSocket,
    private readonly listener: SharedDashboardListener,
  ) {
    this.unsubscribeFromIndex = this.subscribeToKey(INDEX_KEY, (value) => this.handleIndex(value));
  }

  /** The hub's value: null when it does not share the dashboard, undefined while that is unknown. */
  getValue(shareId: string): unknown {
    if (!this.hasIndex) return undefined;
    return this.entries.has(shareId) ? this.entries.get(shareId)?.value : null;
  }

  stop(): void {
    this.unsubscribeFromIndex();
    for (const entry of this.entries.values()) entry.unsubscribe();
  }

  private subscribeToKey(key: string, onValue: (value: unknown) => void): Unsubscribe {
    const command = { type: 'frontend/subscribe_system_data', key };
    const { result, unsubscribe } = this.socket.subscribe(command, (event) => onValue(getValue(event)));
    result.catch(this.listener.onError);
    return unsubscribe;
  }

  private handleIndex(value: unknown): void {
    const shareIds = parseIndex(value);
    if (!shareIds) return;
    this.hasIndex = true;
    for (const [shareId, entry] of this.entries) {
      if (shareIds.includes(shareId)) continue;
      entry.unsubscribe();
      this.entries.delete(shareId);
    }
    for (const shareId of shareIds) if (!this.entries.has(shareId)) this.addEntry(shareId);
    this.listener.onIndex();
  }

  private addEntry(shareId: string): void {
    const unsubscribe = this.subscribeToKey(getDashboardKey(shareId), (value) => {
      this.entries.set(shareId, { value, unsubscribe });
      this.listener.onValue(shareId);
    });
    this.entries.set(shareId, { value: undefined, unsubscribe });
  }
}
