import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/client';

import { test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import { advanceOrder, buildFailingRefund, payOrder } from '../support/foodFixtures';
import { createLunchOrder } from '../support/lunchFixtures';
import { cancelOrderAsStore, claimOrder, getOrder } from '../support/orderFixtures';
import { createUser } from '../support/testApi';

test('my orders', async ({ app }) => {
  await app.open('orders', { user: await createUser({ phone: '13800000001' }) });
  await app.captureWithText('老街面馆', 'list');
  await app.open('orders', { user: await createUser() });
  await app.captureWithText(t('food:orders.emptyTitle'), 'empty');
});

test('online payment', async ({ app }) => {
  const { customer, id } = await createLunchOrder({ mode: 'delivery', payMethod: 'online' });
  await app.open(`orders/${id}`, { user: customer });
  await app.captureWithText(t('food:headline.awaitingPayment'), 'awaiting-payment');
  await payOrder(customer, id, 'fail');
  await app.captureWithText(t('food:order.payAgain'), 'payment-failed');
  await payOrder(customer, id, 'succeed');
  await app.captureWithText(t('food:headline.pending'), 'pending');
  await app.pressControl(t('food:order.cancel'));
  await app.captureWithText(t('food:order.cancelTitle'), 'confirm-cancel');
});

test('delivery order', async ({ app }) => {
  const { customer, merchant, id } = await createLunchOrder({
    mode: 'delivery',
    payMethod: 'online',
    note: '少辣',
  });
  const rider = await createUser({ roles: ['rider'], nickname: '张师傅' });
  await payOrder(customer, id, 'succeed');
  await advanceOrder(merchant, id, ['accepted', 'ready']);
  await claimOrder(rider, id);
  await advanceOrder(rider, id, ['delivering']);
  await app.open(`orders/${id}`, { user: customer });
  await app.captureWithText(t('food:headline.delivering'), 'delivering');
  await cancelOrderAsStore(merchant, id, '路上洒了，抱歉');
  await app.captureWithText(t('food:refund.succeeded', { amount: '¥29.00' }), 'cancelled');
  await app.getByText(t('food:order.placedAt')).last().scrollIntoViewIfNeeded();
  await app.capture('receipt');
});

test('pickup order', async ({ app }) => {
  const { customer, merchant, id } = await createLunchOrder();
  await advanceOrder(merchant, id, ['accepted', 'ready']);
  await app.open(`orders/${id}`, { user: customer });
  await app.captureWithText(t('food:order.pickupNumber'), 'ready');
  await advanceOrder(merchant, id, ['completed']);
  await app.captureWithText(t('food:headline.completed'), 'completed');
});

test('after-sales request', async ({ app }) => {
  const { customer, merchant, id, path } = await createLunchOrder();
  await advanceOrder(merchant, id, ['accepted', 'ready', 'completed']);
  await app.open(`orders/${id}`, { user: customer });
  await app.getByText(t('food:afterSale.request')).click();
  await app.pressControl(t('food:afterSale.presets.spilled'));
  await app.capture('form');
  await app.pressControl(t('food:afterSale.submit'));
  await app.captureWithText(t('food:afterSale.state.open'), 'after-sale-open');
  await merchant.api.post('/orders/{id}/after-sale/decision', {
    path,
    body: { decision: 'deny', reason: '出餐时封口完好' },
  });
  await app.captureWithText('出餐时封口完好', 'after-sale-denied');
});

test('cash refund', async ({ app }) => {
  const { customer, merchant, id, path } = await createLunchOrder();
  await advanceOrder(merchant, id, ['accepted', 'ready', 'completed']);
  await customer.api.post('/orders/{id}/after-sale', { path, body: { reason: '少送了煎饺' } });
  await merchant.api.post('/orders/{id}/after-sale/decision', {
    path,
    body: { decision: 'approve', refundFen: 1000 },
  });
  await app.open(`orders/${id}`, { user: customer });
  await app.captureWithText(t('food:refund.collectFromStore'), 'cash-refund');
});

// These states take hours to arise, so they are stubbed into a real order.
test('overdue order and delayed refund', async ({ app }) => {
  const { customer, merchant, id } = await createLunchOrder({ mode: 'delivery' });
  async function openOrderWith(changes: Partial<Schemas['Order']>) {
    await app.stubRequests(`/orders/${id}`, { ...(await getOrder(customer, id)), ...changes });
    await app.open(`orders/${id}`, { user: customer });
  }
  await advanceOrder(merchant, id, ['accepted']);
  await openOrderWith({ actions: ['escalate'] });
  await app.captureWithText(t('food:order.escalate'), 'overdue');
  await cancelOrderAsStore(merchant, id, '没有骑手接单');
  await openOrderWith({
    payMethod: 'online',
    payState: 'paid',
    refunds: [buildFailingRefund(2900)],
  });
  await app.captureWithText('没有骑手接单', 'refund-delayed');
});

test('order without data', async ({ app }) => {
  const user = await createUser();
  await app.open(`orders/${randomUUID()}`, { user });
  await app.captureWithText(t('food:order.removed'), 'removed');
  await app.holdRequests('/orders/*');
  await app.open(`orders/${randomUUID()}`, { user });
  await app.captureWithText(t('food:order.title'), 'loading');
});
