import { createContext, Fragment, type ReactNode, use, useState } from 'react';
import { getErrorMessage } from '../common/error-messages';
import {
  type ConfirmOptions,
  ConfirmSheet,
  type MenuItem,
  MenuSheet,
  type PromptOptions,
  PromptSheet,
} from './dialogs';
import type { Action } from './notice';
import { SnackbarHost, SnackbarStoreContext } from './snackbar-host';
import { SnackbarStore } from './snackbar-store';

/** Sheets and snackbars that any component can open. The object keeps its identity. */
export interface Overlays {
  /** Shows what `render` returns until it calls `close`, and resolves with that call's argument. */
  showSheet<T>(render: (close: (result?: T) => void) => ReactNode): Promise<T | undefined>;
  askConfirmation(options: ConfirmOptions): Promise<boolean>;
  askText(options: PromptOptions): Promise<string | undefined>;
  showMenu(title: string, items: MenuItem[]): void;
  showSnackbar(message: string, action?: Action): void;
  /** Runs `operation`, and shows its failure in a snackbar. Resolves with whether it succeeded. */
  runReportingErrors(operation: () => unknown): Promise<boolean>;
}

interface OpenSheet {
  key: number;
  content: ReactNode;
}

function createOverlays(
  updateSheets: (update: (sheets: OpenSheet[]) => OpenSheet[]) => void,
  snackbarStore: SnackbarStore,
): Overlays {
  let nextKey = 0;

  function showSheet<T>(render: (close: (result?: T) => void) => ReactNode): Promise<T | undefined> {
    return new Promise((resolve) => {
      const key = nextKey++;
      const content = render((result) => {
        updateSheets((sheets) => sheets.filter((sheet) => sheet.key !== key));
        resolve(result);
      });
      updateSheets((sheets) => [...sheets, { key, content }]);
    });
  }

  return {
    showSheet,
    showSnackbar: (message, action) => snackbarStore.show(message, action),
    askConfirmation: async (options) =>
      (await showSheet<true>((close) => <ConfirmSheet options={options} onClose={close} />)) ?? false,
    askText: (options) => showSheet<string>((close) => <PromptSheet options={options} onClose={close} />),
    showMenu: (title, items) => void showSheet((close) => <MenuSheet title={title} items={items} onClose={close} />),
    runReportingErrors: async (operation) => {
      try {
        await operation();
        return true;
      } catch (error) {
        snackbarStore.show(getErrorMessage(error));
        return false;
      }
    },
  };
}

const OverlayContext = createContext<Overlays | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheets, updateSheets] = useState<OpenSheet[]>([]);
  const [snackbarStore] = useState(() => new SnackbarStore());
  const [overlays] = useState(() => createOverlays(updateSheets, snackbarStore));
  return (
    <OverlayContext value={overlays}>
      <SnackbarStoreContext value={snackbarStore}>
        {children}
        {sheets.map(({ key, content }) => (
          <Fragment key={key}>{content}</Fragment>
        ))}
        <SnackbarHost />
      </SnackbarStoreContext>
    </OverlayContext>
  );
}

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays needs an OverlayProvider.');
  return overlays;
}
