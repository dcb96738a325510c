import { createServiceCall } from '../../src/entities/service-call';
import { getConfirmationId, putBinding } from '../support/binding-fixtures';
import { startTestHub } from '../support/test-hub';
import { waitUntil } from '../support/wait-until';
import { enqueueCommand, readSnapshot } from './mocks/companion-core';
import { nfcReader, presentTag } from './mocks/nfc-manager';
import { androidSystem, setAppState } from './mocks/react-native';
import { getNativeModule } from './native-module-mock';
import { addTestServer, startAndroidEntry } from './start-android-entry';

const TAG_ID = 'fbefbe00-1111-4222-8333-444455556666';
const companionWidgets = getNativeModule('CompanionWidgets');

async function startSignedInEntry() {
  const hub = await startTestHub();
  androidSystem.grantedPermissions.add('android.permission.ACCESS_LOCAL_NETWORK');
  const runtime = startAndroidEntry();
  await addTestServer(runtime, hub);
  return { hub, runtime, ...hub.entityIds };
}

function waitForCompletion(): Promise<unknown[]> {
  return waitUntil(() => {
    expect(companionWidgets.getCalls('completeCommand')).toHaveLength(1);
    return companionWidgets.getCalls('completeCommand').flat();
  });
}

test('Acceptance 8: a widget command that starts the process toggles a switch', async () => {
  const { hub, runtime, switch: entityId } = await startSignedInEntry();
  const { id } = putBinding(runtime, 'actionWidget', entityId, { call: createServiceCall(entityId, 'toggle') });
  runtime.stop();
  const createdAtMs = Date.now();

  enqueueCommand('widgets', JSON.stringify({ source: 'widget', bindingId: id, createdAtMs }));
  startAndroidEntry();

  expect(await waitForCompletion()).toEqual([createdAtMs, null, null]);
  expect((await hub.getState(entityId)).state).toBe('on');
  expect(readSnapshot('widgets')).toMatchObject({ actionWidgets: [{ id, stateText: 'On', status: 'ready' }] });
});

test('Acceptance 9: a scan that starts the process opens a confirmation, which unlocks the lock', async () => {
  const { hub, runtime, lock } = await startSignedInEntry();
  const { id } = putBinding(runtime, 'nfcTag', lock, { call: createServiceCall(lock, 'unlock') });
  runtime.stop();

  enqueueCommand('nfc', JSON.stringify({ source: 'nfc', bindingId: id, createdAtMs: Date.now() }));
  const { actions } = startAndroidEntry();
  const [, route] = await waitForCompletion();
  expect((await hub.getState(lock)).state).toBe('locked');
  await actions.confirmAction(getConfirmationId({ route: String(route) }), { source: 'nfc' });

  await waitUntil(async () => expect((await hub.getState(lock)).state).toBe('unlocked'));
});

test('launcher shortcuts are set when the UI appears', async () => {
  await startSignedInEntry();
  expect(companionWidgets.getCalls('setShortcuts')).toEqual([]);

  setAppState('active');

  expect(JSON.parse(String(companionWidgets.getCalls('setShortcuts')[0]?.[0]))).toMatchObject([{ route: '/assist' }]);
});

describe('writing a tag', () => {
  async function startWrite(signal = new AbortController().signal) {
    const result = startAndroidEntry().nfc.write(TAG_ID, signal);
    await waitUntil(() => expect(nfcReader.pendingRequest).not.toBeNull());
    return { result };
  }

  test('waits in reader mode, and leaves it when cancelled', async () => {
    const controller = new AbortController();
    const { result } = await startWrite(controller.signal);
    expect(nfcReader.registration).toMatchObject({ isReaderModeEnabled: true, readerModeFlags: 0xf });

    controller.abort();

    expect(await result).toEqual({ status: 'cancelled' });
    await waitUntil(() => expect(nfcReader.registration).toBeNull());
  });

  test.each([
    ['Ndef', 137, 'writeNdefMessage', 92],
    ['Ndef', 46, 'writeNdefMessage', 40],
    ['NdefFormatable', 0, 'formatNdef', 40],
  ])('a %s tag of %i bytes gets %s with %i bytes', async (tech, maxSize, method, byteCount) => {
    nfcReader.ndefStatus.maxSize = maxSize;
    const { result } = await startWrite();

    presentTag(tech);

    expect(await result).toEqual({ status: 'written' });
    expect(nfcReader.writes.map((write) => [write.method, write.bytes.length])).toEqual([[method, byteCount]]);
    await waitUntil(() => expect(nfcReader.registration).toBeNull());
  });

  test.each([
    ['readOnly', 'Ndef', { ndefStatus: { isWritable: false, maxSize: 137 } }],
    ['tagLost', 'Ndef', { writeError: 'android.nfc.TagLostException' }],
    ['unsupported', 'NfcA', {}],
  ])('reports %s', async (status, tech, readerState) => {
    Object.assign(nfcReader, readerState);
    const { result } = await startWrite();

    presentTag(tech);

    expect(await result).toEqual({ status });
    await waitUntil(() => expect(nfcReader.registration).toBeNull());
  });
});
