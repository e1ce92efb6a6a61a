import type { QueryClient } from '@tanstack/react-query';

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

/** Refetches the mounted queries that list `topic` in `meta.topics` and marks the others stale. */
export function invalidateTopic(queryClient: QueryClient, topic: Topic): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => query.meta?.topics?.includes(topic) ?? false,
  });
}

/** Refetches whatever an undelivered event could have changed. */
export function invalidateAllTopics(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => query.meta?.topics !== undefined });
}
