import type { Query, QueryClient } from '@tanstack/react-query';

/** The subjects of the server's realtime events. */
export type Topic =
  | 'account'
  | 'listing'
  | 'moderation'
  | 'news'
  | 'notification'
  | 'order'
  | 'product'
  | 'profile'
  | 'store';

function isLoadingFirstData({ state }: Query): boolean {
  return state.fetchStatus === 'fetching' && state.data === undefined;
}

async function invalidateMatchingQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // An invalidation joins a first load instead of restarting it, and that response may be outdated.
  const firstLoads = queryClient.getQueryCache().findAll({ predicate }).filter(isLoadingFirstData);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** Refetches the mounted queries that list `topic` in `meta.topics` and marks the others stale. */
export function invalidateTopic(queryClient: QueryClient, topic: Topic): Promise<void> {
  return invalidateMatchingQueries(
    queryClient,
    ({ meta }) => meta?.topics?.includes(topic) ?? false,
  );
}

/** Refetches whatever an undelivered event could have changed. */
export function invalidateAllTopics(queryClient: QueryClient): Promise<void> {
  return invalidateMatchingQueries(queryClient, ({ meta }) => meta?.topics !== undefined);
}
