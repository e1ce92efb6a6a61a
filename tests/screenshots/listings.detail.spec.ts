import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import {
  createApprovedListing,
  createPendingListing,
  findSeededListingId,
  takeDownListing,
} from '../support/listingFixtures';
import { createUser } from '../support/testApi';

const JOB = {
  category: 'hire',
  title: '招拷边工两名',
  description: '计件工资，每月十五号发，包午饭。',
} as const;

test('a listing with images', async ({ app, page }) => {
  await app.open(`listings/${await findSeededListingId('九成新电动车')}`);
  await app.captureWithText(t('common:actions.call'), 'gallery');
  await app.pressControl(t('media:photo', { position: 1, total: 3 }));
  await expect(app.getByRole('button', t('media:closeViewer'))).toBeVisible();
  await app.capture('viewer');
  await app.pressControl(t('media:closeViewer'));
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2000);
  await app.capture('scrolled');
});

test('a job seeker, for a guest', async ({ app }) => {
  await app.open(`listings/${await findSeededListingId('八年平车工')}`);
  await app.captureWithText(t('listings:detail.signInToCall'), 'masked-phone');
});

test('a room, offline', async ({ app }) => {
  await app.open(`listings/${await findSeededListingId('两室一厅')}`);
  await expect(app.getByText(t('listings:detail.otherListings'))).toBeVisible();
  await app.setOnline(false);
  await app.captureWithText(t('common:offline.banner'), 'offline');
});

test('an own pending listing', async ({ app }) => {
  const user = await createUser();
  const { id } = await createPendingListing(user, JOB);
  await app.open(`listings/${id}`, { user });
  await app.captureWithText(t('listings:status.pending'), 'own-pending');
});

test('an own listing before and after a takedown', async ({ app }) => {
  const user = await createUser();
  const listing = await createApprovedListing(
    { ...JOB, priceFen: 700_000, priceMaxFen: 900_000, priceUnit: 'month' },
    user,
  );
  await app.open(`listings/${listing.id}`, { user });
  await app.captureWithText(JOB.title, 'own-published');
  await takeDownListing(listing, '信息不真实');
  await app.open(`listings/${listing.id}`, { user });
  await app.captureWithText(t('listings:status.takenDown'), 'own-taken-down');
});

test('an industry entry', async ({ app }) => {
  await app.open(`listings/${await findSeededListingId('女童裙装源头工厂')}`);
  await app.captureWithText(t('common:actions.call'), 'intro');
  await app.pressControl(new RegExp(`^${t('listings:detail.products')}`), 'tab');
  await app.capture('products');
  await app.pressControl(t('listings:viewDetails'));
  await app.captureWithText(t('listings:detail.storefrontDetails'), 'business-details');
});

test('an industry entry without a storefront image', async ({ app }) => {
  await app.open(`listings/${await findSeededListingId('棉朵朵婴童')}`);
  await app.captureWithText(t('common:actions.call'), 'store-placeholder');
});

test('an own industry entry without products', async ({ app }) => {
  const user = await createUser();
  const { id } = await createPendingListing(user, {
    category: 'processing',
    title: '小陈制衣 承接卫衣加工',
    description: '平车二十台，日产八百件，三百件起接。',
  });
  await app.open(`listings/${id}`, { user });
  await app.pressControl(t('listings:detail.products'), 'tab');
  await app.capture('own-products');
});

test('a removed and a loading listing', async ({ app, page }) => {
  const path = 'listings/00000000-0000-7000-8000-000000000000';
  await app.open(path);
  await app.captureWithText(t('listings:detail.removed'), 'removed');
  await app.holdRequests('/listings/*');
  await app.open(path);
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await app.capture('loading');
});
