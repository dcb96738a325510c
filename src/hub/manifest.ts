import { AppError } from '../common/app-error';
import { isObject, parseJson } from '../common/parse';
import { createStatusError, type HubAddress, type HubPlatform, sendHttpRequest } from './http';

/** Resolves when a Home Assistant answers at `address`. It needs no token and never counts as a failed login. */
export async function probeManifest(platform: HubPlatform, address: HubAddress, signal?: AbortSignal): Promise<void> {
  const response = await sendHttpRequest(platform, address, { path: '/manifest.json', signal });
  if (response.status === 401 || response.status === 403) {
    throw new AppError('forbidden', `GET /manifest.json returned status ${response.status}.`);
  }
  if (response.status >= 500) throw createStatusError('GET /manifest.json', response);
  const manifest = parseJson(response.text);
  if (!isObject(manifest) || manifest.name !== 'Home Assistant') {
    throw new AppError('notHomeAssistant', `${address.url} does not serve the Home Assistant manifest.`);
  }
}
