import type { AppError } from '../common/app-error';
import type { CodeFormat } from '../entities/presentation';
import type { ServiceCall } from '../entities/service-call';

export const ACTION_SOURCES = ['app', 'widget', 'qsTile', 'shortcut', 'nfc', 'car', 'watch', 'tv'] as const;
export type ActionSource = (typeof ACTION_SOURCES)[number];

export type ActionRequest = {
  serverId: string;
  source: ActionSource;
  /** When the user tapped. Defaults to now. An older command fails instead of running late. */
  createdAtMs?: number;
  /** Confirms whatever the target is. For a request that arrived as a link. */
  alwaysConfirms?: boolean;
} & (
  | { call: ServiceCall }
  /** Runs the entity's default action, chosen from its current state. */
  | { entityId: string }
);

/** A call that waits for the user. Its `confirmationId` works once, from the same source. */
export interface Confirmation {
  confirmationId: string;
  serverId: string;
  source: ActionSource;
  call: ServiceCall;
  /** What the call does, in the user's words: "Unlock Front door". */
  description: string;
  /** Set when the hub needs a code with the call. */
  codeFormat: CodeFormat | null;
  expiresAtMs: number;
}

export type ActionResult =
  | { status: 'done'; call: ServiceCall }
  | { status: 'needsConfirmation'; confirmation: Confirmation }
  | { status: 'failed'; error: AppError };

/** The TV runs this same app, so its taps are in-app taps. */
export function isInApp(source: ActionSource): boolean {
  return source === 'app' || source === 'tv';
}

export function hasOwnScreen(source: ActionSource): boolean {
  return source === 'car' || source === 'watch';
}
