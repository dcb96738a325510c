export { LocationSection } from './location-section';
