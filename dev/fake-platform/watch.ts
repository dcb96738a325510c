import { createObservableValue } from '../../src/common/observable-value';
import type { WatchNode, WatchPlatform } from '../../src/platform/watch';
import type { FakeCorePlatform } from './core';
import { FakeSurface } from './surface';

export const FAKE_WATCH: WatchNode = { name: 'Pixel Watch 3', isNearby: true, hasApp: true };

export class FakeWatchPlatform extends FakeSurface implements WatchPlatform {
  readonly nodes = createObservableValue<WatchNode[] | null>([FAKE_WATCH]);

  get isNearby(): boolean {
    return this.nodes.get()?.some(({ isNearby, hasApp }) => isNearby && hasApp) ?? false;
  }

  async readNodes(): Promise<WatchNode[] | null> {
    return this.nodes.get();
  }

  override sendMessage(json: string): void {
    if (this.isNearby) super.sendMessage(json);
  }

  override emitJson(json: string): void {
    if (this.isNearby) super.emitJson(json);
  }

  /** Reports `values` for the sensors of the last snapshot, as the watch app does. */
  reportSensors(values: Record<string, number>, deniedKeys: string[] = []): void {
    const sensorKeys = this.snapshot.get()?.sensorKeys ?? [];
    const sharedValues = Object.fromEntries(Object.entries(values).filter(([key]) => sensorKeys.includes(key)));
    this.emitMessage({ type: 'sensors', sensorKeys, values: sharedValues, deniedKeys });
  }
}

export function createFakeWatchPlatform({ scheduler }: FakeCorePlatform): FakeWatchPlatform {
  return new FakeWatchPlatform(scheduler);
}
