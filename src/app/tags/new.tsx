export { NewTagScreen as default } from '../../features/nfc/tag-screens';
