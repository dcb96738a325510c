import { CompanionCar } from '../../../modules/companion-car';
import type { CarPlatform } from '../../platform/car';
import { subscribeToCommands } from '../core/native-bridge';

export function createAndroidCarPlatform(): CarPlatform {
  return {
    isIncluded: CompanionCar !== null,
    sendMessage: (json) => CompanionCar?.sendMessage(json),
    subscribeToMessages: (listener) => subscribeToCommands('car', listener),
    readIsConnected: async () => (await CompanionCar?.readIsConnected()) ?? false,
  };
}
