import * as fc from 'fast-check';
import { FakeScheduler } from '../../dev/fake-platform/scheduler';
import { HubSocket } from './socket';

function createSocket() {
  const rawSocket = { send: jest.fn(), close: jest.fn() };
  const scheduler = new FakeScheduler('manual');
  return { socket: new HubSocket(rawSocket, scheduler, '2027.1.0'), rawSocket, scheduler };
}

test('matches results to commands in a coalesced frame', async () => {
  const { socket } = createSocket();
  const results = [socket.sendCommand({ type: 'first' }), socket.sendCommand({ type: 'second' })];

  socket.receiveFrame(
    '[{"id":2,"type":"result","success":true,"result":"b"},{"id":1,"type":"result","success":true,"result":"a"}]',
  );

  await expect(Promise.all(results)).resolves.toEqual(['a', 'b']);
});

test("a refusal carries the hub's reason", async () => {
  const { socket } = createSocket();
  const result = socket.sendCommand({ type: 'call_service' });

  socket.receiveFrame(
    '{"id":1,"type":"result","success":false,"error":{"code":"not_found","message":"No such service"}}',
  );

  await expect(result).rejects.toMatchObject({
    code: 'commandFailed',
    hubError: { code: 'not_found', message: 'No such service' },
  });
});

test('closing rejects pending commands', async () => {
  const { socket } = createSocket();
  const result = socket.sendCommand({ type: 'get_config' });

  socket.close();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test('a missing pong closes the socket', async () => {
  const { socket, scheduler, rawSocket } = createSocket();
  const result = socket.ping(5_000);

  scheduler.advance(5_000);

  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
  expect(rawSocket.close).toHaveBeenCalledTimes(1);
});

test('a frame over 64 MB closes the socket with its cause', () => {
  const { socket } = createSocket();
  const onClose = jest.fn();
  socket.onClose.subscribe(onClose);

  socket.receiveFrame(' '.repeat(64 * 1024 * 1024 + 1));

  expect(onClose).toHaveBeenCalledWith(expect.objectContaining({ code: 'frameTooLarge' }));
});

test('events still arrive after any malformed frame', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (frame) => {
      const { socket } = createSocket();
      const onEvent = jest.fn();
      socket.subscribe({ type: 'subscribe_entities' }, onEvent);

      socket.receiveFrame(frame);
      socket.receiveFrame('{"id":1,"type":"event","event":"good"}');

      expect(onEvent).toHaveBeenLastCalledWith('good');
    }),
    { seed: 1, numRuns: 300 },
  );
});
