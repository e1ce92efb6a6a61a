import { screen, waitFor, within } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/client';

import { createAddress, createStoreWithMenu } from './foodFixtures';
import { pressControl } from './interactions';
import { renderApp } from './renderApp';
import { createUser, type TestUser } from './testApi';

/** Opens checkout with one of each of `dishNames`, as a customer who has an address and pays at handover. */
export async function openCheckout(
  storeOverrides: Partial<Schemas['StoreInput']> = {},
  dishNames = ['Noodles'],
) {
  const fixture = await createStoreWithMenu(storeOverrides);
  const customer = await createUser();
  await createAddress(customer);
  const app = await renderApp({ user: customer, path: `stores/${fixture.store.id}` });
  // Connecting refetches the quote, which would reveal a test's change to the store too early.
  await waitFor(() => expect(app.adapters.socket.openSockets.size).toBe(1));
  for (const name of dishNames) await pressControl(`Add ${name}`);
  await pressControl('Checkout');
  await pressControl(/^Pay on (delivery|pickup)$/, 'radio');
  await screen.findByTestId('order-total');
  return { ...fixture, customer, app };
}

export function getPlaceOrderButton() {
  return screen.getByRole('button', { name: 'Place order' });
}

export function waitUntilOrderable() {
  return waitFor(() => expect(getPlaceOrderButton()).toBeEnabled());
}

export function findTotal(amount: string) {
  return waitFor(() => within(screen.getByTestId('order-total')).getByText(amount));
}

export async function listOrders(customer: TestUser) {
  return (await customer.api.get('/orders')).items;
}
