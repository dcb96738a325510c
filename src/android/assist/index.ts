import type { AssistPlatform } from '../../platform/assist';

export function createAndroidAssistPlatform(): AssistPlatform {
  return {};
}
