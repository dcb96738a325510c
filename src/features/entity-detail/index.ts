export { EntityDetail } from './entity-detail';
