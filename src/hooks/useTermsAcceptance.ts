import type { Schemas } from '@/lib/api/client';
import { useTerms } from '@/lib/api/terms';
import { useGuestTerms } from '@/state/guestTerms';
import { useSession } from '@/state/session';

/** The guest's acceptance counts only while signed out. */
export function selectAcceptedVersion(user: Schemas['Account'] | null, guestVersion?: string) {
  return user ? user.termsVersion : guestVersion;
}

/** Compares the current terms with the version that the viewer accepted. */
export function useTermsAcceptance() {
  const { terms, isVerifying } = useTerms();
  const user = useSession((session) => session.user);
  const guestVersion = useGuestTerms((state) => state.acceptance?.version);
  const acceptedVersion = selectAcceptedVersion(user, guestVersion);
  return { terms, isVerifying, acceptedVersion, isAccepted: acceptedVersion === terms.version };
}
