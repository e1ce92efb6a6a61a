import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import { choosePictures } from '../support/browser/photos';
import type { PreviewApp } from '../support/browser/PreviewApp';
import {
  createPendingListing,
  decideListing,
  findSeededListingId,
} from '../support/listingFixtures';
import { createUser } from '../support/testApi';

async function addPhotos(app: PreviewApp, pictureNames: string[]): Promise<void> {
  await app.pressControl(t('media:picker.title'));
  await choosePictures(app, t('media:picker.library'), pictureNames);
}

async function fillTexts(app: PreviewApp, title: string, description: string): Promise<void> {
  await app.fillField(t('listings:editor.title'), title);
  await app.fillField(t('listings:editor.description'), description);
}

test('a new listing', async ({ app }) => {
  await app.open('post', { user: await createUser() });
  await app.captureWithText(t('listings:editor.chooseCategory'), 'categories');

  await app.pressControl(t('common:category.sell'));
  await addPhotos(app, ['bicycle']);
  await expect(app.getByText(t('media:upload.cover'))).toBeVisible();
  await fillTexts(app, '自行车', '儿童自行车 16 寸，带辅助轮，骑了半年。');
  await app.fillField(t('listings:price.price'), '120');
  await app.pressControl(t('listings:editor.submit'));
  await app.captureWithText(t('listings:drafts.saved'), 'invalid');

  await app.getByText(t('listings:editor.changeCategory')).click();
  await app.pressControl(t('common:category.hire'));
  await app.captureWithText(t('listings:editor.dropPhotosTitle'), 'drop-photos');
});

test('uploads', async ({ app }) => {
  const failedPhotoName = new RegExp(t('media:upload.failed'));
  await app.open('post?category=sell', { user: await createUser() });
  await fillTexts(app, '儿童自行车 16 寸', '儿童自行车 16 寸，带辅助轮，骑了半年。');
  await app.failRequests('/media');
  await addPhotos(app, ['bicycle']);
  await expect(app.getByRole('button', failedPhotoName)).toBeVisible();
  await app.holdRequests('/media');
  await addPhotos(app, ['kick-scooter']);
  await expect(app.getByRole('button', new RegExp(t('media:upload.uploading')))).toBeVisible();
  await app.capture('uploading');

  await app.pressControl(failedPhotoName);
  await app.capture('photo-menu');
  await app.pressControl(t('common:actions.dismiss'));
  await app.setOnline(false);
  await app.captureWithText(t('listings:editor.offline'), 'offline');
});

test('a submission that waits for its photos', async ({ app }) => {
  await app.holdRequests('/media');
  await app.open('post?category=propertyOffer', { user: await createUser() });
  await addPhotos(app, ['house', 'couch-and-lamp']);
  await fillTexts(app, '童装城旁单间 带独立卫生间', '三楼朝南，有空调和热水器，押一付一。');
  await app.pressControl(t('listings:editor.submit'));
  await app.captureWithText(t('common:drafts.submitAfterUpload'), 'waiting-for-uploads');
});

test('a job, its submission and its draft', async ({ app, page }) => {
  await app.holdRequests('/listings');
  await app.open('post?category=hire', { user: await createUser() });
  await app.captureWithText(t('listings:editor.submit'), 'job');

  await fillTexts(app, '招熟练平车工 5 名', '做童装卫衣，货源稳定，工资月结。');
  await app.fillField(t('listings:price.salary'), '7000');
  await app.fillField(t('listings:editor.priceMax'), '9000');
  await app.pressControl(t('listings:editor.submit'));
  await app.capture('submitting');

  await page.goto(new URL('/my-posts', page.url()).href);
  await app.captureWithText(t('common:drafts.continue'), 'draft');
  await page.goto(new URL('/post?category=hire', page.url()).href);
  await app.captureWithText(t('common:drafts.continue'), 'earlier-draft');
});

test('editing a rejected listing', async ({ app }) => {
  const user = await createUser();
  const listing = await createPendingListing(user, {
    category: 'hire',
    title: '招临时工 日结',
    description: '要几个临时工，有意的打电话详谈。',
  });
  await decideListing(listing, '请写明工作地点和工资。');
  await app.open(`post?listingId=${listing.id}`, { user });
  await app.captureWithText(t('listings:editor.submit'), 'rejected');
});

test('editing the listing of another user', async ({ app }) => {
  const listingId = await findSeededListingId('九成新电动车');
  await app.open(`post?listingId=${listingId}`, { user: await createUser() });
  await app.captureWithText(t('listings:editor.notOwner'), 'forbidden');
});
