import { expect, test } from '../support/browser/fixtures';

test('sign-in', async ({ app }) => {
  await app.open('sign-in');
  await expect(app.getByText('欢迎来到镇好')).toBeVisible();
  await app.capture('phone');
});
