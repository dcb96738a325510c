export { formatSentTime } from './format-sent-time';
export { SensorSection } from './sensor-section';
