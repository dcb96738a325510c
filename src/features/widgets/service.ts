import type { Confirmation } from '../../actions/action';
import { type Binding, createBindingRequest } from '../../actions/binding';
import { getErrorMessage } from '../../common/error-messages';
import type { CommandOutcome, WidgetCommand } from '../../platform/widgets';
import type { Core } from '../../runtime/core';
import { type BindingDraft, getNextPosition } from '../bindings/service';
import type { FavouriteService } from '../favourites/service';
import { getConfirmationRoute } from '../links/service';
import { findFreeSlot } from './qs-tile-slots';
import { startShortcutSync } from './shortcuts';
import { SnapshotPublisher } from './snapshot-publisher';

export const WIDGET_BINDING_KINDS = ['actionWidget', 'sensorWidget', 'qsTile'] as const;
export type WidgetBindingKind = (typeof WIDGET_BINDING_KINDS)[number];

const KINDS_BY_SOURCE: Record<'widget' | 'qsTile', Binding['kind'][]> = {
  widget: ['actionWidget', 'sensorWidget', 'favourite'],
  qsTile: ['qsTile'],
};

export interface WidgetService {
  /** Returns null, and saves nothing, for a quick-settings tile beyond the limit. */
  create(kind: WidgetBindingKind, draft: BindingDraft): Binding | null;
  /** Shows the system's prompt to place a widget or a tile. False when this phone has no such prompt. */
  requestPlacement(binding: Binding): boolean;
}

export function createWidgetService(core: Core, { favourites }: { favourites: FavouriteService }): WidgetService {
  const { actions, bindings, cleanups, platform } = core;
  const publisher = new SnapshotPublisher(core);
  const bindingsByConfirmation = new WeakMap<Confirmation, Binding>();

  async function runCommand(command: WidgetCommand): Promise<CommandOutcome> {
    if (command.source === 'refresh') {
      await publisher.refresh();
      return {};
    }
    const binding = bindings.getById(command.bindingId);
    if (!binding || !KINDS_BY_SOURCE[command.source].includes(binding.kind)) {
      publisher.publishNow();
      return { message: 'This was deleted in the app.' };
    }

    publisher.setPending(binding.id, true);
    if (binding.kind === 'sensorWidget') {
      await publisher.refresh();
      publisher.setPending(binding.id, false);
      return {};
    }
    const result = await actions.executeAction(createBindingRequest(binding, command.source, command.createdAtMs));
    publisher.showResult(binding, result);
    if (result.status === 'done') return {};
    if (result.status === 'failed') return { message: `${binding.label}: ${getErrorMessage(result.error)}` };
    bindingsByConfirmation.set(result.confirmation, binding);
    return { route: getConfirmationRoute(result.confirmation.confirmationId) };
  }

  function create(kind: WidgetBindingKind, draft: BindingDraft): Binding | null {
    const binding: Binding = {
      ...draft,
      id: platform.crypto.createUuid(),
      kind,
      position: getNextPosition(bindings.get(), kind),
    };
    if (kind === 'qsTile') {
      binding.slot = findFreeSlot(bindings.get());
      if (binding.slot === undefined) return null;
    }
    bindings.put(binding);
    return binding;
  }

  function requestPlacement({ id, kind, slot }: Binding): boolean {
    // The system's prompt draws its preview from the snapshot.
    publisher.publishNow();
    if (kind === 'actionWidget' || kind === 'sensorWidget') return platform.widgets.requestPinWidget(kind, id);
    return slot !== undefined && platform.widgets.requestAddQsTile(slot);
  }

  cleanups.add(
    platform.widgets.handleCommands(runCommand),
    actions.onConfirmedResult.subscribe(({ confirmation, result }) => {
      const binding = bindingsByConfirmation.get(confirmation);
      if (binding) publisher.showResult(binding, result);
    }),
  );
  startShortcutSync(core, favourites);
  return { create, requestPlacement };
}
