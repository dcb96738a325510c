export type WidgetPlatform = object;
