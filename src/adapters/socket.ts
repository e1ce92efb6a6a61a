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
    let isClosed = false;
    // Android ignores close() until the connection is open, so the call is repeated then.
    socket.onopen = () => (isClosed ? socket.close() : handlers.onOpen());
    socket.onmessage = (event) => handlers.onMessage(String(event.data));
    socket.onclose = () => handlers.onClose();
    return {
      send: (text) => socket.send(text),
      close() {
        isClosed = true;
        socket.close();
      },
    };
  },
};
