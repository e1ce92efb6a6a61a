import { screen, waitFor, within } from '@testing-library/react-native';

import { advanceOrder, createAddress, createStoreWithMenu } from '../support/foodFixtures';
import { confirmDialog, pressControl } from '../support/interactions';
import { failRequests } from '../support/mockServer';
import {
  cancelOrderAsStore,
  claimOrder,
  getOrder,
  placeDeliveryOrder,
} from '../support/orderFixtures';
import { isolateQueuedOrder } from '../support/queueIsolation';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

/** Creates a delivery order of ¥19 that is ready and has no rider. */
async function createFixture({ hasPin = true } = {}) {
  const [shop, customer, rider] = await Promise.all([
    createStoreWithMenu(),
    createUser(),
    createUser({ roles: ['rider'] }),
  ]);
  const address = await createAddress(customer, hasPin ? {} : { lat: undefined, lng: undefined });
  const { id } = await placeDeliveryOrder(customer, shop, { addressId: address.id });
  await advanceOrder(shop.merchant, id, ['accepted', 'ready']);
  isolateQueuedOrder('/rider/orders', id);
  return {
    id,
    merchant: shop.merchant,
    customer,
    rider,
    openConsole: () => renderApp({ user: rider, path: 'rider' }),
  };
}

async function findCard(orderId: string) {
  return within(await screen.findByTestId(`order-${orderId}`));
}

test('the address shows only after the rider takes the order', async () => {
  const { id, openConsole } = await createFixture();
  await openConsole();
  const card = await findCard(id);
  expect(card.getByText('About 0.4 km from the store')).toBeOnTheScreen();
  expect(card.queryByText('88 Zhenbei Road')).toBeNull();

  await pressControl('Take order 001');

  expect(await screen.findByText('88 Zhenbei Road')).toBeOnTheScreen();
});

test('a rider who loses the order to another is told so', async () => {
  const { id, openConsole } = await createFixture();
  await openConsole();
  await findCard(id);
  const message = 'This order was already taken or has ended.';
  failRequests('post', '/orders/:id/claim', 409, { code: 'order_not_claimable', message });

  await pressControl('Take order 001');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an order that another rider takes leaves the list', async () => {
  const { id, openConsole } = await createFixture();
  await openConsole();
  await findCard(id);

  await claimOrder(await createUser({ roles: ['rider'] }), id);

  await waitFor(() => expect(screen.queryByTestId(`order-${id}`)).toBeNull());
});

test('the console opens on the delivery in progress', async () => {
  const { id, rider, openConsole } = await createFixture();
  await claimOrder(rider, id);

  await openConsole();

  expect(await screen.findByRole('button', { name: 'Picked up 001' })).toBeOnTheScreen();
});

test('an address without a pin is marked', async () => {
  const { id, rider, openConsole } = await createFixture({ hasPin: false });
  await claimOrder(rider, id);

  await openConsole();

  expect(await screen.findByText('Qiang · No map pin')).toBeOnTheScreen();
});

test('the rider releases an order after confirming', async () => {
  const { id, customer, rider, openConsole } = await createFixture();
  await claimOrder(rider, id);
  await openConsole();

  await pressControl('Mine 1', 'tab');
  await pressControl('Release 001');
  await confirmDialog('Release');

  await screen.findByText('No deliveries in progress');
  expect((await getOrder(customer, id)).rider).toBeUndefined();
});

describe('a delivery that the store cancels', () => {
  async function cancelAssignedOrder() {
    const { id, merchant, rider, openConsole } = await createFixture();
    await claimOrder(rider, id);
    await openConsole();
    await screen.findByLabelText('Picked up 001');
    await cancelOrderAsStore(merchant, id, 'Out of gas');
  }

  test('leaves a notice with the reason', async () => {
    await cancelAssignedOrder();

    expect(await screen.findByText(/Cancelled by the store · Out of gas/)).toBeOnTheScreen();
  });

  test('its notice can be dismissed', async () => {
    await cancelAssignedOrder();

    await pressControl('Got it');

    expect(screen.queryByText('Order 001 was cancelled')).toBeNull();
  });
});

test('Today totals the cash collected for each store', async () => {
  const { id, rider, openConsole } = await createFixture();
  await claimOrder(rider, id);
  await advanceOrder(rider, id, ['delivering', 'completed']);
  await openConsole();

  await pressControl('Today', 'tab');

  expect(await screen.findByTestId('cash-total')).toHaveTextContent(/Old Street Noodles.*¥19\.00/);
});
