import { CompanionWatch } from '../../../modules/companion-watch';
import type { WatchPlatform } from '../../platform/watch';
import { subscribeToCommands } from '../core/native-bridge';

export function createAndroidWatchPlatform(): WatchPlatform {
  return {
    isIncluded: CompanionWatch !== null,
    sendMessage: (json) => CompanionWatch?.sendMessage(json),
    subscribeToMessages: (listener) => subscribeToCommands('watch', listener),
    readNodes: async () => (await CompanionWatch?.readNodes()) ?? null,
  };
}
