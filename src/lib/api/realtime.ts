import type { SocketAdapter, SocketConnection } from '@/adapters/socket';

import type { Topic } from './topics';

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface RealtimeOptions {
  socket: SocketAdapter;
  url: string;
  token: string;
  /** Called after each authentication; events before it were not delivered. */
  onReady(): void;
  onEvent(topic: Topic): void;
  onDisconnect(): void;
}

/** Exponential backoff with jitter, so that clients do not return together after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

/** Keeps an authenticated socket open until the returned function is called. */
export function connectRealtime(options: RealtimeOptions): () => void {
  let connection: SocketConnection;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isReady = false;
  let isStopped = false;

  function handleMessage(text: string): void {
    if (isStopped) return;
    const { topic } = JSON.parse(text) as { topic: Topic | 'ready' };
    if (topic !== 'ready') return options.onEvent(topic);
    failureCount = 0;
    isReady = true;
    options.onReady();
  }

  function handleClose(): void {
    if (isStopped) return;
    if (isReady) options.onDisconnect();
    isReady = false;
    reconnectTimer = setTimeout(openConnection, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function openConnection(): void {
    connection = options.socket.connect(options.url, {
      onOpen: () => connection.send(JSON.stringify({ token: options.token })),
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  openConnection();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    connection.close();
  };
}
