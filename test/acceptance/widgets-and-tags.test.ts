import { createFakeTag } from '../../dev/fake-platform/nfc';
import { createServiceCall } from '../../src/entities';
import { READ_BACK_DELAY_MS } from '../../src/features/bindings/service';
import { getConfirmationId, putBinding, restartHeadless } from '../support/binding-fixtures';
import { HUB_CODE, startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

async function startMemberPhone() {
  const hub = await startTestHub();
  const phone = await startPhone(hub, 'member');
  return { hub, phone, ...phone.platform, ...hub.entityIds };
}

test('Acceptance 8: a toggle widget changes a switch without the app opening', async () => {
  const { hub, phone, widgets, switch: entityId } = await startMemberPhone();
  const draft = { serverId: phone.serverId, entityId, call: createServiceCall(entityId, 'toggle'), label: 'Coffee' };
  const bindingId = phone.runtime.widgets.create('actionWidget', draft)?.id ?? '';
  phone.closeApp();

  const tap = widgets.tap('widget', bindingId);
  phone.startProcess({ isForeground: false });

  expect(await tap).toEqual({});
  expect((await hub.getState(entityId)).state).toBe('on');
  expect(widgets.findItem(bindingId)).toMatchObject({ label: 'Coffee', stateText: 'On', tone: 'on', status: 'ready' });
});

test('Acceptance 9: a tag unlocks a lock with the app closed, after a confirmation', async () => {
  const { hub, phone, nfc, crypto, lock } = await startMemberPhone();
  const scans = await hub.recordEvents('tag_scanned');
  const calls = await hub.recordEvents('call_service');
  const tag = createFakeTag();
  const tagId = crypto.createUuid();
  const write = phone.runtime.nfc.write(tagId, new AbortController().signal);
  await nfc.presentTag(tag);
  await write;
  phone.runtime.nfc.create(tagId, {
    serverId: phone.serverId,
    entityId: lock,
    call: createServiceCall(lock, 'unlock'),
    label: 'Door',
  });
  restartHeadless(phone);

  const confirmationId = getConfirmationId(await nfc.presentTag(tag));
  expect((await hub.getState(lock)).state).toBe('locked');
  expect([...calls, ...scans]).toEqual([]);
  await phone.runtime.actions.confirmAction(confirmationId, { source: 'nfc' });

  await waitUntil(async () => expect((await hub.getState(lock)).state).toBe('unlocked'));
  await waitUntil(() => expect(scans.map(({ data }) => data.tag_id)).toEqual([tagId]));
});

test('a cold widget tap on a light takes the identity challenge and two webhook requests', async () => {
  const { hub, phone, widgets, transport, scheduler, light } = await startMemberPhone();
  const { id } = putBinding(phone.runtime, 'actionWidget', light);
  restartHeadless(phone);

  await widgets.tap('widget', id);
  scheduler.advance(60_000);

  expect((await hub.getState(light)).state).toBe('on');
  const requestTypes = transport.records.map(({ url, payloads }) =>
    url.includes('/api/webhook/') ? JSON.parse(payloads[0] ?? '').type : url,
  );
  expect(requestTypes).toEqual(['render_template', 'render_template', 'call_service']);
});

test('five widget taps with an expired access token cause no failed login, and opening the app refreshes once', async () => {
  const { hub, phone, widgets, transport, scheduler, isForeground, switch: entityId } = await startMemberPhone();
  const { id } = putBinding(phone.runtime, 'actionWidget', entityId);
  phone.closeApp();
  scheduler.advance(60 * 60_000);
  transport.records.length = 0;
  phone.startProcess({ isForeground: false });
  const getRefreshCount = (): number => transport.records.filter(({ url }) => url.endsWith('/auth/token')).length;

  for (let tapCount = 0; tapCount < 5; tapCount += 1) expect(await widgets.tap('widget', id)).toEqual({});
  expect(getRefreshCount()).toBe(0);
  isForeground.set(true);
  await phone.waitUntilLive();

  expect((await hub.getState(entityId)).state).toBe('on');
  expect(getRefreshCount()).toBe(1);
  expect(await hub.getFailedLoginCount()).toBe(0);
});

test('a tap on an unavailable target shows as a failure', async () => {
  const { phone, widgets, unavailableSwitch } = await startMemberPhone();
  const { id } = putBinding(phone.runtime, 'actionWidget', unavailableSwitch, { label: 'Pump' });
  restartHeadless(phone);

  expect(await widgets.tap('widget', id)).toEqual({ message: 'Pump: This device is unavailable.' });
  expect(widgets.findItem(id)).toMatchObject({ status: 'failed', tone: 'alert', stateText: 'Unavailable' });
});

test('a call that the hub refuses shows as a failure', async () => {
  const { phone, widgets, light } = await startMemberPhone();
  const call = createServiceCall(light, 'turn_on', { brightness_pct: 500 });
  const { id } = putBinding(phone.runtime, 'qsTile', light, { call, label: 'Lamp' });
  restartHeadless(phone);

  expect(await widgets.tap('qsTile', id)).toEqual({ message: "Lamp: Your hub couldn't carry out the request." });
  expect(widgets.findItem(id)).toMatchObject({ status: 'failed', stateText: 'Failed', isActive: false });
});

test('a confirmed call with a code is read back without a socket', async () => {
  const { phone, widgets, scheduler, codeLock } = await startMemberPhone();
  const { id } = putBinding(phone.runtime, 'qsTile', codeLock);
  restartHeadless(phone);

  const confirmationId = getConfirmationId(await widgets.tap('qsTile', id));
  await phone.runtime.actions.confirmAction(confirmationId, { source: 'qsTile', code: HUB_CODE });
  scheduler.advance(READ_BACK_DELAY_MS);

  await waitUntil(() => expect(widgets.findItem(id)?.stateText).toBe('Unlocked'));
});
