import { screen } from '@testing-library/react-native';
import { FAKE_NETWORKS } from '../../dev/fake-platform/core';
import { parseRegistrationConfig } from '../../src/hub/registration-config';
import { scrollToCard, tapCard } from '../support/dashboard';
import { advertiseHub, fillField, finishRegistration, pressButton, submitLogin } from '../support/onboarding';
import { renderApp } from '../support/render-app';
import { startTestHub, type TestHub } from '../support/test-hub';
import { startPhone, TestPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const EXTERNAL_URL = 'https://home.example.com';

/** Selects a dashboard with one card, for the light, since each hub's generated dashboard differs. */
function showLightCard({ runtime, serverId }: TestPhone, hub: TestHub): void {
  const cards = [{ entityId: hub.entityIds.light, kind: 'toggle' as const }];
  runtime.dashboards.create(serverId, 'Lights', [{ title: '', cards }]);
  runtime.preferences.update({ selectedDashboardId: runtime.dashboards.observeList(serverId).get()[0]?.id });
}

async function getLightName(hub: TestHub): Promise<string> {
  return String((await hub.getState(hub.entityIds.light)).attributes.friendly_name);
}

async function listPhoneNames(hub: TestHub): Promise<string[]> {
  const devices = await hub.sendCommand<{ name: string; identifiers: string[][] }[]>({
    type: 'config/device_registry/list',
  });
  return devices.filter(({ identifiers }) => identifiers[0]?.[0] === 'mobile_app').map(({ name }) => name);
}

/** The real hub also lists the device tracker that every registration has, under the `deviceId`. */
async function listSensorIds({ connection }: TestPhone): Promise<string[]> {
  const { sensorIds } = parseRegistrationConfig(await connection.webhook.send({ type: 'get_config' }));
  return sensorIds.filter((sensorId) => sensorId !== connection.access.getServer().deviceId);
}

async function getRefreshToken(phone: TestPhone): Promise<string> {
  return (await phone.runtime.credentials.get(phone.serverId)).tokens?.refreshToken ?? '';
}

/** Starts the app after the hub revoked its token. */
async function openWithRevokedToken(hub: TestHub, phone: TestPhone): Promise<void> {
  const refreshToken = await getRefreshToken(phone);
  phone.closeApp();
  await hub.revokeToken(refreshToken);
  phone.startProcess({ isForeground: true });
  await renderApp(phone);
}

describe.each(['admin', 'member'] as const)('as %s', (role) => {
  test('Acceptance 1: a discovered hub is added with everything off, and shows live entities', async () => {
    const hub = await startTestHub();
    const phone = new TestPhone();
    advertiseHub(phone, hub.url);
    await renderApp(phone);

    await pressButton('Add server');
    await pressButton(/^Test hub/);
    await submitLogin(hub.credentials[role]);
    await finishRegistration();

    await screen.findByRole('button', { name: 'Local' });
    expect((await screen.findAllByRole('button', { name: /, (On|Off)\b/ })).length).toBeGreaterThan(0);
    showLightCard(phone, hub);
    await hub.callService('light', 'turn_on', { entity_id: hub.entityIds.light });
    await screen.findByRole('button', { name: new RegExp(`^${await getLightName(hub)}, On`) });
    expect(await listPhoneNames(hub)).toEqual(['Pixel 9']);
    expect(await listSensorIds(phone)).toEqual([]);
    expect(phone.platform.permissions.promptedNames).toEqual(['localNetwork']);
    expect(await hub.getFailedLoginCount()).toBe(0);
  });

  test('Acceptance 5: a revoked token shows the sign-in prompt over disabled cached cards', async () => {
    const hub = await startTestHub();
    const phone = await startPhone(hub, role);
    showLightCard(phone, hub);

    await openWithRevokedToken(hub, phone);

    await screen.findByText('Your session has ended');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `${await getLightName(hub)}, Off` })).toBeDisabled();
    expect(await hub.getFailedLoginCount()).toBeLessThanOrEqual(2);
  });

  test('signing in after a revoked token keeps the registration', async () => {
    const hub = await startTestHub();
    const phone = await startPhone(hub, role);
    const { registrationId } = phone.connection.access.getServer();
    await openWithRevokedToken(hub, phone);

    await pressButton('Sign in');
    await submitLogin(hub.credentials[role]);

    await screen.findByRole('button', { name: 'Local' });
    expect(phone.connection.access.getServer().registrationId).toBe(registrationId);
  });

  test('Acceptance 12: deleting the only server leaves an empty list and no data', async () => {
    const hub = await startTestHub();
    const phone = await startPhone(hub, role);
    const { serverId } = phone;
    const refreshToken = await getRefreshToken(phone);
    showLightCard(phone, hub);
    phone.runtime.favourites.add(serverId, hub.entityIds.light);
    phone.connection.entities.saveNow();
    await renderApp(phone, '/settings');

    await pressButton(/Addresses and account$/);
    await pressButton('Delete server');
    await pressButton('Delete');

    await screen.findByText('No hub connected');
    expect(screen.queryAllByText(/An administrator can delete it/)).toHaveLength(role === 'admin' ? 0 : 1);
    phone.closeApp();
    const { store, transport } = phone.platform;
    expect([...store.keys()].filter((key) => `${key}${store.get(key)}`.includes(serverId))).toEqual([]);
    expect([...store.keys()].filter((key) => /^(cache|secure):/.test(key))).toEqual([]);
    expect(transport.records.findLast(({ url }) => url.endsWith('/auth/revoke'))?.payloads).toEqual([
      `token=${refreshToken}`,
    ]);
    expect(await listPhoneNames(hub)).toEqual(role === 'admin' ? [] : ['Pixel 9']);
    expect(await hub.getFailedLoginCount()).toBe(0);
  });

  test('a registration that is deleted on the hub is explained and can be renewed', async () => {
    const hub = await startTestHub();
    const phone = await startPhone(hub, role);
    await renderApp(phone);
    const devices = await hub.sendCommand<{ id: string; config_entry_id: string }[]>({
      type: 'config/device_registry/list',
    });
    const device = devices.find(({ id }) => id === phone.connection.access.getServer().hassDeviceId);

    await hub.sendRequest('DELETE', `/api/config/config_entries/entry/${device?.config_entry_id}`);
    await pressButton('Register again');

    await waitUntil(async () => expect(await listPhoneNames(hub)).toEqual(['Pixel 9']));
    await waitUntil(() => expect(screen.queryByText('This device was removed from your hub')).toBeNull());
    await screen.findByRole('button', { name: 'Local' });
    expect(await hub.getFailedLoginCount()).toBe(0);
  });
});

test('Acceptance 4: on mobile data the banner reads Remote and controls keep working', async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  phone.platform.transport.routes.set(EXTERNAL_URL, { origin: hub.url });
  showLightCard(phone, hub);
  await renderApp(phone);
  await pressButton('Local');
  await fillField('External URL', 'home.example.com');
  await pressButton('Save');
  await screen.findByText('Saved');
  await pressButton('Back');

  phone.platform.transport.routes.set(hub.url, 'dropped');
  phone.platform.network.set(FAKE_NETWORKS.mobileData);

  await screen.findByRole('button', { name: 'Remote' });
  await tapCard(await scrollToCard(`${await getLightName(hub)}, Off`));
  await waitUntil(async () => expect((await hub.getState(hub.entityIds.light)).state).toBe('on'));
  expect(await hub.getFailedLoginCount()).toBe(0);
});

test("a member's deletion marks the phone's sensors unavailable", async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub, 'member');
  for (const type of ['sensor', 'binary_sensor']) {
    const data = { type, unique_id: `test_${type}`, name: 'Test', state: 1 };
    await phone.connection.webhook.send({ type: 'register_sensor', data });
  }

  await phone.runtime.servers.deleteServer(phone.serverId);

  expect((await hub.getState('sensor.pixel_9_test')).state).toBe('unavailable');
  expect((await hub.getState('binary_sensor.pixel_9_test')).state).toBe('unavailable');
});

test('another user who signs in replaces the registration', async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub, 'admin');
  await phone.runtime.servers.signOut(phone.serverId);
  await renderApp(phone);

  await pressButton('Sign in');
  await submitLogin(hub.credentials.member);

  await screen.findByRole('button', { name: 'Local' });
  expect(phone.connection.access.getServer().userIsAdmin).toBe(false);
  expect(await listPhoneNames(hub)).toEqual(['Pixel 9']);
  expect(await hub.getFailedLoginCount()).toBe(0);
});
