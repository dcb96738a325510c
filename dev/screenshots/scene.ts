import type { Locator, Page } from 'playwright-core';
import type { FakeHub } from '../fake-hub';

export interface SceneContext {
  /** `window.preview` in the page gives the fake platform and the runtime. */
  page: Page;
  /** A fake hub with the furnished home, for this scene alone. */
  hub: FakeHub;
  /** Starts another fake hub, which stops with the scene. */
  startHub(): Promise<FakeHub>;
  navigate(path: string): Promise<void>;
  /**
   * Saves the current screen in every requested theme and size, with `subject` scrolled into view. Without a subject,
   * wait for the screen's content first.
   */
  capture(name: string, subject?: Locator): Promise<void>;
}

/** A walk through some states of one feature, on a freshly installed app. Each file in scenes/ exports `scenes`. */
export interface Scene {
  name: string;
  /** Who is signed in at the start. The admin by default. */
  user?: 'admin' | 'member' | 'nobody';
  isTv?: boolean;
  run(context: SceneContext): Promise<void>;
}
