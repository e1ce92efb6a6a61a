import { test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { createLunchOrder, findSeededStore } from '../support/lunchFixtures';
import { createUser } from '../support/testApi';

const SEEDED_MERCHANT_PHONE = '13800000003';

async function openAsSeededMerchant(app: PreviewApp, path: string) {
  // The seeded pending order would show the new-order alert until it times out.
  await app.stubRequests('/merchant/orders', { items: [], nextCursor: null });
  await app.open(path, { user: await createUser({ phone: SEEDED_MERCHANT_PHONE }) });
}

test('new-order alert outside the console', async ({ app }) => {
  const { merchant } = await createLunchOrder();
  const alertLabel = t('consoles:merchant.showNewOrders', { count: 1 });
  await app.open('merchant/menu', { user: merchant });
  await app.captureWithText(alertLabel, 'new-order');
  await app.open('me', { user: merchant });
  await app.captureWithText(alertLabel, 'new-order');
});

test('store settings', async ({ app }) => {
  await openAsSeededMerchant(app, 'merchant/store');
  await app.captureWithText(t('food:settings.preview'), 'edit');
  await app.getByText(t('food:settings.packagingHint')).scrollIntoViewIfNeeded();
  await app.capture('fees');
});

test('first store', async ({ app }) => {
  await app.open('merchant/menu', { user: await createUser({ roles: ['merchant'] }) });
  await app.captureWithText(t('food:management.noStoreTitle'), 'no-store');
  await app.pressControl(t('food:settings.create'));
  await app.captureWithText(t('food:settings.preview'), 'create');
  await app.pressControl(t('food:settings.create'));
  await app.captureWithText(t('common:validation.required'), 'invalid');
});

test('first dish', async ({ app }) => {
  const store = { ...(await findSeededStore('老街面馆')), items: [] };
  await app.stubRequests('/me/store', { store });
  await openAsSeededMerchant(app, 'merchant/menu');
  await app.captureWithText(t('food:management.emptyTitle'), 'empty');
  await app.pressControl(t('food:item.add'));
  await app.pressControl(t('common:actions.save'));
  await app.captureWithText(t('common:validation.required'), 'invalid');
});

test('menu management', async ({ app }) => {
  const name = '工作日套餐';
  await openAsSeededMerchant(app, 'merchant/menu');
  await app.captureWithText(name, 'list');
  await app.pressControl(t('food:management.editNamed', { name }));
  await app.captureWithText(t('food:item.name'), 'edit');
  await app.pressControl(t('food:item.delete'));
  await app.captureWithText(t('food:item.deleteMessage'), 'confirm-delete');
});
