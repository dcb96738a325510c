import type * as z from 'zod/mini';

import { CompanionWidgets } from '../../../modules/companion-widgets';
import { getErrorMessage } from '../../common/error-messages';
import { parseJson } from '../../common/parse';
import type { Unsubscribe } from '../../platform/core';
import type { CommandOutcome } from '../../platform/widgets';
import { subscribeToCommands } from '../core/native-bridge';

/** Runs `handler` for each command that Kotlin's `CommandDispatcher` sends on `channel`, and returns its outcome there. */
export function handleNativeCommands<Command extends { createdAtMs: number }>(
  channel: string,
  schema: z.ZodMiniType<Command>,
  handler: (command: Command) => Promise<CommandOutcome>,
): Unsubscribe {
  return subscribeToCommands(channel, (json) => {
    const command = schema.parse(parseJson(json));
    const completeCommand = ({ route, message }: CommandOutcome): void =>
      CompanionWidgets.completeCommand(command.createdAtMs, route ?? null, message ?? null);
    handler(command).then(completeCommand, (error: unknown) => completeCommand({ message: getErrorMessage(error) }));
  });
}
