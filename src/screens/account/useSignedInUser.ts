import { useSession } from '@/state/session';

/** Returns the account on a screen whose route requires sign-in. */
export function useSignedInUser() {
  const user = useSession((session) => session.user);
  if (!user) throw new Error('useSignedInUser requires a route with requires.signIn');
  return user;
}
