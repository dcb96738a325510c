export { BindingForm, type SubmitAction } from './binding-form';
export { BindingRow, describeBinding, useDeleteBinding } from './binding-row';
export { validateLabel } from './form-values';
