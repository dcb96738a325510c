import {
  enableAlerts,
  findInTray,
  getAlerts,
  getController,
  getTrayMessages,
  LEAK_ALERT,
  sendAlert,
  waitUntilListening,
} from '../support/alerts';
import { startTestHub } from '../support/test-hub';
import { startPhone, TestPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

describe.each(['admin', 'member'] as const)('as %s', (role) => {
  test('Acceptance 10: with no UI, an alert reaches tray and inbox, and its action sends the event', async () => {
    const hub = await startTestHub();
    const phone = await startPhone(hub, role);
    await enableAlerts(phone);
    phone.closeApp();
    phone.startProcess({ isForeground: false });
    await waitUntilListening(phone);
    const events = await hub.recordEvents('mobile_app_notification_action');

    await sendAlert(hub, LEAK_ALERT);
    const notification = await findInTray(phone, 'Water under the kitchen sink.');
    await phone.platform.notifications.tray.pressAction(notification, 'Close valve');

    expect(notification.actions.map(({ title }) => title)).toEqual(['Close valve', 'Ignore']);
    expect(getAlerts(phone)).toMatchObject([{ title: 'Leak detected', response: { state: 'sent' } }]);
    await waitUntil(() =>
      expect(events.map(({ data }) => data)).toEqual([
        {
          action: 'CLOSE_VALVE',
          action_1_key: 'CLOSE_VALVE',
          action_1_title: 'Close valve',
          action_2_key: 'IGNORE',
          action_2_title: 'Ignore',
          device_id: phone.connection.access.getServer().deviceId,
          message: 'Water under the kitchen sink.',
          tag: 'leak',
          title: 'Leak detected',
        },
      ]),
    );
  });

  test('the test alert travels through the hub', async () => {
    const phone = new TestPhone({ deviceInfo: { name: "Anna's Pixel (work)" } });
    await phone.addServer(await startTestHub(), role);
    await enableAlerts(phone);

    await getController(phone).sendTestAlert();

    expect(getTrayMessages(phone)).toEqual(['Alerts from your hub reach this device.']);
  });
});

test('switching alerts off removes the notify service', async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  await enableAlerts(phone);

  getController(phone).disable();

  await waitUntil(() => expect(sendAlert(hub, LEAK_ALERT)).rejects.toMatchObject({ code: 'not_found' }));
});

test('an alert with fields of the wrong type is shown', async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  await enableAlerts(phone);

  await sendAlert(hub, { message: 42, data: { chronometer: true, when: 1738267025.5, timeout: '00:00:05' } });

  expect(await findInTray(phone, '42')).toMatchObject({ chronometerTimeMs: 1738267025500, timeoutMs: undefined });
});
