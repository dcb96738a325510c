export type LocationPlatform = object;
