export { RegistrationBanner } from './registration-banner';
export { ServerChips } from './server-chips';
export { STATUS_LABELS } from './status-label';
