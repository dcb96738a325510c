import { writeKotlinFixture } from '../../../test/kotlin/fixtures';
import { addFavourite, getConfirmationId, openSurface } from '../../../test/support/surfaces';
import { startTestHub } from '../../../test/support/test-hub';
import { startPhone } from '../../../test/support/test-phone';
import { WATCH_SENSORS } from '../watch/service';
import { parseSurfaceMessage, PROTOCOL_VERSION, type SurfaceMessage } from './messages';

const COMMAND_FIELDS = { requestId: 'request', createdAtMs: 1_800_000_000_000 };

/** The Kotlin tests assert that their encoders produce exactly these. */
const SURFACE_MESSAGES: SurfaceMessage[] = [
  { type: 'open' },
  { type: 'close' },
  { type: 'refresh' },
  { type: 'run', ...COMMAND_FIELDS, bindingId: 'binding', alwaysConfirms: false },
  { type: 'confirm', ...COMMAND_FIELDS, confirmationId: 'confirmation' },
  { type: 'cancel', confirmationId: 'confirmation' },
  { type: 'sensors', sensorKeys: ['watch_steps'], values: { watch_steps: 5230 }, deniedKeys: ['watch_heart_rate'] },
];

test.each(SURFACE_MESSAGES)('the phone accepts the $type message of the Kotlin client', (message) => {
  const fixture = { version: PROTOCOL_VERSION, ...message };

  expect(parseSurfaceMessage(JSON.stringify(fixture))).toEqual(message);

  writeKotlinFixture(`surface-${message.type}`, fixture);
});

test('the watch has three sensors', () => {
  const keys = WATCH_SENSORS.map(({ key }) => key);

  expect(keys).toEqual(['watch_battery_level', 'watch_steps', 'watch_heart_rate']);

  writeKotlinFixture('watch-sensor-keys', keys);
});

test('a session with the garage door produces every kind of phone message', async () => {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  const { car } = phone.platform;
  const { light, garageDoor, temperature } = hub.entityIds;
  const [, doorId = ''] = [light, garageDoor, temperature].map((entityId) => addFavourite(phone, entityId));

  await openSurface(car);
  const snapshot = car.snapshot.get();
  const needsConfirmation = await car.runItem(doorId);
  const done = await car.confirmAction(getConfirmationId(needsConfirmation));
  const failed = await car.runItem('unknown');
  car.emitJson('{"version":0}');
  const unsupportedVersion = JSON.parse(car.receivedJson.at(-1) ?? '');

  const messages = { snapshot, needsConfirmation, done, failed, unsupportedVersion };
  expect(messages).toMatchObject({
    snapshot: { version: 1, status: 'ready' },
    needsConfirmation: { text: 'Open Garage door?' },
    done: { outcome: 'done' },
    failed: { outcome: 'failed' },
    unsupportedVersion: { type: 'unsupportedVersion' },
  });
  for (const [name, message] of Object.entries(messages)) writeKotlinFixture(`phone-${name}`, message);
});
