import { AppError } from '../common/app-error';
import { isObject, parseJson } from '../common/parse';
import { getSocketUrl } from './handshake';
import { getCustomHeaders, type HubAddress, type HubPlatform, sendHttpRequest } from './http';
import { probeManifest } from './manifest';
import { isVersionAtLeast, MIN_HUB_VERSION } from './version';

/** Reads `ha_version` from the socket's first message, and closes it without authenticating. */
function fetchHubVersion(platform: HubPlatform, address: HubAddress, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const socket = platform.transport.openSocket(getSocketUrl(address), getCustomHeaders(address), {
      onMessage: (text) => {
        socket.close();
        const message = parseJson(text);
        if (isObject(message) && typeof message.ha_version === 'string') resolve(message.ha_version);
        else reject(new AppError('notHomeAssistant', `The first message from ${address.url} has no ha_version.`));
      },
      onClose: () => reject(new AppError('unreachable', `${address.url} serves HTTP but refused the WebSocket.`)),
    });
    signal.addEventListener('abort', () => socket.close());
  });
}

/** Resolves when a supported hub that is ready for a sign-in answers. No request counts as a failed login. */
export async function probeHub(platform: HubPlatform, address: HubAddress, signal: AbortSignal): Promise<void> {
  await probeManifest(platform, address, signal);
  const providers = parseJson((await sendHttpRequest(platform, address, { path: '/auth/providers', signal })).text);
  if (isObject(providers) && providers.code === 'onboarding_required') {
    throw new AppError('onboardingRequired', `${address.url} has not finished onboarding.`);
  }
  const hubVersion = await fetchHubVersion(platform, address, signal);
  if (!isVersionAtLeast(hubVersion, MIN_HUB_VERSION)) {
    throw new AppError('hubTooOld', `ha_version ${hubVersion} is older than ${MIN_HUB_VERSION}.`);
  }
}
