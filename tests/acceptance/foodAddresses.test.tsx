import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../dev/fakes/location';
import { createFakeMap } from '../../dev/fakes/map';
import { createAddress } from '../support/foodFixtures';
import { confirmDialog, fillField, pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/lostResponse';
import { renderApp } from '../support/renderApp';
import { createUser, type TestUser } from '../support/testApi';

function createAdaptersWithoutMap() {
  return {
    map: createFakeMap({ isAvailable: false }),
    location: createFakeLocation({ position: null }),
  };
}

async function fillNewAddress() {
  await pressControl('Add address');
  await fillField('Street and door number', '3 Zhacun Lane');
  await fillField('Contact name', 'Qiang');
}

async function listAddresses(user: TestUser) {
  return (await user.api.get('/addresses')).items;
}

test('a new address is saved with its pin and the account phone', async () => {
  const user = await createUser();
  await renderApp({ user, path: 'addresses' });
  await fillNewAddress();

  await pressControl(/Map pin/);
  fireEvent(await screen.findByTestId('interactive-map'), 'pinChange', { lat: 30.86, lng: 120.25 });
  await pressControl('Confirm location');
  await pressControl('Save');

  await screen.findByText('3 Zhacun Lane');
  expect(await listAddresses(user)).toMatchObject([
    { lat: expect.closeTo(30.86), lng: expect.closeTo(120.25), phone: user.user.phone },
  ]);
});

test('a phone with a map requires a pin', async () => {
  await renderApp({ user: await createUser(), path: 'addresses' });
  await fillNewAddress();

  await pressControl('Save');

  expect(await screen.findByText(/Mark the address on the map/)).toBeOnTheScreen();
});

test('a phone with neither map nor position saves an address without a pin', async () => {
  await renderApp({
    user: await createUser(),
    path: 'addresses',
    adapters: createAdaptersWithoutMap(),
  });
  await fillNewAddress();

  await pressControl('Save');

  expect(await screen.findByText('No map pin')).toBeOnTheScreen();
});

test('saving a changed form after a lost response updates the one address', async () => {
  const user = await createUser();
  await renderApp({ user, path: 'addresses', adapters: createAdaptersWithoutMap() });
  await fillNewAddress();
  loseNextResponse('/addresses');
  await pressControl('Save');
  await screen.findByText(/Can't reach the server/);

  await fillField('Street and door number', '5 Zhacun Lane');
  await pressControl('Save');

  await screen.findByText('5 Zhacun Lane');
  expect(await listAddresses(user)).toHaveLength(1);
});

test('leaving the editor with typed text asks first', async () => {
  const app = await renderApp({ user: await createUser(), path: 'addresses' });
  await fillNewAddress();

  await app.pressAndroidBack();
  await confirmDialog('Keep editing');

  expect(screen.getByDisplayValue('3 Zhacun Lane')).toBeOnTheScreen();
});

test('an address is deleted after a confirmation', async () => {
  const user = await createUser();
  await createAddress(user);
  await renderApp({ user, path: 'addresses' });
  await pressControl('Edit 88 Zhenbei Road');

  await pressControl('Delete address');
  await confirmDialog('Delete');

  expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
});
