import { FAKE_TRANSCRIPT } from '../support/assistantFixtures';
import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import { choosePictures } from '../support/browser/photos';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { createApprovedListing } from '../support/listingFixtures';
import {
  createApprovedProduct,
  createPendingProduct,
  createStorefront,
} from '../support/productFixtures';
import { createUser, guestApi, type TestUser } from '../support/testApi';

const PRODUCT_MANAGER_PHONE = '13800000002';
const MISSING_ID = '00000000-0000-4000-8000-000000000000';

async function openProductsTab(
  app: PreviewApp,
  listingId?: string,
  user?: TestUser,
): Promise<void> {
  await app.open(`listings/${listingId}`, { user });
  await app.pressControl(new RegExp(`^${t('listings:detail.products')}`), 'tab');
}

test('a storefront and its product', async ({ app }) => {
  const { items } = await guestApi.get('/listings', { query: { q: '女童裙装源头工厂' } });
  await openProductsTab(app, items[0]?.id);
  await app.getByText('女童毛呢外套').scrollIntoViewIfNeeded();
  await app.capture('products');

  await app.pressControl(/碎花吊带连衣裙/);
  await app.captureWithText(t('products:detail.otherProducts'), 'buyer');

  await app.getByText('连体泳衣').last().scrollIntoViewIfNeeded();
  await app.capture('scrolled');
});

test('a storefront without products', async ({ app }) => {
  const { entry, manager } = await createStorefront('棉朵朵婴童二厂');
  await openProductsTab(app, entry.id);
  await app.captureWithText(t('products:grid.emptyTitle'), 'no-products');

  await openProductsTab(app, entry.id, manager);
  await app.getByText(t('products:management.add')).scrollIntoViewIfNeeded();
  await app.capture('no-products-owner');

  await app.open('me/products', { user: manager });
  await app.captureWithText(t('products:management.emptyTitle'), 'empty');
});

test('a storefront whose owner lacks the role', async ({ app }) => {
  const owner = await createUser({ nickname: '王厂长' });
  const entry = await createApprovedListing({ category: 'kidswear', title: '王记童装' }, owner);
  await openProductsTab(app, entry.id, owner);
  await app.getByRole('button', t('products:grid.contactOperator')).scrollIntoViewIfNeeded();
  await app.capture('no-products-role');
});

test('the owner’s pending product without photos', async ({ app }) => {
  const storefront = await createStorefront('小鹿童装 毛衫工厂');
  const product = await createPendingProduct(storefront, { name: '儿童圆领毛衣' });
  await app.open(`products/${product.id}`, { user: storefront.manager });
  await app.captureWithText(t('products:status.pending'), 'pending');
});

test('a removed product', async ({ app }) => {
  await app.open(`products/${MISSING_ID}`);
  await app.captureWithText(t('products:detail.removed'), 'removed');
});

test('a loading product', async ({ app, page }) => {
  await app.holdRequests('/products/*');
  await app.open(`products/${MISSING_ID}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.capture('loading');
});

test('the management list', async ({ app }) => {
  await app.open('me/products', { user: await createUser({ phone: PRODUCT_MANAGER_PHONE }) });
  await app.captureWithText('碎花吊带连衣裙', 'list');

  await app.pressControl(new RegExp(`^${t('common:contentStatus.closed')}`));
  await expect(app.getByText('碎花吊带连衣裙')).toBeHidden();
  await app.captureWithText(t('products:management.reopen'), 'closed');

  await app.pressControl(new RegExp(`^${t('common:contentStatus.rejected')}`));
  await app.captureWithText('请补充面料成分', 'rejected');

  await app.pressControl(t('common:actions.delete'));
  await app.captureWithText(t('products:management.deleteTitle'), 'delete');
  await app.pressControl(t('common:actions.cancel'));

  await app.pressControl(t('products:management.fixAndResubmit'));
  await app.captureWithText(t('products:editor.editTitle'), 'rejected');
});

test('the management list without a storefront', async ({ app }) => {
  await app.open('me/products', { user: await createUser({ roles: ['productManager'] }) });
  await app.captureWithText(t('products:noStorefront.title'), 'no-storefront');
});

test('the management list after a failure', async ({ app }) => {
  await app.failRequests('/me/products');
  await app.open('me/products', { user: await createUser({ roles: ['productManager'] }) });
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});

test('the loading management list', async ({ app }) => {
  await app.holdRequests('/me/products');
  await app.open('me/products', { user: await createUser({ roles: ['productManager'] }) });
  await app.captureWithText(t('products:management.add'), 'loading');
});

test('a new product', async ({ app }) => {
  test.slow();
  const storefront = await createStorefront('小鹿童装 卫衣工厂');
  await createApprovedProduct(storefront, { name: '男童加绒卫衣', priceMinFen: 2400 });
  await storefront.manager.api.post('/me/ai-consent');
  await app.open('me/products', { user: storefront.manager });
  await expect(app.getByText('男童加绒卫衣')).toBeVisible();
  await app.pressControl(t('products:management.add'));
  await app.captureWithText(t('assistant:voiceNote.action'), 'blank');

  await app.pressControl(t('media:picker.title'));
  await choosePictures(app, t('media:picker.library'), ['t-shirt', 'coat']);
  await app.pressControl(t('assistant:voiceNote.action'));
  await app.pressControl(t('assistant:voiceNote.start'));
  await expect(app.getByText(/^0:(0[2-9]|[1-5]\d)/)).toBeVisible();
  await app.pressControl(t('assistant:voiceNote.finish'));
  const description = app.getByRole('textbox', new RegExp(t('products:editor.description')));
  await expect(description).toHaveValue(FAKE_TRANSCRIPT);
  await app.pressControl(t('assistant:polish.action'));
  await app.pressControl(t('assistant:polish.apply'));
  await app.captureWithText(t('assistant:polish.undo'), 'polished');

  await app.fillField(t('products:editor.minPrice'), '32');
  await app.fillField(t('products:editor.maxPrice'), '26');
  await app.pressControl(t('products:editor.submit'));
  await app.captureWithText(t('products:editor.rangeReversed'), 'invalid');

  await app.fillField(t('products:editor.maxPrice'), '38');
  await app.holdRequests('/products');
  await app.pressControl(t('products:editor.submit'));
  await app.capture('submitting');

  await app.pressControl(t('common:actions.back'));
  await app.setOnline(false);
  await app.captureWithText(t('common:drafts.continue'), 'offline-draft');
});
