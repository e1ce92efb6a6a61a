import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';

import { persistQueryCache } from '@/lib/api/queryPersistence';
import { useSession } from '@/state/session';

function isAccountScoped(query: Query): boolean {
  return !query.meta?.isAccountIndependent;
}

/** Ensures that data loaded for one account, in memory or stored, never shows under another. */
export function useAccountScopedCache(): void {
  const queryClient = useQueryClient();
  const accountId = useSession((session) => session.user?.id);

  // Clears synchronously, so that no render combines the new account with the old data.
  useEffect(
    () =>
      useSession.subscribe((session, previous) => {
        if (session.user?.id === previous.user?.id) return;
        const queries = queryClient.getQueryCache().findAll({ predicate: isAccountScoped });
        queries.forEach((query) => query.reset());
      }),
    [queryClient],
  );

  // Reloads after the render, when guards have unmounted what the new account may not request.
  useEffect(() => {
    // A query's `enabled` option changes in an effect too, which may run after this one.
    queueMicrotask(() => {
      void queryClient.refetchQueries(
        { type: 'active', predicate: isAccountScoped },
        { cancelRefetch: false },
      );
    });
    return persistQueryCache(queryClient, accountId);
  }, [queryClient, accountId]);
}
