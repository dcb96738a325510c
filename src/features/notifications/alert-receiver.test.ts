import * as fc from 'fast-check';
import { startAlertService } from '../../../test/support/alert-service';
import { waitUntil } from '../../../test/support/wait-until';
import { createNotificationService } from './service';
import { createCore } from '../../runtime/core';

describe('storing', () => {
  test('stores an alert before it is shown', async () => {
    const { channel, tray, getInboxMessages } = await startAlertService();
    let messagesAtShow: string[] = [];
    tray.notifications.subscribe(() => (messagesAtShow = getInboxMessages()));

    channel.push({ message: 'Leak' });

    expect(messagesAtShow).toEqual(['Leak']);
  });

  test('throws when storing fails, so that the alert is not confirmed, and tells the user', async () => {
    const { channel, platform, tray } = await startAlertService();
    platform.databases.isDiskFull = true;

    expect(() => channel.push({ message: 'Leak' }, 'a')).toThrow('Writing');

    expect(tray.history).toMatchObject([{ title: "Couldn't save an alert from your home" }]);
  });

  test('accepts from the queue an alert that could not be stored before', async () => {
    const { channel, platform, earlierSeconds, getInboxMessages } = await startAlertService();
    platform.databases.isDiskFull = true;
    expect(() => channel.push({ message: 'Leak' }, 'a')).toThrow('Writing');
    platform.databases.isDiskFull = false;

    channel.pushBacklog([{ message: 'Leak', hass_confirm_id: 'a' }], earlierSeconds);

    expect(getInboxMessages()).toEqual(['Leak']);
  });

  test('ignores the queued copy of a deleted alert', async () => {
    const { channel, inbox, earlierSeconds, getInboxMessages } = await startAlertService();
    channel.push({ message: 'Leak' }, 'a');
    inbox.remove(inbox.alerts.get());

    channel.pushBacklog([{ message: 'Leak', hass_confirm_id: 'a' }], earlierSeconds);

    expect(getInboxMessages()).toEqual([]);
  });

  test('keeps the newest 2,000 alerts', async () => {
    const { channel, inbox, earlierSeconds, getInboxMessages } = await startAlertService();

    channel.pushBacklog(
      Array.from({ length: 2_005 }, (_, index) => ({ message: `Alert ${index + 1}` })),
      earlierSeconds,
    );

    expect(getInboxMessages()).toHaveLength(2_000);
    expect(getInboxMessages().at(-1)).toBe('Alert 6');
    expect(inbox.unreadCount.get()).toBe(2_000);
  });

  test('reads the unread count at process start without reading the alerts', async () => {
    const { channel, core, platform, sensors, location } = await startAlertService();
    channel.push({ message: 'Leak' });
    core.cleanups.run();
    const readKey = jest.spyOn(platform.store, 'get');

    const restartedCore = createCore(platform);
    const unreadCount = createNotificationService(restartedCore, { sensors, location }).inbox.unreadCount.get();
    restartedCore.cleanups.run();

    expect(unreadCount).toBe(1);
    expect(readKey.mock.calls.filter(([key]) => key.startsWith('records:alerts:'))).toEqual([]);
  });

  test('emits each newly shown alert', async () => {
    const { channel, service } = await startAlertService();
    const shownAlerts: unknown[] = [];
    service.onAlertShown.subscribe((alert) => shownAlerts.push(alert));

    channel.push({ title: 'Leak', message: 'Kitchen' });

    await waitUntil(() => expect(shownAlerts).toMatchObject([{ serverId: 'home', title: 'Leak', message: 'Kitchen' }]));
  });
});

describe('tags', () => {
  test('an alert replaces the one with the same tag in tray and inbox', async () => {
    const { channel, getInboxMessages, getTrayMessages } = await startAlertService();
    channel.push({ message: 'Washing', data: { tag: 'laundry' } });

    channel.push({ message: 'Washed', data: { tag: 'laundry' } });

    expect([getInboxMessages(), getTrayMessages()]).toEqual([['Washed'], ['Washed']]);
  });

  test('clear_notification empties the tray and marks the alert cleared', async () => {
    const { channel, inbox, getTrayMessages } = await startAlertService();
    channel.push({ message: 'Door open', data: { tag: 'door' } });

    channel.push({ message: 'clear_notification', data: { tag: 'door' } });

    expect(getTrayMessages()).toEqual([]);
    expect(inbox.alerts.get()).toMatchObject([{ message: 'Door open', isCleared: true, isRead: true }]);
  });

  test('a backlog does not replace a newer direct alert', async () => {
    const { channel, earlierSeconds, getInboxMessages, getTrayMessages } = await startAlertService();
    channel.push({ message: 'Washed', data: { tag: 'laundry' } });

    channel.pushBacklog([{ message: 'Washing', data: { tag: 'laundry' } }], earlierSeconds);

    expect([getInboxMessages(), getTrayMessages()]).toEqual([['Washed'], ['Washed']]);
  });

  test('a backlog does not clear a newer direct alert', async () => {
    const { channel, earlierSeconds, getTrayMessages } = await startAlertService();
    channel.push({ message: 'Door open', data: { tag: 'door' } });

    channel.pushBacklog([{ message: 'clear_notification', data: { tag: 'door' } }], earlierSeconds);

    expect(getTrayMessages()).toEqual(['Door open']);
  });

  test('a missed alert that a direct message has cleared stays out of the tray', async () => {
    const { channel, tray, earlierSeconds } = await startAlertService();
    channel.push({ message: 'clear_notification', data: { tag: 'door' } });

    channel.pushBacklog([{ message: 'Door open', data: { tag: 'door' } }], earlierSeconds);

    expect(tray.history).toEqual([]);
  });
});

describe('a backlog', () => {
  test('makes its one sound for the most important alert', async () => {
    const { channel, tray, earlierSeconds } = await startAlertService();

    channel.pushBacklog(
      [{ message: 'Leak', data: { channel: 'Alarms', importance: 'high' } }, { message: 'Post' }],
      earlierSeconds,
    );

    expect(tray.history.filter(({ isSilent }) => !isSilent)).toMatchObject([{ message: 'Leak' }]);
  });

  test('keeps an alert whose timeout has passed out of the tray', async () => {
    const { channel, earlierSeconds, getInboxMessages, getTrayMessages } = await startAlertService();

    channel.pushBacklog([{ message: 'Doorbell', data: { timeout: 60 } }], earlierSeconds);

    expect([getInboxMessages(), getTrayMessages()]).toEqual([['Doorbell'], []]);
  });
});

describe('commands', () => {
  test('request_location_update sends the location and adds no alert', async () => {
    const { channel, location, getInboxMessages } = await startAlertService();

    channel.push({ message: 'request_location_update' });

    expect(location.sendCurrent.mock.calls).toEqual([['home']]);
    expect(getInboxMessages()).toEqual([]);
  });

  test('command_update_sensors sends the sensors', async () => {
    const { channel, sensors } = await startAlertService();

    channel.push({ message: 'command_update_sensors' });

    expect(sensors.sendAll.mock.calls).toEqual([['home']]);
  });

  test('remove_channel deletes the channel', async () => {
    const { channel, tray } = await startAlertService();
    channel.push({ message: 'Motion', data: { channel: 'Front Door' } });
    channel.push({ message: 'Post' });

    channel.push({ message: 'remove_channel', data: { channel: 'Front Door' } });

    expect([...tray.channelIds]).toEqual(['alerts.general']);
  });

  test.each(['command_flashlight', 'TTS'])('%s is listed in the inbox and not shown', async (message) => {
    const { channel, inbox, tray, getInboxMessages } = await startAlertService();

    channel.push({ message });

    expect([getInboxMessages(), tray.history, inbox.unreadCount.get()]).toEqual([[message], [], 0]);
  });
});

describe('the inbox', () => {
  test('deleting an alert removes it from the tray', async () => {
    const { channel, inbox, getTrayMessages } = await startAlertService();
    channel.push({ message: 'Leak' });

    inbox.remove(inbox.alerts.get());

    expect([getTrayMessages(), inbox.unreadCount.get()]).toEqual([[], 0]);
  });

  test('marking all read leaves only sticky alerts in the tray', async () => {
    const { channel, inbox, getTrayMessages } = await startAlertService();
    channel.push({ message: 'Leak' });
    channel.push({ message: 'Armed', data: { sticky: 'true' } });

    inbox.markAllRead();

    expect([getTrayMessages(), inbox.unreadCount.get()]).toEqual([['Armed'], 0]);
  });

  test('is cleared when another user signs in', async () => {
    const { channel, core, inbox, getInboxMessages, getTrayMessages } = await startAlertService();
    channel.push({ message: 'Private' });

    core.serverRecords.update('home', { userId: 'ben' });

    await waitUntil(() =>
      expect([getInboxMessages(), getTrayMessages(), inbox.unreadCount.get()]).toEqual([[], [], 0]),
    );
  });

  test('deleting the server removes its alerts from the tray and stops the service', async () => {
    const { channel, core, platform, getTrayMessages } = await startAlertService();
    channel.push({ message: 'Leak' });

    core.records.runTransaction(() => {
      core.records.removeServerRecords('home');
      core.serverRecords.remove('home');
    });

    await waitUntil(() => expect(getTrayMessages()).toEqual([]));
    expect(platform.notifications.pushService.isRunning.get()).toBe(false);
  });
});

test('an alert is shown whatever its other fields hold', async () => {
  const { channel, inbox, tray } = await startAlertService();
  const fieldNames = [
    ...['tag', 'group', 'channel', 'importance', 'color', 'image', 'notification_icon', 'clickAction', 'sticky'],
    ...['persistent', 'timeout', 'visibility', 'alert_once', 'chronometer', 'when', 'progress', 'progress_max'],
  ];
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    fc.constant(true),
  );
  const action = fc.dictionary(fc.constantFrom('action', 'title', 'uri', 'authenticationRequired'), value);
  const fields = fc
    .tuple(fc.dictionary(fc.constantFrom(...fieldNames), value), fc.oneof(value, fc.array(fc.oneof(value, action))))
    .map(([options, actions]) => ({ ...options, actions }));

  await fc.assert(
    fc.property(value, fc.oneof(value, fields), (title, data) => {
      const previousCount = tray.history.length;

      channel.push({ message: 'Leak', title, data });

      const [shown] = tray.history.slice(previousCount);
      const numbers = [shown?.timeoutMs, shown?.chronometerTimeMs, shown?.progress?.max].map((number) => number ?? 1);
      expect(shown?.message).toBe('Leak');
      expect(numbers.every((number) => Number.isSafeInteger(number) && number > 0)).toBe(true);
      expect(shown?.actions.every((trayAction) => trayAction.title !== '')).toBe(true);
      expect(inbox.alerts.get()).toHaveLength(1);
      inbox.remove(inbox.alerts.get());
    }),
    { seed: 20270110, numRuns: 500 },
  );
});

test('no JSON value makes the receiver throw', async () => {
  const { channel } = await startAlertService();

  await fc.assert(
    fc.property(fc.jsonValue(), (payload) => {
      expect(() => channel.push(payload)).not.toThrow();
    }),
    { seed: 20270110, numRuns: 200 },
  );
});
