import { createAssistantUser, FAKE_TRANSCRIPT } from '../support/assistantFixtures';
import { expect, test } from '../support/browser/fixtures';
import { createUser } from '../support/testApi';

test('a resident accepts the disclosure and asks by voice', async ({ app, page }) => {
  await app.open('assistant', { user: await createUser() });
  await app.pressControl('Accept');
  await app.pressControl('Use voice');
  await app.pressControl('Continue');

  await app.getByRole('button', 'Hold to talk').hover();
  await page.mouse.down();
  await expect(app.getByText(/0:0[1-9] \/ 1:00/)).toBeVisible();
  await page.mouse.up();

  await expect(app.getByText(`你的问题是：${FAKE_TRANSCRIPT}`)).toBeVisible();
  await expect(app.getByText('19 of 20 left today')).toBeVisible();
});

test('a reply that is taller than the screen shows its first line', async ({ app }) => {
  await app.open('assistant', { user: await createAssistantUser() });

  // The development server's reply repeats the question.
  await app.fillField('Your question', '帮我看看这份加工合同。'.repeat(70));
  await app.pressControl('Send');

  const reply = app.getByText('你的问题是：');
  await expect.poll(async () => (await reply.boundingBox())?.y).toBeGreaterThan(0);
  await expect(reply).toBeInViewport();
});
