export type NfcPlatform = object;
