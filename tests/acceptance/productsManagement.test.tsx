import { screen, waitFor } from '@testing-library/react-native';

import { confirmDialog, pressControl } from '../support/interactions';
import { sentRequests } from '../support/mockServer';
import {
  createApprovedProduct,
  createPendingProduct,
  createStorefront,
  decideProduct,
  listOwnProducts,
} from '../support/productFixtures';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

const MANAGEMENT_PATH = 'me/products';

test('a link to Product Management is refused without the role', async () => {
  await renderApp({ user: await createUser(), path: MANAGEMENT_PATH });

  expect(await screen.findByText("This page isn't open to your account")).toBeOnTheScreen();
  expect(sentRequests).not.toContain('GET /me/products');
});

test('a rejection appears with its reason while the list is open', async () => {
  const storefront = await createStorefront();
  const product = await createPendingProduct(storefront);
  await renderApp({ user: storefront.manager, path: MANAGEMENT_PATH });
  await screen.findByText(product.name);

  await decideProduct(product, 'State the fabric.');

  expect(await screen.findByText('State the fabric.')).toBeOnTheScreen();
});

test('a status chip narrows the list', async () => {
  const storefront = await createStorefront();
  const pending = await createPendingProduct(storefront);
  const approved = await createApprovedProduct(storefront);
  await renderApp({ user: storefront.manager, path: MANAGEMENT_PATH });

  await pressControl('Published 1');

  expect(await screen.findByText(approved.name)).toBeOnTheScreen();
  expect(screen.queryByText(pending.name)).toBeNull();
});

test('a closed product can be reopened', async () => {
  const storefront = await createStorefront();
  await createApprovedProduct(storefront);
  await renderApp({ user: storefront.manager, path: MANAGEMENT_PATH });
  await pressControl('Close');
  await confirmDialog('Close');

  await pressControl('Reopen');

  await screen.findByText('The product is public again');
  expect(await listOwnProducts(storefront.manager)).toMatchObject([{ status: 'approved' }]);
});

test('a product is deleted only after confirmation', async () => {
  const storefront = await createStorefront();
  await createPendingProduct(storefront);
  await renderApp({ user: storefront.manager, path: MANAGEMENT_PATH });

  await pressControl('Delete');
  expect(await listOwnProducts(storefront.manager)).toHaveLength(1);
  await confirmDialog('Delete');

  await waitFor(() => expect(screen.getByText('No products yet')).toBeOnTheScreen());
});

test('the owner is told when a hidden storefront hides a product', async () => {
  const storefront = await createStorefront();
  const { manager, entry } = storefront;
  await createApprovedProduct(storefront);
  await manager.api.post('/listings/{id}/close', { path: { id: entry.id } });

  await renderApp({ user: manager, path: MANAGEMENT_PATH });

  expect(await screen.findByText(/until its storefront is published/)).toBeOnTheScreen();
});
