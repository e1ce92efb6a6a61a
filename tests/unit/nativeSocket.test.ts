import { DeviceEventEmitter, NativeModules } from 'react-native';

import { nativeSocket } from '@/adapters/socket';

const socketModule = NativeModules.WebSocketModule;

/** Connects through React Native's WebSocket class, whose native module the preset mocks. */
function connectSocket() {
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const connection = nativeSocket.connect('wss://server.test/ws', handlers);
  const id: number = socketModule.connect.mock.lastCall[3];
  const emitNativeEvent = (name: string, event = {}) =>
    DeviceEventEmitter.emit(name, { id, ...event });
  return { ...handlers, connection, id, emitNativeEvent };
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.defineProperty(globalThis, 'WebSocket', {
    value: jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default,
  });
});

test('text can be sent as soon as the socket opens', () => {
  const { connection, id, onOpen, emitNativeEvent } = connectSocket();
  onOpen.mockImplementation(() => connection.send('hello'));

  emitNativeEvent('websocketOpen');

  expect(socketModule.send).toHaveBeenCalledWith('hello', id);
});

test('a received message arrives as text', () => {
  const { onMessage, emitNativeEvent } = connectSocket();

  emitNativeEvent('websocketMessage', { type: 'text', data: '{"topic":"ready"}' });

  expect(onMessage).toHaveBeenCalledWith('{"topic":"ready"}');
});

test('a failed connection attempt is reported as one close', () => {
  const { onClose, emitNativeEvent } = connectSocket();

  emitNativeEvent('websocketFailed', { message: 'connection refused' });

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a socket that opens after close() is closed without authenticating', () => {
  const { connection, onOpen, emitNativeEvent } = connectSocket();
  connection.close();
  socketModule.close.mockClear();

  emitNativeEvent('websocketOpen');

  expect(onOpen).not.toHaveBeenCalled();
  expect(socketModule.close).toHaveBeenCalledTimes(1);
});
