import { addCleanup } from '../support/cleanup';
import { waitUntil } from '../support/wait-until';
import { startAndroidProcess } from './android-process';
import { enqueueCommand, readSnapshot } from './mocks/companion-core';

function loadBridge(): typeof import('../../src/android/core/native-bridge') {
  startAndroidProcess();
  return require('../../src/android/core/native-bridge');
}

test('writes a snapshot under its name', () => {
  loadBridge().writeSnapshot('widgets', '{"version":1}');

  expect(readSnapshot('widgets')).toEqual({ version: 1 });
});

test('delivers the commands that were enqueued before JavaScript started', async () => {
  enqueueCommand('widget', 'first');
  enqueueCommand('widget', 'second');
  const commands: string[] = [];

  loadBridge().subscribeToCommands('widget', (json) => commands.push(json));

  await waitUntil(() => expect(commands).toEqual(['first', 'second']));
});

test('delivers each later command of its own channel once', async () => {
  const commands: string[] = [];
  loadBridge().subscribeToCommands('widget', (json) => commands.push(json));

  enqueueCommand('widget', 'first');
  enqueueCommand('nfc', 'other');
  enqueueCommand('widget', 'second');

  await waitUntil(() => expect(commands).toEqual(['first', 'second']));
});

test('leaves commands for the next subscriber after unsubscribing', async () => {
  const { subscribeToCommands } = loadBridge();
  const listener = jest.fn();
  subscribeToCommands('widget', jest.fn())();

  enqueueCommand('widget', 'first');
  subscribeToCommands('widget', listener);

  await waitUntil(() => expect(listener).toHaveBeenCalledWith('first'));
});

test('delivers the remaining commands when the listener throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  addCleanup(() => consoleError.mockRestore());
  enqueueCommand('widget', 'malformed');
  enqueueCommand('widget', '{"bindingId":"a"}');
  const commands: unknown[] = [];

  loadBridge().subscribeToCommands('widget', (json) => commands.push(JSON.parse(json)));

  await waitUntil(() => expect(commands).toEqual([{ bindingId: 'a' }]));
});
