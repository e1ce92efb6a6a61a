import type { NewsPost } from '@/lib/api/news';
import { getExcerpt, mergeOwnPosts } from '@/screens/news/newsRules';

function buildPost(id: string, day: number, status: NewsPost['status'] = 'approved'): NewsPost {
  const author = { id: 'author', nickname: 'Author' };
  const createdAt = new Date(2027, 0, day).toISOString();
  const counts = { likeCount: 0, commentCount: 0, contentVersion: 1 };
  return {
    id,
    status,
    createdAt,
    author,
    authorId: author.id,
    text: id,
    imageUrls: [],
    liked: false,
    takenDown: false,
    ...counts,
  };
}

describe('mergeOwnPosts', () => {
  const feed = [buildPost('newer', 20), buildPost('older', 10)];
  const listMergedIds = (ownPosts: NewsPost[], hasNextPage: boolean) =>
    mergeOwnPosts(feed, ownPosts, hasNextPage).map((post) => post.id);

  test('inserts a pending post by time', () => {
    expect(listMergedIds([buildPost('own', 15, 'pending')], true)).toEqual([
      'newer',
      'own',
      'older',
    ]);
  });

  test('holds an older post back until the last page is loaded', () => {
    const ownPosts = [buildPost('own', 5, 'rejected')];

    expect(listMergedIds(ownPosts, true)).toEqual(['newer', 'older']);
    expect(listMergedIds(ownPosts, false)).toEqual(['newer', 'older', 'own']);
  });

  test('lists a post once while the two lists disagree about its status', () => {
    expect(listMergedIds([buildPost('newer', 20, 'pending')], false)).toEqual(['newer', 'older']);
  });
});

describe('getExcerpt', () => {
  test('cuts between code points', () => {
    expect(getExcerpt('😀'.repeat(121))).toBe('😀'.repeat(120));
  });

  test('keeps five lines', () => {
    expect(getExcerpt('1\n2\n3\n4\n5\n6')).toBe('1\n2\n3\n4\n5');
  });
});
