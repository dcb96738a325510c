import { type ErrorCode, toAppError } from './app-error';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  offline: 'Your hub is offline.',
  noNetwork: 'This device has no network connection.',
  noEndpoint: 'This hub has no address for use away from home. Add an external URL in its settings.',
  unreachable: "Couldn't reach your hub.",
  timeout: "Your hub didn't answer in time.",
  cancelled: 'The request was interrupted.',
  localNetworkDenied: 'Allow access to the local network so that the app can reach your hub.',
  notHomeAssistant: "Something answered at this address, but it isn't Home Assistant.",
  redirected: 'This address redirects elsewhere. Use the final address, or add the headers that your proxy needs.',
  onboardingRequired: "This hub isn't set up yet. Finish its setup in a browser first.",
  hubTooOld: 'This app needs Home Assistant 2025.1 or newer. Update your hub and try again.',
  identityUnverified: "The hub at this address doesn't recognise this app, so nothing was sent to it.",
  signedOut: 'You are signed out of this hub.',
  authFailed: 'Your hub ended this session. Sign in again.',
  tokenRejected: "Your hub didn't accept this sign-in from here.",
  signInFailed: "Signing in didn't complete. Try again.",
  localOnlyUser: 'Your user may only sign in from the home network. An administrator can change that on the hub.',
  forbidden: 'Access was refused. The hub may have banned this address, or a proxy is blocking it.',
  adminRequired: 'Only an administrator of your hub can do this.',
  registrationDeleted: 'This app was removed from your hub. Register it again in the server settings.',
  commandFailed: 'Your hub refused the request.',
  commandUnknown: 'This needs a newer hub, or an integration that your hub has not loaded.',
  webhookFailed: "Your hub couldn't carry out the request.",
  invalidResponse: "Your hub sent an answer that the app can't read.",
  tooManyEntities: 'This hub has more than 50,000 entities, which is more than the app can show.',
  frameTooLarge: 'Your hub sent more than 64 MB at once, which is more than the app can read.',
  serverMissing: 'The hub that this belongs to was removed from the app.',
  entityMissing: 'This device no longer exists on your hub.',
  entityUnavailable: 'This device is unavailable.',
  noAction: 'Open this device in the app to control it.',
  callUnconfirmed: "Couldn't reach device",
  commandExpired: 'That took too long, so nothing was sent. Try again.',
  confirmationExpired: 'The confirmation timed out, so nothing was sent. Try again.',
  codeRequired: 'This needs a code. Use the app on your phone.',
  phoneLocked: 'Unlock your phone first.',
  storageWriteFailed: "Couldn't save the change. Free some storage and try again.",
  storageUnreadable:
    "Some of your saved data can't be read, so changes can't be saved. Restart this device. If that doesn't help, export a backup and clear this app's storage.",
  storageTooNew: 'Your data was saved by a newer version of this app. Update the app to make changes.',
  cacheWriteFailed: "Couldn't save the latest states for offline use. Free some storage.",
  cacheCorrupt: 'The offline copy of your home was damaged and will be loaded again. Your settings are intact.',
  credentialsUnreadable: "Couldn't read the saved sign-in from secure storage.",
  unexpected: 'Something went wrong. Try again.',
};

export function getCodeMessage(code: ErrorCode): string {
  return ERROR_MESSAGES[code];
}

/** The text that users see for any thrown value. A refusal includes the hub's reason. */
export function getErrorMessage(error: unknown): string {
  const { code, hubError } = toAppError(error);
  if (code === 'commandFailed' && hubError?.message) return `Your hub refused: ${hubError.message}`;
  return ERROR_MESSAGES[code];
}
