import { expect, test } from '../support/browser/fixtures';
import {
  createApprovedComment,
  createApprovedPost,
  createPendingComment,
  createPendingPost,
  decideNewsContent,
} from '../support/newsFixtures';
import { createUser } from '../support/testApi';

const EMPTY_PAGE = { items: [], nextCursor: null };
const signInResident = () => createUser({ phone: '13800000001' });

test('feed', async ({ app }) => {
  await app.open('news', { user: await signInResident() });
  await expect(app.getByText(/利济路夜市/)).toBeVisible();
  await app.capture('default');

  await app
    .getByText(/太湖边的绿道/)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.capture('own-pending');

  await app.setOnline(false);
  await app.capture('offline');
});

test('feed loading', async ({ app }) => {
  await app.holdRequests('/news');
  await app.open('news', { guestAcceptedTerms: true });
  await expect(app.getByText('镇上有什么新鲜事？')).toBeVisible();
  await app.capture('loading');
});

test('feed empty', async ({ app }) => {
  await app.stubRequests('/news', EMPTY_PAGE);
  await app.open('news', { guestAcceptedTerms: true });
  await expect(app.getByText(/还没有动态/)).toBeVisible();
  await app.capture('empty');
});

test('feed error', async ({ app }) => {
  await app.failRequests('/news');
  await app.open('news', { guestAcceptedTerms: true });
  await expect(app.getByRole('button', '重试')).toBeVisible();
  await app.capture('error');
});

test('detail', async ({ app }) => {
  await app.open('news', { user: await signInResident() });
  await app.pressControl(/利济路夜市/);
  await expect(app.getByText(/红薯很甜/)).toBeVisible();
  await app.capture('default');
});

test('detail as a guest', async ({ app }) => {
  const { items } = await (await signInResident()).api.get('/news');
  const longPost = items.find((post) => post.text.includes('订货会'));
  await app.open(`news/${longPost?.id}`, { guestAcceptedTerms: true });
  await expect(app.getByRole('button', '登录后评论')).toBeVisible();
  await app.capture('guest');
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
  await expect(app.getByText('评论里不能发广告。')).toBeVisible();
  await app.capture('own-comments');

  await app.getByRole('button', '管理评论').first().click();
  await app.capture('comment-menu');
  await app.pressControl('编辑');
  await expect(app.getByText('修改评论')).toBeVisible();
  await app.capture('edit-comment');
  await author.api.delete('/news/{id}', { path: { id: post.id } });
});

test('detail of a pending post, then removed', async ({ app }) => {
  const user = await createUser({ nickname: '阿珍' });
  const post = await createPendingPost(user, '阿祥路的桂花开了，下班路过特别香。');
  await app.open(`news/${post.id}`, { user });
  await expect(app.getByText('还没有评论')).toBeVisible();
  await app.capture('pending');

  await user.api.delete('/news/{id}', { path: { id: post.id } });
  await app.open(`news/${post.id}`, { user });
  await expect(app.getByText('这条动态看不到了')).toBeVisible();
  await app.capture('removed');
});

test('composer', async ({ app, page }) => {
  await app.open('news/compose', { user: await createUser() });
  await expect(app.getByRole('textbox', '内容')).toBeVisible();
  await app.capture('empty');

  await app.pressControl('提交审核');
  await app.capture('invalid');

  await app.fillField('内容', '阿祥路的桂花开了，下班路过特别香。');
  await expect(app.getByText('草稿已保存')).toBeVisible();
  await app.holdRequests('/news');
  await page.reload();
  await expect(app.getByText('已恢复上次的草稿')).toBeVisible();
  await app.capture('draft');

  await app.pressControl('提交审核');
  await app.capture('submitting');
});

test('my posts and editing', async ({ app }) => {
  await app.open('me/news', { user: await signInResident() });
  await expect(app.getByText(/买卖信息请发到/)).toBeVisible();
  await app.capture('default');

  await app.getByRole('button', '管理动态').last().click();
  await app.pressControl('编辑');
  await expect(app.getByText('修改动态')).toBeVisible();
  await app.capture('edit');
});
