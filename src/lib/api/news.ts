import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { hasErrorCode } from './errors';
import { createIdempotencyKey } from './idempotency';
import { usePagedQuery, type Page } from './pagination';
import { invalidateTopic } from './topics';

export type NewsPost = Schemas['NewsPost'];
export type NewsPostInput = Schemas['NewsPostInput'];

type PostPages = InfiniteData<Page<NewsPost>>;

const POST_LISTS_KEY = ['news', 'lists'];
const getPostKey = (postId: string) => ['news', 'post', postId];
const meta = { topics: ['news'], persist: true } as const;

export function useNewsFeed() {
  return usePagedQuery({
    queryKey: [...POST_LISTS_KEY, 'feed'],
    fetchPage: (cursor, signal) => api.get('/news', { query: { cursor }, signal }),
    meta,
  });
}

export function useMyNewsPosts({ enabled = true } = {}) {
  return usePagedQuery({
    queryKey: [...POST_LISTS_KEY, 'mine'],
    fetchPage: (cursor, signal) => api.get('/me/news', { query: { cursor }, signal }),
    meta,
    enabled,
  });
}

/** Shows the copy from a loaded list, also offline, until the request answers. */
export function useNewsPost(postId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: ({ signal }) => api.get('/news/{id}', { path: { id: postId }, signal }),
    initialData: () =>
      queryClient
        .getQueriesData<PostPages>({ queryKey: POST_LISTS_KEY })
        .map(([, list]) => findPost(list, postId))
        .find(Boolean),
    initialDataUpdatedAt: 0,
    meta,
  });
}

function findPost(list: PostPages | undefined, postId: string): NewsPost | undefined {
  return list?.pages.flatMap((page) => page.items).find((post) => post.id === postId);
}

/** Every other post keeps its object identity, so only this post's row renders again. */
function patchCachedPost(queryClient: QueryClient, postId: string, patch: Partial<NewsPost>) {
  const patchPost = (post: NewsPost) => (post.id === postId ? { ...post, ...patch } : post);
  queryClient.setQueryData<NewsPost>(getPostKey(postId), (post) => post && patchPost(post));
  queryClient.setQueriesData<PostPages>({ queryKey: POST_LISTS_KEY }, (list) => {
    if (!list || !findPost(list, postId)) return undefined;
    const pages = list.pages.map((page) => ({ ...page, items: page.items.map(patchPost) }));
    return { ...list, pages };
  });
}

type SavePostVariables = { input: NewsPostInput; idempotencyKey: string; editedPost?: NewsPost };

/** Creates a post, or edits `editedPost`. */
export function useSaveNewsPost() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ input, idempotencyKey, editedPost }: SavePostVariables) =>
      editedPost
        ? api.put('/news/{id}', {
            path: { id: editedPost.id },
            body: { ...input, contentVersion: editedPost.contentVersion },
          })
        : api.post('/news', { body: input, idempotencyKey }),
    onSuccess: (post) => patchCachedPost(queryClient, post.id, post),
    // A failure refetches too, so that a retry after a conflict names the current version.
    onSettled: () => void invalidateTopic(queryClient, 'news'),
  });
}

export function useDeleteNewsPost() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (postId: string) => api.delete('/news/{id}', { path: { id: postId } }),
    onSettled: () => void invalidateTopic(queryClient, 'news'),
  });
}

type LikeVariables = { liked: boolean; idempotencyKey: string };

/** The route toggles, so it takes a second request when the app's copy of the state was stale. */
async function sendLike(postId: string, { liked, idempotencyKey }: LikeVariables) {
  const toggleLike = (key: string) =>
    api.post('/news/{id}/like', { path: { id: postId }, idempotencyKey: key });
  const state = await toggleLike(idempotencyKey);
  return state.liked === liked ? state : toggleLike(`${idempotencyKey}-correction`);
}

/**
 * Shows the latest tap at once. The cache holds confirmed state only, so a failure rolls back
 * by itself. Taps on one post are sent in order. Remount the caller when `post.id` changes.
 */
export function useNewsLike(post: NewsPost, { onError }: { onError: (error: Error) => void }) {
  const queryClient = useQueryClient();
  const mutationKey = ['news', 'like', post.id];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: mutationKey.join('/') },
    mutationFn: (variables: LikeVariables) => sendLike(post.id, variables),
    retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, 'network_error'),
    onSuccess: (state) => patchCachedPost(queryClient, post.id, state),
    onError,
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => (state.variables as LikeVariables).liked,
  });

  const liked = pendingValues.at(-1) ?? post.liked;
  return {
    liked,
    likeCount: post.likeCount + Number(liked) - Number(post.liked),
    setLiked: (value: boolean) => mutate({ liked: value, idempotencyKey: createIdempotencyKey() }),
  };
}
