import type { Unsubscribe } from './core';

export type WidgetKind = 'actionWidget' | 'sensorWidget' | 'favouritesWidget';

/** One binding, ready to draw. Native code chooses no text, icon or colour role. */
export interface WidgetItem {
  id: string;
  label: string;
  icon: string;
  /** The glyph of `icon` in the MaterialDesignIcons font. */
  iconCodePoint: number;
  stateText: string;
  /** A third line, such as the time of a stale state. */
  noteText: string | null;
  tone: 'neutral' | 'on' | 'heat' | 'cool' | 'fan' | 'secure' | 'alert' | 'transition' | 'media';
  status: 'ready' | 'pending' | 'failed' | 'stale';
  isActive: boolean;
  /** A tap may ask for confirmation, so it goes through an Activity, which may open the app. */
  isSensitive: boolean;
  /** Set when a tap opens this route instead of sending a command. */
  route: string | null;
}

export interface WidgetSnapshot {
  actionWidgets: WidgetItem[];
  sensorWidgets: WidgetItem[];
  /** Empty while no favourites widget is on the home screen. */
  favourites: WidgetItem[];
  qsTiles: (WidgetItem & { slot: number })[];
}

export type WidgetCommand =
  | { source: 'widget' | 'qsTile'; bindingId: string; createdAtMs: number }
  /** A widget was added, removed or is due an update, or quick settings were opened. */
  | { source: 'refresh'; createdAtMs: number };

/** How a native command ends for the user. */
export interface CommandOutcome {
  /** A route to open. Android allows that only for a command that came through an Activity. */
  route?: string;
  /** Shown as a toast. */
  message?: string;
}

export interface LauncherShortcut {
  id: string;
  label: string;
  iconCodePoint: number;
  route: string;
}

export interface WidgetPlatform {
  writeSnapshot(snapshot: WidgetSnapshot): void;
  /** Supports one handler, which also receives the commands that started the process. It must not reject. */
  handleCommands(handler: (command: WidgetCommand) => Promise<CommandOutcome>): Unsubscribe;
  hasFavouritesWidget(): boolean;
  /** Asks the launcher to place a widget. False when the launcher has no such prompt. */
  requestPinWidget(kind: WidgetKind, bindingId: string | null): boolean;
  /** Makes a widget that the launcher has placed show a binding. Ignores an id that is not a widget of `kind`. */
  assignWidget(kind: WidgetKind, appWidgetId: number, bindingId: string): void;
  /** Asks the system to add a tile of the last snapshot to quick settings. False before Android 13. */
  requestAddQsTile(slot: number): boolean;
  setShortcuts(shortcuts: LauncherShortcut[]): Promise<void>;
}
