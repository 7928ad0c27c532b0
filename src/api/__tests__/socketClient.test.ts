import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createSocketClient } from '../socketClient';
import type { PhoneProtocol } from '../socketProtocol';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function createClient({ connected = true } = {}) {
  const emitWithAck = jest.fn();
  const socket = Object.assign(new EventEmitter(), {
    connected,
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
    timeout: () => ({ emitWithAck }),
  });
  jest.mocked(io).mockReturnValue(socket as never);
  const onUnauthorized = jest.fn();
  const client = createSocketClient<PhoneProtocol>({
    url: 'http://127.0.0.1',
    onConnectionChange: () => {},
    onUnauthorized,
  });
  return { client, socket, emitWithAck, onUnauthorized };
}

const createHandshakeError = (code: string) =>
  Object.assign(new Error('refused'), { data: { code, message: 'refused' } });

it('does not emit while disconnected', async () => {
  const { client, emitWithAck } = createClient({ connected: false });

  await expect(client.request('orders:subscribe', {})).rejects.toMatchObject({
    code: 'no_connection',
  });

  expect(emitWithAck).not.toHaveBeenCalled();
});

it('rejects with the error in an acknowledgement', async () => {
  const { client, emitWithAck } = createClient();
  emitWithAck.mockResolvedValue({ ok: false, error: { code: 'forbidden', message: 'refused' } });

  await expect(client.request('orders:subscribe', {})).rejects.toMatchObject({ code: 'forbidden' });
});

it('reconnects after the server has closed the socket', () => {
  const { socket } = createClient();

  socket.emit('disconnect', 'io server disconnect');
  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('tries again after a handshake that failed on the server', () => {
  const { socket } = createClient();

  socket.emit('connect_error', createHandshakeError('unavailable'));
  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('reports a refused token and stays disconnected', () => {
  const { socket, onUnauthorized } = createClient();

  socket.emit('connect_error', createHandshakeError('unauthorized'));
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(socket.connect).not.toHaveBeenCalled();
});

it('cancels a scheduled reconnection on disconnect', () => {
  const { client, socket } = createClient();
  socket.emit('disconnect', 'io server disconnect');

  client.disconnect();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
