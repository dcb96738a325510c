export { ImportScreen as default } from '../../features/dashboards/editor/import-screen';
