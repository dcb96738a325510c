import type { Core } from '../../runtime/core';

export type AssistService = object;

export const createAssistService: (core: Core) => AssistService = () => ({});
