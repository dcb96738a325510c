export { EditorScreen as default } from '../../features/dashboards/editor/editor-screen';
