import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { invalidateTopic } from './topics';

export function useRiskKeywords() {
  return useQuery({
    queryKey: ['moderation', 'keywords'],
    queryFn: async ({ signal }) => (await api.get('/moderation/keywords', { signal })).items,
    meta: { topics: ['moderation'] },
  });
}

export function useAddRiskKeyword() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (keyword: string) => api.post('/moderation/keywords', { body: { keyword } }),
    onSuccess: () => invalidateTopic(queryClient, 'moderation'),
  });
}

export function useRemoveRiskKeyword() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.delete('/moderation/keywords/{id}', { path: { id } }),
    onSuccess: () => invalidateTopic(queryClient, 'moderation'),
  });
}
