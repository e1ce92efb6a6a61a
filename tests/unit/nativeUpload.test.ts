import { nativeUpload } from '@/adapters/upload';
import { api, setApiUrl } from '@/lib/api/client';

import { mockServer } from '../support/mockServer';

// Phones run this build of axios, on React Native's XMLHttpRequest and FormData.
jest.mock('axios', () => {
  for (const name of ['XMLHttpRequest', 'FormData']) {
    const value = jest.requireActual(`react-native/Libraries/Network/${name}`).default;
    Object.defineProperty(globalThis, name, { value, writable: true, configurable: true });
  }
  return jest.requireActual('axios/dist/browser/axios.cjs');
});
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { sendRequest: jest.fn(), addListener: jest.fn() },
}));

const networking = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default;
const photo = { uri: 'file:///documents/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

// msw replaces XMLHttpRequest while it listens.
beforeAll(() => mockServer.close());

/** Starts an upload and returns what reaches the native networking module. */
async function captureUpload(fields?: Record<string, string>) {
  const nativeCall = new Promise<unknown[]>((resolve) =>
    networking.sendRequest.mockImplementation((...parameters: unknown[]) => resolve(parameters)),
  );
  setApiUrl('https://server.test');
  void api.post('/media', { body: await nativeUpload.createFormData(photo, fields) });
  const [, , , headers, body] = await nativeCall;
  return { headers, parts: (body as { getParts(): unknown[] }).getParts() };
}

test('a file is passed on by its URI, after the text fields', async () => {
  const { parts } = await captureUpload({ datum: 'wgs84' });

  expect(parts).toMatchObject([
    { fieldName: 'datum', string: 'wgs84' },
    { fieldName: 'file', ...photo },
  ]);
});

test('the content type is left to the native module, which adds the boundary', async () => {
  const { headers } = await captureUpload();

  expect(headers).not.toHaveProperty('content-type');
});
