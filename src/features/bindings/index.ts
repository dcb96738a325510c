export { BindingForm, type SubmitAction } from './binding-form';
export { BindingRow, describeBinding, useDeleteBinding } from './binding-row';
