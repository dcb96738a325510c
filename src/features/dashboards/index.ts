export { EntityCard, type EntityCardProps } from './cards/entity-card';
export { generateSections, type ViewCard, type ViewSection } from './layout/sections';
