import type { SocketHandlers } from '@/adapters/socket';
import { connectRealtime } from '@/lib/api/realtime';

function startClient() {
  const attempts: SocketHandlers[] = [];
  const send = jest.fn();
  const callbacks = { onReady: jest.fn(), onEvent: jest.fn(), onDisconnect: jest.fn() };
  const stop = connectRealtime({
    ...callbacks,
    url: 'ws://server.test/ws',
    token: 'secret',
    socket: {
      connect(_url, handlers) {
        attempts.push(handlers);
        return { send, close: handlers.onClose };
      },
    },
  });

  /** Closes the current connection and returns the delay until the next attempt. */
  function measureReconnectDelayMs(): number {
    const closedAt = Date.now();
    attempts.at(-1)?.onClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  }

  return { attempts, send, stop, measureReconnectDelayMs, ...callbacks };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('the first message carries the token', () => {
  const { attempts, send } = startClient();

  attempts[0]?.onOpen();

  expect(send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('the reconnect delay doubles up to 30 seconds', () => {
  const { measureReconnectDelayMs } = startClient();

  const delays = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('authentication resets the reconnect delay', () => {
  const { attempts, measureReconnectDelayMs } = startClient();
  measureReconnectDelayMs();
  measureReconnectDelayMs();

  attempts.at(-1)?.onMessage('{"topic":"ready"}');

  expect(measureReconnectDelayMs()).toBe(1000);
});

test('a stopped client does not reconnect', () => {
  const { attempts, stop } = startClient();

  stop();
  jest.runAllTimers();

  expect(attempts).toHaveLength(1);
});
