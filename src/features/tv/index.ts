export { AlertDialog } from './alert-dialog';
export { OverscanProvider } from './overscan-provider';
