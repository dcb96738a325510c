import { act, screen, userEvent } from '@testing-library/react-native';
import { enableAlerts, findInTray } from '../../../test/support/alerts';
import { fillField, pressButton } from '../../../test/support/onboarding';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

async function openScreen(path: string, isTv = false) {
  const phone = await startPhone(await startFakeHub(), 'admin', { deviceInfo: { isTv } });
  await renderApp(phone, path);
  return phone;
}

/** Starts a locked app whose user cancels the first prompt. */
async function openLockedApp(getPath: (serverId: string) => string) {
  const phone = await startPhone(await startFakeHub());
  await phone.runtime.settings.appLock.setEnabled(true);
  phone.closeApp();
  phone.platform.settings.authenticationResult.set('cancelled');
  phone.startProcess({ isForeground: true });
  await renderApp(phone, getPath(phone.serverId));
  await screen.findByText('Home Companion is locked');
  return phone;
}

test('choosing a theme saves it', async () => {
  const { runtime } = await openScreen('/settings');

  await userEvent.press(await screen.findByRole('radio', { name: 'High contrast' }));

  await screen.findByRole('radio', { name: 'High contrast', checked: true });
  expect(runtime.preferences.get().theme).toBe('highContrast');
});

test('Keep screen on reaches the device', async () => {
  const { platform } = await openScreen('/settings');

  await userEvent.press(await screen.findByRole('switch', { name: /^Keep screen on/ }));

  await waitUntil(() => expect(platform.settings.isScreenKeptOn.get()).toBe(true));
});

test('a TV has no widgets, tags, sensors or app lock', async () => {
  await openScreen('/settings', true);

  await screen.findByText('This device');

  expect(screen.queryAllByText(/^(Widgets & tiles|NFC tags|Sensors & location|App lock)$/)).toEqual([]);
});

describe('app lock', () => {
  test('a locked start renders no screen and hides the Recents preview', async () => {
    const { platform } = await openLockedApp(() => '/settings');

    expect(screen.queryByText('Your home', { includeHiddenElements: true })).toBeNull();
    expect(platform.settings.isRecentsPreviewHidden).toBe(true);
  });

  test('unlocking opens the screen that the link asked for', async () => {
    const { platform } = await openLockedApp(() => '/privacy');
    platform.settings.authenticationResult.set('success');

    await pressButton('Unlock');

    expect(await screen.findByText('The app collects nothing')).toBeOnTheScreen();
  });

  test('leaving hides a form from TalkBack, and keeps its input for the return', async () => {
    const { platform } = await openLockedApp((serverId) => `/servers/${serverId}`);
    platform.settings.authenticationResult.set('success');
    await pressButton('Unlock');
    await fillField('Server name', 'Cottage');

    platform.isForeground.set(false);
    await screen.findByText('Home Companion is locked');
    expect(screen.queryByLabelText('Server name')).toBeNull();
    platform.isForeground.set(true);

    expect(await screen.findByLabelText('Server name')).toHaveDisplayValue('Cottage');
  });

  test('a sheet that opens while the app is locked appears only after unlocking', async () => {
    const hub = await startFakeHub();
    const phone = await startPhone(hub);
    const { platform, runtime } = phone;
    await enableAlerts(phone);
    await runtime.settings.appLock.setEnabled(true);
    await renderApp(phone, '/inbox');
    const actions = [{ action: 'UNLOCK', title: 'Open the door', authenticationRequired: true }];
    await hub.sendNotification({ message: 'Door', data: { actions } });
    const trayEntry = await findInTray(phone, 'Door');
    platform.settings.authenticationResult.set('cancelled');
    platform.isForeground.set(false);
    await screen.findByText('Home Companion is locked');

    await act(() => platform.notifications.tray.pressAction(trayEntry, 'Open the door'));

    expect(screen.queryByText('Open the door?', { includeHiddenElements: true })).toBeNull();
    platform.settings.authenticationResult.set('success');
    await pressButton('Unlock');
    expect(await screen.findByText('Open the door?')).toBeOnTheScreen();
  });

  test('a sheet that is open when the app locks keeps its input', async () => {
    const { platform } = await openLockedApp((serverId) => `/servers/${serverId}`);
    platform.settings.authenticationResult.set('success');
    await pressButton('Unlock');
    await pressButton(/^Add a header/);
    await fillField('Header name', 'X-Token');

    platform.isForeground.set(false);
    await screen.findByText('Home Companion is locked');
    platform.isForeground.set(true);

    expect(await screen.findByLabelText('Header name')).toHaveDisplayValue('X-Token');
  });
});

test('a saved backup restores a deleted favourite', async () => {
  const { platform, runtime, serverId } = await openScreen('/backup');
  runtime.favourites.add(serverId, 'light.living_room_floor_lamp');
  await pressButton(/^Save a backup/);
  await screen.findByText('Backup saved');
  runtime.bindings.removeByServer(serverId);
  platform.settings.pickedText.set(platform.settings.exportedFiles.get()[0]?.text ?? null);

  await pressButton(/^Import a backup/);
  await pressButton('Import');

  await screen.findByText('Backup imported');
  expect(runtime.bindings.get()).toMatchObject([{ entityId: 'light.living_room_floor_lamp' }]);
});

test('a bad file gets a message that names the cause', async () => {
  const { platform } = await openScreen('/backup');
  platform.settings.pickedText.set('');

  await pressButton(/^Import a backup/);

  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});

test('the connection log is shared as a file', async () => {
  const { platform } = await openScreen('/connection-log');

  await pressButton('Share file');

  await waitUntil(() =>
    expect(platform.settings.exportedFiles.get()[0]?.text).toContain('Connected to the local endpoint'),
  );
});
