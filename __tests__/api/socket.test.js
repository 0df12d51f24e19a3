import { EventEmitter } from 'events';
import { io } from 'socket.io-client';
import { openSocket } from '../../src/api/socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

const openFakeSocket = (apiUrl = 'https://clinic.example') => {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    onAny: jest.fn(),
    off: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  io.mockReturnValue(socket);
  const onRefusal = jest.fn();
  const closeSocket = openSocket({ apiUrl, onConnect: jest.fn(), onRefusal });
  return { socket, onRefusal, closeSocket };
};

const emitRefusal = (socket, eventName) => {
  socket.active = false;
  socket.emit(eventName);
};

it.each([
  ['http://10.0.2.2:8000', 'http://10.0.2.2:8000', '/socket.io'],
  ['https://clinic.example/api', 'https://clinic.example', '/api/socket.io'],
])('splits %s into an origin and a socket path', (apiUrl, origin, path) => {
  openFakeSocket(apiUrl);

  expect(io).toHaveBeenLastCalledWith(
    origin,
    expect.objectContaining({ path, transports: ['websocket'] }),
  );
});

it.each(['connect_error', 'disconnect'])(
  'connects again after a refusal that arrives as %s',
  eventName => {
    const { socket } = openFakeSocket();

    emitRefusal(socket, eventName);
    jest.runAllTimers();

    expect(socket.connect).toHaveBeenCalledTimes(1);
  },
);

it('does not report a network failure as a refusal', () => {
  const { socket, onRefusal } = openFakeSocket();

  socket.emit('connect_error');

  expect(onRefusal).not.toHaveBeenCalled();
});

it('does not connect again once it is closed', () => {
  const { socket, closeSocket } = openFakeSocket();
  emitRefusal(socket, 'connect_error');

  closeSocket();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
