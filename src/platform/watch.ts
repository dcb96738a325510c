import type { SurfaceChannel } from './surface';

export interface WatchNode {
  name: string;
  /** False when the watch is reachable only through the internet. */
  isNearby: boolean;
  hasApp: boolean;
}

/** Messages go to, and are accepted from, nearby watches only. */
export interface WatchPlatform extends SurfaceChannel {
  /** The connected watches, or null when the phone lacks the Wear OS services. */
  readNodes(): Promise<WatchNode[] | null>;
}
