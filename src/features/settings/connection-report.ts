import { DateTime } from 'luxon';
import type { Core } from '../../runtime/core';

const REDACTED = '[redacted]';
/** A shorter value, such as the header value `1`, would match ordinary text. */
const MIN_SECRET_LENGTH = 4;

async function listSecrets({ credentials, log }: Core, serverId: string): Promise<string[]> {
  try {
    const { tokens, webhook, headers } = await credentials.get(serverId);
    const tokenValues = tokens ? [tokens.accessToken, tokens.refreshToken] : [];
    return [...tokenValues, webhook.webhookId, webhook.secret, ...Object.values(headers)];
  } catch (error) {
    log.addError('Reading the credentials to redact', error);
    return [];
  }
}

/** The host of an external or cloud URL leads to the user's home from anywhere. */
function listRemoteHosts({ serverRecords }: Core): string[] {
  const urls = serverRecords.get().flatMap(({ externalUrl, cloudUrl }) => [externalUrl, cloudUrl]);
  return urls.flatMap((url) => (url ? [new URL(url).hostname] : []));
}

export function describeEnvironment({ platform, connections }: Core): string[] {
  const { appVersion, osVersion, manufacturer, model } = platform.device.info;
  return [
    `Home Companion ${appVersion}`,
    `Android ${osVersion}, ${manufacturer} ${model}`,
    `Network: ${platform.network.get().type}`,
    ...connections.all.get().map(({ access, status }, index) => {
      const { hubVersion, userIsAdmin } = access.getServer();
      return `Hub ${index + 1}: Home Assistant ${hubVersion}, ${userIsAdmin ? 'admin' : 'member'}, ${status.get().state}`;
    }),
  ];
}

/** The log already hides what looks like a credential. This also removes the saved values themselves. */
export async function createConnectionReport(core: Core): Promise<string> {
  const secrets = await Promise.all(core.serverRecords.get().map(({ id }) => listSecrets(core, id)));
  const hiddenValues = [...secrets.flat(), ...listRemoteHosts(core)]
    .filter((value) => value.length >= MIN_SECRET_LENGTH)
    .sort((first, second) => second.length - first.length);
  const lines = core.log.entries.get().map(({ timeMs, message }) => {
    const redactedMessage = hiddenValues.reduce((text, value) => text.replaceAll(value, REDACTED), message);
    return `${DateTime.fromMillis(timeMs, { zone: 'utc' }).toISO()} ${redactedMessage}`;
  });
  return [...describeEnvironment(core), '', ...lines, ''].join('\n');
}
