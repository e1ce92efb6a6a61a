import { expect, test } from '../support/browser/fixtures';
import { selectText, t } from '../support/browser/language';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { findSeededListingId } from '../support/listingFixtures';
import { createUser } from '../support/testApi';

const EMPTY_PAGE = { items: [], nextCursor: null };

function signInModerator() {
  return createUser({ phone: '13800000009' });
}

async function openAsModerator(app: PreviewApp, path: string): Promise<void> {
  await app.open(path, { user: await signInModerator() });
}

/** Returns the oldest match, which is the seed's whatever other specs have added. */
async function findSeededUserId(nickname: string): Promise<string> {
  const { api } = await signInModerator();
  const user = (await api.get('/moderation/users', { query: { q: nickname } })).items.at(-1);
  if (!user) throw new Error(`no seeded user is named ${nickname}`);
  return user.id;
}

/** Presses a control whose name continues with a count or a description. */
function pressByPrefix(app: PreviewApp, prefix: string): Promise<void> {
  return app.pressControl(new RegExp(`^${prefix}`));
}

test('the queue', async ({ app }) => {
  await openAsModerator(app, 'moderation');
  await app.captureWithText(t('moderation:changes.title'), 'queue');
  await app.getByRole('button', t('moderation:actions.reject')).first().click();
  await app.pressControl(t('moderation:prompts.reject.presets.scam'));
  await app.capture('reject');
  await app.pressControl(t('common:actions.dismiss'));
  await pressByPrefix(app, t('moderation:tools.title'));
  await app.captureWithText(t('moderation:tools.orderCases'), 'tools');
  await app.pressControl(t('common:actions.dismiss'));
  await app.setOnline(false);
  await app.captureWithText(t('common:offline.title'), 'offline');
});

test('the queue by type', async ({ app }) => {
  await openAsModerator(app, 'moderation');
  await pressByPrefix(app, t('moderation:queue.filter.comment'));
  await app.pressControl(t('moderation:bulk.selectAll'), 'checkbox');
  await app.capture('comments');
  await pressByPrefix(app, t('moderation:queue.filter.product'));
  await app.captureWithText(t('moderation:queue.parent.product', { excerpt: '' }), 'products');
  await pressByPrefix(app, t('moderation:queue.filter.profile'));
  await app.captureWithText(t('moderation:changes.title'), 'profiles');
});

test('an industry entry in the queue', async ({ app }) => {
  await openAsModerator(app, `moderation?userId=${await findSeededUserId('小芳')}`);
  await app.captureWithText(t('moderation:queue.grantOffer'), 'industry-entry');
  await app.holdRequests('/moderation/decisions');
  await app.getByRole('button', t('moderation:actions.approve')).first().click();
  await app.capture('approving');
});

test('the queue while empty, loading and failed', async ({ app, page }) => {
  await openAsModerator(app, `moderation?userId=${await findSeededUserId('快贷王经理')}`);
  await app.captureWithText(t('moderation:queue.emptyTitle'), 'empty');
  await app.holdRequests('/moderation/queue');
  await openAsModerator(app, 'moderation');
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await app.capture('loading');
  await app.failRequests('/moderation/queue');
  await openAsModerator(app, 'moderation');
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});

test('reports', async ({ app }) => {
  await openAsModerator(app, 'moderation?tab=reports');
  await app.captureWithText(t('moderation:reports.count', { count: 2 }), 'reports');
  await app.getByRole('button', t('moderation:reports.act')).first().click();
  await app.captureWithText(t('moderation:reports.actTitle'), 'remedies');
  const { user } = await createUser({ nickname: '包装组小周' });
  await openAsModerator(app, `moderation?tab=reports&userId=${user.id}`);
  await app.captureWithText(t('moderation:reports.emptyTitle'), 'no-reports');
});

test('users', async ({ app }) => {
  const searchBox = app.getByRole('searchbox', t('moderation:users.searchPlaceholder'));
  await openAsModerator(app, 'moderation?tab=users');
  await searchBox.fill('1380000000');
  await app.captureWithText('138 0000 0002', 'users');
  await searchBox.fill('没有这个人');
  await app.captureWithText(t('moderation:users.emptyTitle'), 'no-users');
});

test('the log', async ({ app }) => {
  await openAsModerator(app, `moderation?tab=log&userId=${await findSeededUserId('快贷王经理')}`);
  await app.captureWithText(t('moderation:log.moderator', { name: '镇好小管家' }), 'log');
});

test('a user and their content', async ({ app }) => {
  await openAsModerator(app, `moderation/users/${await findSeededUserId('林姐童装')}`);
  await app.captureWithText(t('moderation:user.roles'), 'loaded');
  await app.pressControl(t('moderation:role.productManager'), 'switch');
  await app.captureWithText(t('moderation:user.revokeMessage'), 'revoke-role');
  await app.pressControl(t('moderation:user.keep'));
  await pressByPrefix(app, t('moderation:user.suspend'));
  await app.captureWithText(t('moderation:prompts.suspend.title'), 'suspend');
  await app.pressControl(t('common:actions.dismiss'));
  await pressByPrefix(app, t('moderation:user.content'));
  await app.captureWithText('¥', 'loaded');
});

test('a suspended user', async ({ app }) => {
  await openAsModerator(app, `moderation/users/${await findSeededUserId('快贷王经理')}`);
  await app.captureWithText(t('moderation:user.roles'), 'suspended');
});

test('takedowns', async ({ app }) => {
  await openAsModerator(app, 'moderation/takedowns');
  await app.captureWithText(t('moderation:takedowns.author'), 'loaded');
  await app.stubRequests('/moderation/takedowns', EMPTY_PAGE);
  await openAsModerator(app, 'moderation/takedowns');
  await app.captureWithText(t('moderation:takedowns.emptyTitle'), 'empty');
});

test('risk keywords', async ({ app }) => {
  await openAsModerator(app, 'moderation/keywords');
  await app.captureWithText('保证金', 'loaded');
  await app.fillField(t('moderation:keywords.label'), '刷 单');
  await app.pressControl(t('common:actions.add'));
  const refusal = selectText({ 'zh-CN': '已经有了', en: 'already on the list' });
  await app.captureWithText(refusal, 'duplicate');
});

test('the report and block menu', async ({ app }) => {
  const name = '数码小王';
  await app.open(`listings/${await findSeededListingId('未拆封')}`, { user: await createUser() });
  const menuButton = app.getByRole('button', t('moderation:safety.open')).first();
  await menuButton.click();
  await app.captureWithText(t('moderation:safety.reportContent.listing'), 'safety-menu');
  await app.pressControl(t('moderation:safety.reportContent.listing'));
  await app.captureWithText(t('moderation:prompts.report.title'), 'report');
  await app.pressControl(t('common:actions.dismiss'));
  await menuButton.click();
  await pressByPrefix(app, t('moderation:safety.block', { name }));
  await app.captureWithText(t('moderation:safety.blockTitle', { name }), 'block');
});
