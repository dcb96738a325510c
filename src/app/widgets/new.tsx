export { NewWidgetScreen as default } from '../../features/widgets/widget-form-screens';
