import { screen, waitFor } from '@testing-library/react-native';

import { confirmDialog, fillField, pressControl } from '../support/interactions';
import { createApprovedListing } from '../support/listingFixtures';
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

test('a manager without a storefront is asked to post one first', async () => {
  await renderApp({ user: await createUser({ roles: ['productManager'] }), path: MANAGEMENT_PATH });

  expect(await screen.findByRole('button', { name: 'Post a storefront' })).toBeOnTheScreen();
});

test('the owner adds the first product from the storefront, which is then chosen', async () => {
  const { manager, entry } = await createStorefront();
  await createApprovedListing({ category: 'processing' }, manager);
  await renderApp({ user: manager, path: `listings/${entry.id}` });
  await pressControl(/^Products/, 'tab');

  await pressControl('Add a product');
  await fillField('Name', 'Floral dress');
  await pressControl('Submit for review');

  await screen.findByRole('heading', { name: 'Product Management' });
  expect(await listOwnProducts(manager)).toMatchObject([{ listingId: entry.id }]);
});

test('a storefront owner without the role is told how to get it', async () => {
  const owner = await createUser();
  const entry = await createApprovedListing({ category: 'kidswear' }, owner);
  await renderApp({ user: owner, path: `listings/${entry.id}` });

  await pressControl(/^Products/, 'tab');

  expect(await screen.findByRole('button', { name: 'Contact the operator' })).toBeOnTheScreen();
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

  await waitFor(() => {
    expect(screen.getByText(approved.name)).toBeOnTheScreen();
    expect(screen.queryByText(pending.name)).toBeNull();
  });
});

test('a product added under a status chip is listed afterwards', async () => {
  const storefront = await createStorefront();
  await createApprovedProduct(storefront);
  await renderApp({ user: storefront.manager, path: MANAGEMENT_PATH });
  await pressControl('Published 1');

  await pressControl('Add a product');
  await fillField('Name', 'Floral dress');
  await pressControl('Submit for review');

  expect(await screen.findByText('Floral dress')).toBeOnTheScreen();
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

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

test('the owner is told when a hidden storefront hides a product', async () => {
  const storefront = await createStorefront();
  const { manager, entry } = storefront;
  await createApprovedProduct(storefront);
  await manager.api.post('/listings/{id}/close', { path: { id: entry.id } });

  await renderApp({ user: manager, path: MANAGEMENT_PATH });

  expect(await screen.findByText(/until its storefront is published/)).toBeOnTheScreen();
});
