import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { useHasRole } from '@/state/session';

import { api, type Schemas } from './client';
import { usePagedQuery, type Page } from './pagination';
import { invalidateAllTopics, invalidateTopic } from './topics';

const QUEUE_KEY = ['moderation', 'queue'];
const REPORTS_KEY = ['moderation', 'reports'];
const meta = { topics: ['moderation'] } as const;

export const MAX_BULK_APPROVAL_COUNT = 50;

/** Drops handled cards at once, so that the moderator does not wait for the list to reload. */
function removeTargets(queryClient: QueryClient, queryKey: QueryKey, targetIds: string[]): void {
  queryClient.setQueriesData<InfiniteData<Page<{ targetId: string }>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter((item) => !targetIds.includes(item.targetId)),
        })),
      },
  );
}

export function countPendingItems(counts: Schemas['ModerationCounts']): number {
  return counts.listing + counts.news + counts.comment + counts.product + counts.profile;
}

/** Stays idle for anyone but a moderator. */
export function useModerationCounts() {
  return useQuery({
    queryKey: ['moderation', 'counts'],
    queryFn: ({ signal }) => api.get('/moderation/counts', { signal }),
    enabled: useHasRole('moderator'),
    meta,
  });
}

export function useModerationQueue(filter: {
  targetType?: Schemas['ReviewTargetType'];
  ownerId?: string;
}) {
  return usePagedQuery({
    queryKey: [...QUEUE_KEY, filter],
    fetchPage: (cursor, signal) =>
      api.get('/moderation/queue', { query: { ...filter, cursor }, signal }),
    meta,
  });
}

/** The queue also reloads after a refusal, because a 409 means that the card is out of date. */
export function useDecideContent() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ModerationDecisionRequest']) =>
      api.post('/moderation/decisions', { body }),
    onSuccess: ({ targetId }) => removeTargets(queryClient, QUEUE_KEY, [targetId]),
    onSettled: () => void invalidateTopic(queryClient, 'moderation'),
  });
}

export function useApproveComments() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (items: Schemas['CommentVersion'][]) =>
      api.post('/moderation/comment-approvals', { body: { items } }),
    onSuccess: ({ approvedIds }) => removeTargets(queryClient, QUEUE_KEY, approvedIds),
    onSettled: () => void invalidateTopic(queryClient, 'moderation'),
  });
}

export function useReportGroups(ownerId?: string) {
  return usePagedQuery({
    queryKey: [...REPORTS_KEY, ownerId],
    fetchPage: (cursor, signal) =>
      api.get('/moderation/reports', { query: { ownerId, cursor }, signal }),
    meta,
  });
}

export function useResolveReports() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ReportResolutionRequest']) =>
      api.post('/moderation/report-resolutions', { body }),
    onSuccess: (_, { targetId }) => removeTargets(queryClient, REPORTS_KEY, [targetId]),
    onSettled: () => void invalidateAllTopics(queryClient),
  });
}

export function useTakedowns() {
  return usePagedQuery({
    queryKey: ['moderation', 'takedowns'],
    fetchPage: (cursor, signal) => api.get('/moderation/takedowns', { query: { cursor }, signal }),
    meta,
  });
}

export function useTakeDownTarget() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['TakedownRequest']) => api.post('/moderation/takedowns', { body }),
    onSettled: () => void invalidateAllTopics(queryClient),
  });
}

export function useRestoreTarget() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (path: { targetType: Schemas['TakedownTargetType']; id: string }) =>
      api.delete('/moderation/takedowns/{targetType}/{id}', { path }),
    onSettled: () => invalidateAllTopics(queryClient),
  });
}

export function useAuditLog(subjectId?: string) {
  return usePagedQuery({
    queryKey: ['moderation', 'auditLog', subjectId],
    fetchPage: (cursor, signal) =>
      api.get('/moderation/audit-log', { query: { subjectId, cursor }, signal }),
    meta,
  });
}
