import { useMutation } from '@tanstack/react-query';

import { adoptGuestValues } from '@/state/accountStore';
import { takeTransferableVersion } from '@/state/guestTerms';
import { endSession, startSession, useSession } from '@/state/session';

import { api, type Schemas } from './client';

export function useRequestSignInCode() {
  return useMutation({
    mutationFn: (phone: string) => api.post('/auth/code', { body: { phone } }),
  });
}

/** Returns the account with the guest's terms acceptance applied, if one is left to transfer. */
async function transferGuestAcceptance({ token, user }: Schemas['SignInResult']) {
  const termsVersion = takeTransferableVersion();
  if (!termsVersion || termsVersion === user.termsVersion) return user;
  // If the transfer fails the sign-in stands, and the gate asks the account itself.
  return api.post('/me/terms-acceptance', { body: { termsVersion }, token }).catch(() => user);
}

export function useSignIn() {
  return useMutation({
    mutationFn: async (body: Schemas['SignInRequest']) => {
      const result = await api.post('/auth/verify', { body });
      const user = await transferGuestAcceptance(result);
      adoptGuestValues(user.id);
      startSession(result.token, user);
      return result;
    },
  });
}

/** Signs out at once, also offline. A session that could not be revoked expires on the server. */
export function signOut(): void {
  const { token } = useSession.getState();
  endSession();
  if (token) api.post('/auth/logout', { token }).catch(() => undefined);
}
