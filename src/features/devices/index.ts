export { useOpenHubPage } from './use-open-hub-page';
