import type { Binding } from '../../actions/binding';
import { useRuntime } from '../../runtime/context';
import { useOverlays } from '../../ui';

/** Returns a function that removes a favourite and offers to undo that. */
export function useRemoveFavourite(): (favourite: Binding) => Promise<void> {
  const { favourites } = useRuntime();
  const { runReportingErrors, showSnackbar } = useOverlays();
  return async (favourite) => {
    if (!(await runReportingErrors(() => favourites.remove(favourite.id)))) return;
    showSnackbar(`${favourite.label} removed from favourites`, {
      label: 'Undo',
      onPress: () => void runReportingErrors(() => favourites.restore(favourite)),
    });
  };
}
