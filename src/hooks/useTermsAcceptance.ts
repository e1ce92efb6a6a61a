import { useTerms } from '@/lib/api/terms';
import { useGuestTerms } from '@/state/guestTerms';
import { useSession } from '@/state/session';

/** Compares the current terms with the account's acceptance or, when signed out, the guest's. */
export function useTermsAcceptance() {
  const { terms, isVerifying } = useTerms();
  const user = useSession((session) => session.user);
  const guestVersion = useGuestTerms((state) => state.acceptance?.version);
  const acceptedVersion = user ? user.termsVersion : guestVersion;
  return { terms, isVerifying, acceptedVersion, isAccepted: acceptedVersion === terms.version };
}
