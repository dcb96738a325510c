export { RegistrationScreen as default } from '../../features/servers/registration-screen';
