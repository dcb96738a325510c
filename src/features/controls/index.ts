export { ConfirmationForm } from './confirmation-form';
export { ConnectionBanner } from './connection-banner';
export { HubImage } from './hub-image';
export { openSignIn } from './open-sign-in';
export { ServerScope } from './server-scope';
export { createThrottle, type Throttle } from './throttle';
export { useHubQuery } from './use-hub-query';
export { type RunAction, useRunAction } from './use-run-action';
