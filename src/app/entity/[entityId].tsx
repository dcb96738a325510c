export { EntityScreen as default } from '../../features/entity-detail/entity-screen';
