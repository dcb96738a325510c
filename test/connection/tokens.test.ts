import { FAKE_NETWORKS } from '../../dev/fake-platform/core';
import { startFakeHub, startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const TOKEN_LIFETIME_MS = 1_800_000;

async function startSignedIn() {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  const { records } = phone.platform.transport;
  const countRefreshes = () =>
    records.filter(({ payloads }) => payloads[0]?.includes('grant_type=refresh_token')).length;
  return { hub, phone, records, countRefreshes };
}

test('refreshes the access token 60 s before it expires', async () => {
  const { phone, countRefreshes } = await startSignedIn();

  phone.platform.scheduler.advance(TOKEN_LIFETIME_MS - 60_000);

  await waitUntil(() => expect(countRefreshes()).toBe(1));
});

test('refreshes an expired token before using it, so the hub counts no failed login', async () => {
  const { hub, phone } = await startSignedIn();
  phone.closeApp();
  hub.expireAccessTokens();
  phone.platform.scheduler.advance(TOKEN_LIFETIME_MS);

  phone.startProcess({ isForeground: true });

  await phone.waitUntilLive();
  expect(hub.failedLoginCount).toBe(0);
});

test('concurrent requests share one refresh', async () => {
  const { phone, countRefreshes } = await startSignedIn();
  await phone.runtime.credentials.update(phone.serverId, ({ tokens }) => ({ tokens: { ...tokens, tokenExpiry: 0 } }));

  await Promise.all(Array.from({ length: 5 }, () => phone.connection.sendRest({ path: '/api/' })));

  expect(countRefreshes()).toBe(1);
});

test('recovers with one refresh when the hub rejects a token that looked valid', async () => {
  const { hub, phone, countRefreshes } = await startSignedIn();
  hub.expireAccessTokens();

  phone.connection.reconnect();

  await phone.waitUntilLive();
  expect(countRefreshes()).toBe(1);
});

describe('after the refresh token is revoked', () => {
  async function startRevoked() {
    const context = await startSignedIn();
    context.hub.revokeTokens();
    await context.phone.waitForStatus({ state: 'authFailed' });
    return context;
  }

  test('the cached states stay', async () => {
    const { phone } = await startRevoked();

    expect(phone.connection.entities.get('lock.front_door').state).toBe('locked');
  });

  test('nothing is retried, also after a network change and a restart', async () => {
    const { phone, records } = await startRevoked();
    records.length = 0;

    phone.platform.scheduler.advance(600_000);
    phone.platform.network.set(FAKE_NETWORKS.unnamedWifi);
    phone.closeApp();
    phone.startProcess({ isForeground: true });

    await phone.waitForStatus({ state: 'authFailed' });
    expect(records).toEqual([]);
  });

  test('the webhook is not used', async () => {
    const { phone } = await startRevoked();

    await expect(phone.connection.webhook.send({ type: 'get_config' })).rejects.toMatchObject({ code: 'authFailed' });
  });
});

describe('a local-only user who connects from outside', () => {
  async function startRefused() {
    const context = await startSignedIn();
    context.hub.faults.isLocalOnlyUserRefused = true;
    context.phone.connection.reconnect();
    await context.phone.waitForStatus({ state: 'offline', cause: 'localOnlyUser' });
    return context;
  }

  test('causes no further failed login', async () => {
    const { hub, phone } = await startRefused();
    const failedLoginCount = hub.failedLoginCount;

    phone.platform.scheduler.advance(60_000);

    await phone.waitForStatus({ state: 'offline', retryAtMs: expect.any(Number) });
    expect(hub.failedLoginCount).toBe(failedLoginCount);
  });

  test('keeps the tokens, and connects after a network change', async () => {
    const { hub, phone } = await startRefused();
    hub.faults.isLocalOnlyUserRefused = false;

    phone.platform.network.set(FAKE_NETWORKS.unnamedWifi);

    await waitUntil(() => expect(phone.connection.status.get().state).toBe('local'));
  });
});

test('an IP ban is explained and does not end the session', async () => {
  const { hub, phone } = await startSignedIn();
  hub.faults.isIpBanned = true;

  phone.connection.reconnect();

  await phone.waitForStatus({ state: 'offline', cause: 'forbidden' });
  expect(phone.runtime.serverRecords.getById(phone.serverId).authState).toBe('signedIn');
});
