import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import {
  createApprovedComment,
  createApprovedPost,
  createPendingComment,
  createPendingPost,
  decideNewsContent,
} from '../support/newsFixtures';
import { createUser } from '../support/testApi';

const EMPTY_PAGE = { items: [], nextCursor: null };
const POST_TEXT = '阿祥路的桂花开了，下班路过特别香。';

function signInResident() {
  return createUser({ phone: '13800000001' });
}

async function findSeededPostId(passage: string): Promise<string> {
  const { items } = await (await signInResident()).api.get('/news');
  const post = items.findLast(({ text }) => text.includes(passage));
  if (!post) throw new Error(`no seeded post contains ${passage}`);
  return post.id;
}

test('feed', async ({ app, page }) => {
  await app.open('news', { user: await signInResident() });
  await expect(page.getByTestId(/^news-post-/).first()).toBeVisible();
  await app.capture('default');
  await app.setOnline(false);
  await app.captureWithText(t('common:offline.banner'), 'offline');
});

test('feed with an own pending post', async ({ app }) => {
  const user = await createUser({ nickname: '阿珍' });
  await createPendingPost(user, POST_TEXT);
  await app.open('news', { user });
  await app.captureWithText(t('news:review.pending'), 'own-pending');
});

test('feed loading', async ({ app }) => {
  await app.holdRequests('/news');
  await app.open('news', { guestAcceptedTerms: true });
  await app.captureWithText(t('news:feed.prompt'), 'loading');
});

test('feed empty', async ({ app }) => {
  await app.stubRequests('/news', EMPTY_PAGE);
  await app.open('news', { guestAcceptedTerms: true });
  await app.captureWithText(t('news:feed.empty'), 'empty');
});

test('feed error', async ({ app }) => {
  await app.failRequests('/news');
  await app.open('news', { guestAcceptedTerms: true });
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});

test('detail', async ({ app }) => {
  await app.open(`news/${await findSeededPostId('利济路夜市')}`, { user: await signInResident() });
  await app.captureWithText('红薯很甜', 'default');

  await app.failRequests('/news/*/comments');
  await app.fillField(t('news:comments.inputLabel'), '明天还有吗？想带家里人一起去。');
  await app.pressControl(t('news:comments.send'));
  await expect(app.page.getByRole('alert').filter({ visible: true }).first()).toBeVisible();
  await app.capture('comment-failed');
});

test('detail as a guest', async ({ app }) => {
  await app.open(`news/${await findSeededPostId('订货会')}`, { guestAcceptedTerms: true });
  await app.captureWithText(t('news:comments.signIn'), 'guest');
});

test('detail with own comments', async ({ app }) => {
  const [author, user] = await Promise.all([
    createUser({ nickname: '包装组小周' }),
    createUser({ nickname: '阿珍' }),
  ]);
  const post = await createApprovedPost(author, '镇上哪家理发店手艺好？');
  await createApprovedComment(author, post.id, '最好离童装城近一点。');
  await decideNewsContent(
    await createPendingComment(user, post.id, '加我微信，办卡五折。'),
    '评论里不能发广告。',
  );
  await createPendingComment(user, post.id, '富民路口那家不错，老师傅剪的。');
  await app.open(`news/${post.id}`, { user });
  await app.captureWithText('评论里不能发广告。', 'own-comments');

  await app.getByRole('button', t('news:comments.manage')).first().click();
  await app.capture('comment-menu');
  await app.pressControl(t('common:actions.edit'));
  await app.captureWithText(t('news:comments.editTitle'), 'edit-comment');
  // Keeps the post off the feed's screenshots.
  await author.api.delete('/news/{id}', { path: { id: post.id } });
});

test('detail of a pending post, then removed', async ({ app }) => {
  const user = await createUser({ nickname: '阿珍' });
  const post = await createPendingPost(user, POST_TEXT);
  await app.open(`news/${post.id}`, { user });
  await app.captureWithText(t('news:comments.empty'), 'pending');

  await user.api.delete('/news/{id}', { path: { id: post.id } });
  await app.open(`news/${post.id}`, { user });
  await app.captureWithText(t('news:detail.removed'), 'removed');
});

test('composer', async ({ app, page }) => {
  await app.open('news/compose', { user: await createUser() });
  await app.captureWithText(t('news:composer.guideline'), 'empty');

  await app.pressControl(t('news:review.submit'));
  await app.capture('invalid');

  await app.fillField(t('news:composer.textLabel'), POST_TEXT);
  await expect(app.getByText(t('listings:drafts.saved'))).toBeVisible();
  await app.holdRequests('/news');
  await page.reload();
  await app.captureWithText(t('news:composer.draftRestored'), 'draft');

  await app.pressControl(t('news:review.submit'));
  await app.capture('submitting');
});

test('my posts and editing', async ({ app }) => {
  await app.open('me/news', { user: await signInResident() });
  await app.captureWithText('买卖信息请发到', 'default');

  await app.getByRole('button', t('news:review.revise')).last().click();
  await app.captureWithText(t('news:composer.editTitle'), 'edit');
});
