// Dialogs, validation messages and server refusals, reached on a device that is set to English.
import { createWrongCode } from '../support/accountFixtures';
import { expect, test } from '../support/browser/fixtures';
import { createRandomPhone, createUser, getSmsCode } from '../support/testApi';

const UNAVAILABLE_MESSAGE = 'The service is unavailable. Try again later.';

test.use({ locale: 'en-US' });

test('sign-in refusals', async ({ app }) => {
  const phone = createRandomPhone();
  await app.open('sign-in');
  await app.fillField('Phone number', phone);
  await app.pressControl('Send code');
  await app.capture('needs-consent');

  await app.pressControl(/Privacy Policy/, 'checkbox');
  await app.pressControl('Send code');
  await expect(app.getByRole('textbox', 'Verification code')).toBeVisible();
  await app.fillField('Verification code', createWrongCode(await getSmsCode(phone)));
  await app.pressControl('Sign in');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.capture('wrong-code');
});

test('a failed save at the terms gate', async ({ app }) => {
  await app.failRequests('/me/terms-acceptance', 503, UNAVAILABLE_MESSAGE);
  await app.open('terms', { user: await createUser({ termsAccepted: false }) });
  await app.pressControl('Agree');
  await expect(app.getByText('Your agreement was not saved')).toBeVisible();
  await app.capture('failed-save');
});

test('a list that fails to load', async ({ app }) => {
  await app.failRequests('/me/notifications', 503, UNAVAILABLE_MESSAGE);
  await app.open('inbox', { user: await createUser() });
  await expect(app.getByRole('button', 'Retry')).toBeVisible();
  await app.capture('error');
});

test('the deletion dialog', async ({ app }) => {
  await app.open('me/deletion', { user: await createUser() });
  await app.pressControl('Delete my account');
  await app.capture('confirmation');
});

test('the sign-out dialog', async ({ app }) => {
  await app.open('me', { user: await createUser({ nickname: 'Zhou' }) });
  await app.pressControl('Sign out');
  await app.capture('sign-out');
});
