import { screen, userEvent } from '@testing-library/react-native';
import { findInTray, getTrayMessages, LEAK_ALERT, sendAlert } from '../support/alerts';
import { renderApp } from '../support/render-app';
import { startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

test.each(['admin', 'member'] as const)(
  'Acceptance 10: as %s, an alert appears in tray and inbox, and its action sends the event',
  async (role) => {
    const hub = await startTestHub();
    const phone = await startPhone(hub, role);
    const events = await hub.recordEvents('mobile_app_notification_action');
    await renderApp(phone, '/inbox');
    await userEvent.press(await screen.findByRole('button', { name: 'Set up alerts' }));
    await userEvent.press(await screen.findByRole('switch', { name: /^Alerts/ }));
    await screen.findByText('Listening for alerts');
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    await sendAlert(hub, LEAK_ALERT);
    await findInTray(phone, 'Water under the kitchen sink.');
    expect(await screen.findByText('Leak detected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close valve' })).toBeOnTheScreen();
    await userEvent.press(screen.getByRole('button', { name: 'Ignore' }));

    await waitUntil(() => expect(events).toMatchObject([{ data: { action: 'IGNORE', tag: 'leak' } }]));
    expect(await screen.findByText('“Ignore” sent')).toBeOnTheScreen();
    expect(getTrayMessages(phone)).toEqual([]);
  },
);
