import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { HttpResponse } from 'msw';
import { AccessibilityInfo } from 'react-native';

import { createStoreWithMenu, takeDownStore } from '../support/foodFixtures';
import {
  confirmDialog,
  fillField,
  pressControl,
  signInFromMe,
  signOutFromMe,
} from '../support/interactions';
import { interceptRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createRandomPhone, createUser } from '../support/testApi';

function findCartButton(itemCount: number) {
  return screen.findByRole('button', { name: `Cart, ${itemCount} selected` });
}

describe('Food Home', () => {
  test('a search for a dish finds its store and names the dish', async () => {
    const { addItem } = await createStoreWithMenu({ name: 'Lakeside Kitchen' });
    const keyword = createRandomPhone();
    await addItem({ name: `Soup ${keyword}`, priceFen: 800 });
    await renderApp({ path: 'food' });

    await fillField('Search stores or dishes', keyword);

    expect(await screen.findByText(`Soup ${keyword}`)).toBeOnTheScreen();
    expect(screen.getByText('Lakeside Kitchen')).toBeOnTheScreen();
  });

  test('the delivery filter hides a pickup-only store', async () => {
    const { store } = await createStoreWithMenu({
      name: `Stall ${createRandomPhone()}`,
      supportsDelivery: false,
    });
    await renderApp({ path: 'food' });
    await fillField('Search stores or dishes', store.name);
    await screen.findByText(store.name);

    await pressControl('Delivery');

    expect(await screen.findByText('No matching stores')).toBeOnTheScreen();
  });

  test('a town without stores says so', async () => {
    interceptRequests('get', '/stores', () => HttpResponse.json({ items: [], nextCursor: null }));

    await renderApp({ path: 'food' });

    expect(await screen.findByText('No stores nearby')).toBeOnTheScreen();
  });
});

describe('Store page', () => {
  test('the set meal tab hides single dishes', async () => {
    const { store, addItem } = await createStoreWithMenu();
    await addItem({ name: 'Lunch box', priceFen: 2200, isSetMeal: true });
    await renderApp({ path: `stores/${store.id}` });

    await pressControl('Set meals', 'tab');

    await screen.findByText('Lunch box');
    await waitFor(() => expect(screen.queryByText('Noodles')).toBeNull());
  });

  test('the header names the delivery fee', async () => {
    const { store } = await createStoreWithMenu({ deliveryFeeFen: 250 });

    await renderApp({ path: `stores/${store.id}` });

    expect(await screen.findByText(/Delivery ¥2.50/)).toBeOnTheScreen();
  });

  test('a sold-out dish cannot be added', async () => {
    const { store, noodles, markSoldOut } = await createStoreWithMenu();
    await markSoldOut(noodles);

    await renderApp({ path: `stores/${store.id}` });

    await screen.findByText('Sold out');
    expect(screen.queryByRole('button', { name: 'Add Noodles' })).toBeNull();
  });

  test('a screen reader speaks the new quantity', async () => {
    const { store } = await createStoreWithMenu();
    await renderApp({ path: `stores/${store.id}` });

    await pressControl('Add Noodles');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 of Noodles');
  });

  test('a closed store does not lead to checkout', async () => {
    const { store } = await createStoreWithMenu({ open: false });
    await renderApp({ path: `stores/${store.id}` });

    await pressControl('Add Noodles');

    expect(screen.getByRole('button', { name: 'Closed' })).toBeDisabled();
  });

  test('the call button dials the store', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { store } = await createStoreWithMenu();
    await renderApp({ path: `stores/${store.id}` });

    await pressControl('Call store');

    expect(openUrl).toHaveBeenCalledWith('tel:05723001101');
  });

  test('the store of a blocked merchant is unavailable', async () => {
    const { store, merchant } = await createStoreWithMenu();
    const user = await createUser();
    await user.api.put('/me/blocks/{userId}', { path: { userId: merchant.user.id } });

    await renderApp({ user, path: `stores/${store.id}` });

    expect(await screen.findByText('This store is no longer available')).toBeOnTheScreen();
  });
});

describe('cart', () => {
  async function openStoreWithCart() {
    const fixture = await createStoreWithMenu({ minOrderFen: 3000 });
    const path = `stores/${fixture.store.id}`;
    const app = await renderApp({ user: await createUser(), path });
    await pressControl('Add Noodles');
    await pressControl('Add Dumplings');
    return { ...fixture, app, path };
  }

  test('the bar shows what is missing to the minimum order', async () => {
    await openStoreWithCart();

    expect(within(await findCartButton(2)).getByText('Add ¥5.00 more')).toBeOnTheScreen();
  });

  test('it survives a restart', async () => {
    const { app, path } = await openStoreWithCart();

    await app.restart(path);

    expect(await findCartButton(2)).toBeOnTheScreen();
  });

  test('each store has its own', async () => {
    const { app } = await openStoreWithCart();
    const other = await createStoreWithMenu();

    await app.restart(`stores/${other.store.id}`);

    expect(await findCartButton(0)).toBeOnTheScreen();
  });

  test('the next account on the device does not see it', async () => {
    const { app, path } = await openStoreWithCart();
    await app.pressAndroidBack();
    await signOutFromMe();
    await signInFromMe(createRandomPhone());

    await app.openLink(path);

    expect(await findCartButton(0)).toBeOnTheScreen();
  });

  test('a dish that the merchant deleted is named and removable, and leaves the total', async () => {
    const { app, path, merchant, dumplings } = await openStoreWithCart();
    await merchant.api.delete('/menu-items/{id}', { path: { id: dumplings.id } });
    await app.restart(path);
    await screen.findByText('A dish is sold out');
    expect(within(await findCartButton(2)).getByText('¥15.00')).toBeOnTheScreen();

    await pressControl('Cart, 2 selected');
    await pressControl('Remove Dumplings');

    expect(screen.queryByText('Dumplings')).toBeNull();
  });

  test('its sheet leads to checkout', async () => {
    await openStoreWithCart();
    await pressControl('Cart, 2 selected');
    await screen.findByRole('button', { name: 'Clear cart' });

    fireEvent.press(screen.getAllByRole('button', { name: 'Checkout' }).at(-1)!);

    expect(await screen.findByRole('button', { name: 'Place order' })).toBeOnTheScreen();
  });

  test('it is emptied after a confirmation', async () => {
    await openStoreWithCart();
    await pressControl('Cart, 2 selected');

    await pressControl('Clear cart');
    await confirmDialog('Clear cart');

    expect(await findCartButton(0)).toBeOnTheScreen();
  });
});

describe('a store that is taken down', () => {
  test('tells its owner that customers cannot see it', async () => {
    const { merchant, store } = await createStoreWithMenu();
    await takeDownStore(store);

    await renderApp({ user: merchant, path: `stores/${store.id}` });

    expect(await screen.findByText(/A moderator took this store down/)).toBeOnTheScreen();
  });

  test('is gone for a customer', async () => {
    const { store } = await createStoreWithMenu();
    await takeDownStore(store);

    await renderApp({ path: `stores/${store.id}` });

    expect(await screen.findByText('This store is no longer available')).toBeOnTheScreen();
  });
});
