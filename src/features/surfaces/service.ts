export { type SensorMessage, SurfaceHost } from './surface-host';
