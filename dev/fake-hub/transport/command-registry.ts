import * as z from 'zod/mini';
import type { HubUser } from '../auth/users';
import { CommandError } from '../core/errors';
import type { JsonObject } from '../core/values';
import type { SocketConnection } from './socket-connection';

export interface CommandContext {
  connection: SocketConnection;
  user: HubUser;
  /** Sends the result now, so that events can follow it. The handler's return value is then ignored. */
  sendResult(result?: unknown): void;
  sendEvent(event: unknown): void;
  /** Makes the command a subscription. `unsubscribe` runs on `unsubscribe_events` and when the socket closes. */
  addSubscription(unsubscribe: () => void): void;
}

/** Returns the result, or a promise of it, or throws a `CommandError`. */
type CommandHandler<Message> = (message: Message, command: CommandContext) => unknown;
type Shape = Record<string, z.ZodMiniType>;
type MessageOf<Fields extends Shape> = z.output<z.ZodMiniObject<Fields, z.core.$strict>>;

export function describeIssues(error: z.core.$ZodError): string {
  return error.issues
    .map((issue) =>
      issue.code === 'unrecognized_keys'
        ? `extra keys not allowed: ${issue.keys.join(', ')}`
        : `${issue.code} at '${issue.path.join('.')}'`,
    )
    .join('; ');
}

export class CommandRegistry {
  private readonly handlers = new Map<string, CommandHandler<JsonObject>>();

  /** `fields` has the schema of each key besides `id` and `type`. Any other key gives `invalid_format`. */
  add<Fields extends Shape>(type: string, fields: Fields, handler: CommandHandler<MessageOf<Fields>>): void {
    const schema = z.strictObject(fields);
    this.handlers.set(type, (message, command) => {
      const parsed = z.safeParse(schema, message);
      if (!parsed.success) throw new CommandError('invalid_format', describeIssues(parsed.error));
      return handler(parsed.data, command);
    });
  }

  addAdminOnly<Fields extends Shape>(type: string, fields: Fields, handler: CommandHandler<MessageOf<Fields>>): void {
    this.add(type, fields, (message, command) => {
      if (!command.user.isAdmin) throw new CommandError('unauthorized', 'Unauthorized');
      return handler(message, command);
    });
  }

  /** The command then gives `unknown_command`, as on a hub that lacks its integration. */
  remove(type: string): void {
    this.handlers.delete(type);
  }

  /** The command then gets no answer, while the socket stays healthy. */
  suspend(type: string): void {
    this.handlers.set(type, () => new Promise(() => undefined));
  }

  get(type: string): CommandHandler<JsonObject> | undefined {
    return this.handlers.get(type);
  }
}
