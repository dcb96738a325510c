import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Binding } from '../../actions/binding';
import { useRuntime } from '../../runtime/context';
import { useSelector } from '../../runtime/hooks';
import { EmptyState, Screen, useOverlays } from '../../ui';
import { BindingForm, type SubmitAction } from '../bindings';
import type { BindingDraft } from '../bindings/service';
import { ServerScope } from '../controls';
import { QS_TILE_LIMIT_MESSAGE } from './qs-tile-slots';
import { WIDGET_BINDING_KINDS, type WidgetBindingKind } from './service';
import { usePlacement } from './use-placement';
import { getPlacementAction, WIDGET_KIND_TEXTS } from './widget-kinds';
import { WidgetPreview } from './widget-view';

function parseKind(kind: unknown): WidgetBindingKind | undefined {
  return WIDGET_BINDING_KINDS.find((candidate) => candidate === kind);
}

/** `save` returns null when it refuses the draft. */
function createSubmitAction(
  button: Omit<SubmitAction, 'onSubmit'>,
  save: (draft: BindingDraft) => Binding | null,
  onSaved?: (binding: Binding) => void,
): SubmitAction {
  return {
    ...button,
    onSubmit(draft) {
      const binding = save(draft);
      if (binding) onSaved?.(binding);
      return binding !== null;
    },
  };
}

/** With `appWidgetId`, the launcher has already placed the widget and waits for its binding. */
export function NewWidgetScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const { widgets, platform } = useRuntime();
  const { showSnackbar } = useOverlays();
  const { placeBinding } = usePlacement();
  const kind = parseKind(parameters.kind) ?? 'actionWidget';
  const appWidgetId = /^\d{1,9}$/.test(String(parameters.appWidgetId)) ? Number(parameters.appWidgetId) : null;

  function save(draft: BindingDraft): Binding | null {
    const binding = widgets.create(kind, draft);
    if (!binding) showSnackbar(QS_TILE_LIMIT_MESSAGE);
    return binding;
  }

  const submitActions =
    appWidgetId !== null && kind !== 'qsTile'
      ? [createSubmitAction({ label: 'Save' }, save, ({ id }) => platform.widgets.assignWidget(kind, appWidgetId, id))]
      : [
          createSubmitAction(getPlacementAction(kind), save, placeBinding),
          createSubmitAction({ label: 'Save for later' }, save),
        ];
  return (
    <ServerScope>
      <BindingForm
        key={kind}
        title={`New ${WIDGET_KIND_TEXTS[kind].name.toLowerCase()}`}
        kind={kind}
        submitActions={submitActions}
        renderPreview={(item) => <WidgetPreview kind={kind} item={item} />}
      />
    </ServerScope>
  );
}

export function EditWidgetScreen(): ReactNode {
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  const { bindings } = useRuntime();
  const { placeBinding } = usePlacement();
  const saved = useSelector(bindings, () => bindings.getById(bindingId));
  const kind = parseKind(saved?.kind);
  if (!saved || !kind) {
    const action = { label: 'Widgets & tiles', onPress: () => router.replace('/widgets') };
    return (
      <Screen title="Widget">
        <EmptyState icon="widgets-outline" title="Widget not found" message="It has been deleted." action={action} />
      </Screen>
    );
  }

  const save = (draft: BindingDraft): Binding => {
    bindings.update(saved.id, draft);
    return { ...saved, ...draft };
  };
  return (
    <ServerScope serverId={saved.serverId}>
      <BindingForm
        key={saved.id}
        title={WIDGET_KIND_TEXTS[kind].name}
        kind={kind}
        saved={saved}
        submitActions={[
          createSubmitAction({ label: 'Save' }, save),
          createSubmitAction(getPlacementAction(kind), save, placeBinding),
        ]}
        renderPreview={(item) => <WidgetPreview kind={kind} item={item} />}
      />
    </ServerScope>
  );
}
