export { SurfacesScreen as default } from '../features/surfaces/surfaces-screen';
