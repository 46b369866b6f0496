import { EventEmitter } from 'node:events';

import { io, type Socket } from 'socket.io-client';

import { createLiveUpdates } from '../liveUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const API_URL = 'https://api.understory.test';
const onChange = jest.fn();
const emitter = new EventEmitter();
const socket = {
  active: true,
  connect: jest.fn(),
  disconnect: jest.fn(() => emitter.emit('disconnect')),
  off: () => emitter.removeAllListeners(),
  on: emitter.on.bind(emitter),
};
let disconnect: () => void;

function emitServerRefusal(event: 'disconnect' | 'connect_error'): void {
  socket.active = false;
  emitter.emit(event);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  socket.active = true;
  jest.mocked(io).mockReturnValue(socket as unknown as Socket);
  disconnect = createLiveUpdates(API_URL).connect('session-token', onChange);
});

afterEach(() => {
  disconnect();
  jest.useRealTimers();
});

test('connects by WebSocket with the token', () => {
  expect(io).toHaveBeenCalledWith(
    API_URL,
    expect.objectContaining({ auth: { token: 'session-token' }, transports: ['websocket'] }),
  );
});

test('reports the version of a change', () => {
  emitter.emit('changed', { version: 42 });

  expect(onChange.mock.calls).toEqual([[42]]);
});

test('reports null on connection', () => {
  emitter.emit('connect');

  expect(onChange.mock.calls).toEqual([[null]]);
});

test.each(['disconnect', 'connect_error'] as const)('reports null on a server %s', (event) => {
  emitServerRefusal(event);

  expect(onChange.mock.calls).toEqual([[null]]);
});

test('reconnects one second after the server closes the connection', () => {
  emitServerRefusal('disconnect');

  jest.advanceTimersByTime(1_000);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('doubles the delay after a second refusal', () => {
  emitServerRefusal('connect_error');
  jest.advanceTimersByTime(1_000);

  emitServerRefusal('connect_error');
  jest.advanceTimersByTime(1_999);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('leaves a transport failure to the reconnection of Socket.IO', () => {
  emitter.emit('disconnect');

  expect(jest.getTimerCount()).toBe(0);
});

test('does not reconnect after the caller disconnects', () => {
  emitServerRefusal('disconnect');

  disconnect();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
