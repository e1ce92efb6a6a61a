import type { QueryClient } from '@tanstack/react-query';

import type { Viewer } from '@/lib/access';
import { getTerms } from '@/lib/api/terms';
import { useGuestTerms } from '@/state/guestTerms';
import { useSession } from '@/state/session';

import { selectAcceptedVersion, useTermsAcceptance } from './useTermsAcceptance';

export function useViewer(): Viewer {
  const roles = useSession((session) => session.user?.roles ?? null);
  return { roles, hasAcceptedTerms: useTermsAcceptance().isAccepted };
}

/** Returns the current value of `useViewer`, for a callback that outlives its component. */
export function getViewer(queryClient: QueryClient): Viewer {
  const { user } = useSession.getState();
  const acceptedVersion = selectAcceptedVersion(user, useGuestTerms.getState().acceptance?.version);
  return {
    roles: user?.roles ?? null,
    hasAcceptedTerms: acceptedVersion === getTerms(queryClient).version,
  };
}
