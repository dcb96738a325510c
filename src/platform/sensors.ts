export type SensorPlatform = object;
