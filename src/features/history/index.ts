// Metro's `inlineRequires` loads Skia when the first chart renders, provided that no module uses it at its top level.
export { HistorySection } from './history-section';
export { Sparkline } from './sparkline';
