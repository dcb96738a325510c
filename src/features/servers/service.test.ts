import type { FakeHub } from '../../../dev/fake-hub';
import { enableAlerts, findInTray, getTrayMessages } from '../../../test/support/alerts';
import { putBinding } from '../../../test/support/binding-fixtures';
import { signInAs } from '../../../test/support/sign-in';
import { startFakeHub, startPhone, TestPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

const ADMIN = { username: 'admin', password: 'admin' };
const MEMBER = { username: 'member', password: 'member' };
const LAMP_ID = 'light.living_room_floor_lamp';
const CLOUD_URL = 'https://relay.example.com';

async function startConnectedPhone(role: 'admin' | 'member' = 'admin') {
  const hub = await startFakeHub();
  const phone = await startPhone(hub, role);
  return { hub, phone, serverId: phone.serverId, server: phone.connection.access.getServer() };
}

function countRefreshTokens(hub: FakeHub): number {
  return hub.core.auth.getRefreshTokens().length;
}

describe('signing out', () => {
  test('revokes and forgets the token without a failed login', async () => {
    const { hub, phone, serverId } = await startConnectedPhone();

    const result = await phone.runtime.servers.signOut(serverId);

    expect(result).toEqual({ isTokenRevoked: true });
    expect(countRefreshTokens(hub)).toBe(0);
    expect((await phone.runtime.credentials.get(serverId)).tokens).toBeNull();
    expect(hub.failedLoginCount).toBe(0);
  });

  test('works without the hub, and reports that the token is still valid', async () => {
    const { hub, phone, serverId } = await startConnectedPhone();
    await hub.stop();

    expect(await phone.runtime.servers.signOut(serverId)).toEqual({ isTokenRevoked: false });
    expect(phone.connection.status.get()).toEqual({ state: 'signedOut' });
  });
});

describe('signing in again', () => {
  test('as the same user keeps the registration and the records', async () => {
    const { phone, serverId, server } = await startConnectedPhone();
    phone.runtime.favourites.add(serverId, LAMP_ID);
    await phone.runtime.servers.signOut(serverId);

    await signInAs(phone, ADMIN);

    await phone.waitForStatus({ state: 'local' });
    expect(phone.connection.access.getServer().registrationId).toBe(server.registrationId);
    expect(phone.runtime.bindings.get()).toMatchObject([{ entityId: LAMP_ID }]);
  });

  test('as another user clears the cache and replaces the registration', async () => {
    const { hub, phone, serverId, server } = await startConnectedPhone();
    await phone.runtime.servers.signOut(serverId);

    await signInAs(phone, MEMBER);

    expect(phone.connection.entities.get(LAMP_ID)).toBeUndefined();
    expect(phone.connection.access.getServer().registrationId).not.toBe(server.registrationId);
    expect(hub.registrations.map(({ user }) => user.isAdmin)).toEqual([false]);
  });

  test('at a host that fails the identity challenge registers anew and sends it no saved token', async () => {
    const { hub, phone, serverId } = await startConnectedPhone();
    const { tokens } = await phone.runtime.credentials.get(serverId);
    const otherHub = await startFakeHub();
    phone.closeApp();
    phone.platform.transport.routes.set(hub.url, { origin: otherHub.url });
    phone.platform.transport.records.length = 0;
    phone.startProcess({ isForeground: true });

    await signInAs(phone, ADMIN);

    await phone.waitForStatus({ state: 'local' });
    expect(otherHub.registrations).toHaveLength(1);
    expect(JSON.stringify(phone.platform.transport.records)).not.toContain(tokens?.refreshToken);
    expect(JSON.stringify(phone.platform.transport.records)).not.toContain(tokens?.accessToken);
  });

  test('works after the secure storage lost the credentials', async () => {
    const { phone, serverId } = await startConnectedPhone();
    phone.closeApp();
    await phone.platform.secureStorage.deleteItem(`server.${serverId}`);
    phone.startProcess({ isForeground: true });

    await signInAs(phone, ADMIN);

    await waitUntil(() => expect(phone.connection.status.get().state).toBe('local'));
  });
});

describe('deleting', () => {
  test('as an admin removes the registration and the token from the hub', async () => {
    const { hub, phone, serverId } = await startConnectedPhone();

    const result = await phone.runtime.servers.deleteServer(serverId);

    expect(result).toEqual({ isRegistrationDeleted: true, isTokenRevoked: true });
    expect([hub.registrations.length, countRefreshTokens(hub)]).toEqual([0, 0]);
  });

  test('as a member marks the sensors unavailable and stops push', async () => {
    const { hub, phone, serverId } = await startConnectedPhone('member');
    const sensor = { type: 'sensor', unique_id: 'test_level', name: 'Test level', state: 50 };
    await phone.connection.webhook.send({ type: 'register_sensor', data: sensor });

    const result = await phone.runtime.servers.deleteServer(serverId);

    expect(result).toEqual({ isRegistrationDeleted: false, isTokenRevoked: true });
    expect(hub.getState('sensor.pixel_9_test_level')?.state).toBe('unavailable');
    expect(hub.registrations[0]?.info.app_data).toEqual({});
  });

  test('without the hub removes everything from the phone, and reports what is left', async () => {
    const { hub, phone, serverId } = await startConnectedPhone();
    phone.connection.entities.saveNow();
    await hub.stop();

    const result = await phone.runtime.servers.deleteServer(serverId);

    expect(result).toEqual({ isRegistrationDeleted: false, isTokenRevoked: false });
    expect([...phone.platform.store.keys()].filter((key) => key.includes(serverId))).toEqual([]);
  });

  test("keeps another server's tray entries, geofences and widgets", async () => {
    const phone = new TestPhone();
    const { location, widgets } = phone.platform;
    const addServerWithFeatures = async (name: string): Promise<string> => {
      const hub = await startFakeHub();
      const serverId = await phone.addServer(hub);
      await phone.runtime.location.setMode(serverId, 'zonesOnly');
      putBinding(phone.runtime, 'actionWidget', LAMP_ID, { label: name });
      await enableAlerts(phone);
      await hub.sendNotification({ message: name });
      await findInTray(phone, name);
      return serverId;
    };
    const keptId = await addServerWithFeatures('Home');
    const deletedId = await addServerWithFeatures('Cabin');
    await waitUntil(() => expect(location.geofences).toHaveLength(4));

    await phone.runtime.servers.deleteServer(deletedId);

    await waitUntil(() => {
      expect(getTrayMessages(phone)).toEqual(['Home']);
      expect(location.geofences.map(({ id }) => id)).toEqual([`${keptId}/zone.home`, `${keptId}/zone.work`]);
      expect(widgets.snapshot.get()?.actionWidgets).toMatchObject([{ label: 'Home' }]);
    });
  });

  test("keeps another server's records", async () => {
    const { phone, serverId } = await startConnectedPhone();
    const otherId = await phone.addServer(await startFakeHub());
    for (const id of [serverId, otherId]) phone.runtime.favourites.add(id, LAMP_ID);

    await phone.runtime.servers.deleteServer(otherId);

    expect(phone.serverId).toBe(serverId);
    expect(phone.runtime.bindings.get()).toMatchObject([{ serverId }]);
  });
});

describe('the registration', () => {
  test('supplies a new cloud URL when the app is opened', async () => {
    const { hub, phone } = await startConnectedPhone();
    phone.platform.transport.routes.set(CLOUD_URL, { origin: hub.url });
    phone.platform.isForeground.set(false);
    hub.core.cloud.remoteUiUrl = CLOUD_URL;

    phone.platform.isForeground.set(true);

    await waitUntil(() => expect(phone.connection.access.getServer().cloudUrl).toBe(CLOUD_URL));
  });

  test('counts as deleted after a 410 from an https endpoint', async () => {
    const { hub, phone, serverId, server } = await startConnectedPhone();
    phone.platform.transport.routes.set(CLOUD_URL, { origin: hub.url });
    phone.runtime.serverRecords.update(serverId, { externalUrl: CLOUD_URL });
    phone.closeApp();
    hub.faults.deleteRegistrations();
    await hub.restart();

    phone.startProcess({ isForeground: true });

    await waitUntil(() =>
      expect([...phone.runtime.servers.deletedRegistrationIds.get()]).toEqual([server.registrationId]),
    );
  });

  test('does not count as deleted after a 410 from an unverified http host', async () => {
    const { hub, phone } = await startConnectedPhone();
    phone.closeApp();
    hub.faults.deleteRegistrations();
    await hub.restart();

    phone.startProcess({ isForeground: true });

    await phone.waitForStatus({ state: 'offline' });
    expect([...phone.runtime.servers.deletedRegistrationIds.get()]).toEqual([]);
    expect(hub.registrations).toEqual([]);
  });
});

test('a server that cannot be saved leaves no credential behind', async () => {
  const phone = new TestPhone();
  phone.platform.databases.isDiskFull = true;

  await expect(phone.addServer(await startFakeHub())).rejects.toMatchObject({ code: 'storageWriteFailed' });

  expect([...phone.platform.store.keys()].filter((key) => key.startsWith('secure:'))).toEqual([]);
});
