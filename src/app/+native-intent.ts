export { redirectSystemPath } from '../features/links/service';
