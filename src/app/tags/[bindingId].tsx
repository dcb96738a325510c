export { EditTagScreen as default } from '../../features/nfc/tag-screens';
