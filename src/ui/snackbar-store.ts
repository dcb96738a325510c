import { createObservableValue } from '../common/observable-value';
import type { Action } from './notice';

interface OpenSnackbar {
  key: number;
  message: string;
  action?: Action;
  /** The sheet that shows it. Undefined for the screen. */
  sheetId: string | undefined;
}

/** Holds the current snackbar. A sheet covers the screen's window, so the top sheet shows each new snackbar itself. */
export class SnackbarStore {
  readonly current = createObservableValue<OpenSnackbar | null>(null);
  /** In order of opening. */
  private sheetIds: string[] = [];
  private nextKey = 0;

  show(message: string, action?: Action): void {
    this.current.set({ key: this.nextKey++, message, action, sheetId: this.sheetIds.at(-1) });
  }

  /** Does nothing when a newer snackbar has replaced the one with `key`. */
  dismiss(key: number): void {
    if (this.current.get()?.key === key) this.current.set(null);
  }

  /** Returns the function that unregisters the sheet, and passes its snackbar to the sheet or screen below it. */
  registerSheet(sheetId: string): () => void {
    this.sheetIds.push(sheetId);
    return () => {
      this.sheetIds = this.sheetIds.filter((id) => id !== sheetId);
      const snackbar = this.current.get();
      if (snackbar?.sheetId === sheetId) this.current.set({ ...snackbar, sheetId: this.sheetIds.at(-1) });
    };
  }
}
