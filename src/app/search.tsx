export { SearchScreen as default } from '../features/dashboards/search-screen';
