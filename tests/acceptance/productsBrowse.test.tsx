import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { pressControl } from '../support/interactions';
import { submitSearch } from '../support/listingInteractions';
import {
  createApprovedProduct,
  createPendingProduct,
  createStorefront,
} from '../support/productFixtures';
import { renderApp, waitForPersistedText } from '../support/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const PAGE_SIZE = 20;

test('a buyer finds a storefront by a product name and opens the product', async () => {
  const storefront = await createStorefront();
  const product = await createApprovedProduct(storefront, { description: 'Pure cotton.' });
  await renderApp({ path: 'search' });

  await submitSearch(product.name);
  await pressControl(new RegExp(storefront.entry.title));
  await pressControl('Products 1', 'tab');
  await pressControl(new RegExp(product.name));

  expect(await screen.findByText('Pure cotton.')).toBeOnTheScreen();
});

test('the Products tab loads further pages on request', async () => {
  const storefront = await createStorefront();
  const oldest = await createApprovedProduct(storefront);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createApprovedProduct(storefront)));
  await renderApp({ path: `listings/${storefront.entry.id}` });
  await pressControl('Products 21', 'tab');

  await pressControl('Show more products');

  expect(await screen.findByText(oldest.name)).toBeOnTheScreen();
});

test('Call dials the phone of the storefront', async () => {
  const storefront = await createStorefront();
  const product = await createApprovedProduct(storefront);
  await renderApp({ path: `products/${product.id}` });

  await pressControl('Call');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${storefront.entry.contactPhone}`),
  );
});

test('"View details" beside the storefront name opens the storefront', async () => {
  const storefront = await createStorefront();
  const product = await createApprovedProduct(storefront);
  await renderApp({ path: `products/${product.id}` });

  await pressControl(/View details/);

  expect(await screen.findByText(storefront.entry.description)).toBeOnTheScreen();
});

test('a pending product is unavailable to a buyer', async () => {
  const product = await createPendingProduct(await createStorefront());

  await renderApp({ path: `products/${product.id}` });

  expect(await screen.findByText('This product is no longer available')).toBeOnTheScreen();
});

test('a viewed product opens after a restart offline', async () => {
  const product = await createApprovedProduct(await createStorefront(), {
    description: 'Pure cotton.',
  });
  const app = await renderApp({ path: `products/${product.id}` });
  await waitForPersistedText('Pure cotton.');

  await app.setOnline(false);
  await app.restart(`products/${product.id}`);

  expect(await screen.findByText('Pure cotton.')).toBeOnTheScreen();
});
