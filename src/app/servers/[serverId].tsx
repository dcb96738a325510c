export { ServerSettingsScreen as default } from '../../features/servers/server-settings-screen';
