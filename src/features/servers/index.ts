export { RegistrationBanner } from './registration-banner';
export { STATUS_LABELS } from './status-label';
