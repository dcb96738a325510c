export type CarPlatform = object;
