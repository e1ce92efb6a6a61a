import { screen, waitFor, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { HttpResponse } from 'msw';

import type { Schemas } from '@/lib/api/client';

import {
  advanceOrder,
  createAddress,
  createStoreWithMenu,
  submitPayment,
} from '../support/foodFixtures';
import { completeSignIn, fillField, pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/lostResponse';
import { interceptRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createRandomPhone, createUser, guestApi, type TestUser } from '../support/testApi';

/** Opens checkout with one of each of `dishNames`, as a customer who has an address and pays at handover. */
async function openCheckout(
  storeOverrides: Partial<Schemas['StoreInput']> = {},
  dishNames = ['Noodles'],
) {
  const fixture = await createStoreWithMenu(storeOverrides);
  const customer = await createUser();
  await createAddress(customer);
  const app = await renderApp({ user: customer, path: `stores/${fixture.store.id}` });
  for (const name of dishNames) await pressControl(`Add ${name}`);
  await pressControl('Checkout');
  await pressControl(/^Pay on (delivery|pickup)$/, 'radio');
  await screen.findByTestId('order-total');
  return { ...fixture, customer, app };
}

function getPlaceOrderButton() {
  return screen.getByRole('button', { name: 'Place order' });
}

function waitUntilOrderable() {
  return waitFor(() => expect(getPlaceOrderButton()).toBeEnabled());
}

function findTotal(amount: string) {
  return waitFor(() => within(screen.getByTestId('order-total')).getByText(amount));
}

async function listOrders(customer: TestUser) {
  return (await customer.api.get('/orders')).items;
}

test('acceptance 6: a cart below the minimum order disables the place-order button with a hint', async () => {
  await openCheckout({ minOrderFen: 2000 });

  expect(await screen.findByText('Add ¥5.00 more to reach the minimum order.')).toBeOnTheScreen();
  expect(getPlaceOrderButton()).toBeDisabled();
});

test('acceptance 7: a pickup-only store offers only pickup and charges no delivery fee', async () => {
  await openCheckout({ supportsDelivery: false, deliveryFeeFen: 300 });

  expect(screen.getByText('This store offers pickup only')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Delivery' })).toBeNull();
  expect(within(screen.getByTestId('delivery-fee')).getByText('¥0.00')).toBeOnTheScreen();
});

test('reaching the minimum in checkout enables the place-order button', async () => {
  await openCheckout({ minOrderFen: 2000 });

  await pressControl('Add Noodles');

  await waitUntilOrderable();
});

test('switching to pickup removes the delivery fee from the total', async () => {
  await openCheckout();
  await findTotal('¥19.00');

  await pressControl('Pickup', 'tab');

  expect(await findTotal('¥16.00')).toBeOnTheScreen();
});

test('a placed order carries the address and the note', async () => {
  const { customer } = await openCheckout();

  await fillField('Note', ' No coriander ');
  await pressControl('Place order');

  await screen.findByText('Waiting for the store');
  expect(await listOrders(customer)).toMatchObject([
    { totalFen: 1900, note: 'No coriander', addressSnapshot: { detail: '88 Zhenbei Road' } },
  ]);
});

test('placing an order empties the cart', async () => {
  const { app } = await openCheckout();
  await pressControl('Place order');
  await screen.findByText('Waiting for the store');

  await app.pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Cart, 0 selected' })).toBeOnTheScreen();
});

test('a note over the limit disables the place-order button', async () => {
  await openCheckout();
  await waitUntilOrderable();

  await fillField('Note', '辣'.repeat(101));

  expect(getPlaceOrderButton()).toBeDisabled();
});

test('an online order opens the payment page and reaches the store once paid', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openCheckout();
  await pressControl('Pay online', 'radio');
  await pressControl('Place order');
  await screen.findByText('Waiting for payment');
  await waitFor(() => expect(openUrl).toHaveBeenCalled());

  await submitPayment(openUrl.mock.lastCall![0], 'succeed');

  expect(await screen.findByText('Waiting for the store')).toBeOnTheScreen();
});

test('without a payment gateway only payment at handover is offered', async () => {
  const config = await guestApi.get('/config');
  interceptRequests('get', '/config', () =>
    HttpResponse.json({ ...config, features: { ...config.features, onlinePayment: false } }),
  );

  await openCheckout();

  expect(screen.queryByRole('radio', { name: 'Pay online' })).toBeNull();
});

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

test('an address outside the delivery radius blocks the order until a nearer one is chosen', async () => {
  const { store } = await createStoreWithMenu({ deliveryRadiusMeters: 1000 });
  const customer = await createUser();
  await createAddress(customer, { detail: 'Near workshop' });
  await createAddress(customer, { detail: 'Far village', lat: 30.95 });
  await renderApp({ user: customer, path: `stores/${store.id}` });
  await pressControl('Add Noodles');
  await pressControl('Checkout');
  await screen.findByText('The address is outside the 1.0 km delivery area.');

  await pressControl(/Far village/);
  await pressControl(/Near workshop/, 'radio');

  await waitUntilOrderable();
});

describe('delivery address', () => {
  async function openAddressPicker() {
    const { store } = await createStoreWithMenu();
    const customer = await createUser();
    await createAddress(customer, { detail: 'Dormitory' });
    await createAddress(customer, { detail: 'Workshop' });
    const app = await renderApp({ user: customer, path: `stores/${store.id}` });
    await pressControl('Add Noodles');
    await pressControl('Checkout');
    await pressControl('Pay on delivery', 'radio');
    await pressControl(/Workshop/);
    return { app, customer };
  }

  async function placeOrderAndGetAddress(customer: TestUser) {
    await pressControl('Place order');
    await screen.findByText('Waiting for the store');
    return (await listOrders(customer))[0]?.addressSnapshot?.detail;
  }

  test('an address added from the picker replaces the chosen one', async () => {
    const { customer } = await openAddressPicker();
    await pressControl(/Dormitory/, 'radio');
    await pressControl(/Dormitory/);

    await pressControl('Add address');
    await fillField('Street and door number', 'Warehouse');
    await fillField('Contact name', 'Qiang');
    await pressControl(/Map pin/);
    await pressControl('Confirm location');
    await pressControl('Save');

    expect(await placeOrderAndGetAddress(customer)).toBe('Warehouse');
  });

  test('editing another address keeps the chosen one', async () => {
    const { app, customer } = await openAddressPicker();

    await pressControl('Edit Dormitory');
    await fillField('Contact name', 'Fang');
    await pressControl('Save');
    await screen.findByRole('radio', { name: /Fang/ });
    await app.pressAndroidBack();

    expect(await placeOrderAndGetAddress(customer)).toBe('Workshop');
  });
});

test('a guest keeps the cart through sign-in', async () => {
  const { store } = await createStoreWithMenu();
  await renderApp({ path: `stores/${store.id}` });
  await pressControl('Add Dumplings');
  await pressControl('Checkout');

  await completeSignIn(createRandomPhone());

  expect(await findTotal('¥14.00')).toBeOnTheScreen();
});

test('ordering is disabled offline', async () => {
  const { app } = await openCheckout();
  await waitUntilOrderable();

  await app.setOnline(false);

  expect(getPlaceOrderButton()).toBeDisabled();
});
