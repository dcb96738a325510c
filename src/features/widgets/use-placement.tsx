import type { Binding } from '../../actions/binding';
import { useRuntime } from '../../runtime/context';
import { Button, Sheet, Text, useOverlays } from '../../ui';

const WIDGET_STEPS = 'Touch and hold an empty spot on your home screen, tap Widgets, and choose Home Companion.';

export interface Placement {
  placeBinding(binding: Binding): void;
  placeFavouritesWidget(): void;
}

/** Shows the system's prompt to place a widget or a tile, or the steps to do it by hand where there is none. */
export function usePlacement(): Placement {
  const { widgets, platform } = useRuntime();
  const { showSheet } = useOverlays();

  function showSteps(title: string, steps: string): void {
    void showSheet((close) => (
      <Sheet title={title} onDismiss={() => close()}>
        <Text>{steps}</Text>
        <Button isLarge label="Got it" onPress={() => close()} />
      </Sheet>
    ));
  }

  return {
    placeBinding(binding) {
      if (widgets.requestPlacement(binding)) return;
      if (binding.slot === undefined) return showSteps('Add it from your home screen', WIDGET_STEPS);
      const steps = `Swipe down twice from the top of the screen, tap the pencil, and drag "Home ${binding.slot + 1}" up among your tiles.`;
      showSteps('Add it from quick settings', steps);
    },
    placeFavouritesWidget() {
      if (!platform.widgets.requestPinWidget('favouritesWidget', null))
        showSteps('Add it from your home screen', WIDGET_STEPS);
    },
  };
}
