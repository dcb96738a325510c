import { FAKE_USERS, FakeHub, type FakeHubOptions } from '../../../dev/fake-hub';
import { addCleanup } from '../../support/cleanup';
import { HubClient } from '../../support/hub-client';
import { requestTokens, type HubTokens } from '../../support/hub-login';

/** For tests of what only the fake hub has. `client` and `tokens` are the admin's. */
export async function startFakeSession(
  options?: FakeHubOptions,
): Promise<{ hub: FakeHub; client: HubClient; tokens: HubTokens }> {
  const hub = await FakeHub.start(options);
  addCleanup(() => hub.stop());
  const client = new HubClient(hub.url, FAKE_USERS.admin);
  addCleanup(() => client.close());
  return { hub, client, tokens: await requestTokens(hub.url, FAKE_USERS.admin) };
}
