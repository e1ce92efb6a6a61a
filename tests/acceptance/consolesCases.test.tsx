import { screen } from '@testing-library/react-native';

import { createStoreWithMenu } from '../support/foodFixtures';
import { fillField, pressControl } from '../support/interactions';
import { disputeAfterSale, getOrder, openAfterSale } from '../support/orderFixtures';
import { isolateQueuedOrder } from '../support/queueIsolation';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

async function openDispute() {
  const [shop, customer] = await Promise.all([createStoreWithMenu(), createUser()]);
  const { id } = await openAfterSale(customer, shop);
  await disputeAfterSale(customer, shop.merchant, id);
  const moderator = await createUser({ roles: ['moderator'] });
  isolateQueuedOrder('/moderation/order-cases', id);
  await renderApp({ user: moderator, path: 'moderation/order-cases' });
  return { reloadOrder: () => getOrder(customer, id) };
}

test('a moderator overturns the denial of a store', async () => {
  const { reloadOrder } = await openDispute();

  await pressControl('Approve refund 001');
  await pressControl('Confirm refund');

  await screen.findByText('Refund of ¥16.00 approved');
  expect((await reloadOrder()).refundedFen).toBe(1600);
});

test('a moderator upholds the denial with a reason', async () => {
  const { reloadOrder } = await openDispute();

  await pressControl('Deny 001');
  await fillField('Reason', 'The lid was sealed');
  await pressControl('Deny request');

  await screen.findByText('Request denied');
  expect((await reloadOrder()).afterSale?.moderatorReason).toBe('The lid was sealed');
});
