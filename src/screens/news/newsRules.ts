import type { NewsPost } from '@/lib/api/news';
import { createTextSchema } from '@/lib/fieldSchemas';

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;

export const postTextSchema = createTextSchema({ min: 1, max: MAX_POST_LENGTH });
export const commentTextSchema = createTextSchema({ min: 1, max: MAX_COMMENT_LENGTH });

const EXCERPT_LENGTH = 120;
const EXCERPT_LINE_COUNT = 5;

/** The moderation state that posts and comments share. */
export type ReviewState = Pick<NewsPost, 'status' | 'takenDown' | 'rejectReason'>;

export function isPublic({ status, takenDown }: ReviewState): boolean {
  return status === 'approved' && !takenDown;
}

/** Returns the beginning of a long text, or the whole of a short one. */
export function getExcerpt(text: string): string {
  const firstLines = text.split('\n').slice(0, EXCERPT_LINE_COUNT).join('\n');
  return Array.from(firstLines).slice(0, EXCERPT_LENGTH).join('').trimEnd();
}

export function getPostTime(post: NewsPost): string {
  return post.publishedAt ?? post.createdAt;
}

/**
 * Inserts the viewer's posts that are not public into the feed by time. One that is older than
 * the loaded pages waits for its page, so that it does not jump when that page arrives.
 */
export function mergeOwnPosts(
  feed: readonly NewsPost[],
  ownPosts: readonly NewsPost[],
  hasNextPage: boolean,
): NewsPost[] {
  const getTimestamp = (post: NewsPost) => Date.parse(getPostTime(post));
  const lastPost = feed.at(-1);
  const earliestTimestamp = hasNextPage && lastPost ? getTimestamp(lastPost) : 0;
  const feedIds = new Set(feed.map((post) => post.id));
  const hiddenPosts = ownPosts.filter(
    (post) => !isPublic(post) && !feedIds.has(post.id) && getTimestamp(post) >= earliestTimestamp,
  );
  return [...hiddenPosts, ...feed].sort(
    (first, second) => getTimestamp(second) - getTimestamp(first),
  );
}
