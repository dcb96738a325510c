import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

async function openSensors(role: 'admin' | 'member' = 'admin') {
  const hub = await startTestHub();
  const phone = await startPhone(hub, role);
  await renderApp(phone, '/sensors');
  await screen.findByRole('switch', { name: 'Battery level, 82 %' });
  return { hub, phone, permissions: phone.platform.permissions };
}

test.each(['admin', 'member'] as const)('Acceptance 6: sharing the battery level as %s', async (role) => {
  const { hub } = await openSensors(role);

  await userEvent.press(screen.getByRole('switch', { name: /^Battery level/, checked: false }));

  await waitUntil(async () => expect((await hub.getState('sensor.pixel_9_battery_level')).state).toBe('82'));
  expect(await screen.findByRole('switch', { name: 'Battery level, 82 % · sent just now' })).toBeChecked();
});

test('Acceptance 7: denying location returns to Off and shows the settings hint', async () => {
  const { permissions } = await openSensors();
  permissions.deniesPrompts.set(true);

  await userEvent.press(screen.getByRole('radio', { name: 'Background' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  expect(permissions.settingsOpenCount).toBe(1);
});

test('opens with all twelve sensors off and without a permission prompt', async () => {
  const { permissions } = await openSensors();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(12);
  expect(permissions.promptedNames.filter((name) => name !== 'localNetwork')).toEqual([]);
});

test('denying activity access leaves Steps off and shows the settings hint', async () => {
  const { permissions } = await openSensors();
  permissions.deniesPrompts.set(true);

  await userEvent.press(screen.getByRole('switch', { name: /^Steps/ }));

  expect(await screen.findByText(/^To share your steps/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^Steps/ })).not.toBeChecked();
});

test('shows the live value of a sensor that is off', async () => {
  const { phone } = await openSensors();

  phone.platform.sensors.update({ ringerMode: 'vibrate' });

  expect(await screen.findByRole('switch', { name: 'Ringer mode, Vibrate' })).not.toBeChecked();
});
