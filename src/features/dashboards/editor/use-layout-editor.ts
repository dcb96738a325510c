import { useState } from 'react';
import { getErrorMessage } from '../../../common/error-messages';
import { useRuntime } from '../../../runtime/context';
import { useOverlays } from '../../../ui';
import type { Layout } from '../store/records';
import { formatCardLimitMessage } from './texts';

const MAX_UNDO_COUNT = 50;

/** Saves the changed layout and returns true, or shows why it could not. */
export type EditLayout = (update: (layout: Layout) => Layout) => boolean;

export interface LayoutEditor {
  editLayout: EditLayout;
  canUndo: boolean;
  undoEdit(): void;
}

/** Saves each edit at once, so that leaving the editor loses nothing, and keeps the earlier layouts for undo. */
export function useLayoutEditor(dashboardId: string): LayoutEditor {
  const { dashboards } = useRuntime();
  const { showSnackbar } = useOverlays();
  const [history, setHistory] = useState<readonly Layout[]>([]);

  function saveLayout(layout: Layout): boolean {
    const dashboard = dashboards.find(dashboardId);
    if (!dashboard) return false;
    try {
      const result = dashboards.saveLayout(dashboard, layout);
      if (result.type === 'tooManyCards') showSnackbar(formatCardLimitMessage(result.cardCount));
      return result.type === 'saved';
    } catch (error) {
      showSnackbar(getErrorMessage(error));
      return false;
    }
  }

  const editLayout: EditLayout = (update) => {
    const layout = dashboards.observeSections(dashboardId).get();
    const isSaved = saveLayout(update(layout));
    if (isSaved) setHistory((layouts) => [...layouts, layout].slice(-MAX_UNDO_COUNT));
    return isSaved;
  };

  function undoEdit(): void {
    const layout = history.at(-1);
    if (layout && saveLayout(layout)) setHistory(history.slice(0, -1));
  }

  return { editLayout, undoEdit, canUndo: history.length > 0 };
}
