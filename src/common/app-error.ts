export type ErrorCode =
  // Reaching a hub
  | 'offline'
  | 'noNetwork'
  | 'noEndpoint'
  | 'unreachable'
  | 'timeout'
  | 'cancelled'
  | 'localNetworkDenied'
  | 'notHomeAssistant'
  | 'redirected'
  | 'onboardingRequired'
  | 'hubTooOld'
  | 'identityUnverified'
  // Authentication
  | 'signedOut'
  | 'authFailed'
  | 'tokenRejected'
  | 'signInFailed'
  | 'localOnlyUser'
  | 'forbidden'
  | 'adminRequired'
  | 'registrationDeleted'
  // Requests
  | 'commandFailed'
  | 'commandUnknown'
  | 'webhookFailed'
  | 'invalidResponse'
  | 'tooManyEntities'
  | 'frameTooLarge'
  // Actions
  | 'serverMissing'
  | 'entityMissing'
  | 'entityUnavailable'
  | 'noAction'
  | 'callUnconfirmed'
  | 'commandExpired'
  | 'confirmationExpired'
  | 'codeRequired'
  | 'phoneLocked'
  // The device
  | 'storageWriteFailed'
  | 'storageUnreadable'
  | 'storageTooNew'
  | 'cacheWriteFailed'
  | 'cacheCorrupt'
  | 'credentialsUnreadable'
  | 'unexpected';

/** The hub's own account of a refused request. */
export interface HubErrorDetail {
  /** A socket error code such as `not_found`, or an HTTP status. */
  code: string;
  message: string;
}

/** `message` is for developers and never contains a credential. `getErrorMessage` gives the text for users. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly hubError: HubErrorDetail | undefined;

  constructor(code: ErrorCode, message: string, options: { cause?: unknown; hubError?: HubErrorDetail } = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.hubError = options.hubError;
  }
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError('unexpected', String(error), { cause: error });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
