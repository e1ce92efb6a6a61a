import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { usePagedQuery } from './pagination';
import { invalidateTopic } from './topics';

export type Comment = Schemas['Comment'];

export function useComments(postId: string) {
  return usePagedQuery({
    queryKey: ['news', 'comments', postId],
    fetchPage: (cursor, signal) =>
      api.get('/news/{id}/comments', { path: { id: postId }, query: { cursor }, signal }),
    meta: { topics: ['news'], persist: true },
  });
}

/** Any change to a comment can also change its post's count. */
function useCommentMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => void invalidateTopic(queryClient, 'news') });
}

export function useCreateComment(postId: string) {
  return useCommentMutation(({ text, idempotencyKey }: { text: string; idempotencyKey: string }) =>
    api.post('/news/{id}/comments', { path: { id: postId }, body: { text }, idempotencyKey }),
  );
}

export function useUpdateComment({ id, contentVersion }: Comment) {
  return useCommentMutation((text: string) =>
    api.put('/comments/{id}', { path: { id }, body: { text, contentVersion } }),
  );
}

export function useDeleteComment() {
  return useCommentMutation((id: string) => api.delete('/comments/{id}', { path: { id } }));
}
