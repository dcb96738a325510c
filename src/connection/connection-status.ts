import type { ErrorCode } from '../common/app-error';
import type { EndpointKind } from './endpoints';

export type ConnectionStatus =
  /** Nothing needs a socket: the UI is in the background. */
  | { state: 'idle' }
  | { state: 'connecting' }
  | { state: EndpointKind; isHubStarting: boolean }
  /** `retryAtMs` is null while an attempt is running, and while there is no endpoint to try. */
  | { state: 'offline'; cause: ErrorCode; retryAtMs: number | null }
  | { state: 'authFailed' }
  | { state: 'signedOut' };

export function isOnline({ state }: ConnectionStatus): boolean {
  return state === 'local' || state === 'remote' || state === 'cloud';
}

/** Controls work while connecting too: a call then goes through the webhook. */
export function canControl({ state }: ConnectionStatus): boolean {
  return state !== 'offline' && state !== 'authFailed' && state !== 'signedOut';
}
