import { TestPhone } from '../../../test/support/test-phone';

async function startPhoneWithLock(): Promise<TestPhone> {
  const phone = new TestPhone();
  await phone.runtime.settings.appLock.setEnabled(true);
  return phone;
}

function leaveAndReturn({ platform }: TestPhone, awayMs = 0): void {
  platform.isForeground.set(false);
  platform.scheduler.advance(awayMs);
  platform.isForeground.set(true);
}

function isLocked(phone: TestPhone): boolean {
  return phone.runtime.settings.appLock.isLocked.get();
}

test('a new process starts locked', async () => {
  const phone = await startPhoneWithLock();
  phone.killProcess();

  phone.startProcess({ isForeground: true });

  expect(isLocked(phone)).toBe(true);
});

test.each([
  { lockDelayMs: 0, awayMs: 0, expected: true },
  { lockDelayMs: 60_000, awayMs: 50_000, expected: false },
  { lockDelayMs: 60_000, awayMs: 60_000, expected: true },
  { lockDelayMs: 60_000, awayMs: -3_600_000, expected: true },
])(
  'with a delay of $lockDelayMs ms, isLocked is $expected after $awayMs ms away',
  async ({ lockDelayMs, awayMs, expected }) => {
    const phone = await startPhoneWithLock();
    phone.runtime.settings.deviceSettings.update({ lockDelayMs });

    leaveAndReturn(phone, awayMs);

    expect(isLocked(phone)).toBe(expected);
  },
);

test('briefly leaving a locked app does not unlock it', async () => {
  const phone = await startPhoneWithLock();
  phone.runtime.settings.deviceSettings.update({ lockDelayMs: 60_000 });
  leaveAndReturn(phone, 60_000);

  leaveAndReturn(phone, 1_000);

  expect(isLocked(phone)).toBe(true);
});

test('the pause that the prompt causes does not lock the app', async () => {
  expect(isLocked(await startPhoneWithLock())).toBe(false);
});

test('a cancelled prompt keeps the app locked and does not open again by itself', async () => {
  const phone = await startPhoneWithLock();
  const { settings } = phone.platform;
  leaveAndReturn(phone);
  settings.authenticationResult.set('cancelled');
  await phone.runtime.settings.appLock.unlock();
  const { promptCount } = settings;

  phone.runtime.settings.appLock.promptIfDue();

  expect(isLocked(phone)).toBe(true);
  expect(settings.promptCount).toBe(promptCount);
});

test('a device whose credential was removed unlocks', async () => {
  const phone = await startPhoneWithLock();
  leaveAndReturn(phone);
  phone.platform.settings.authenticationResult.set('unavailable');

  await phone.runtime.settings.appLock.unlock();

  expect(isLocked(phone)).toBe(false);
});

test('the lock cannot be turned on without a device credential', async () => {
  const { platform, runtime } = new TestPhone();
  platform.settings.authenticationResult.set('unavailable');

  await runtime.settings.appLock.setEnabled(true);

  expect(runtime.settings.deviceSettings.get().isAppLockEnabled).toBe(false);
});

test('a cancelled prompt does not turn the lock off', async () => {
  const { platform, runtime } = await startPhoneWithLock();
  platform.settings.authenticationResult.set('cancelled');

  await runtime.settings.appLock.setEnabled(false);

  expect(runtime.settings.deviceSettings.get().isAppLockEnabled).toBe(true);
});

test('a process that cannot read the settings starts locked', async () => {
  const phone = await startPhoneWithLock();
  phone.killProcess();
  phone.platform.databases.corruptRecordTables.add('deviceSettings');

  phone.startProcess({ isForeground: true });

  expect(isLocked(phone)).toBe(true);
});
