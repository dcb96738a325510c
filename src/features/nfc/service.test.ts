import { createFakeTag, type FakeTag } from '../../../dev/fake-platform/nfc';
import { getConfirmationId, putBinding, restartHeadless } from '../../../test/support/binding-fixtures';
import { startFakeHub, startPhone, TestPhone } from '../../../test/support/test-phone';
import { describeWriteFailure, type WriteResult } from './write-tag';

const TAG_ID = 'fbefbe00-1111-4222-8333-444455556666';

async function writeTag(phone: TestPhone, tag: FakeTag): Promise<WriteResult> {
  const result = phone.runtime.nfc.write(TAG_ID, new AbortController().signal);
  await phone.platform.nfc.presentTag(tag);
  return result;
}

async function startTagPhone(entityId: string) {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  putBinding(phone.runtime, 'nfcTag', entityId, { id: TAG_ID });
  restartHeadless(phone);
  /** The round trip lets a report that is already on its way arrive first. */
  const getScannedIds = async (): Promise<unknown[]> => {
    await phone.connection.webhook.sendOnce({ type: 'get_config' });
    return hub.events.filter((event) => event.event_type === 'tag_scanned').map(({ data }) => data.tag_id);
  };
  return { hub, phone, nfc: phone.platform.nfc, getScannedIds };
}

describe('writing', () => {
  test.each<[Partial<FakeTag>, WriteResult['status']]>([
    [{ kind: 'unformatted' }, 'written'],
    [{ isWritable: false }, 'readOnly'],
    [{ kind: 'unsupported' }, 'unsupported'],
    [{ isLostDuringWrite: true }, 'tagLost'],
    [{ kind: 'unformatted', isLostDuringWrite: true }, 'formatFailed'],
  ])('a tag with %j ends as %s', async (properties, status) => {
    expect(await writeTag(new TestPhone(), createFakeTag(properties))).toEqual({ status });
  });

  test.each([
    ['off', 'nfcOff'],
    ['missing', 'nfcMissing'],
  ] as const)('with NFC %s ends as %s', async (state, status) => {
    const phone = new TestPhone();
    phone.platform.nfc.state.set(state);

    expect(await writeTag(phone, createFakeTag())).toEqual({ status });
  });

  test('a tag that is too small names its capacity', async () => {
    const result = await writeTag(new TestPhone(), createFakeTag({ capacityBytes: 32 }));

    expect(result.status === 'tooSmall' && describeWriteFailure(result).message).toBe(
      'It holds 32 bytes, and 40 are needed. Use a larger tag.',
    );
  });

  test('can be cancelled', async () => {
    const controller = new AbortController();
    const result = new TestPhone().runtime.nfc.write(TAG_ID, controller.signal);

    controller.abort();

    expect(await result).toEqual({ status: 'cancelled' });
  });
});

describe('a scan', () => {
  test('of a 46-byte tag runs its action and is reported under its UUID', async () => {
    const { hub, phone, nfc, getScannedIds } = await startTagPhone('switch.coffee_maker');
    const tag = createFakeTag({ capacityBytes: 46 });
    await writeTag(phone, tag);

    expect(await nfc.presentTag(tag)).toEqual({ message: 'Test: Done' });
    expect(hub.getState('switch.coffee_maker')?.state).toBe('on');
    expect(await getScannedIds()).toEqual([TAG_ID]);
  });

  test('of an unknown tag opens its screen and is not reported', async () => {
    const { nfc, getScannedIds } = await startTagPhone('switch.coffee_maker');

    expect(await nfc.scan('other')).toEqual({ route: '/tag/other' });
    expect(await getScannedIds()).toEqual([]);
  });

  test('does not run the binding of a widget', async () => {
    const { hub, phone, nfc } = await startTagPhone('switch.coffee_maker');
    const { id } = putBinding(phone.runtime, 'actionWidget', 'switch.coffee_maker');

    await nfc.scan(id);

    expect(hub.serviceCalls).toEqual([]);
    expect(phone.runtime.nfc.getFreeId(id)).toBeNull();
  });

  test('is reported when its switch is unavailable', async () => {
    const { nfc, getScannedIds } = await startTagPhone('switch.pond_pump');

    expect(await nfc.scan(TAG_ID)).toEqual({ message: 'Test: This device is unavailable.' });
    expect(await getScannedIds()).toEqual([TAG_ID]);
  });

  test('is not reported when its lock is unavailable, since nobody confirmed', async () => {
    const { hub, nfc, getScannedIds } = await startTagPhone('lock.front_door');
    hub.setState('lock.front_door', 'unavailable');

    await nfc.scan(TAG_ID);

    expect(await getScannedIds()).toEqual([]);
  });

  test('is not reported after a wrong code', async () => {
    const { phone, nfc, getScannedIds } = await startTagPhone('lock.back_door');
    const confirmationId = getConfirmationId(await nfc.scan(TAG_ID));

    await phone.runtime.actions.confirmAction(confirmationId, { source: 'nfc', code: '0000' });

    expect(await getScannedIds()).toEqual([]);
  });

  test('that is older than 10 s neither runs nor is reported', async () => {
    const { hub, phone, nfc, getScannedIds } = await startTagPhone('switch.coffee_maker');
    phone.killProcess();
    const scan = nfc.scan(TAG_ID);

    phone.platform.scheduler.advance(10_001);
    phone.startProcess({ isForeground: false });

    expect(await scan).toEqual({ message: 'Test: That took too long, so nothing was sent. Try again.' });
    expect([...hub.serviceCalls, ...(await getScannedIds())]).toEqual([]);
  });
});
