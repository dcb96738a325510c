export { ServerListScreen as default } from '../../features/servers/server-list-screen';
