import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { saveGuestAcceptance } from '@/state/guestTerms';
import { updateSessionUser, useSession } from '@/state/session';

import { accountQueryKey } from './account';
import { api, type Schemas } from './client';
import { hasErrorCode } from './errors';
import bundledTerms from '../../../server/internal/terms/terms.json';

const TERMS_STALE_TIME_MS = 60 * 60 * 1000;

/** Loaded at launch, on a resume once stale, and when the server reports another version. */
export const termsQuery = queryOptions({
  queryKey: ['terms'],
  queryFn: ({ signal }) => api.get('/terms', { signal }),
  staleTime: TERMS_STALE_TIME_MS,
  refetchOnMount: false,
  retryOnMount: false,
  meta: { persist: true, isAccountIndependent: true },
});

/**
 * Returns the newest known terms: the server's, else the cached ones, else those of this release.
 * `isVerifying` is true during the first attempt of a load.
 */
export function useTerms(): { terms: Schemas['Terms']; isVerifying: boolean } {
  const { data, isFetching, failureCount } = useQuery(termsQuery);
  return { terms: data ?? bundledTerms, isVerifying: isFetching && failureCount === 0 };
}

export function getTerms(queryClient: QueryClient): Schemas['Terms'] {
  return queryClient.getQueryData(termsQuery.queryKey) ?? bundledTerms;
}

/** Stores the acceptance of a version: on the account, or for a guest on the device. */
export function useAcceptTerms() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (termsVersion: string) => {
      if (!useSession.getState().user) return saveGuestAcceptance(termsVersion);
      const account = await api.post('/me/terms-acceptance', { body: { termsVersion } });
      await queryClient.cancelQueries({ queryKey: accountQueryKey });
      updateSessionUser(account);
    },
    onError: async (error) => {
      if (hasErrorCode(error, 'terms_version_stale')) {
        await queryClient.invalidateQueries(termsQuery);
      }
    },
  });
}
