import type { TestUser } from './testApi';
import terms from '../../server/internal/terms/terms.json';

export interface DeviceOptions {
  /** Starts signed in as this user. */
  user?: TestUser;
  /** Starts with the current terms accepted by the guest. */
  guestAcceptedTerms?: boolean;
}

export const SESSION_TOKEN_KEY = 'session-token';

function serializeStore(state: object): string {
  return JSON.stringify({ state, version: 0 });
}

/** Returns the AsyncStorage entries of a device that is already in the described state. */
export function createStoredState({ user, guestAcceptedTerms }: DeviceOptions): [string, string][] {
  const acceptance = guestAcceptedTerms
    ? { version: terms.version, acceptedAt: new Date().toISOString(), isTransferred: false }
    : null;
  return [
    ['session', serializeStore({ user: user?.user ?? null })],
    ['guest-terms', serializeStore({ acceptance })],
  ];
}
