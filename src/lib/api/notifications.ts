import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useLanguage } from '@/hooks/useLanguage';
import { useSession } from '@/state/session';

import { api } from './client';
import { usePagedQuery } from './pagination';
import { invalidateTopic } from './topics';

export function useNotifications() {
  return usePagedQuery({
    // The server translates titles and bodies.
    queryKey: ['notifications', 'list', useLanguage()],
    fetchPage: (cursor, signal) => api.get('/me/notifications', { query: { cursor }, signal }),
    meta: { topics: ['notification'], persist: true },
  });
}

/** Returns the inbox badge's count; 0 for a guest. */
export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: ['notifications', 'unread-count'],
    queryFn: ({ signal }) => api.get('/me/notifications/unread-count', { signal }),
    enabled: useSession((session) => session.token !== null),
    meta: { topics: ['notification'], persist: true },
  });
  return data?.count ?? 0;
}

/** Marks the notifications in `ids` as read, or all of them without `ids`. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { ids?: string[] }) => api.post('/me/notifications/read', { body }),
    onSuccess: () => invalidateTopic(queryClient, 'notification'),
  });
}
