import { expect, test } from '../support/browser/fixtures';
import { createRandomPhone, getSmsCode } from '../support/testApi';

test('a new resident signs in, accepts the terms, exports their data and signs out', async ({
  app,
  page,
}) => {
  const phone = createRandomPhone();
  await app.open('me');

  await app.pressControl(/Sign in or register/);
  await app.fillField('Phone number', phone);
  await app.pressControl(/Privacy Policy/, 'checkbox');
  await app.pressControl('Send code');
  await expect(app.getByRole('textbox', 'Verification code')).toBeVisible();
  await app.fillField('Verification code', await getSmsCode(phone));
  await expect(app.getByText(`****${phone.slice(-4)}`)).toBeVisible();

  await app.pressControl('News', 'tab');
  await app.pressControl('Agree');
  await page.reload();
  await expect(app.getByRole('tab', 'News')).toHaveAttribute('aria-selected', 'true');

  await app.pressControl('Me', 'tab');
  await app.pressControl('Security');
  const download = page.waitForEvent('download');
  await app.pressControl(/Export my data/);
  expect((await download).suggestedFilename()).toBe('zhenhao-data.json');

  await app.pressControl('Back');
  await app.pressControl('Sign out');
  await page.getByTestId('confirm-dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getByText('Sign in or register')).toBeVisible();
});
