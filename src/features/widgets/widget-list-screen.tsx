import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type Binding, MAX_QS_TILE_COUNT, selectBindings } from '../../actions/binding';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { Button, EmptyState, ListRow, moveItem, ReorderableRow, Screen, Section, Sheet, useOverlays } from '../../ui';
import { BindingRow, useDeleteBinding } from '../bindings';
import { reorderBindings } from '../bindings/service';
import { ConnectionBanner, ServerScope } from '../controls';
import { findFreeSlot, QS_TILE_LIMIT_MESSAGE } from './qs-tile-slots';
import { WIDGET_BINDING_KINDS, type WidgetBindingKind } from './service';
import { usePlacement } from './use-placement';
import { getPlacementAction, WIDGET_KIND_TEXTS } from './widget-kinds';

function BindingSection({ kind, bindings }: { kind: WidgetBindingKind; bindings: Binding[] }): ReactNode {
  const runtime = useRuntime();
  const { showMenu, runReportingErrors } = useOverlays();
  const { placeBinding } = usePlacement();
  const deleteBinding = useDeleteBinding();
  const isQsTile = kind === 'qsTile';
  const hasNoSlot = (binding: Binding): boolean => isQsTile && binding.slot === undefined;
  const openEditor = ({ id }: Binding): void => router.push(`/widgets/${id}`);

  function showOptions(binding: Binding): void {
    const { label, icon } = getPlacementAction(kind);
    const consequence = isQsTile
      ? 'It disappears from quick settings.'
      : 'Copies on your home screen will ask to be set up again.';
    showMenu(binding.label, [
      { title: label, icon, isDisabled: hasNoSlot(binding), onPress: () => placeBinding(binding) },
      { title: 'Edit', icon: 'pencil-outline', onPress: () => openEditor(binding) },
      { title: 'Delete', icon: 'delete-outline', onPress: () => void deleteBinding(binding, consequence) },
    ]);
  }

  function moveBinding(fromIndex: number, toIndex: number): void {
    void runReportingErrors(() => reorderBindings(runtime, moveItem(bindings, fromIndex, toIndex)));
  }

  if (bindings.length === 0) return null;
  return (
    <Section
      title={WIDGET_KIND_TEXTS[kind].listTitle}
      footnote={isQsTile ? `${bindings.length} of ${MAX_QS_TILE_COUNT} tiles` : undefined}
    >
      {bindings.map((binding, index) => (
        <ReorderableRow
          key={binding.id}
          name={binding.label}
          index={index}
          itemCount={bindings.length}
          onMove={moveBinding}
        >
          <BindingRow
            binding={binding}
            warning={hasNoSlot(binding) ? 'Over the limit. Delete another tile to use this one.' : undefined}
            onPress={() => openEditor(binding)}
            onShowOptions={() => showOptions(binding)}
          />
        </ReorderableRow>
      ))}
    </Section>
  );
}

function FavouritesSection(): ReactNode {
  const favouriteCount = useObservable(useRuntime().favourites.list).length;
  const { placeFavouritesWidget } = usePlacement();
  return (
    <Section
      title="Favourites"
      footnote="Touch and hold the app's icon for shortcuts to Assist and your first three favourites."
    >
      <ListRow
        icon="view-grid-plus-outline"
        tone="primary"
        title="Add the favourites widget"
        subtitle="A grid that shows more as you enlarge it"
        onPress={placeFavouritesWidget}
      />
      <ListRow
        hasChevron
        icon="star-outline"
        title="Choose favourites"
        subtitle={favouriteCount === 0 ? 'None yet' : `${favouriteCount} chosen`}
        onPress={() => router.push('/favourites')}
      />
    </Section>
  );
}

function WidgetList(): ReactNode {
  const allBindings = useObservable(useRuntime().bindings);
  const { showSheet, showSnackbar } = useOverlays();

  async function addBinding(): Promise<void> {
    const chosenKind = await showSheet<WidgetBindingKind>((close) => (
      <Sheet title="Add" isPadded={false} onDismiss={() => close()}>
        {WIDGET_BINDING_KINDS.map((kind) => {
          const { name, summary, icon } = WIDGET_KIND_TEXTS[kind];
          return (
            <ListRow
              key={kind}
              icon={icon}
              tone="primary"
              title={name}
              subtitle={summary}
              onPress={() => close(kind)}
            />
          );
        })}
      </Sheet>
    ));
    if (chosenKind === 'qsTile' && findFreeSlot(allBindings) === undefined) showSnackbar(QS_TILE_LIMIT_MESSAGE);
    else if (chosenKind) router.push(`/widgets/new?kind=${chosenKind}`);
  }

  return (
    <Screen
      title="Widgets & tiles"
      footer={<Button isLarge icon="plus" label="Add widget or tile" onPress={() => void addBinding()} />}
    >
      <ConnectionBanner />
      {selectBindings(allBindings, ...WIDGET_BINDING_KINDS).length === 0 && (
        <EmptyState
          icon="widgets"
          satelliteIcons={['lightbulb', 'thermometer', 'lock', 'garage']}
          size={180}
          title="No widgets"
          message="Control a device or check a value without opening the app."
        />
      )}
      {WIDGET_BINDING_KINDS.map((kind) => (
        <BindingSection key={kind} kind={kind} bindings={selectBindings(allBindings, kind)} />
      ))}
      <FavouritesSection />
    </Screen>
  );
}

export function WidgetListScreen(): ReactNode {
  return (
    <ServerScope>
      <WidgetList />
    </ServerScope>
  );
}
