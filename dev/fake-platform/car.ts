import { createObservableValue } from '../../src/common/observable-value';
import type { CarPlatform } from '../../src/platform/car';
import type { FakeCorePlatform } from './core';
import { FakeSurface } from './surface';

export class FakeCarPlatform extends FakeSurface implements CarPlatform {
  readonly isConnected = createObservableValue(false);

  async readIsConnected(): Promise<boolean> {
    return this.isConnected.get();
  }
}

export function createFakeCarPlatform({ scheduler }: FakeCorePlatform): FakeCarPlatform {
  return new FakeCarPlatform(scheduler);
}
