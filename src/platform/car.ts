import type { SurfaceChannel } from './surface';

export interface CarPlatform extends SurfaceChannel {
  /** Whether the phone is connected to Android Auto, whichever app the car shows. */
  readIsConnected(): Promise<boolean>;
}
