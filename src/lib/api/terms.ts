import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { saveGuestAcceptance } from '@/state/guestTerms';
import { updateSessionUser, useSession } from '@/state/session';

import bundledTerms from '../../../server/internal/terms/terms.json';
import { api, type Schemas } from './client';
import { hasErrorCode } from './errors';

export const termsQueryKey = ['terms'];

/** The newest known terms: the server's, else the cached ones, else those of this release. */
export function useTerms(): { terms: Schemas['Terms']; isVerifying: boolean } {
  const { data, isStale, isFetching, failureCount } = useQuery({
    queryKey: termsQueryKey,
    queryFn: ({ signal }) => api.get('/terms', { signal }),
    // Restoring the cache at launch and a `terms_required` response invalidate this query.
    staleTime: Infinity,
    retryOnMount: false,
    meta: { persist: true, isAccountIndependent: true },
  });
  return { terms: data ?? bundledTerms, isVerifying: isStale && isFetching && failureCount === 0 };
}

/** Stores the acceptance of a version: on the account, or for a guest on the device. */
export function useAcceptTerms() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (termsVersion: string) => {
      if (!useSession.getState().user) return saveGuestAcceptance(termsVersion);
      updateSessionUser(await api.post('/me/terms-acceptance', { body: { termsVersion } }));
    },
    onError: async (error) => {
      if (!hasErrorCode(error, 'terms_version_stale')) return;
      await queryClient.invalidateQueries({ queryKey: termsQueryKey });
    },
  });
}
