export { ConfirmationRequest } from './confirmation-request';
