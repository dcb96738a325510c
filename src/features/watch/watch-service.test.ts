import { addFavourite, openSurface } from '../../../test/support/surfaces';
import { startTestHub } from '../../../test/support/test-hub';
import { startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';

const HEART_RATE_ID = 'sensor.pixel_9_watch_heart_rate';

async function startWithWatch() {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  const lightId = addFavourite(phone, hub.entityIds.light);
  return { hub, phone, lightId, service: phone.runtime.watch, watch: phone.platform.watch };
}

async function startSharingHeartRate() {
  const context = await startWithWatch();
  const { hub, phone, service, watch } = context;
  await service.setEnabled(true);
  await service.setSensorEnabled(phone.serverId, 'watch_heart_rate', true);
  await waitUntil(() => expect(watch.snapshot.get()?.sensorKeys).toEqual(['watch_heart_rate']));
  watch.reportSensors({ watch_heart_rate: 68 });
  await waitUntil(async () => expect((await hub.getState(HEART_RATE_ID)).state).toBe('68'));
  return context;
}

test('before the opt-in, the watch receives no favourites', async () => {
  const { watch } = await startWithWatch();

  watch.emitMessage({ type: 'open' });

  expect(watch.snapshot.get()).toMatchObject({ status: 'disabled', items: [], sensorKeys: [] });
});

test('before the opt-in, a command is not run', async () => {
  const { hub, watch, lightId } = await startWithWatch();

  void watch.runItem(lightId);

  expect(watch.snapshot.get()?.status).toBe('disabled');
  expect((await hub.getState(hub.entityIds.light)).state).toBe('off');
});

test('opting out releases the socket and clears the favourites on the watch', async () => {
  const { phone, service, watch } = await startWithWatch();
  phone.platform.isForeground.set(false);
  await service.setEnabled(true);
  await openSurface(watch);

  await service.setEnabled(false);

  expect(watch.snapshot.get()).toMatchObject({ status: 'disabled', items: [] });
  expect(phone.connection.status.get().state).toBe('idle');
});

test('opting out marks a shared sensor unavailable', async () => {
  const { hub, service } = await startSharingHeartRate();

  await service.setEnabled(false);

  await waitUntil(async () => expect((await hub.getState(HEART_RATE_ID)).state).toBe('unavailable'));
});

test('the value of a sensor that is off is discarded', async () => {
  const { service, watch } = await startSharingHeartRate();

  watch.emitMessage({ type: 'sensors', sensorKeys: ['watch_heart_rate'], values: { watch_steps: 10 }, deniedKeys: [] });

  expect(service.sensorSettings.get().map(({ key }) => key)).toEqual(['watch_heart_rate']);
});

test('a permission that the watch denies switches its sensor off', async () => {
  const { service, watch } = await startSharingHeartRate();

  watch.reportSensors({}, ['watch_heart_rate']);

  await waitUntil(() => expect(watch.snapshot.get()?.sensorKeys).toEqual([]));
  expect(service.settings.get().deniedSensorKeys).toEqual(['watch_heart_rate']);
});

test('a watch that missed a change of the switches is told again', async () => {
  const { watch } = await startSharingHeartRate();
  watch.snapshot.set(null);

  watch.emitMessage({ type: 'sensors', sensorKeys: ['watch_steps'], values: {}, deniedKeys: [] });

  await waitUntil(() => expect(watch.snapshot.get()?.sensorKeys).toEqual(['watch_heart_rate']));
});

test.each(['signOut', 'deleteServer'] as const)('%s clears the watch and stops its sensors', async (method) => {
  const { phone, watch } = await startSharingHeartRate();
  watch.emitMessage({ type: 'close' });

  await phone.runtime.servers[method](phone.serverId);

  await waitUntil(() => expect(watch.snapshot.get()).toMatchObject({ status: 'signedOut', items: [], sensorKeys: [] }));
});
