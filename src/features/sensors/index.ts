export { SensorSection } from './sensor-section';
