import { subHours } from 'date-fns';

import { expect, test } from '../support/browser/fixtures';
import {
  advanceOrder,
  createAddress,
  createStoreWithMenu,
  placeOrder,
  submitPayment,
} from '../support/foodFixtures';
import { claimOrder, getOrder, openAfterSale, placeDeliveryOrder } from '../support/orderFixtures';
import { createUser } from '../support/testApi';

const EMPTY_LIST = { items: [], nextCursor: null };
const STORE = { name: '利济面馆', addressText: '利济路 126 号' };

test.describe.configure({ timeout: 240_000 });

/** A store with orders in every stage, and the rider who carries some of them. */
async function createLunchRush() {
  const shop = await createStoreWithMenu(STORE);
  const { merchant } = shop;
  const customer = await createUser({ nickname: '绣花阿芳' });
  const rider = await createUser({ nickname: '张师傅', roles: ['rider'] });
  const noodles = await shop.addItem({ name: '雪菜肉丝面', priceFen: 1500 });
  const dumplings = await shop.addItem({ name: '鲜肉煎饺', priceFen: 1000 });
  const items = [
    { itemId: noodles.id, qty: 2 },
    { itemId: dumplings.id, qty: 1 },
  ];
  const address = await createAddress(customer, {
    contactName: '阿芳',
    detail: '珍贝路 88 号 3 楼',
  });
  const delivery = { items, addressId: address.id };

  async function placeAcceptedOrder({ hasRider }: { hasRider: boolean }, note?: string) {
    const { id } = await placeDeliveryOrder(customer, shop, { ...delivery, note });
    await advanceOrder(merchant, id, ['accepted']);
    if (hasRider) await claimOrder(rider, id);
    return id;
  }

  const deliveredId = await placeAcceptedOrder({ hasRider: true });
  await advanceOrder(merchant, deliveredId, ['ready']);
  await advanceOrder(rider, deliveredId, ['delivering', 'completed']);
  await openAfterSale(customer, shop, '面汤洒了一半，袋子里全是汤。', { items });
  await advanceOrder(customer, (await placeOrder(customer, shop, { items })).id, ['cancelled']);
  await advanceOrder(merchant, await placeAcceptedOrder({ hasRider: true }, '到楼下打电话'), [
    'ready',
  ]);
  const preparingId = await placeAcceptedOrder({ hasRider: true });
  await advanceOrder(merchant, await placeAcceptedOrder({ hasRider: false }), ['ready']);
  const pickup = await placeOrder(customer, shop, { items });
  await advanceOrder(merchant, pickup.id, ['accepted', 'ready']);

  const paid = await placeDeliveryOrder(customer, shop, {
    ...delivery,
    payMethod: 'online',
    note: '少辣，不要香菜',
  });
  const { paymentUrl } = await customer.api.post('/orders/{id}/payments', {
    path: { id: paid.id },
  });
  await submitPayment(paymentUrl, 'succeed');
  await placeOrder(customer, shop, { items: items.slice(0, 1) });
  return { merchant, rider, customer, preparingId, paidId: paid.id };
}

test('merchant queue', async ({ app }) => {
  const { merchant } = await createLunchRush();
  await app.open('merchant', { user: merchant });
  await expect(app.getByText('少辣，不要香菜')).toBeVisible();
  await app.capture('new');

  await app.pressControl('拒单 008');
  await app.getByText('菜品已售完').click();
  await app.capture('reject');
  await app.pressControl('收起');

  await app.pressControl(/^进行中/, 'tab');
  await app.capture('active');
  await app.getByText(/^已出餐 \d/).click();
  await app.getByRole('button', '完成订单 007').scrollIntoViewIfNeeded();
  await app.capture('ready');
  await app.pressControl('完成订单 007');
  await app.capture('collect');
  await app.pressControl('取消');

  await app.pressControl(/^新订单/, 'tab');
  await app.setOnline(false);
  await app.capture('offline');
});

test('merchant after-sales and totals', async ({ app }) => {
  const { merchant } = await createLunchRush();
  await app.open('merchant', { user: merchant });
  await app.pressControl('售后 1', 'tab');
  await app.capture('afterSales');
  await app.pressControl('同意退款 002');
  await app.fillField('退款金额', '60');
  await app.pressControl('确认退款');
  await app.capture('refundInvalid');
  await app.pressControl('收起');

  await app.pressControl('今日', 'tab');
  await expect(app.getByText('各骑手今日代收')).toBeVisible();
  await app.capture('today');
  await app.getByText('已当面收款').last().scrollIntoViewIfNeeded();
  await app.capture('finished');
});

test('merchant without orders', async ({ app }) => {
  const { merchant } = await createStoreWithMenu(STORE);
  await app.open('merchant', { user: merchant });
  await expect(app.getByText('暂无新订单')).toBeVisible();
  await app.capture('empty');
  await app.pressControl('营业状态', 'switch');
  await expect(app.getByText('店铺休息中')).toBeVisible();
  await app.capture('closed');
});

test('merchant without a store', async ({ app }) => {
  await app.open('merchant', { user: await createUser({ roles: ['merchant'] }) });
  await expect(app.getByText('创建店铺')).toBeVisible();
  await app.capture('noStore');
});

test('rider', async ({ app }) => {
  const { rider } = await createLunchRush();
  await app.open('rider', { user: rider });
  await expect(app.getByText('抢单后显示地址').first()).toBeVisible();
  await app.capture('available');
  await app.pressControl('我的配送 2', 'tab');
  await app.capture('assigned');
  await app.getByText('等待商家出餐').scrollIntoViewIfNeeded();
  await app.capture('waiting');
  await app.pressControl('今日', 'tab');
  await expect(app.getByText('今日为各店代收')).toBeVisible();
  await app.capture('today');
});

test('rider without orders', async ({ app }) => {
  await app.stubRequests('/rider/orders', EMPTY_LIST);
  await app.open('rider', { user: await createUser({ roles: ['rider'] }) });
  await expect(app.getByText('暂时没有可抢的订单')).toBeVisible();
  await app.capture('empty');
});

test('dispute', async ({ app }) => {
  await app.open('moderation/order-cases', { user: await createUser({ roles: ['moderator'] }) });
  await expect(app.getByText('点了两份套餐，只收到一份。')).toBeVisible();
  await app.capture('dispute');
});

// These cases take hours to arise, so real orders are stubbed into them.
test('overdue order and failing refund', async ({ app }) => {
  const { customer, preparingId, paidId } = await createLunchRush();
  await advanceOrder(customer, paidId, ['cancelled']);
  const cancelled = await getOrder(customer, paidId);
  const refund = {
    state: 'pending',
    failing: true,
    lastError: 'gateway answered /refunds with status 502',
  };
  const items = [
    {
      ...(await getOrder(customer, preparingId)),
      createdAt: subHours(new Date(), 4),
      escalatedAt: new Date(),
      actions: ['cancelAsModerator', 'dismissEscalation'],
    },
    {
      ...cancelled,
      payState: 'paid',
      refundedFen: 0,
      refunds: [{ ...cancelled.refunds[0], ...refund }],
    },
  ];
  await app.stubRequests('/moderation/order-cases', { items, nextCursor: null });
  await app.open('moderation/order-cases', { user: await createUser({ roles: ['moderator'] }) });
  await expect(app.getByText('继续履约')).toBeVisible();
  await app.capture('overdue');
  await app.getByRole('button', '立即重试').scrollIntoViewIfNeeded();
  await app.capture('failingRefund');
  await app.pressControl('已线下退款');
  await app.capture('settleRefund');
});

test('no cases', async ({ app }) => {
  await app.stubRequests('/moderation/order-cases', EMPTY_LIST);
  await app.open('moderation/order-cases', { user: await createUser({ roles: ['moderator'] }) });
  await expect(app.getByText('没有待处理的订单')).toBeVisible();
  await app.capture('empty');
});

const CONSOLES = [
  { path: 'merchant', apiPath: '/merchant/orders', phone: '13800000003' },
  { path: 'rider', apiPath: '/rider/orders', phone: '13800000004' },
  { path: 'moderation/order-cases', apiPath: '/moderation/order-cases', phone: '13800000009' },
];

for (const { path, apiPath, phone } of CONSOLES) {
  test(`${path} loading`, async ({ app }) => {
    await app.holdRequests(apiPath);
    await app.open(path, { user: await createUser({ phone }) });
    await expect(app.getByRole('heading', /工作台|订单纠纷/)).toBeVisible();
    await app.capture('loading');
  });

  test(`${path} error`, async ({ app }) => {
    await app.failRequests(apiPath);
    await app.open(path, { user: await createUser({ phone }) });
    await expect(app.getByRole('button', '重试')).toBeVisible();
    await app.capture('error');
  });
}
