import { screen, waitFor, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { HttpResponse } from 'msw';

import {
  findTotal,
  getPlaceOrderButton,
  listOrders,
  openCheckout,
  waitUntilOrderable,
} from '../support/checkoutInteractions';
import { createStoreWithMenu, submitPayment } from '../support/foodFixtures';
import { completeSignIn, fillField, pressControl } from '../support/interactions';
import { interceptRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createRandomPhone, guestApi } from '../support/testApi';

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

test('the footer names the chosen payment method', async () => {
  await openCheckout();

  expect(screen.getByTestId('footer-pay-method')).toHaveTextContent('Pay on delivery');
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
