import { randomUUID } from 'node:crypto';

import type { Comment } from '@/lib/api/comments';
import type { NewsPost } from '@/lib/api/news';

import { createUser, type TestUser } from './testApi';

export function createUniqueText(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

/** Approves a post or comment, or rejects it when `rejectReason` is given. */
export async function decideNewsContent(content: NewsPost | Comment, rejectReason?: string) {
  const moderator = await createUser({ roles: ['moderator'] });
  await moderator.api.post('/moderation/decisions', {
    body: {
      targetType: 'postId' in content ? 'comment' : 'news',
      targetId: content.id,
      contentVersion: content.contentVersion,
      decision: rejectReason ? 'reject' : 'approve',
      reason: rejectReason,
    },
  });
}

export function createPendingPost(author: TestUser, text = createUniqueText('Night market')) {
  return author.api.post('/news', { body: { text } });
}

export async function createApprovedPost(author: TestUser, text?: string): Promise<NewsPost> {
  const post = await createPendingPost(author, text);
  await decideNewsContent(post);
  return post;
}

export function createPendingComment(
  author: TestUser,
  postId: string,
  text = createUniqueText('See you'),
) {
  return author.api.post('/news/{id}/comments', { path: { id: postId }, body: { text } });
}

export async function createApprovedComment(
  author: TestUser,
  postId: string,
  text?: string,
): Promise<Comment> {
  const comment = await createPendingComment(author, postId, text);
  await decideNewsContent(comment);
  return comment;
}

export function getPost(viewer: TestUser, postId: string): Promise<NewsPost> {
  return viewer.api.get('/news/{id}', { path: { id: postId } });
}

export async function listOwnPosts(author: TestUser): Promise<NewsPost[]> {
  return (await author.api.get('/me/news')).items;
}
