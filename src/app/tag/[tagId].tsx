export { TagLinkScreen as default } from '../../features/nfc/tag-screens';
