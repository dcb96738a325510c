export { ConfirmationScreen as default } from '../../features/links/confirmation-screens';
