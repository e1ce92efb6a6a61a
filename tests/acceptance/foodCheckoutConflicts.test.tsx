import { screen } from '@testing-library/react-native';

import {
  findTotal,
  listOrders,
  openCheckout,
  waitUntilOrderable,
} from '../support/checkoutInteractions';
import { advanceOrder } from '../support/foodFixtures';
import { pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/lostResponse';

test('a dish that sells out during checkout is named, and the rest can be ordered once it is removed', async () => {
  const { customer, dumplings, markSoldOut } = await openCheckout({}, ['Noodles', 'Dumplings']);
  await waitUntilOrderable();
  await markSoldOut(dumplings);

  await pressControl('Place order');
  await screen.findByText('Sold out: Dumplings. Remove it to continue.');
  await pressControl('Remove Dumplings');
  await findTotal('¥19.00');
  await pressControl('Place order');

  await screen.findByText('Waiting for the store');
  expect(await listOrders(customer)).toMatchObject([
    { items: [{ name: 'Noodles' }], totalFen: 1900 },
  ]);
});

test('a store that closes during checkout refuses the order with the reason', async () => {
  const { customer, updateStore } = await openCheckout();
  await waitUntilOrderable();
  await updateStore({ open: false });

  await pressControl('Place order');

  expect(
    await screen.findByText('The store is closed and is not taking orders.'),
  ).toBeOnTheScreen();
  expect(await listOrders(customer)).toEqual([]);
});

test('a price that changes during checkout is shown instead of charged', async () => {
  const { customer, merchant, noodles } = await openCheckout();
  await waitUntilOrderable();
  await merchant.api.put('/menu-items/{id}', {
    path: { id: noodles.id },
    body: { name: 'Noodles', priceFen: 1650 },
  });

  await pressControl('Place order');

  expect(
    await screen.findByText(/Noodles: ¥15.00 → ¥16.50\s+Total: ¥19.00 → ¥20.50/),
  ).toBeOnTheScreen();
  expect(await listOrders(customer)).toEqual([]);
});

test('after a lost response, checkout leads to the order in My Orders', async () => {
  await openCheckout();
  loseNextResponse('/orders');
  await pressControl('Place order');

  await pressControl('My Orders');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('resubmitting after a lost response and a restart creates one order', async () => {
  const { app, customer, store } = await openCheckout();
  loseNextResponse('/orders');
  await pressControl('Place order');
  await screen.findByText(/may have gone through/);

  await app.restart(`stores/${store.id}/checkout`);
  await pressControl('Place order');

  await screen.findByText('Waiting for the store');
  expect(await listOrders(customer)).toHaveLength(1);
});

test('resubmitting a changed cart after a lost response opens the existing order', async () => {
  const { customer } = await openCheckout();
  loseNextResponse('/orders');
  await pressControl('Place order');
  await screen.findByText(/may have gone through/);

  await pressControl('Add Noodles');
  await pressControl('Place order');

  expect(await screen.findByText('Noodles × 1')).toBeOnTheScreen();
  expect(await listOrders(customer)).toHaveLength(1);
});

test('resubmitting after the earlier order has finished says so and keeps the cart', async () => {
  const { app, customer, merchant } = await openCheckout({ supportsDelivery: false });
  loseNextResponse('/orders');
  await pressControl('Place order');
  await screen.findByText(/may have gone through/);
  const [order] = await listOrders(customer);
  await advanceOrder(merchant, order!.id, ['accepted', 'ready', 'completed']);

  await pressControl('Place order');

  await screen.findByText(/No new order was placed/);
  await app.pressAndroidBack();
  expect(await screen.findByRole('button', { name: 'Cart, 1 selected' })).toBeOnTheScreen();
});
