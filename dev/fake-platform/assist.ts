import type { AssistPlatform } from '../../src/platform/assist';
import type { FakeCorePlatform } from './core';

export type FakeAssistPlatform = AssistPlatform;

export const createFakeAssistPlatform: (core: FakeCorePlatform) => FakeAssistPlatform = () => ({});
