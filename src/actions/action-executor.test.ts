import { startFakeHub, startPhone } from '../../test/support/test-phone';
import { waitUntil } from '../../test/support/wait-until';
import { createServiceCall } from '../entities';

const SWITCH = 'switch.coffee_maker';

async function startSignedIn() {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  const execute = (request) =>
    phone.runtime.actions.executeAction({ serverId: phone.serverId, source: 'app', entityId: SWITCH, ...request });
  const getShownState = () => phone.connection.entities.get(SWITCH).state;
  return { hub, phone, execute, getShownState };
}

async function startPendingCall(serviceCallMode, request) {
  const context = await startSignedIn();
  context.hub.faults.serviceCallMode = serviceCallMode;
  const result = context.execute(request);
  await waitUntil(() => expect(context.hub.commands.map(({ type }) => type)).toContain('call_service'));
  return { ...context, result };
}

test('shows the expected state before the hub answers', async () => {
  const { getShownState } = await startPendingCall('hang');

  expect(getShownState()).toBe('on');
});

test('reverts and fails after 10 s without confirmation', async () => {
  const { phone, result, getShownState } = await startPendingCall('hang');

  phone.platform.scheduler.advance(10_000);

  expect(await result).toMatchObject({ error: { code: 'callUnconfirmed' } });
  expect(getShownState()).toBe('off');
});

test('reverts at once when the hub refuses', async () => {
  const { result, getShownState } = await startPendingCall('fail');

  expect(await result).toMatchObject({ error: { code: 'commandFailed' } });
  expect(getShownState()).toBe('off');
});

test("names the device in the hub's refusal", async () => {
  const { phone, execute } = await startSignedIn();
  const { confirmation } = await execute({ entityId: 'lock.back_door' });

  const result = await phone.runtime.actions.confirmAction(confirmation.confirmationId, {
    source: 'app',
    code: '0000',
  });

  expect(result.error.hubError.message).toMatch(/Invalid code for Back door$/);
});

test('ends the prediction after 10 s when a confirmed call changes nothing', async () => {
  const { phone, result, getShownState } = await startPendingCall('ignore');
  await result;

  phone.platform.scheduler.advance(10_000);

  expect(getShownState()).toBe('off');
});

test('a changed state confirms a call whose result is late', async () => {
  const { hub, phone, result } = await startPendingCall('hang');
  hub.setState(SWITCH, 'on');
  await waitUntil(() => expect(phone.connection.entities.getReported(SWITCH).state).toBe('on'));

  phone.platform.scheduler.advance(10_000);

  expect(await result).toMatchObject({ status: 'done' });
});

test('last_triggered confirms a running automation', async () => {
  const { hub, phone, execute } = await startSignedIn();
  const entityId = phone.connection.entities.getEntityIds().find((id) => id.startsWith('automation.'));
  hub.faults.serviceCallMode = 'hang';
  const result = execute({ call: createServiceCall(entityId, 'trigger') });
  await waitUntil(() => expect(hub.commands.map(({ type }) => type)).toContain('call_service'));

  hub.setState(entityId, 'on', { last_triggered: '2030-01-01T00:00:00+00:00' });

  expect(await result).toMatchObject({ status: 'done' });
});

test.each([
  ['switch.pond_pump', 'entityUnavailable'],
  ['switch.absent', 'entityMissing'],
])('a call on %s fails with %s and is not sent', async (entityId, code) => {
  const { hub, execute } = await startSignedIn();

  expect(await execute({ call: createServiceCall(entityId, 'turn_on') })).toMatchObject({ error: { code } });
  expect(hub.serviceCalls).toEqual([]);
});

test('a command older than 10 s fails', async () => {
  const { phone, execute } = await startSignedIn();

  const result = await execute({ source: 'widget', createdAtMs: phone.platform.scheduler.getTimeMs() - 10_001 });

  expect(result).toMatchObject({ error: { code: 'commandExpired' } });
});

test('a call made offline is not sent after reconnecting', async () => {
  const { hub, phone, execute } = await startSignedIn();
  await hub.stop();
  await phone.waitForStatus({ state: 'offline' });

  const result = await execute();
  await hub.restart();
  await phone.waitUntilLive();

  expect(result).toMatchObject({ error: { code: 'offline' } });
  expect(hub.serviceCalls).toEqual([]);
});
