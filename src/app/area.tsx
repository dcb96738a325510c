export { AreaScreen as default } from '../features/tv/area-screen';
