export { EditWidgetScreen as default } from '../../features/widgets/widget-form-screens';
