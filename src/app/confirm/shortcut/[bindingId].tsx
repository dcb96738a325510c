export { ShortcutScreen as default } from '../../../features/links/confirmation-screens';
