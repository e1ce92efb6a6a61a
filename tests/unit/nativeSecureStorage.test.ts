import ExpoSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { nativeSecureStorage } from '@/adapters/secureStorage';
import type { Schemas } from '@/lib/api/client';
import { endSession, restoreSessionToken, useSession } from '@/state/session';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
}));

const user = { id: 'stored-user' } as Schemas['Account'];

beforeEach(() => {
  jest.resetAllMocks();
  endSession();
  ExpoSecureStore.getValueWithKeyAsync.mockResolvedValue('stored-token');
});

test('a value is kept out of backups', async () => {
  await nativeSecureStorage.setItem('session-token', 'secret');

  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'session-token', {
    keychainAccessible: 'this device only',
  });
});

test("the keychain's token completes the stored user's session", async () => {
  useSession.setState({ user });

  await restoreSessionToken(nativeSecureStorage);

  expect(useSession.getState().token).toBe('stored-token');
});

test('a token that outlived a reinstall is deleted', async () => {
  await restoreSessionToken(nativeSecureStorage);

  expect(useSession.getState().token).toBeNull();
  expect(ExpoSecureStore.deleteValueWithKeyAsync).toHaveBeenCalledWith('session-token', {});
});

test('a token that cannot be decrypted signs out', async () => {
  useSession.setState({ user });
  ExpoSecureStore.getValueWithKeyAsync.mockRejectedValue(new Error('the key is invalidated'));

  await restoreSessionToken(nativeSecureStorage);

  expect(useSession.getState().user).toBeNull();
});
