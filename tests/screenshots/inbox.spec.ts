import { decideProfileChange } from '../support/accountFixtures';
import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import {
  createApprovedListing,
  createPendingListing,
  decideListing,
} from '../support/listingFixtures';
import { createUser } from '../support/testApi';

test('messages', async ({ app }) => {
  const user = await createUser();
  await decideProfileChange(user, '小周裁床');
  const listing = await createApprovedListing({ title: '儿童自行车 16 寸' }, user);
  // Keeps the listing off the other areas' screenshots.
  await user.api.post('/listings/{id}/close', { path: { id: listing.id } });
  await user.api.post('/me/notifications/read', { body: {} });
  const job = await createPendingListing(user, { category: 'hire', title: '招临时工 日结' });
  await decideListing(job, '请写明工作地点和工资。');

  await app.open('inbox', { user });
  await app.captureWithText(t('inbox:markAllRead'), 'messages');

  await app.setOnline(false);
  await app.capture('offline');
});

test('empty', async ({ app }) => {
  await app.open('inbox', { user: await createUser() });
  await app.captureWithText(t('inbox:emptyTitle'), 'empty');
});

test('loading', async ({ app, page }) => {
  await app.holdRequests('/me/notifications');
  await app.open('inbox', { user: await createUser() });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.capture('loading');
});

test('error', async ({ app }) => {
  await app.failRequests('/me/notifications');
  await app.open('inbox', { user: await createUser() });
  await expect(app.getByRole('button', t('common:actions.retry'))).toBeVisible();
  await app.capture('error');
});
