import { setTimeout as sleep } from 'node:timers/promises';
import type { Hub } from '../core/hub';

export async function waitForLatency(hub: Hub): Promise<void> {
  if (hub.faults.latencyMs > 0) await sleep(hub.faults.latencyMs, undefined, { ref: false });
}
