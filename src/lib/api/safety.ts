import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { invalidateAllTopics } from './topics';

export function useCreateReport() {
  return useMutation({
    mutationFn: (body: Schemas['ReportRequest']) => api.post('/reports', { body }),
  });
}

/** A block changes lists, details and counts of every kind, so all of them reload. */
export function useBlockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => api.put('/me/blocks/{userId}', { path: { userId } }),
    onSuccess: () => void invalidateAllTopics(queryClient),
  });
}
