export { type BindingItem, getIconCodePoint, mayRequireConfirmation, presentBinding } from './binding-item';
export { BindingTracker, PUBLISH_INTERVAL_MS } from './binding-tracker';
export { READ_BACK_DELAY_MS, STALE_AFTER_MS } from './bound-entities';
export { type BindingDraft, getNextPosition, reorderBindings } from './binding-records';
