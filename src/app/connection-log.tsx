export { ConnectionLogScreen as default } from '../features/settings/connection-log-screen';
