import { AppError } from '../common/app-error';
import { isObject, parseJson } from '../common/parse';
import { createStatusError, type HttpRequest, type HubAddress, type HubPlatform, sendHttpRequest } from './http';

export type RestRequest = Omit<HttpRequest, 'form' | 'accessToken'>;

/**
 * Sends an authenticated request and returns its JSON. A refusal is `commandFailed`, with the status as
 * `hubError.code` and the hub's message, else the body, as `hubError.message`.
 *
 * The hub counts a 401 as a failed login, also for a missing permission: check `userIsAdmin` first.
 */
export async function sendRestRequest(
  platform: HubPlatform,
  address: HubAddress,
  request: RestRequest & { accessToken: string },
): Promise<unknown> {
  const response = await sendHttpRequest(platform, address, request);
  const { status, text } = response;
  const body = parseJson(text);
  const requestName = `${request.method ?? 'GET'} ${request.path}`;
  if (status < 300) return body;
  if (status === 401) throw new AppError('tokenRejected', `${requestName} returned status 401.`);
  if (status === 403 || status > 500) throw createStatusError(requestName, response);

  const message = isObject(body) && typeof body.message === 'string' ? body.message : text;
  throw new AppError('commandFailed', `${requestName} returned status ${status}.`, {
    hubError: { code: String(status), message },
  });
}
