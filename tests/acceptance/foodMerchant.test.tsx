import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStoreWithMenu } from '../support/foodFixtures';
import { confirmDialog, fillField, pressControl } from '../support/interactions';
import { failRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createUser, guestApi } from '../support/testApi';

async function openAsOwner(path: string) {
  const fixture = await createStoreWithMenu();
  const app = await renderApp({ user: fixture.merchant, path });
  const getPublicStore = () => guestApi.get('/stores/{id}', { path: { id: fixture.store.id } });
  return { ...fixture, app, getPublicStore };
}

async function setSwitch(name: string, value: boolean) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

async function saveForm() {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Save' }).length).toBe(0));
}

async function addStorefrontPhoto() {
  await pressControl('Add: Storefront photo');
  await pressControl('Choose from library');
  await screen.findByLabelText('Photo of Old Street Noodles');
}

describe('store settings', () => {
  test('a merchant creates a store from amounts and a phone as people type them', async () => {
    const merchant = await createUser({ roles: ['merchant'] });
    await renderApp({ user: merchant, path: 'merchant/menu' });
    await pressControl('Create store');

    await fillField('Store name', '王记快餐');
    await fillField('Opening hours', '10:00–20:30');
    await fillField('Phone', '0572-300 1102');
    await fillField('Address', '富民路 58 号');
    await fillField('Minimum order', '１９.９元');
    await pressControl('Create store');

    await screen.findByText('No dishes yet');
    expect((await merchant.api.get('/me/store')).store).toMatchObject({
      name: '王记快餐',
      phone: '05723001102',
      minOrderFen: 1990,
      deliveryFeeFen: 0,
    });
  });

  test('a store must offer delivery or pickup', async () => {
    await openAsOwner('merchant/store');
    await setSwitch('Offer delivery', false);
    await setSwitch('Offer pickup', false);

    await pressControl('Save');

    expect(await screen.findByText('Offer delivery, pickup or both')).toBeOnTheScreen();
  });

  test('an added storefront photo is published', async () => {
    const { getPublicStore } = await openAsOwner('merchant/store');

    await addStorefrontPhoto();
    await saveForm();

    expect((await getPublicStore()).imageUrl).toMatch(/^\/media\//);
  });

  test('removing the storefront photo brings back the placeholder', async () => {
    const { app, store } = await openAsOwner('merchant/store');
    await addStorefrontPhoto();
    await saveForm();
    await app.openLink('merchant/store');

    await pressControl(/^Storefront photo/);
    await pressControl('Remove photo');
    await screen.findByLabelText(/no storefront photo/);
    await saveForm();
    await app.openLink(`stores/${store.id}`);

    expect(
      await screen.findByLabelText('Old Street Noodles, no storefront photo'),
    ).toBeOnTheScreen();
  });
});

describe('menu management', () => {
  test('one tap marks a dish sold out', async () => {
    const { getPublicStore } = await openAsOwner('merchant/menu');

    await setSwitch('Noodles available', false);

    await screen.findByRole('tab', { name: 'Sold out 1' });
    expect((await getPublicStore()).items).toMatchObject([
      { available: false },
      { available: true },
    ]);
  });

  test('a failed sold-out change is reported and undone', async () => {
    await openAsOwner('merchant/menu');
    failRequests('put', '/menu-items/:id/availability');

    await setSwitch('Noodles available', false);

    await screen.findByText('The service is unavailable.');
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Noodles available' })).toBeChecked(),
    );
  });

  test('an added set meal appears in the list at its exact price', async () => {
    await openAsOwner('merchant/menu');
    await pressControl('Add dish');

    await fillField('Dish name', 'Family box');
    await fillField('Price', '154.80');
    await setSwitch('Set meal', true);
    await saveForm();

    expect(await screen.findByRole('button', { name: 'Edit Family box' })).toHaveTextContent(
      /Set meal¥154.80/,
    );
  });

  test('a price of zero is refused beside the field', async () => {
    await openAsOwner('merchant/menu');
    await pressControl('Edit Noodles');

    await fillField('Price', '0');
    await pressControl('Save');

    expect(await screen.findByText('The price must be above 0.')).toBeOnTheScreen();
  });

  test('a dish is deleted after a confirmation', async () => {
    await openAsOwner('merchant/menu');
    await pressControl('Edit Noodles');

    await pressControl('Delete dish');
    await confirmDialog('Delete');

    await screen.findByRole('tab', { name: 'All 1' });
    await waitFor(() => expect(screen.queryByText('Noodles')).toBeNull());
  });
});
