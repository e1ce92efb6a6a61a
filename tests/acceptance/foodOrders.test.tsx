import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { HttpResponse } from 'msw';

import type { Schemas } from '@/lib/api/client';

import {
  advanceOrder,
  buildFailingRefund,
  createAddress,
  createStoreWithMenu,
  placeOrder,
  payOrder,
} from '../support/foodFixtures';
import { confirmDialog, fillField, pressControl } from '../support/interactions';
import { failRequests, interceptRequests } from '../support/mockServer';
import { cancelOrderAsStore } from '../support/orderFixtures';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

const PICKUP_STATUSES: Schemas['OrderStatus'][] = ['accepted', 'ready', 'completed'];

async function openOrder(
  statuses: Schemas['OrderStatus'][] = [],
  overrides: Partial<Schemas['OrderInput']> = {},
) {
  const fixture = await createStoreWithMenu();
  const customer = await createUser();
  const address = await createAddress(customer);
  const { id } = await placeOrder(customer, fixture, { addressId: address.id, ...overrides });
  await advanceOrder(fixture.merchant, id, statuses);
  const app = await renderApp({ user: customer, path: `orders/${id}` });
  await screen.findByTestId('order-total');
  return { ...fixture, app, customer, path: { id } };
}

describe('My Orders', () => {
  test('a customer without orders sees the empty state', async () => {
    await renderApp({ user: await createUser(), path: 'orders' });

    expect(await screen.findByText('No orders')).toBeOnTheScreen();
  });

  test('ordering again refills the cart of the store', async () => {
    const fixture = await createStoreWithMenu();
    const customer = await createUser();
    const order = await placeOrder(customer, fixture, {
      items: [{ itemId: fixture.dumplings.id, qty: 3 }],
    });
    await advanceOrder(fixture.merchant, order.id, PICKUP_STATUSES);
    await renderApp({ user: customer, path: 'orders' });

    await pressControl('Order again');

    expect(await screen.findByLabelText('3 of Dumplings')).toBeOnTheScreen();
  });

  test('ordering again keeps pickup and payment at handover', async () => {
    await openOrder(PICKUP_STATUSES);

    await pressControl('Order again');
    await pressControl('Checkout');

    expect(await screen.findByRole('radio', { name: 'Pay on pickup' })).toBeChecked();
  });
});

test('Food Home leads to an order in progress', async () => {
  const customer = await createUser();
  await placeOrder(customer, await createStoreWithMenu());
  await renderApp({ user: customer, path: 'food' });

  await pressControl(/Waiting for the store/);

  expect(await screen.findByRole('button', { name: 'Cancel order' })).toBeOnTheScreen();
});

// These states take hours to arise, so they are stubbed into a real order.
describe('an order that needs a moderator', () => {
  async function openStubbedOrder(changes: Partial<Schemas['Order']>) {
    const customer = await createUser();
    const order = { ...(await placeOrder(customer, await createStoreWithMenu())), ...changes };
    interceptRequests('get', '/orders/:id', () => HttpResponse.json(order));
    await renderApp({ user: customer, path: `orders/${order.id}` });
    return order;
  }

  test('the customer escalates an overdue order', async () => {
    const order = await openStubbedOrder({ status: 'accepted', actions: ['escalate'] });
    interceptRequests('post', `/orders/${order.id}/escalation`, () =>
      HttpResponse.json(Object.assign(order, { escalatedAt: order.createdAt, actions: [] })),
    );

    await pressControl('Ask a moderator for help');
    await confirmDialog('Submit');

    expect(await screen.findByText('A moderator is looking at this order.')).toBeOnTheScreen();
  });

  test('a refund that keeps failing is shown as delayed', async () => {
    await openStubbedOrder({ status: 'cancelled', refunds: [buildFailingRefund(1600)] });

    expect(await screen.findByText(/The refund of ¥16.00 is delayed/)).toBeOnTheScreen();
  });
});

describe('Order Detail', () => {
  test('the status follows the merchant without a refresh', async () => {
    const { merchant, path } = await openOrder();

    await advanceOrder(merchant, path.id, ['accepted', 'ready']);

    expect(await screen.findByText('Ready for pickup')).toBeOnTheScreen();
  });

  test('the rider appears under a masked name', async () => {
    const { path } = await openOrder(['accepted'], { mode: 'delivery' });
    const rider = await createUser({ roles: ['rider'], nickname: '张师傅' });

    await rider.api.post('/orders/{id}/claim', { path });

    expect(await screen.findByText('Rider 张**')).toBeOnTheScreen();
  });

  test('the customer cancels a pending order after a confirmation', async () => {
    await openOrder();

    await pressControl('Cancel order');
    await confirmDialog('Cancel order');

    expect(await screen.findByText('You cancelled this order.')).toBeOnTheScreen();
  });

  test('a cancelled order is not marked as unpaid', async () => {
    const { customer, path } = await openOrder();

    await advanceOrder(customer, path.id, ['cancelled']);

    await screen.findByText('You cancelled this order.');
    expect(screen.queryByText('Unpaid')).toBeNull();
  });

  test('an order that awaits payment names the amount', async () => {
    await openOrder([], { payMethod: 'online' });

    expect(screen.getByText(/^Pay ¥16.00 by/)).toBeOnTheScreen();
  });

  test('a rejection shows the reason of the store', async () => {
    const { merchant, path } = await openOrder();

    await cancelOrderAsStore(merchant, path.id, 'Out of gas');

    expect(await screen.findByText('Out of gas')).toBeOnTheScreen();
  });

  test('a failed payment can be tried again', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { customer, path } = await openOrder([], { payMethod: 'online' });
    await payOrder(customer, path.id, 'fail');

    await pressControl('Pay again');

    await waitFor(() =>
      expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('/dev/payments/')),
    );
  });

  test('the order of another customer is not found', async () => {
    const order = await placeOrder(await createUser(), await createStoreWithMenu());

    await renderApp({ user: await createUser(), path: `orders/${order.id}` });

    expect(await screen.findByText('This order was not found')).toBeOnTheScreen();
  });
});

describe('after-sales', () => {
  async function openOrderWithCase(decision: Schemas['AfterSaleDecisionInput']) {
    const { customer, merchant, path } = await openOrder(PICKUP_STATUSES);
    await customer.api.post('/orders/{id}/after-sale', {
      path,
      body: { reason: 'The soup spilled' },
    });
    await merchant.api.post('/orders/{id}/after-sale/decision', { path, body: decision });
  }

  test('a request carries the reason and the photos', async () => {
    const { customer, path } = await openOrder(PICKUP_STATUSES);
    await pressControl(/Request after-sales/);

    await pressControl('Spilled');
    await pressControl('Add photos');
    await pressControl('Choose from library');
    await screen.findByLabelText('Photo 1 of 1');
    await pressControl('Send request');

    await screen.findByText('Refund requested');
    const { afterSale } = await customer.api.get('/orders/{id}', { path });
    expect(afterSale).toMatchObject({
      reason: 'Spilled',
      imageUrls: [expect.stringMatching(/^\/media\//)],
    });
  });

  test('a failed request keeps the typed reason', async () => {
    await openOrder(PICKUP_STATUSES);
    await pressControl(/Request after-sales/);
    await fillField('What went wrong', 'The soup spilled');
    failRequests('post', '/orders/:id/after-sale');

    await pressControl('Send request');

    await screen.findByText('The service is unavailable.');
    expect(screen.getByDisplayValue('The soup spilled')).toBeOnTheScreen();
  });

  test('a partial refund shows its amount', async () => {
    await openOrderWithCase({ decision: 'approve', refundFen: 500 });

    expect(await screen.findByText('Refund of ¥5.00, settled in person')).toBeOnTheScreen();
  });

  test('a cash refund tells the customer to get it from the store', async () => {
    await openOrderWithCase({ decision: 'approve' });

    expect(await screen.findByText(/call the store/)).toBeOnTheScreen();
  });

  test('a declined request can go to a moderator', async () => {
    await openOrderWithCase({ decision: 'deny', reason: 'It left the store sealed' });
    await screen.findByText('It left the store sealed');

    await pressControl('Ask a moderator for help');
    await confirmDialog('Submit');

    expect(await screen.findByText('With a moderator')).toBeOnTheScreen();
  });
});
