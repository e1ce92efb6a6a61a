import terms from '../../server/internal/terms/terms.json';
import { createWrongCode } from '../support/accountFixtures';
import { expect, test } from '../support/browser/fixtures';
import { selectText, t } from '../support/browser/language';
import { createRandomPhone, createUser, getSmsCode } from '../support/testApi';

test('sign-in', async ({ app }) => {
  const phone = createRandomPhone();
  await app.open('sign-in');
  await app.captureWithText(t('account:signIn.heading'), 'phone');

  await app.fillField(t('account:signIn.phone'), phone.slice(0, 7));
  await app.pressControl(t('account:code.send'));
  await app.captureWithText(t('account:signIn.needsConsent'), 'invalid');

  await app.fillField(t('account:signIn.phone'), phone);
  await app.pressControl(t('account:signIn.consent'), 'checkbox');
  await app.pressControl(t('account:code.send'));
  await app.captureWithText(t('account:code.sent'), 'code-sent');

  await app.fillField(t('account:code.label'), createWrongCode(await getSmsCode(phone)));
  const wrongCodeMessage = selectText({ 'zh-CN': '验证码不正确', en: 'That code is wrong' });
  await app.captureWithText(wrongCodeMessage, 'wrong-code');

  await app.setOnline(false);
  await app.captureWithText(t('account:signIn.offline'), 'offline');
});

test('a code that cannot be sent', async ({ app, page }) => {
  await app.failRequests('/auth/code');
  await app.open('sign-in');
  await app.fillField(t('account:signIn.phone'), createRandomPhone());
  await app.pressControl(t('account:signIn.consent'), 'checkbox');
  await app.pressControl(t('account:code.send'));
  await expect(page.getByRole('alert')).toBeVisible();
  await app.capture('error');
});

test('terms gate', async ({ app }) => {
  await app.failRequests('/me/terms-acceptance');
  await app.open('terms', { user: await createUser({ termsAccepted: false }) });
  await app.captureWithText(t('account:gate.title'), 'first-visit');

  await app.pressControl(t('account:gate.agree'));
  await app.captureWithText(t('account:gate.saveFailed', { reason: '' }), 'failed-save');
});

test('terms gate for a new version', async ({ app }) => {
  const updatedTerms = structuredClone(terms);
  updatedTerms.version = updatedTerms.effectiveDate = '2027-06-01';
  updatedTerms.translations['zh-CN'].changeSummary = '补充了外卖售后和退款的说明。';
  updatedTerms.translations.en.changeSummary = 'Explains after-sales requests and refunds.';
  await app.stubRequests('/terms', updatedTerms);
  await app.open('news', { guestAcceptedTerms: true });
  await app.captureWithText(t('account:gate.updatedTitle'), 'updated-terms');
});
