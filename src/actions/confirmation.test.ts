import { startFakeHub, startPhone } from '../../test/support/test-phone';
import { createServiceCall } from '../entities';
import { ACTION_SOURCES } from './action';

const createCall = (name, target, data = {}) => ({
  domain: name.split('.')[0],
  service: name.split('.')[1],
  target,
  data,
});

const OPENING_CALLS = [
  ['unlocking a lock', createServiceCall('lock.front_door', 'unlock')],
  ['opening a garage door', createServiceCall('cover.garage_door', 'open_cover')],
  ['disarming an alarm', createServiceCall('alarm_control_panel.home', 'alarm_disarm')],
  ['homeassistant.toggle on a garage door', createCall('homeassistant.toggle', { entity_id: 'cover.garage_door' })],
  ['a group with a lock', createCall('homeassistant.toggle', { entity_id: 'group.entrance' })],
  ['an area with a lock', createCall('homeassistant.toggle', { area_id: 'hallway' })],
  ['a scene with a lock', createServiceCall('scene.good_night', 'turn_on')],
  ['a lock in the service data', createCall('homeassistant.toggle', {}, { entity_id: 'light.a, LOCK.front_door' })],
  [
    'a lock as a key of the service data',
    createCall('scene.apply', {}, { entities: { 'lock.front_door': 'unlocked' } }),
  ],
  ['unlocking all', createCall('lock.unlock', { entity_id: 'all' })],
];

const OUTSIDE_ONLY_CALLS = [
  ['locking a lock', createServiceCall('lock.front_door', 'lock')],
  ['opening blinds', createServiceCall('cover.living_room_blinds', 'open_cover')],
  ['toggling all', createCall('homeassistant.toggle', { entity_id: 'all' })],
  ['a label', createCall('homeassistant.toggle', { label_id: 'outdoor' })],
  ['an unknown device', createCall('homeassistant.toggle', { device_id: 'absent' })],
];

const OUTSIDE_SOURCES = ['widget', 'qsTile', 'shortcut', 'nfc', 'car', 'watch'];
const UNLOCK_CALL = createServiceCall('lock.front_door', 'unlock');

async function startSignedIn() {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  const execute = (source, call) => phone.runtime.actions.executeAction({ serverId: phone.serverId, source, call });
  return { hub, phone, execute };
}

async function listStatuses(execute, source, calls) {
  const statuses = {};
  for (const [name, call] of calls) statuses[name] = (await execute(source, call)).status;
  return statuses;
}

function mapToStatus(calls, status) {
  return Object.fromEntries(calls.map(([name]) => [name, status]));
}

test.each(ACTION_SOURCES)(
  'from %s, no call that can unlock, open or disarm reaches the hub unconfirmed',
  async (source) => {
    const { hub, execute } = await startSignedIn();

    expect(await listStatuses(execute, source, OPENING_CALLS)).toEqual(mapToStatus(OPENING_CALLS, 'needsConfirmation'));
    expect(hub.serviceCalls).toEqual([]);
  },
);

test.each(OUTSIDE_SOURCES)('from %s in a cold process, every sensitive or unresolved call confirms', async (source) => {
  const { hub, phone, execute } = await startSignedIn();
  const calls = [...OPENING_CALLS, ...OUTSIDE_ONLY_CALLS];
  phone.closeApp();
  phone.startProcess({ isForeground: false });

  expect(await listStatuses(execute, source, calls)).toEqual(mapToStatus(calls, 'needsConfirmation'));
  expect(hub.serviceCalls).toEqual([]);
});

test('inside the app, locking and opening blinds need no confirmation', async () => {
  const { execute } = await startSignedIn();
  const calls = OUTSIDE_ONLY_CALLS.slice(0, 2);

  expect(await listStatuses(execute, 'app', calls)).toEqual(mapToStatus(calls, 'done'));
});

test('a scene of lights runs from a widget without confirmation', async () => {
  const { execute } = await startSignedIn();

  expect(await execute('widget', createServiceCall('scene.movie_night', 'turn_on'))).toMatchObject({ status: 'done' });
});

test('a lock that joined a scene after the cache was written confirms', async () => {
  const { hub, phone, execute } = await startSignedIn();
  phone.closeApp();
  hub.setState('scene.movie_night', 'unknown', { entity_id: ['group.entrance'] });
  phone.startProcess({ isForeground: false });

  expect(await execute('widget', createServiceCall('scene.movie_night', 'turn_on'))).toMatchObject({
    status: 'needsConfirmation',
  });
});

describe('a confirmation', () => {
  async function startWithConfirmation(source, call = UNLOCK_CALL) {
    const context = await startSignedIn();
    const { confirmation } = await context.execute(source, call);
    const confirm = (options) =>
      context.phone.runtime.actions.confirmAction(confirmation.confirmationId, { source, ...options });
    return { ...context, confirmation, confirm };
  }

  test('works once', async () => {
    const { hub, confirm } = await startWithConfirmation('car');

    const results = [await confirm(), await confirm()];

    expect(results).toMatchObject([{ status: 'done' }, { error: { code: 'confirmationExpired' } }]);
    expect(hub.serviceCalls).toHaveLength(1);
  });

  test('from the car expires after 30 s', async () => {
    const { phone, confirm } = await startWithConfirmation('car');

    phone.platform.scheduler.advance(30_001);

    expect(await confirm()).toMatchObject({ error: { code: 'confirmationExpired' } });
  });

  test('works only from the source that asked', async () => {
    const { confirm } = await startWithConfirmation('widget');

    expect(await confirm({ source: 'watch' })).toMatchObject({ error: { code: 'confirmationExpired' } });
  });

  test('on the phone needs it unlocked', async () => {
    const { phone, confirm } = await startWithConfirmation('nfc');
    phone.platform.device.isKeyguardShowing.set(true);

    expect(await confirm()).toMatchObject({ error: { code: 'phoneLocked' } });
  });

  test('fails without the code that the hub needs', async () => {
    const { confirm } = await startWithConfirmation('car', createServiceCall('lock.back_door', 'unlock'));

    expect(await confirm()).toMatchObject({ error: { code: 'codeRequired' } });
  });

  test('sends the code', async () => {
    const { hub, confirm } = await startWithConfirmation('app', createServiceCall('lock.back_door', 'unlock'));

    await confirm({ code: '1234' });

    expect(hub.getState('lock.back_door').state).toBe('unlocked');
  });

  test('is not sent into a half-open socket', async () => {
    const { hub, phone, confirm } = await startWithConfirmation('app');
    hub.faults.makeSocketsHalfOpen();

    const result = confirm();
    await new Promise(setImmediate);
    phone.platform.scheduler.advance(5_000);

    expect(await result).toMatchObject({ error: { code: 'callUnconfirmed' } });
    expect(JSON.stringify(phone.platform.transport.records)).not.toContain('call_service');
  });
});
