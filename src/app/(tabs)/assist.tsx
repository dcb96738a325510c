export { AssistScreen as default } from '../../features/assist/assist-screen';
