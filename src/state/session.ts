import type { SecureStorageAdapter } from '@/adapters/secureStorage';
import type { components } from '@/lib/api/schema.gen';

import { createDeviceStore } from './createDeviceStore';

type Account = components['schemas']['Account'];
type Role = components['schemas']['Role'];

interface Session {
  token: string | null;
  user: Account | null;
  /** True from the server's refusal of the token until the next sign-in. */
  hasExpired: boolean;
}

const TOKEN_KEY = 'session-token';
const GUEST_SESSION: Session = { token: null, user: null, hasExpired: false };

export const useSession = createDeviceStore('session', GUEST_SESSION, ['token', 'hasExpired']);

export function useHasRole(role: Role): boolean {
  return useSession((session) => session.user?.roles.includes(role) ?? false);
}

export function startSession(token: string, user: Account): void {
  useSession.setState({ token, user, hasExpired: false });
}

export function endSession(): void {
  useSession.setState(GUEST_SESSION);
}

export function expireSession(): void {
  useSession.setState({ ...GUEST_SESSION, hasExpired: true });
}

export function updateSessionUser(user: Account): void {
  useSession.setState((session) => (session.user?.id === user.id ? { user } : session));
}

/**
 * Completes the hydrated session with its token. The iOS keychain survives a reinstall and
 * AsyncStorage does not, so a token without a stored user is deleted. An unreadable token signs out.
 */
export async function restoreSessionToken(secureStorage: SecureStorageAdapter): Promise<void> {
  const { user } = useSession.getState();
  const token = await secureStorage.getItem(TOKEN_KEY).catch(() => null);
  if (user && token) {
    startSession(token, user);
    return;
  }
  endSession();
  await secureStorage.removeItem(TOKEN_KEY);
}

/** Writes each token change to `secureStorage` until the returned function is called. */
export function persistSessionToken(secureStorage: SecureStorageAdapter): () => void {
  return useSession.subscribe(({ token }, previous) => {
    if (token === previous.token) return;
    void (token ? secureStorage.setItem(TOKEN_KEY, token) : secureStorage.removeItem(TOKEN_KEY));
  });
}
