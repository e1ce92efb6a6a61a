export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called after a failed connection attempt too. */
  onClose(): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface SocketAdapter {
  connect(url: string, handlers: SocketHandlers): SocketConnection;
}

export const nativeSocket: SocketAdapter = {
  connect(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = (event) => handlers.onMessage(String(event.data));
    socket.onclose = () => handlers.onClose();
    return socket;
  },
};
