import { createContext, type ReactNode, use, useEffect, useId, useSyncExternalStore } from 'react';
import { Snackbar } from './snackbar';
import { SnackbarStore } from './snackbar-store';

export const SnackbarStoreContext = createContext(new SnackbarStore());

/** Renders the current snackbar when it belongs to the sheet with `sheetId`, or to the screen without one. */
export function SnackbarHost({ sheetId }: { sheetId?: string }): ReactNode {
  const store = use(SnackbarStoreContext);
  const snackbar = useSyncExternalStore(store.current.subscribe, store.current.get);
  if (!snackbar || snackbar.sheetId !== sheetId) return null;
  const { key, message, action } = snackbar;
  return <Snackbar key={key} message={message} action={action} onDismiss={() => store.dismiss(key)} />;
}

export function SheetSnackbarHost(): ReactNode {
  const store = use(SnackbarStoreContext);
  const sheetId = useId();
  useEffect(() => store.registerSheet(sheetId), [store, sheetId]);
  return <SnackbarHost sheetId={sheetId} />;
}
