import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { createLunchCustomer, createLunchStore, findSeededStore } from '../support/lunchFixtures';
import { createUser, type TestUser } from '../support/testApi';

const DISH_NAMES = ['雪菜肉丝面', '鲜肉煎饺'];

async function openCheckout(app: PreviewApp, user: TestUser, storeId: string, dishNames: string[]) {
  await app.open(`stores/${storeId}`, { user });
  for (const name of dishNames) await app.pressControl(t('food:menu.add', { name }));
  await app.pressControl(t('food:cart.checkout'));
  await expect(app.getByText(t('food:fees.items'))).toBeVisible();
}

function submitOrder(app: PreviewApp) {
  return app.pressControl(t('food:checkout.placeOrder'));
}

test('checkout for delivery', async ({ app }) => {
  const { customer } = await createLunchCustomer();
  await openCheckout(app, customer, (await findSeededStore('老街面馆')).id, DISH_NAMES);
  await app.capture('delivery');
  await app.pressControl(/珍贝路/);
  await app.captureWithText(t('food:addresses.chooseTitle'), 'default');
  await app.pressControl(/珍贝路/, 'radio');
  await app.fillField(t('food:checkout.note'), '少辣，不要香菜');
  await app.holdRequests('/orders');
  await submitOrder(app);
  await app.capture('submitting');
});

test('checkout for pickup while offline', async ({ app }) => {
  await openCheckout(app, await createUser(), (await findSeededStore('老街面馆')).id, DISH_NAMES);
  await app.pressControl(t('food:mode.pickup'), 'tab');
  await expect(app.getByRole('button', t('food:checkout.placeOrder'))).toBeEnabled();
  await app.setOnline(false);
  await app.captureWithText(t('common:offline.writeDisabled'), 'offline');
});

test('checkout that cannot be placed', async ({ app }) => {
  const customer = await createUser();
  await openCheckout(app, customer, (await findSeededStore('王记快餐')).id, ['红烧大排']);
  await app.captureWithText(t('food:checkout.addMore'), 'below-minimum');
  await openCheckout(app, customer, (await findSeededStore('巷口茶铺')).id, ['下午茶套餐']);
  await app.capture('no-address');
  await app.pressControl(t('food:menu.subtract', { name: '下午茶套餐' }));
  await app.captureWithText(t('food:cart.empty'), 'empty');
});

test('checkout after the store changed', async ({ app }) => {
  const { store, dumplings, updateStore, markSoldOut } = await createLunchStore();
  const { customer } = await createLunchCustomer();
  await openCheckout(app, customer, store.id, DISH_NAMES);
  await updateStore({ deliveryFeeFen: 500 });
  await submitOrder(app);
  await app.captureWithText(t('food:checkout.pricesChanged'), 'price-changed');
  await markSoldOut(dumplings);
  await submitOrder(app);
  await expect(app.getByRole('button', t('food:cart.remove', dumplings))).toBeVisible();
  await app.capture('sold-out');
});

test('checkout without a response', async ({ app, page }) => {
  const { customer } = await createLunchCustomer();
  await openCheckout(app, customer, (await createLunchStore()).store.id, DISH_NAMES);
  await page.route('**/orders', (route) => route.abort());
  await submitOrder(app);
  await app.captureWithText(t('food:checkout.unconfirmed'), 'unconfirmed');
});

test('checkout without a quote', async ({ app }) => {
  const { customer } = await createLunchCustomer();
  await app.failRequests('/orders/quote');
  await app.open(`stores/${(await createLunchStore()).store.id}`, { user: customer });
  await app.pressControl(t('food:menu.add', { name: '雪菜肉丝面' }));
  await app.pressControl(t('food:cart.checkout'));
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});
