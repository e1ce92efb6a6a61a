import { expect, test } from '../support/browser/fixtures';
import { choosePictures } from '../support/browser/photos';
import { createUniqueTitle } from '../support/listingFixtures';
import { createRandomPhone, createUser, getSmsCode } from '../support/testApi';

test('sign in, post with 3 photos, approve, search and call', async ({ app, page }) => {
  const phone = createRandomPhone();
  const title = createUniqueTitle();

  await test.step('a resident signs in and posts', async () => {
    await app.open();
    await app.pressControl('New post');
    await app.fillField('Phone number', phone);
    await app.pressControl(/Privacy Policy/, 'checkbox');
    await app.pressControl('Send code');
    await expect(app.getByText(/Sent by text message/)).toBeVisible();
    await app.fillField('Verification code', await getSmsCode(phone));
    await app.pressControl('Agree');
    await app.pressControl('For sale');
    await app.pressControl('Add photos');
    await choosePictures(app, 'Choose from library', ['bicycle', 'kick-scooter', 'toolbox']);
    await app.fillField('Title', title);
    await app.fillField('Description', 'Sixteen inches, with training wheels.');
    await app.fillField('Price', '154.80');
    await expect(app.getByRole('button', /^Photo \d of 3( · Cover)?$/)).toHaveCount(3);
    await app.pressControl('Submit for review');
    await expect(app.getByRole('button', new RegExp(title))).toContainText('Pending');
  });

  await test.step('a moderator approves', async () => {
    const { user: poster } = await createUser({ phone });
    await app.open(`moderation?userId=${poster.id}`, {
      user: await createUser({ roles: ['moderator'] }),
    });
    await expect(app.getByText(title)).toBeVisible();
    await app.pressControl('Approve');
    await expect(app.getByText(title)).toBeHidden();
  });

  await test.step('a guest finds the listing and calls', async () => {
    await app.open();
    await app.pressControl('Search jobs, homes, goods');
    await app.getByRole('searchbox', 'Search listings').fill(title);
    await app.pressControl('Search');
    await app.pressControl(new RegExp(`^${title}.*training wheels`));
    await expect(app.getByText('1 / 3')).toBeVisible();

    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.enable');
    const dialedUrl = new Promise((resolve) =>
      devTools.once('Page.frameRequestedNavigation', ({ url }) => resolve(url)),
    );
    await app.pressControl('Call');
    expect(await dialedUrl).toBe(`tel:${phone}`);
  });
});

test('submitting an invalid form scrolls back to its first error', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.open('post?category=sell', { user: await createUser() });
  await app.getByRole('button', /^Location/).scrollIntoViewIfNeeded();

  await app.pressControl('Submit for review');

  await expect(app.getByText('Enter at least 4 characters')).toBeInViewport();
});

test('scrolling Home loads every page and ends with a marker', async ({ app, page }) => {
  await app.open();
  await page.mouse.move(195, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getByText('That’s everything')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
