import { screen } from '@testing-library/react-native';

import { listOrders, waitUntilOrderable } from '../support/checkoutInteractions';
import { createAddress, createStoreWithMenu } from '../support/foodFixtures';
import { fillField, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createUser, type TestUser } from '../support/testApi';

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

test('the notice of a missing address opens the address editor', async () => {
  const { store } = await createStoreWithMenu();
  await renderApp({ user: await createUser(), path: `stores/${store.id}` });
  await pressControl('Add Noodles');
  await pressControl('Checkout');

  await pressControl('Add');

  expect(await screen.findByLabelText('Street and door number')).toBeOnTheScreen();
});
