import type { Core } from '../../runtime/core';
import { LocationService } from './location-service';

export type { LocationService };
export type { LocationMode } from './location-setting';

export function createLocationService(core: Core): LocationService {
  return new LocationService(core);
}
