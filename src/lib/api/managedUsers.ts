import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { usePagedQuery } from './pagination';
import { invalidateAllTopics } from './topics';

const meta = { topics: ['moderation'] } as const;

function getUserKey(id: string) {
  return ['moderation', 'user', id];
}

export function useUserSearch(filter: { q: string; role?: Schemas['Role']; suspended?: boolean }) {
  return usePagedQuery({
    queryKey: ['moderation', 'users', filter],
    fetchPage: (cursor, signal) =>
      api.get('/moderation/users', { query: { ...filter, cursor }, signal }),
    placeholderData: keepPreviousData,
    meta,
  });
}

export function useManagedUser(id: string) {
  return useQuery({
    queryKey: getUserKey(id),
    queryFn: ({ signal }) => api.get('/moderation/users/{id}', { path: { id }, signal }),
    meta,
  });
}

export function useUserContent(id: string) {
  return usePagedQuery({
    queryKey: ['moderation', 'userContent', id],
    fetchPage: (cursor, signal) =>
      api.get('/moderation/users/{id}/content', { path: { id }, query: { cursor }, signal }),
    meta,
  });
}

function useUserMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Schemas['ManagedUser']>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (user) => {
      queryClient.setQueryData(getUserKey(user.id), user);
      void invalidateAllTopics(queryClient);
    },
  });
}

export function useSetRole() {
  return useUserMutation(
    ({ isGranted, ...path }: { id: string; role: Schemas['Role']; isGranted: boolean }) =>
      isGranted
        ? api.put('/moderation/users/{id}/roles/{role}', { path })
        : api.delete('/moderation/users/{id}/roles/{role}', { path }),
  );
}

export function useSuspendUser(id: string) {
  return useUserMutation((reason: string) =>
    api.put('/moderation/users/{id}/suspension', { path: { id }, body: { reason } }),
  );
}

export function useLiftSuspension(id: string) {
  return useUserMutation(() => api.delete('/moderation/users/{id}/suspension', { path: { id } }));
}

export function useResetProfile(id: string) {
  return useUserMutation((reason: string) =>
    api.post('/moderation/users/{id}/profile-reset', { path: { id }, body: { reason } }),
  );
}
