import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceOrder,
  createStoreWithMenu,
  placeOrder,
  takeDownStore,
} from '../support/foodFixtures';
import { confirmDialog, fillField, pressControl } from '../support/interactions';
import { failRequests, sentRequests } from '../support/mockServer';
import { createNodeSocket } from '../support/nodeAdapters';
import {
  cancelOrderAsStore,
  claimOrder,
  getOrder,
  openAfterSale,
  placeDeliveryOrder,
} from '../support/orderFixtures';
import { renderApp } from '../support/renderApp';
import type { TestAdapters } from '../support/testAdapters';
import { createUser } from '../support/testApi';

async function createFixture() {
  const [shop, customer] = await Promise.all([createStoreWithMenu(), createUser()]);
  const openConsole = () => renderApp({ user: shop.merchant, path: 'merchant' });
  return { shop, customer, openConsole };
}

test('acceptance 8: once the merchant accepts, Order Detail shows accepted and hides cancel', async () => {
  const { shop, customer } = await createFixture();
  const { id } = await placeOrder(customer, shop);
  await renderApp({ user: customer, path: `orders/${id}` });
  await screen.findByRole('button', { name: 'Cancel order' });

  await advanceOrder(shop.merchant, id, ['accepted']);

  expect(await screen.findByRole('heading', { name: 'Order accepted' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

test('offline, the queue stays readable with its buttons disabled', async () => {
  const { shop, customer, openConsole } = await createFixture();
  await placeOrder(customer, shop);
  const app = await openConsole();
  await screen.findByLabelText('Accept 001');

  await app.setOnline(false);

  await screen.findByText('You are offline and cannot receive new orders.');
  expect(screen.getByRole('button', { name: 'Accept 001' })).toBeDisabled();
});

test('the second half of a double tap does not accept the next order', async () => {
  const { shop, customer, openConsole } = await createFixture();
  await placeOrder(customer, shop);
  const { id } = await placeOrder(customer, shop);
  await openConsole();
  await screen.findByRole('button', { name: 'Accept 002' });
  const frozenClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await pressControl('Accept 001');
  await screen.findByRole('tab', { name: 'New 1' });
  await pressControl('Accept 002');
  frozenClock.mockRestore();

  expect((await getOrder(customer, id)).status).toBe('pending');
  expect(sentRequests.filter((line) => line.startsWith('PATCH'))).toHaveLength(1);
});

test('polling finds a new order when the socket delivers nothing', async () => {
  const { shop, customer } = await createFixture();
  const { connect, openSockets } = createNodeSocket();
  const socket: TestAdapters['socket'] = {
    openSockets,
    connect: (url, handlers) => connect(url, { ...handlers, onMessage() {} }),
  };
  await renderApp({ user: shop.merchant, path: 'merchant', adapters: { socket } });
  await screen.findByText('No new orders');

  await placeOrder(customer, shop);

  expect(await screen.findByLabelText('Accept 001', {}, { timeout: 30_000 })).toBeOnTheScreen();
});

test('a rejection sends its reason to the customer', async () => {
  const { shop, customer, openConsole } = await createFixture();
  const { id } = await placeOrder(customer, shop);
  await openConsole();

  await pressControl('Reject 001');
  fireEvent.press(await screen.findByText('Sold out'));
  await pressControl('Reject the order');

  await screen.findByText('Order 001 rejected');
  expect(await getOrder(customer, id)).toMatchObject({ cancelReason: 'Sold out' });
});

test('an order that the customer cancels leaves a notice', async () => {
  const { shop, customer, openConsole } = await createFixture();
  const { id } = await placeOrder(customer, shop);
  await openConsole();
  await screen.findByLabelText('Accept 001');

  await advanceOrder(customer, id, ['cancelled']);

  expect(await screen.findByText('Order 001 was cancelled')).toBeOnTheScreen();
});

test('the store gets no notice of its own rejection', async () => {
  const { shop, customer, openConsole } = await createFixture();
  const { id } = await placeOrder(customer, shop);
  await openConsole();
  await screen.findByLabelText('Accept 001');

  await cancelOrderAsStore(shop.merchant, id, 'Sold out');

  await pressControl('Today', 'tab');
  await screen.findByText('Pickup · Cancelled by the store · Sold out');
  expect(screen.queryByText('Order 001 was cancelled')).toBeNull();
});

test('a failed rejection keeps the typed reason', async () => {
  const { shop, customer, openConsole } = await createFixture();
  await placeOrder(customer, shop);
  await openConsole();
  failRequests('patch', '/orders/:id/status');

  await pressControl('Reject 001');
  await fillField('Reason', 'The stove broke');
  await pressControl('Reject the order');

  await screen.findByText('The service is unavailable.');
  expect(screen.getByDisplayValue('The stove broke')).toBeOnTheScreen();
});

test('completing an unpaid order names the amount to collect', async () => {
  const { shop, customer, openConsole } = await createFixture();
  const { id } = await placeOrder(customer, shop);
  await advanceOrder(shop.merchant, id, ['accepted', 'ready']);
  await openConsole();

  await pressControl('Active 1', 'tab');
  await pressControl('Complete 001');
  await screen.findByText('Collected ¥16.00?');
  await confirmDialog('Complete');

  await screen.findByText('Order 001 completed');
  expect(await getOrder(customer, id)).toMatchObject({ status: 'completed', payState: 'paid' });
});

test('the store unassigns the rider and delivers the order itself', async () => {
  const { shop, customer, openConsole } = await createFixture();
  const { id } = await placeDeliveryOrder(customer, shop);
  await advanceOrder(shop.merchant, id, ['accepted', 'ready']);
  await claimOrder(await createUser({ roles: ['rider'] }), id);
  await openConsole();

  await pressControl('Active 1', 'tab');
  await pressControl('Unassign 001');
  await confirmDialog('Unassign');
  await pressControl('Deliver myself 001');
  await confirmDialog('Deliver myself');

  expect(await screen.findByText('Delivered by the store')).toBeOnTheScreen();
});

test('one tap closes the store', async () => {
  const { shop, openConsole } = await createFixture();
  await openConsole();

  fireEvent(await screen.findByLabelText('Open for orders'), 'valueChange', false);

  await screen.findByText(/^Turn on the switch/);
  expect((await shop.merchant.api.get('/me/store')).store?.open).toBe(false);
});

test('a taken-down store is not shown as open', async () => {
  const { shop, openConsole } = await createFixture();
  await takeDownStore(shop.store);

  await openConsole();

  expect(await screen.findByText('Taken down')).toBeOnTheScreen();
});

test('a merchant without a store is led to create one', async () => {
  await renderApp({ user: await createUser({ roles: ['merchant'] }), path: 'merchant' });

  await pressControl('Create store');

  expect(await screen.findByLabelText('Store name')).toBeOnTheScreen();
});

test('an empty menu leads to adding a dish', async () => {
  const { shop, openConsole } = await createFixture();
  for (const { id } of [shop.noodles, shop.dumplings])
    await shop.merchant.api.delete('/menu-items/{id}', { path: { id } });
  await openConsole();

  await pressControl('Add dish');

  expect(await screen.findByLabelText('Dish name')).toBeOnTheScreen();
});

describe('after-sales', () => {
  async function submitRefund(amount: string) {
    const { shop, customer, openConsole } = await createFixture();
    const { id } = await openAfterSale(customer, shop);
    await openConsole();
    await pressControl('Issues 1', 'tab');
    await pressControl('Approve refund 001');
    await fillField('Refund amount', amount);
    await pressControl('Confirm refund');
    return () => getOrder(customer, id);
  }

  test("the request's notification opens its case", async () => {
    const { shop, customer } = await createFixture();
    await openAfterSale(customer, shop);
    await renderApp({ user: shop.merchant, path: 'inbox' });

    await pressControl(/New after-sales request/);

    expect(await screen.findByRole('button', { name: 'Approve refund 001' })).toBeOnTheScreen();
  });

  test('a partial refund is converted to fen exactly', async () => {
    const reloadOrder = await submitRefund('９.９元');

    await screen.findByText('Refund of ¥9.90 approved');
    expect((await reloadOrder()).refundedFen).toBe(990);
  });

  test('a refund above the total is refused under the field', async () => {
    await submitRefund('16.01');

    expect(await screen.findByText('Enter an amount from ¥0.01 to ¥16.00')).toBeOnTheScreen();
  });
});
