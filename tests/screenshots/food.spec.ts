import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/client';

import { expect, test } from '../support/browser/fixtures';
import type { PreviewApp } from '../support/browser/PreviewApp';
import {
  advanceOrder,
  buildFailingRefund,
  createAddress,
  createStoreWithMenu,
  placeOrder,
  submitPayment,
  takeDownStore,
} from '../support/foodFixtures';
import { createUser, guestApi, type TestUser } from '../support/testApi';

const MERCHANT_PHONE = '13800000003';

async function findSeededStore(name: string) {
  const { items } = await guestApi.get('/stores', { query: { q: name } });
  return guestApi.get('/stores/{id}', { path: { id: items.at(-1)!.id } });
}

async function stubSeededStores(app: PreviewApp) {
  // Stores that other specs created would come first in the real list.
  const items = await Promise.all(
    ['老街面馆', '王记快餐', '巷口茶铺', '阿婆馄饨'].map(findSeededStore),
  );
  await app.stubRequests('/stores', { items, nextCursor: null });
}

async function createCustomer() {
  const customer = await createUser();
  const address = await createAddress(customer, {
    contactName: '阿强',
    detail: '珍贝路 88 号 3 楼',
  });
  return { customer, address };
}

/** A store of its own, so that a test can change it without affecting the seeded ones. */
async function createLunchStore() {
  const fixture = await createStoreWithMenu({ name: '桥头小吃', addressText: '利济中路 30 号' });
  const renameItem = ({ id, priceFen }: { id: string; priceFen: number }, name: string) =>
    fixture.merchant.api.put('/menu-items/{id}', { path: { id }, body: { name, priceFen } });
  await renameItem(fixture.noodles, '雪菜肉丝面');
  await renameItem(fixture.dumplings, '鲜肉煎饺');
  return fixture;
}

async function createOrder(overrides: Partial<Schemas['OrderInput']> = {}) {
  const fixture = await createLunchStore();
  const { customer, address } = await createCustomer();
  const items = [fixture.noodles, fixture.dumplings].map(({ id }) => ({ itemId: id, qty: 1 }));
  const { id } = await placeOrder(customer, fixture, {
    items,
    addressId: address.id,
    ...overrides,
  });
  return { ...fixture, customer, id, path: { id } };
}

/** Hides the seeded pending order, whose alert would cover the title. */
async function openAsSeededMerchant(app: PreviewApp, path: string) {
  await app.stubRequests('/merchant/orders', { items: [], nextCursor: null });
  await app.open(path, { user: await createUser({ phone: MERCHANT_PHONE }) });
}

async function captureWithText(app: PreviewApp, text: string | RegExp, state: string) {
  await expect(app.getByText(text).first()).toBeVisible();
  await app.capture(state);
}

async function openCheckout(app: PreviewApp, user: TestUser, storeId: string, dishNames: string[]) {
  await app.open(`stores/${storeId}`, { user });
  for (const name of dishNames) await app.pressControl(`添加${name}`);
  await app.pressControl('去结算');
  await expect(app.getByText('菜品小计')).toBeVisible();
}

test('food home', async ({ app, page }) => {
  await stubSeededStores(app);
  await app.open('food');
  await captureWithText(app, '老街面馆', 'list');
  await page.unrouteAll();
  await app.getByRole('searchbox', '搜店铺或菜品').fill('饭');
  await captureWithText(app, '咖喱鸡饭', 'search');
  await app.getByRole('searchbox', '搜店铺或菜品').fill('寿司');
  await captureWithText(app, '没有找到相关店铺', 'no-match');
  await app.setOnline(false);
  await app.pressControl('查看全部店铺');
  await captureWithText(app, '老街面馆', 'offline');
});

test('food home without data', async ({ app }) => {
  await app.holdRequests('/stores');
  await app.open('food');
  await captureWithText(app, '可配送', 'loading');
  await app.stubRequests('/stores', { items: [], nextCursor: null });
  await app.open('food');
  await captureWithText(app, '附近暂无店铺', 'empty');
  await app.failRequests('/stores');
  await app.open('food');
  await captureWithText(app, '服务暂时不可用', 'error');
});

test('store', async ({ app }) => {
  await app.open(`stores/${(await findSeededStore('老街面馆')).id}`);
  await app.pressControl('添加雪菜肉丝面');
  await app.capture('menu');
  await app.pressControl('添加工作日套餐');
  await app.pressControl(/^购物车/);
  await captureWithText(app, '清空购物车', 'cart');
});

test('store details', async ({ app }) => {
  await app.open(`stores/${(await findSeededStore('老街面馆')).id}/info`);
  await captureWithText(app, '营业执照', 'default');
});

test('closed and removed stores', async ({ app }) => {
  await app.open(`stores/${(await findSeededStore('阿婆馄饨')).id}`);
  await captureWithText(app, '茶叶蛋', 'closed');
  await app.open(`stores/${randomUUID()}`);
  await captureWithText(app, '这家店铺已下线', 'removed');
});

test('taken-down store', async ({ app }) => {
  const { merchant, store } = await createLunchStore();
  await takeDownStore(store);
  await app.open(`stores/${store.id}`, { user: merchant });
  await captureWithText(app, '雪菜肉丝面', 'taken-down');
});

test('food home with an order in progress', async ({ app }) => {
  await stubSeededStores(app);
  await app.open('food', { user: await createUser({ phone: '13800000001' }) });
  await captureWithText(app, '骑手正在送来', 'open-order');
});

test('checkout without a response', async ({ app, page }) => {
  const { customer } = await createCustomer();
  await openCheckout(app, customer, (await createLunchStore()).store.id, ['雪菜肉丝面']);
  await page.route('**/orders', (route) => route.abort());
  await app.pressControl('提交订单');
  await captureWithText(app, '订单可能已经提交', 'unconfirmed');
});

test('checkout', async ({ app }) => {
  const { customer } = await createCustomer();
  await openCheckout(app, customer, (await findSeededStore('老街面馆')).id, [
    '雪菜肉丝面',
    '鲜肉煎饺',
  ]);
  await app.capture('delivery');
  await app.pressControl(/珍贝路/);
  await captureWithText(app, '选择收货地址', 'default');
  await app.pressControl(/珍贝路/, 'radio');
  await app.holdRequests('/orders');
  await app.pressControl('提交订单');
  await app.capture('submitting');
});

test('checkout that cannot be placed', async ({ app }) => {
  const customer = await createUser();
  await openCheckout(app, customer, (await findSeededStore('王记快餐')).id, ['红烧大排']);
  await app.capture('below-minimum');
  await openCheckout(app, customer, (await findSeededStore('巷口茶铺')).id, ['下午茶套餐']);
  await app.capture('no-address');
  await app.pressControl('减少下午茶套餐');
  await captureWithText(app, '购物车还是空的', 'empty');
});

test('checkout after the store changed', async ({ app }) => {
  const { store, dumplings, updateStore, markSoldOut } = await createLunchStore();
  const { customer } = await createCustomer();
  await openCheckout(app, customer, store.id, ['雪菜肉丝面', '鲜肉煎饺']);
  await updateStore({ deliveryFeeFen: 500 });
  await app.pressControl('提交订单');
  await captureWithText(app, '价格有变动', 'price-changed');
  await markSoldOut(dumplings);
  await app.pressControl('提交订单');
  await captureWithText(app, '请移除后再下单', 'sold-out');
});

test('my orders', async ({ app }) => {
  await app.open('orders', { user: await createUser({ phone: '13800000001' }) });
  await captureWithText(app, '老街面馆', 'list');
  await app.open('orders', { user: await createUser() });
  await captureWithText(app, '暂无订单', 'empty');
});

test('delivery order', async ({ app }) => {
  const { customer, merchant, id, path } = await createOrder({
    mode: 'delivery',
    payMethod: 'online',
    note: '少辣',
  });
  const pay = async (outcome: 'succeed' | 'fail') =>
    submitPayment((await customer.api.post('/orders/{id}/payments', { path })).paymentUrl, outcome);
  await pay('fail');
  await app.open(`orders/${id}`, { user: customer });
  await captureWithText(app, '支付没有成功', 'payment-failed');
  await pay('succeed');
  await captureWithText(app, '等待商家接单', 'pending');
  const rider = await createUser({ roles: ['rider'], nickname: '张师傅' });
  await advanceOrder(merchant, id, ['accepted', 'ready']);
  await rider.api.post('/orders/{id}/claim', { path });
  await advanceOrder(rider, id, ['delivering']);
  await captureWithText(app, '骑手正在送来', 'delivering');
  await merchant.api.patch('/orders/{id}/status', {
    path,
    body: { status: 'cancelled', reason: '路上洒了，抱歉' },
  });
  await captureWithText(app, '已原路退回', 'cancelled');
});

test('pickup order and after-sales', async ({ app }) => {
  const { customer, merchant, id, path } = await createOrder();
  await advanceOrder(merchant, id, ['accepted', 'ready']);
  await app.open(`orders/${id}`, { user: customer });
  await captureWithText(app, '到店报取餐号', 'ready');
  await advanceOrder(merchant, id, ['completed']);
  await captureWithText(app, '订单已完成', 'completed');
  await app.pressControl(/申请售后/);
  await app.pressControl('汤汁洒漏');
  await app.capture('form');
  await app.pressControl('提交申请');
  await expect(app.getByText('等待商家处理')).toBeVisible();
  await merchant.api.post('/orders/{id}/after-sale/decision', {
    path,
    body: { decision: 'deny', reason: '出餐时封口完好' },
  });
  await captureWithText(app, '出餐时封口完好', 'after-sale-denied');
});

// These states take hours to arise, so they are stubbed into a real order.
test('overdue order and delayed refund', async ({ app }) => {
  const { customer, merchant, id, path } = await createOrder({ mode: 'delivery' });
  async function openOrderWith(changes: Partial<Schemas['Order']>) {
    const order = await customer.api.get('/orders/{id}', { path });
    await app.stubRequests(`/orders/${id}`, { ...order, ...changes });
    await app.open(`orders/${id}`, { user: customer });
  }
  await advanceOrder(merchant, id, ['accepted']);
  await openOrderWith({ actions: ['escalate'] });
  await captureWithText(app, '请管理员介入', 'overdue');
  await merchant.api.patch('/orders/{id}/status', {
    path,
    body: { status: 'cancelled', reason: '没有骑手接单' },
  });
  await openOrderWith({
    payMethod: 'online',
    payState: 'paid',
    refunds: [buildFailingRefund(2900)],
  });
  await captureWithText(app, '没有骑手接单', 'refund-delayed');
});

test('cash refund', async ({ app }) => {
  const { customer, merchant, id, path } = await createOrder();
  await advanceOrder(merchant, id, ['accepted', 'ready', 'completed']);
  await customer.api.post('/orders/{id}/after-sale', { path, body: { reason: '少送了煎饺' } });
  await merchant.api.post('/orders/{id}/after-sale/decision', {
    path,
    body: { decision: 'approve', refundFen: 1000 },
  });
  await app.open(`orders/${id}`, { user: customer });
  await captureWithText(app, '当面结清', 'cash-refund');
});

test('order that is loading', async ({ app }) => {
  await app.holdRequests('/orders/*');
  await app.open(`orders/${randomUUID()}`, { user: await createUser() });
  await captureWithText(app, '订单详情', 'loading');
});

test('addresses', async ({ app }) => {
  const { customer } = await createCustomer();
  await createAddress(customer, {
    contactName: '阿强',
    detail: '轧村 3 号，进村第二个路口左转的白色三层楼',
    lat: undefined,
    lng: undefined,
  });
  await app.open('addresses', { user: customer });
  await captureWithText(app, '珍贝路', 'list');
  await app.pressControl(/^编辑珍贝路/);
  await captureWithText(app, '删除地址', 'edit');
});

test('first address', async ({ app }) => {
  await app.open('addresses', { user: await createUser() });
  await captureWithText(app, '还没有收货地址', 'empty');
  await app.pressControl('新增地址');
  await app.pressControl('保存');
  await captureWithText(app, '请在地图上标出位置', 'invalid');
});

test('new-order alert outside the console', async ({ app }) => {
  const { merchant } = await createOrder();
  await app.open('merchant/menu', { user: merchant });
  await captureWithText(app, '1 个新订单', 'new-order');
});

test('store settings', async ({ app }) => {
  await openAsSeededMerchant(app, 'merchant/store');
  await captureWithText(app, '顾客看到的样子', 'edit');
  await app.getByText('每单收取一次').scrollIntoViewIfNeeded();
  await app.capture('fees');
});

test('merchant without a store', async ({ app }) => {
  await app.open('merchant/menu', { user: await createUser({ roles: ['merchant'] }) });
  await captureWithText(app, '你还没有店铺', 'no-store');
  await app.pressControl('创建店铺');
  await captureWithText(app, '顾客看到的样子', 'create');
});

test('menu management', async ({ app }) => {
  await openAsSeededMerchant(app, 'merchant/menu');
  await captureWithText(app, '工作日套餐', 'list');
  await app.pressControl('编辑工作日套餐');
  await captureWithText(app, '菜品名称', 'edit');
});
