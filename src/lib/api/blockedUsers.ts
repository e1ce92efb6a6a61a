import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { usePagedQuery } from './pagination';
import { invalidateAllTopics } from './topics';

export function useBlockedUsers() {
  return usePagedQuery({
    queryKey: ['blocked-users'],
    fetchPage: (cursor, signal) => api.get('/me/blocks', { query: { cursor }, signal }),
    staleTime: 0,
    meta: { topics: ['account'], persist: true },
  });
}

export function useUnblockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => api.delete('/me/blocks/{userId}', { path: { userId } }),
    // The user's content returns to every list and count.
    onSuccess: () => invalidateAllTopics(queryClient),
  });
}
