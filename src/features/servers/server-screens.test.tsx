import { screen, userEvent } from '@testing-library/react-native';
import {
  advertiseHub,
  fillField,
  finishRegistration,
  pressButton,
  submitLogin,
} from '../../../test/support/onboarding';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone, TestPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import { SEARCH_DURATION_MS } from './use-discovery';

const ADMIN_LOGIN = { username: 'admin', password: 'admin' };
const EXTERNAL_URL = 'https://home.example.com';

async function connectTo(text: string): Promise<void> {
  await fillField('Hub address', text);
  await pressButton('Connect');
}

async function openRegistration() {
  const hub = await startFakeHub();
  const phone = new TestPhone();
  await renderApp(phone, '/servers/add');
  await connectTo(hub.url);
  await submitLogin(ADMIN_LOGIN);
  await screen.findByLabelText('Device name');
  return { hub, phone };
}

async function openServerSettings() {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  await renderApp(phone, `/servers/${phone.serverId}`);
  await screen.findByLabelText('Server name');
  return { hub, phone };
}

describe('adding a server', () => {
  test('a malformed URL gets its cause beside the field, and no request is sent', async () => {
    const phone = new TestPhone();
    await renderApp(phone, '/servers/add');

    await connectTo('http://192.168..10:8123');

    expect(await screen.findByText('The address has an extra dot.')).toBeOnTheScreen();
    expect(phone.platform.transport.records).toEqual([]);
  });

  test('the sign-in screen shows the URL that answered', async () => {
    const phone = new TestPhone();
    phone.platform.transport.routes.set('http://hub.local:8123', 'refused');
    phone.platform.transport.routes.set('http://hub.local', { origin: (await startFakeHub()).url });
    phone.platform.transport.routes.set('https://hub.local', 'refused');
    await renderApp(phone, '/servers/add');

    await connectTo('Hub.local');

    expect(await screen.findByText('http://hub.local')).toBeOnTheScreen();
  });

  test('a custom header reaches a hub behind an access proxy', async () => {
    const hub = await startFakeHub();
    hub.faults.requiredHeader = { name: 'X-Token', value: 'proxy-secret' };
    const phone = new TestPhone();
    phone.platform.transport.routes.set(EXTERNAL_URL, { origin: hub.url });
    await renderApp(phone, '/servers/add');

    await pressButton(/^Add a header/);
    await fillField('Header name', 'X-Token');
    await fillField('Header value', 'proxy-secret');
    await pressButton('Add');
    await connectTo(`${EXTERNAL_URL}:443`);
    await submitLogin(ADMIN_LOGIN);
    await finishRegistration();

    expect(await screen.findByRole('button', { name: 'Remote' })).toBeOnTheScreen();
  });

  test('a scan without a result says so', async () => {
    const phone = new TestPhone();
    await renderApp(phone, '/servers/add');
    await waitUntil(() => expect(phone.platform.permissions.promptedNames).toEqual(['localNetwork']));

    phone.platform.scheduler.advance(SEARCH_DURATION_MS);

    expect(await screen.findByText('No hub found')).toBeOnTheScreen();
  });

  test('the scan starts once the denied permission is granted in system settings', async () => {
    const phone = new TestPhone();
    advertiseHub(phone, (await startFakeHub()).url);
    phone.platform.permissions.deniesPrompts.set(true);
    await renderApp(phone, '/servers/add');
    await pressButton('Open settings');

    phone.platform.isForeground.set(false);
    phone.platform.permissions.setGranted('localNetwork', true);
    phone.platform.isForeground.set(true);

    expect(await screen.findByText('Test hub')).toBeOnTheScreen();
  });

  test('a saved hub under another URL is not registered twice', async () => {
    const hub = await startFakeHub();
    const phone = await startPhone(hub);
    phone.platform.transport.routes.set(EXTERNAL_URL, { origin: hub.url });
    await renderApp(phone, '/servers/add');

    await connectTo(`${EXTERNAL_URL}:443`);
    await submitLogin(ADMIN_LOGIN);
    await pressButton('Use as external URL');

    await screen.findByRole('tab', { name: 'Home' });
    expect(phone.runtime.serverRecords.get()).toMatchObject([{ internalUrl: hub.url, externalUrl: EXTERNAL_URL }]);
    expect(hub.registrations).toHaveLength(1);
  });

  test('an empty device name is refused', async () => {
    const { hub } = await openRegistration();

    await fillField('Device name', ' ');
    await pressButton('Register');

    await screen.findByText('Enter a name.');
    expect(hub.registrations).toEqual([]);
  });

  test('registering after the access token expired causes no failed login', async () => {
    const { hub, phone } = await openRegistration();
    hub.expireAccessTokens();
    phone.platform.scheduler.advance(31 * 60_000);

    await finishRegistration();

    expect([hub.registrations.length, hub.failedLoginCount]).toEqual([1, 0]);
  });

  test('stopping before the registration revokes the token', async () => {
    const { hub } = await openRegistration();

    await pressButton('Back');
    await pressButton('Stop');

    await waitUntil(() => expect(hub.core.auth.getRefreshTokens()).toEqual([]));
  });
});

describe('server settings', () => {
  test('an http external URL is refused beside its field', async () => {
    const { phone } = await openServerSettings();

    await fillField('External URL', 'http://home.example.com');
    await pressButton('Save');

    await screen.findByText('An address outside your home must start with https://.');
    expect(phone.connection.access.getServer().externalUrl).toBeNull();
  });

  test('the current Wi-Fi is saved as a home network', async () => {
    const { phone } = await openServerSettings();

    await pressButton(/^Use current Wi-Fi/);
    await pressButton('Save');

    await waitUntil(() => expect(phone.connection.access.getServer().homeSsids).toEqual(['Home Wi-Fi']));
  });

  test('without a cloud URL, the cloud relay has a reason and no switch', async () => {
    await openServerSettings();

    expect(screen.getByText(/^Needs remote access/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: /^Cloud relay/ })).toBeNull();
  });

  test('the cloud relay can be switched off', async () => {
    const hub = await startFakeHub();
    hub.core.cloud.remoteUiUrl = 'https://cloud.example.com';
    const phone = await startPhone(hub);
    await renderApp(phone, `/servers/${phone.serverId}`);

    await userEvent.press(await screen.findByRole('switch', { name: /^Cloud relay/, checked: true }));
    await pressButton('Save');

    await waitUntil(() => expect(phone.connection.access.getServer().isCloudEnabled).toBe(false));
  });

  test('a new device name reaches the hub', async () => {
    const { hub } = await openServerSettings();

    await fillField('Device name', ' Hall tablet ');
    await pressButton('Save');

    await waitUntil(() => expect(hub.registrations[0]?.info.device_name).toBe('Hall tablet'));
  });

  test('without the hub, everything but the device name is saved', async () => {
    const { hub, phone } = await openServerSettings();
    await hub.stop();

    await fillField('Server name', 'Cottage');
    await fillField('Device name', 'Hall tablet');
    await pressButton('Save');

    await screen.findByText("The name wasn't changed. Couldn't reach your hub.");
    expect(phone.connection.access.getServer()).toMatchObject({ name: 'Cottage', deviceName: 'Pixel 9' });
    expect(screen.getByLabelText('Device name')).toHaveDisplayValue('Hall tablet');
  });

  test('leaving with unsaved changes asks first', async () => {
    await openServerSettings();

    await fillField('Server name', 'Cottage');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a server with unsaved changes can be deleted', async () => {
    await openServerSettings();
    await fillField('Server name', 'Cottage');

    await pressButton('Delete server');
    await pressButton('Delete');

    expect(await screen.findByText('No hub connected')).toBeOnTheScreen();
  });
});

test('the server list switches the selected server', async () => {
  const phone = await startPhone(await startFakeHub());
  const firstId = phone.serverId;
  await phone.addServer(await startFakeHub());
  await renderApp(phone, '/servers');

  await userEvent.press(await screen.findByRole('radio', { checked: false }));

  await screen.findByRole('tab', { name: 'Home' });
  expect(phone.serverId).toBe(firstId);
});
