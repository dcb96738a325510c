export type AssistPlatform = object;
