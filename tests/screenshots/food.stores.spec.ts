import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { advanceOrder, createStoreWithMenu, takeDownStore } from '../support/foodFixtures';
import { createLunchOrder, createLunchStore, findSeededStore } from '../support/lunchFixtures';

async function stubSeededStores(app: PreviewApp) {
  // Stores that other specs created would come first in the real list.
  const items = await Promise.all(
    ['老街面馆', '王记快餐', '巷口茶铺', '阿婆馄饨'].map(findSeededStore),
  );
  await app.stubRequests('/stores', { items, nextCursor: null });
}

function searchStores(app: PreviewApp, text: string) {
  return app.getByRole('searchbox', t('food:home.searchPlaceholder')).fill(text);
}

test('food home', async ({ app }) => {
  await stubSeededStores(app);
  await app.open('food');
  await app.captureWithText('老街面馆', 'list');
  await app.setOnline(false);
  await app.captureWithText(t('common:offline.banner'), 'offline');
});

test('food search', async ({ app }) => {
  await app.open('food');
  await searchStores(app, '饭');
  await app.captureWithText('咖喱鸡饭', 'search');
  await searchStores(app, '寿司');
  await app.captureWithText(t('food:home.noMatchTitle'), 'no-match');
});

test('food home without data', async ({ app }) => {
  await app.holdRequests('/stores');
  await app.open('food');
  await app.captureWithText(t('food:filter.delivery'), 'loading');
  await app.stubRequests('/stores', { items: [], nextCursor: null });
  await app.open('food');
  await app.captureWithText(t('food:home.emptyTitle'), 'empty');
  await app.failRequests('/stores');
  await app.open('food');
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});

test('food home with an order in progress', async ({ app }) => {
  const { customer, merchant, id } = await createLunchOrder();
  await advanceOrder(merchant, id, ['accepted', 'ready']);
  await stubSeededStores(app);
  await app.open('food', { user: customer });
  await app.captureWithText(t('food:headline.readyForPickup'), 'open-order');
});

test('store menu and cart', async ({ app }) => {
  await app.open(`stores/${(await findSeededStore('老街面馆')).id}`);
  await app.pressControl(t('food:menu.add', { name: '雪菜肉丝面' }));
  await app.capture('menu');
  await app.pressControl(t('food:menu.add', { name: '工作日套餐' }));
  await app.pressControl(t('food:cart.open', { count: 2 }));
  await app.captureWithText(t('food:cart.clear'), 'cart');
  await app.pressControl(t('food:cart.clear'));
  await app.captureWithText(t('food:cart.clearTitle'), 'clear-cart');
});

test('store with a sold-out dish in the cart', async ({ app, page }) => {
  const { store, noodles, dumplings, markSoldOut } = await createLunchStore();
  await app.open(`stores/${store.id}`);
  for (const { name } of [noodles, dumplings]) await app.pressControl(t('food:menu.add', { name }));
  await markSoldOut(dumplings);
  await page.reload();
  await app.captureWithText(t('food:cart.hasUnavailable'), 'sold-out');
});

test('store details', async ({ app }) => {
  await app.open(`stores/${(await findSeededStore('老街面馆')).id}/info`);
  await app.captureWithText(t('food:store.license'), 'default');
});

test('closed store', async ({ app }) => {
  await app.open(`stores/${(await findSeededStore('阿婆馄饨')).id}`);
  await app.captureWithText('茶叶蛋', 'closed');
});

test('store without dishes', async ({ app }) => {
  const { store, merchant, noodles, dumplings } = await createStoreWithMenu({
    name: '阿旺小馆',
    addressText: '富民路 9 号',
  });
  for (const { id } of [noodles, dumplings])
    await merchant.api.delete('/menu-items/{id}', { path: { id } });
  await app.open(`stores/${store.id}`);
  await app.captureWithText(t('food:menu.emptyTitle'), 'empty');
});

test('store without data', async ({ app, page }) => {
  await app.open(`stores/${randomUUID()}`);
  await app.captureWithText(t('food:store.removed'), 'removed');
  await app.holdRequests('/stores/*');
  await app.open(`stores/${randomUUID()}`);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await app.capture('loading');
});

test('taken-down store', async ({ app }) => {
  const { merchant, store } = await createLunchStore();
  await takeDownStore(store);
  await app.open(`stores/${store.id}`, { user: merchant });
  await app.captureWithText(t('food:store.takenDown'), 'taken-down');
});
