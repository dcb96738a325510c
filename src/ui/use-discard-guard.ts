import { useNavigation, usePreventRemove } from 'expo-router';
import { useOverlays } from './overlays';

/** Asks before a screen with unsaved input is left. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await askConfirmation({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
