import { WebSocket } from 'ws';

import type { FileSharingAdapter, TextFile } from '@/adapters/fileSharing';
import type { NetworkAdapter } from '@/adapters/network';
import type { SecureStorageAdapter } from '@/adapters/secureStorage';
import type { SocketAdapter, SocketHandlers } from '@/adapters/socket';
import { createTextFormData, type UploadAdapter } from '@/adapters/upload';

export function createFakeFileSharing() {
  const sharedFiles: TextFile[] = [];
  const adapter: FileSharingAdapter = {
    shareTextFile: async (file) => void sharedFiles.push(file),
  };
  return { ...adapter, sharedFiles };
}

export function createFakeNetwork() {
  let isReachable = true;
  let listener: ((isReachable: boolean) => void) | undefined;
  const adapter: NetworkAdapter = {
    watchReachability(_probeUrl, onChange) {
      listener = onChange;
      onChange(isReachable);
      return () => (listener = undefined);
    },
  };
  function setReachable(value: boolean): void {
    isReachable = value;
    listener?.(value);
  }
  return { ...adapter, setReachable };
}

export function createFakeSecureStorage(): SecureStorageAdapter {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Real sockets. `openSockets` holds those on which the server has answered. */
export function createNodeSocket() {
  const openSockets = new Set<WebSocket>();
  function connect(url: string, handlers: SocketHandlers) {
    const socket = new WebSocket(url);
    socket.on('open', handlers.onOpen);
    socket.on('message', (data) => {
      openSockets.add(socket);
      handlers.onMessage(data.toString());
    });
    socket.on('close', () => {
      openSockets.delete(socket);
      handlers.onClose();
    });
    // "close" follows every error; without a listener Node would throw it.
    socket.on('error', () => {});
    // `close()` starts a 30 s timer for the closing handshake, which would outlive the test.
    return { send: (text: string) => socket.send(text), close: () => socket.terminate() };
  }
  return { ...({ connect } satisfies SocketAdapter), openSockets };
}

/** Reads base64 data: URIs. */
export const nodeUpload: UploadAdapter = {
  async createFormData({ uri, name, type }, fields) {
    const content = Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
    const formData = createTextFormData(fields);
    formData.append('file', new Blob([content], { type }), name);
    return formData;
  },
};
