export { SetupScreen as default } from '../../../features/devices/setup-screen';
