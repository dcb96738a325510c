export { SensorsScreen as default } from '../features/sensors/sensors-screen';
