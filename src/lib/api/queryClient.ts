import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { accountQueryKey } from './account';
import { ApiError, hasErrorCode } from './errors';
import { termsQuery } from './terms';
import type { Topic } from './topics';

interface AppQueryMeta extends Record<string, unknown> {
  /** The realtime topics whose events refetch the query. */
  topics?: readonly Topic[];
  /** Keeps the data (of a paged query, the first page) on the device for offline use. */
  persist?: boolean;
  /** The data is the same for every account, so an account change keeps it. */
  isAccountIndependent?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: AppQueryMeta;
  }
}

const STALE_TIME_MS = 15_000;

// The default, a timer, would let a frame show the previous account's data under the new session.
notifyManager.setScheduler(queueMicrotask);

/** A refusal (4xx) would repeat, and a timeout has already taken 15 s. */
function shouldRetry(failureCount: number, error: Error): boolean {
  if (failureCount > 0 || !(error instanceof ApiError)) return false;
  return error.status === undefined ? error.code !== 'timeout' : error.status >= 500;
}

export function createQueryClient(): QueryClient {
  // The server has newer terms than the app: reloading them makes the guard show the gate.
  function reloadTermsIfRequired(error: Error): void {
    if (!hasErrorCode(error, 'terms_required')) return;
    void queryClient.invalidateQueries(termsQuery);
    void queryClient.invalidateQueries({ queryKey: accountQueryKey });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: reloadTermsIfRequired }),
    mutationCache: new MutationCache({ onError: reloadTermsIfRequired }),
    defaultOptions: {
      // A query that is collected would also leave the stored cache.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetry },
      // An offline write fails at once instead of being sent later without the user watching.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
