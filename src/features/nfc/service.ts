import type { ActionResult, Confirmation } from '../../actions/action';
import { type Binding, createBindingRequest } from '../../actions/binding';
import { hasErrorCode } from '../../common/app-error';
import { getErrorMessage } from '../../common/error-messages';
import { createTagScanRequest } from '../../hub/tags';
import type { TagScan } from '../../platform/nfc';
import type { CommandOutcome } from '../../platform/widgets';
import type { Core } from '../../runtime/core';
import { type BindingDraft, getNextPosition, mayRequireConfirmation } from '../bindings/service';
import { getConfirmationRoute, getTagRoute } from '../links/service';
import { parseTagId } from './tag-message';
import { type WriteResult, writeTag } from './write-tag';

export interface NfcService {
  /** Accepts a tag's id in either form that a tag can hold. */
  find(tagId: string): Binding | undefined;
  /** Returns the UUID to set up for a scanned id, or null when the id is malformed or in use. */
  getFreeId(tagId: string): string | null;
  /** A tag's UUID is the id of its binding. */
  create(tagId: string, draft: BindingDraft): void;
  write(tagId: string, signal: AbortSignal): Promise<WriteResult>;
}

/**
 * An automation on the hub can do anything with a scan, so one that needed a confirmation is reported only once the
 * confirmed call has run. Any other is reported even when its device failed.
 */
function shouldReportScan(binding: Binding, result: ActionResult): boolean {
  if (result.status !== 'failed') return result.status === 'done';
  const hasDeviceFailed = hasErrorCode(
    result.error,
    'entityMissing',
    'entityUnavailable',
    'commandFailed',
    'webhookFailed',
  );
  return hasDeviceFailed && !mayRequireConfirmation(binding);
}

export function createNfcService(core: Core): NfcService {
  const { actions, bindings, cleanups, connections, log, platform } = core;
  /** Holds only the confirmations of real scans, so that a link is never reported. */
  const bindingsByConfirmation = new WeakMap<Confirmation, Binding>();

  function find(tagId: string): Binding | undefined {
    const binding = bindings.getById(parseTagId(tagId) ?? tagId);
    return binding?.kind === 'nfcTag' ? binding : undefined;
  }

  function getFreeId(tagId: string): string | null {
    const id = parseTagId(tagId);
    return id && !bindings.getById(id) ? id : null;
  }

  async function reportScan(binding: Binding, result: ActionResult): Promise<void> {
    if (!shouldReportScan(binding, result)) return;
    try {
      await connections.get(binding.serverId).webhook.sendOnce(createTagScanRequest(binding.id));
    } catch (error) {
      log.addError('Reporting a tag scan', error);
    }
  }

  async function runScan({ bindingId, createdAtMs }: TagScan): Promise<CommandOutcome> {
    const binding = find(bindingId);
    if (!binding) return { route: getTagRoute(bindingId) };
    const result = await actions.executeAction(createBindingRequest(binding, 'nfc', createdAtMs));
    if (result.status === 'needsConfirmation') {
      bindingsByConfirmation.set(result.confirmation, binding);
      return { route: getConfirmationRoute(result.confirmation.confirmationId) };
    }
    await reportScan(binding, result);
    return { message: `${binding.label}: ${result.status === 'done' ? 'Done' : getErrorMessage(result.error)}` };
  }

  cleanups.add(
    platform.nfc.handleScans(runScan),
    actions.onConfirmedResult.subscribe(({ confirmation, result }) => {
      const binding = bindingsByConfirmation.get(confirmation);
      if (binding) void reportScan(binding, result);
    }),
  );

  return {
    find,
    getFreeId,
    create: (id, draft) =>
      bindings.put({ ...draft, id, kind: 'nfcTag', position: getNextPosition(bindings.get(), 'nfcTag') }),
    write: (tagId, signal) => writeTag(core, tagId, signal),
  };
}
