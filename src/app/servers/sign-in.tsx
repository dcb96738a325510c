export { SignInScreen as default } from '../../features/servers/sign-in-screen';
