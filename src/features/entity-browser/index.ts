export { EntityBrowser } from './entity-browser';
export { EntityRow } from './entity-row';
export { createMatcher, normalizeText } from './search-index';
export { useEntityPicker } from './use-entity-picker';
