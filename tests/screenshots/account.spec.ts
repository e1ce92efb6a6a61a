import terms from '../../server/internal/terms/terms.json';
import { blockNewUser, createWrongCode, decideProfileChange } from '../support/accountFixtures';
import { expect, test } from '../support/browser/fixtures';
import { createRandomPhone, createUser, getSmsCode } from '../support/testApi';

test('sign-in', async ({ app }) => {
  const phone = createRandomPhone();
  await app.open('sign-in');
  await expect(app.getByText('欢迎来到镇好')).toBeVisible();
  await app.capture('phone');

  await app.fillField('手机号', phone);
  await app.pressControl('获取验证码');
  await app.capture('needs-consent');

  await app.pressControl(/隐私政策/, 'checkbox');
  await app.pressControl('获取验证码');
  await expect(app.getByRole('textbox', '验证码')).toBeVisible();
  await app.fillField('验证码', createWrongCode(await getSmsCode(phone)));
  await app.pressControl('登录');
  await expect(app.getByText('验证码不正确')).toBeVisible();
  await app.capture('wrong-code');

  await app.setOnline(false);
  await app.capture('offline');
});

test('terms gate', async ({ app }) => {
  await app.failRequests('/me/terms-acceptance');
  await app.open('terms', { user: await createUser({ termsAccepted: false }) });
  await expect(app.getByText('进入社区前')).toBeVisible();
  await app.capture('first-visit');

  await app.pressControl('同意');
  await expect(app.getByText('未能保存')).toBeVisible();
  await app.capture('failed-save');
});

test('terms gate for a new version', async ({ app }) => {
  const updatedTerms = structuredClone(terms);
  updatedTerms.version = updatedTerms.effectiveDate = '2027-06-01';
  updatedTerms.translations['zh-CN'].changeSummary = '补充了外卖售后和退款的说明。';
  updatedTerms.translations.en.changeSummary = 'Explains after-sales requests and refunds.';
  await app.stubRequests('/terms', updatedTerms);
  await app.open('news', { guestAcceptedTerms: true });
  await expect(app.getByText('协议有更新')).toBeVisible();
  await app.capture('updated-terms');
});

for (const [state, phone] of [
  ['product-manager', '13800000002'],
  ['merchant', '13800000003'],
  ['moderator', '13800000009'],
] as const) {
  test(`Me as ${state}`, async ({ app }) => {
    await app.open('me', { user: await createUser({ phone }) });
    await expect(app.getByText('工作台').first()).toBeVisible();
    await app.capture(state);
  });
}

test('Me as a guest, and the settings', async ({ app }) => {
  await app.open('me');
  await expect(app.getByText('登录 / 注册')).toBeVisible();
  await app.capture('guest');

  for (const [entry, state] of [
    [/语言与外观/, 'default'],
    [/协议与隐私/, 'agreement'],
    [/关于镇好/, 'default'],
  ] as const) {
    await app.pressControl(entry);
    await app.capture(state);
    await app.pressControl('返回');
  }
});

test('profile', async ({ app }) => {
  const user = await createUser({ nickname: '小周' });
  await decideProfileChange(user, '加微信拿货', '昵称不能包含广告。');
  await app.open('me/profile', { user });
  await expect(app.getByText('修改未通过')).toBeVisible();
  await app.capture('rejected');

  await app.fillField('昵称', '小周裁床');
  await app.pressControl('提交审核');
  await expect(app.getByText('别人看到的仍是“小周”')).toBeVisible();
  await app.capture('pending');
});

test('security', async ({ app }) => {
  const user = await createUser();
  await user.api.post('/me/ai-consent');
  await app.open('me/security', { user });
  await expect(app.getByText('撤回 AI 授权')).toBeVisible();
  await app.capture('default');

  await app.pressControl(/^手机号/);
  await app.fillField('新手机号', createRandomPhone());
  await app.pressControl('获取验证码');
  await expect(app.getByRole('button', '确认更换')).toBeVisible();
  await app.capture('codes-sent');
});

test('deletion', async ({ app }) => {
  await app.open('me/deletion', { user: await createUser({ phone: '13800000001' }) });
  await expect(app.getByText('天内可以反悔')).toBeVisible();
  await app.capture('consequences');

  await app.pressControl('申请注销');
  await app.capture('confirmation');
});

test('blocked users', async ({ app, page }) => {
  const user = await createUser();
  await app.open('me/blocked', { user });
  await expect(app.getByText('你没有屏蔽任何人')).toBeVisible();
  await app.capture('empty');

  await blockNewUser(user, '高价回收库存');
  await blockNewUser(user, '阿彪');
  await page.reload();
  await expect(app.getByText('阿彪')).toBeVisible();
  await app.capture('list');
});

test("another role's screen", async ({ app }) => {
  await app.open('moderation', { user: await createUser() });
  await expect(app.getByText('你的账号不能使用此页面')).toBeVisible();
  await app.capture('forbidden');
});

test('recovery after a render error', async ({ app }) => {
  await app.stubRequests('/me/deletion-preview', {});
  await app.open('me/deletion', { user: await createUser() });
  await expect(app.getByText('重新打开镇好')).toBeVisible();
  await app.capture('crash');
});
