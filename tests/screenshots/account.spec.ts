import { blockNewUser, decideProfileChange } from '../support/accountFixtures';
import { createAssistantUser } from '../support/assistantFixtures';
import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import { createRandomPhone, createUser } from '../support/testApi';

for (const [state, phone] of [
  ['product-manager', '13800000002'],
  ['merchant', '13800000003'],
  ['moderator', '13800000009'],
] as const) {
  test(`Me as ${state}`, async ({ app }) => {
    await app.open('me', { user: await createUser({ phone }) });
    await app.captureWithText(t('account:me.workspace'), state);
  });
}

test('Me as a resident', async ({ app }) => {
  const user = await createUser({ nickname: '小周' });
  await decideProfileChange(user, '加微信拿货', '昵称不能包含广告。');
  await app.open('me', { user });
  await app.captureWithText(t('account:me.profileRejected'), 'resident');

  await app.pressControl(t('account:me.signOut'));
  await app.captureWithText(t('account:me.signOutTitle'), 'sign-out');
});

test('Me while suspended', async ({ app }) => {
  const user = await createUser({ nickname: '阿彪' });
  const suspension = {
    suspendedAt: new Date().toISOString(),
    suspensionReason: '多次发布虚假招工',
  };
  await app.stubRequests('/me', { ...user.user, ...suspension });
  await app.open('me', { user });
  await app.captureWithText(t('account:me.suspendedTitle'), 'suspended');
});

test('Me as a guest, and the settings', async ({ app }) => {
  await app.open('me');
  await app.captureWithText(t('account:me.guestTitle'), 'guest');

  for (const [entry, state] of [
    [t('account:appearance.title'), 'default'],
    [t('account:legal.title'), 'agreement'],
    [t('account:about.title'), 'default'],
  ] as const) {
    await app.pressControl(new RegExp(entry));
    await app.capture(state);
    await app.pressControl(t('common:actions.back'));
  }
});

test('profile', async ({ app }) => {
  const user = await createUser({ nickname: '小周' });
  await decideProfileChange(user, '加微信拿货', '昵称不能包含广告。');
  await app.open('me/profile', { user });
  await app.captureWithText(t('account:profile.rejectedTitle'), 'rejected');

  await app.fillField(t('account:profile.nickname'), '小周裁床');
  await app.pressControl(t('account:profile.submit'));
  await app.captureWithText(t('account:profile.pendingMessage', { nickname: '小周' }), 'pending');

  await app.pressControl(t('account:profile.avatar'));
  await app.captureWithText(t('media:picker.camera'), 'photo-source');
});

test('security', async ({ app }) => {
  await app.open('me/security', { user: await createAssistantUser() });
  await app.captureWithText(t('account:security.withdrawAiConsent'), 'default');

  await app.pressControl(new RegExp(t('account:security.otherDevices')));
  await app.captureWithText(t('account:security.otherDevicesTitle'), 'other-devices');
  await app.pressControl(t('common:actions.cancel'));

  await app.setOnline(false);
  await app.captureWithText(t('common:offline.writeDisabled'), 'offline');
});

test('phone change', async ({ app }) => {
  await app.open('me/phone', { user: await createUser() });
  await app.captureWithText(t('account:phoneChange.heading'), 'default');

  await app.fillField(t('account:phoneChange.newPhone'), createRandomPhone());
  await app.pressControl(t('account:phoneChange.send'));
  await app.captureWithText(t('account:phoneChange.submit'), 'codes-sent');
});

test('deletion', async ({ app }) => {
  await app.open('me/deletion', { user: await createUser({ phone: '13800000001' }) });
  await app.captureWithText(t('account:deletion.hiddenTitle'), 'consequences');

  await app.pressControl(t('account:deletion.submit'));
  await app.captureWithText(t('account:deletion.confirmTitle'), 'confirmation');
});

test('deletion without its preview', async ({ app }) => {
  await app.failRequests('/me/deletion-preview');
  await app.open('me/deletion', { user: await createUser() });
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});

test('blocked users', async ({ app, page }) => {
  const user = await createUser();
  await app.open('me/blocked', { user });
  await app.captureWithText(t('account:blockedUsers.emptyTitle'), 'empty');

  await blockNewUser(user, '高价回收库存');
  await blockNewUser(user, '阿彪');
  await page.reload();
  await app.captureWithText('阿彪', 'list');
});

test('blocked users loading', async ({ app, page }) => {
  await app.holdRequests('/me/blocks');
  await app.open('me/blocked', { user: await createUser() });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.capture('loading');
});

test("another role's screen", async ({ app }) => {
  await app.open('moderation', { user: await createUser() });
  await app.captureWithText(t('app:forbidden.title'), 'forbidden');
});

test('recovery after a render error', async ({ app }) => {
  await app.stubRequests('/me/deletion-preview', {});
  await app.open('me/deletion', { user: await createUser() });
  await app.captureWithText(t('app:crash.action'), 'crash');
});
