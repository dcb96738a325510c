export { TagListScreen as default } from '../../features/nfc/tag-list-screen';
