import { expect, test } from '../support/browser/fixtures';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { createUser, guestApi } from '../support/testApi';

const EMPTY_PAGE = { items: [], nextCursor: null };

function signInModerator() {
  return createUser({ phone: '13800000009' });
}

async function openAsModerator(app: PreviewApp, path: string): Promise<void> {
  await app.open(path, { user: await signInModerator() });
}

async function findUserId(nickname: string): Promise<string> {
  const { api } = await signInModerator();
  const user = (await api.get('/moderation/users', { query: { q: nickname } })).items.at(-1);
  if (!user) throw new Error(`no seeded user is named ${nickname}`);
  return user.id;
}

async function captureWithText(app: PreviewApp, text: string, state: string): Promise<void> {
  await expect(app.getByText(text).first()).toBeVisible();
  await app.capture(state);
}

test('the queue', async ({ app }) => {
  await openAsModerator(app, 'moderation');
  await captureWithText(app, '与上次通过的版本相比', 'queue');
  await app.getByRole('button', '驳回').first().click();
  await app.pressControl('疑似诈骗');
  await app.capture('reject');
  await app.pressControl('收起');
  await app.pressControl(/^管理工具/);
  await captureWithText(app, '订单纠纷', 'tools');
  await app.pressControl('收起');
  await app.setOnline(false);
  await captureWithText(app, '当前没有网络', 'offline');
});

test('the queue by type', async ({ app }) => {
  await openAsModerator(app, 'moderation');
  await app.pressControl(/^评论/);
  await expect(app.getByText('全选')).toBeVisible();
  await app.getByRole('checkbox', '选择').first().click();
  await app.capture('comments');
  await app.pressControl(/^产品/);
  await captureWithText(app, '所属', 'products');
  await app.pressControl(/^资料/);
  await captureWithText(app, '与上次通过的版本相比', 'profiles');
});

test('an industry entry in the queue', async ({ app }) => {
  await openAsModerator(app, `moderation?userId=${await findUserId('小芳')}`);
  await captureWithText(app, '开通产品管理后', 'industry-entry');
  await app.holdRequests('/moderation/decisions');
  await app.getByRole('button', '通过').first().click();
  await app.capture('approving');
});

test('the queue while empty, loading and failed', async ({ app }) => {
  await openAsModerator(app, `moderation?userId=${await findUserId('快贷王经理')}`);
  await captureWithText(app, '都审完了', 'empty');
  await app.holdRequests('/moderation/queue');
  await openAsModerator(app, 'moderation');
  await captureWithText(app, '待审', 'loading');
  await app.failRequests('/moderation/queue');
  await openAsModerator(app, 'moderation');
  await captureWithText(app, '服务暂时不可用', 'error');
});

test('reports', async ({ app }) => {
  await openAsModerator(app, 'moderation?tab=reports');
  await captureWithText(app, '2 人举报', 'reports');
  await app.getByRole('button', '处理').first().click();
  await captureWithText(app, '如何处理', 'remedies');
  await app.stubRequests('/moderation/reports', EMPTY_PAGE);
  await openAsModerator(app, 'moderation?tab=reports');
  await captureWithText(app, '没有待处理的举报', 'no-reports');
});

test('users and the log', async ({ app }) => {
  await openAsModerator(app, 'moderation?tab=users');
  await app.page.getByPlaceholder('搜索手机号或昵称').fill('138000');
  await captureWithText(app, '林姐童装', 'users');
  await app.page.getByPlaceholder('搜索手机号或昵称').fill('没有这个人');
  await captureWithText(app, '没有找到用户', 'no-users');
  await app.pressControl('记录', 'tab');
  await captureWithText(app, '操作：', 'log');
});

test('a user and their content', async ({ app }) => {
  await openAsModerator(app, `moderation/users/${await findUserId('林姐童装')}`);
  await captureWithText(app, '身份', 'loaded');
  await app.pressControl(/封禁账号/);
  await captureWithText(app, '封禁原因', 'suspend');
  await app.pressControl('收起');
  await app.pressControl(/^发布的内容/);
  await captureWithText(app, '¥', 'loaded');
});

test('a suspended user', async ({ app }) => {
  await openAsModerator(app, `moderation/users/${await findUserId('快贷王经理')}`);
  await captureWithText(app, '起封禁', 'suspended');
});

test('takedowns', async ({ app }) => {
  await openAsModerator(app, 'moderation/takedowns');
  await captureWithText(app, '资金周转', 'loaded');
  await app.stubRequests('/moderation/takedowns', EMPTY_PAGE);
  await openAsModerator(app, 'moderation/takedowns');
  await captureWithText(app, '没有下架的内容', 'empty');
});

test('risk keywords', async ({ app }) => {
  await openAsModerator(app, 'moderation/keywords');
  await captureWithText(app, '保证金', 'loaded');
  await app.fillField('新的风险词', '刷 单');
  await app.pressControl('添加');
  await captureWithText(app, '已经有了', 'duplicate');
});

test('the report and block menu', async ({ app }) => {
  const [listing] = (await guestApi.get('/listings', { query: { q: '未拆封' } })).items;
  await app.open(`listings/${listing?.id}`, { user: await createUser() });
  await app.getByRole('button', '举报或屏蔽').first().click();
  await captureWithText(app, '举报这条信息', 'safety-menu');
  await app.pressControl(/举报这条信息/);
  await captureWithText(app, '举报原因', 'report');
});
