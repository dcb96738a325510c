import { clearTimeout, setTimeout } from 'node:timers';

import type { NetworkState } from '../../../src/platform/core';
import type { MockProcess } from '../mock-process';
import { getNativeModule } from '../native-module-mock';

export const companionCore = getNativeModule('CompanionCore');

const timers = new Map<number, NodeJS.Timeout>();
const commandsByChannel = new Map<string, string[]>();

beforeEach(() => {
  commandsByChannel.clear();
  companionCore.setReturnValue('getNetworkState', { type: 'wifi', ssid: null, networkId: '100' });
  companionCore.setReturnValue('isKeyguardLocked', false);
  companionCore.implement('startTimer', (timerId: number, delayMs: number) => {
    timers.set(
      timerId,
      setTimeout(() => companionCore.emit('onTimer', { timerId }), delayMs),
    );
  });
  companionCore.implement('cancelTimer', (timerId: number) => clearTimeout(timers.get(timerId)));
  companionCore.implement('drainCommands', (channel: string) => commandsByChannel.get(channel)?.splice(0) ?? []);
});

export function installMock(process: MockProcess): void {
  process.onExit(() => {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  });
}

export function setNetworkState(state: NetworkState): void {
  companionCore.setReturnValue('getNetworkState', state);
  companionCore.emit('onNetworkChange');
}

/** Does what `CommandQueue.enqueue` does, except starting the process. */
export function enqueueCommand(channel: string, json: string): void {
  commandsByChannel.set(channel, [...(commandsByChannel.get(channel) ?? []), json]);
  companionCore.emit('onCommand', { channel });
}

/** Returns what `SnapshotStore.read` would, parsed, or undefined before the first write. */
export function readSnapshot(name: string): unknown {
  const json = companionCore.getCalls('writeSnapshot').findLast(([writtenName]) => writtenName === name)?.[1];
  return typeof json === 'string' ? JSON.parse(json) : undefined;
}
