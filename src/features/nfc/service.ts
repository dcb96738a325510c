import type { Core } from '../../runtime/core';

export type NfcService = object;

export const createNfcService: (core: Core) => NfcService = () => ({});
