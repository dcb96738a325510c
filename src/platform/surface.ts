import type { Unsubscribe } from './core';

/** Carries JSON messages to and from a screen outside the app. docs/car-watch-tv.md describes the messages. */
export interface SurfaceChannel {
  /** False when the build leaves the surface out. Nothing is then sent or received. */
  isIncluded: boolean;
  /** Drops the message when the surface is not connected. */
  sendMessage(json: string): void;
  /** Supports one subscriber. */
  subscribeToMessages(listener: (json: string) => void): Unsubscribe;
}
