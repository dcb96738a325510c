import type { ActionResult } from '../../actions/action';
import { MAX_COMMAND_AGE_MS } from '../../actions/action-executor';
import { createBindingRequest } from '../../actions/binding';
import { getCodeMessage, getErrorMessage } from '../../common/error-messages';
import type { SurfaceChannel } from '../../platform/surface';
import type { Core } from '../../runtime/core';
import type { FavouriteService } from '../favourites/service';
import { FavouriteFeed } from './favourite-feed';
import {
  type CommandResult,
  encodePhoneMessage,
  parseSurfaceMessage,
  type PhoneMessage,
  type SurfaceMessage,
} from './messages';

type Command = Extract<SurfaceMessage, { type: 'run' | 'confirm' }>;
export type SensorMessage = Extract<SurfaceMessage, { type: 'sensors' }>;

export interface SurfaceHostOptions {
  source: 'car' | 'watch';
  channel: SurfaceChannel;
  favourites: FavouriteService;
  /** While false, every message is answered with a `disabled` snapshot and has no other effect. */
  isEnabled?(): boolean;
  getSensorKeys?(): string[];
  onSensors?(message: SensorMessage): void;
}

/** The phone's side of the car or the watch: it answers their messages and runs their commands. */
export class SurfaceHost {
  private readonly feed: FavouriteFeed;

  constructor(
    private readonly core: Core,
    private readonly options: SurfaceHostOptions,
  ) {
    const { source, channel, favourites, getSensorKeys } = options;
    this.feed = new FavouriteFeed(core, favourites, source, (snapshot) =>
      this.sendMessage({ type: 'snapshot', ...snapshot, sensorKeys: getSensorKeys?.() ?? [] }),
    );
    if (channel.isIncluded) core.cleanups.add(channel.subscribeToMessages((json) => this.handleMessage(json)));
  }

  /** Sends a current snapshot. Call it after a change of `isEnabled` or `getSensorKeys`. */
  sendSnapshot(): void {
    if (this.isEnabled) return void this.feed.refresh();
    this.feed.close();
    this.sendMessage({ type: 'snapshot', status: 'disabled', items: [], sensorKeys: [] });
  }

  private get isEnabled(): boolean {
    return this.options.isEnabled?.() ?? true;
  }

  private sendMessage(message: PhoneMessage): void {
    this.options.channel.sendMessage(encodePhoneMessage(message, this.core.platform.scheduler.getTimeMs()));
  }

  private handleMessage(json: string): void {
    const { source, onSensors } = this.options;
    const message = parseSurfaceMessage(json);
    if (message === 'malformed') return this.core.log.add(`Ignored a malformed message from source=${source}.`);
    if (message === 'wrongVersion') return this.sendMessage({ type: 'unsupportedVersion' });
    if (!this.isEnabled) return this.sendSnapshot();

    switch (message.type) {
      case 'open':
        return this.feed.open();
      case 'close':
        return this.feed.close();
      case 'refresh':
        return this.sendSnapshot();
      case 'cancel':
        return this.cancelConfirmation(message.confirmationId);
      case 'sensors':
        return onSensors?.(message);
      case 'run':
      case 'confirm':
        return this.core.log.catchErrors(`A command from source=${source}`, this.answerCommand(message));
    }
  }

  private cancelConfirmation(confirmationId: string): void {
    const { actions } = this.core;
    if (actions.getConfirmation(confirmationId)?.source === this.options.source)
      actions.cancelConfirmation(confirmationId);
  }

  private async answerCommand(command: Command): Promise<void> {
    this.sendMessage({ type: 'result', requestId: command.requestId, ...(await this.runCommand(command)) });
  }

  private async runCommand(command: Command): Promise<CommandResult> {
    const { actions, platform } = this.core;
    const { source, favourites } = this.options;
    const { createdAtMs } = command;
    // A time in the future would let a delayed command pass the executor's age check.
    if (createdAtMs - platform.scheduler.getTimeMs() > MAX_COMMAND_AGE_MS) {
      return { outcome: 'failed', text: 'The clocks were out of step, so nothing was sent. Try again.' };
    }
    if (command.type === 'confirm') {
      return this.toCommandResult(await actions.confirmAction(command.confirmationId, { source, createdAtMs }));
    }

    const binding = favourites.list.get().find(({ id }) => id === command.bindingId);
    if (!binding) return { outcome: 'failed', text: 'This is no longer a favourite.' };
    const request = createBindingRequest(binding, source, createdAtMs);
    const result = await actions.executeAction({ ...request, alwaysConfirms: command.alwaysConfirms });
    if (this.isEnabled) this.feed.recordResult(binding, result);
    return this.toCommandResult(result);
  }

  private toCommandResult(result: ActionResult): CommandResult {
    if (result.status === 'done') return { outcome: 'done' };
    if (result.status === 'failed') return { outcome: 'failed', text: getErrorMessage(result.error) };
    const { confirmationId, description, codeFormat } = result.confirmation;
    if (!codeFormat) return { outcome: 'needsConfirmation', confirmationId, text: `${description}?` };
    this.core.actions.cancelConfirmation(confirmationId);
    return { outcome: 'failed', text: getCodeMessage('codeRequired') };
  }
}
