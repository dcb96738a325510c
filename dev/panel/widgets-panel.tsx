import type { ReactNode } from 'react';
import type { WidgetBindingKind } from '../../src/features/widgets/service';
import { WidgetView } from '../../src/features/widgets/widget-view';
import type { WidgetItem } from '../../src/platform/widgets';
import { useObservable } from '../../src/runtime/hooks';
import { Button, Chip, RADIUS, Text, Touchable, useTheme } from '../../src/ui';
import { PanelGroup, type PanelProps } from './panel-controls';

const ITEM_STYLE = { width: 160, borderRadius: RADIUS.card, borderWidth: 1 };

/** The home screen, quick settings and launcher shortcuts, drawn from what the app wrote for native code. */
export function WidgetPanel({ platform: { widgets }, navigate }: PanelProps): ReactNode {
  const { colors } = useTheme();
  const snapshot = useObservable(widgets.snapshot);
  const shortcuts = useObservable(widgets.shortcuts);
  const { message } = useObservable(widgets.commands.lastOutcome);
  const hasFavouritesWidget = widgets.hasFavouritesWidget();

  async function tapItem(kind: WidgetBindingKind, item: WidgetItem): Promise<void> {
    const route = item.route ?? (await widgets.tap(kind === 'qsTile' ? 'qsTile' : 'widget', item.id)).route;
    if (route) navigate(route);
  }

  function renderItems(kind: WidgetBindingKind, items: WidgetItem[] = []): ReactNode {
    return items.map((item) => (
      <Touchable
        key={item.id}
        aria-label={`${item.label}, ${item.stateText}`}
        onPress={() => void tapItem(kind, item)}
        style={[ITEM_STYLE, { borderColor: colors.divider }, kind === 'qsTile' && { borderRadius: RADIUS.pill }]}
      >
        <WidgetView kind={kind} item={item} />
      </Touchable>
    ));
  }

  return (
    <>
      <PanelGroup
        title="Home screen"
        footnote={message ? `Toast: ${message}` : 'Create widgets under Settings, Widgets & tiles.'}
      >
        {renderItems('actionWidget', snapshot?.actionWidgets)}
        {renderItems('sensorWidget', snapshot?.sensorWidgets)}
        <Button variant="neutral" label="Run the periodic update" onPress={() => void widgets.requestRefresh()} />
      </PanelGroup>
      <PanelGroup title="Favourites widget">
        {renderItems('actionWidget', snapshot?.favourites)}
        <Button
          variant="neutral"
          label={hasFavouritesWidget ? 'Remove the grid' : 'Place the grid'}
          onPress={() => void widgets.setFavouritesWidgetPlaced(!hasFavouritesWidget)}
        />
      </PanelGroup>
      <PanelGroup title="Quick settings">
        {snapshot?.qsTiles.length ? renderItems('qsTile', snapshot.qsTiles) : <Text isSecondary>No tiles</Text>}
      </PanelGroup>
      <PanelGroup title="Launcher shortcuts">
        {shortcuts.length === 0 && <Text isSecondary>No shortcuts</Text>}
        {shortcuts.map(({ id, label, route }) => (
          <Chip key={id} label={label} icon="open-in-app" onPress={() => navigate(route)} />
        ))}
      </PanelGroup>
    </>
  );
}
