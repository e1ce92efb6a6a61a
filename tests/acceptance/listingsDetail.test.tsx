import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { completeSignIn, confirmDialog, pressControl } from '../support/interactions';
import {
  createApprovedListing,
  createPendingListing,
  listOwnListings,
  takeDownListing,
} from '../support/listingFixtures';
import { failRequests } from '../support/mockServer';
import { renderApp, waitForPersistedText } from '../support/renderApp';
import { createRandomPhone, createUser } from '../support/testApi';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

test('a device that cannot call shows the number', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for tel:'));
  const { id } = await createApprovedListing({ contactPhone: '13900001234' });
  await renderApp({ path: `listings/${id}` });

  await pressControl('Call');

  expect(await screen.findByText(/Please dial 139 0000 1234/)).toBeOnTheScreen();
});

test("a guest signs in to see a job seeker's phone", async () => {
  const { id } = await createApprovedListing({ category: 'seekJob', contactPhone: '13900001234' });
  await renderApp({ path: `listings/${id}` });

  await pressControl('Sign in to call');
  await completeSignIn(createRandomPhone());

  expect(await screen.findByText('139 0000 1234')).toBeOnTheScreen();
});

test.each([
  ['sell', /see the goods in person/],
  ['hire', /Never pay a deposit/],
  ['propertyOffer', /Visit the property/],
  ['service', /agree a price/],
] as const)('a %s listing shows the reminder for its kind of trade', async (category, reminder) => {
  const { id } = await createApprovedListing({ category });

  await renderApp({ path: `listings/${id}` });

  expect(await screen.findByText(reminder)).toBeOnTheScreen();
});

test("another user's pending listing is reported as unavailable", async () => {
  const { id } = await createPendingListing(await createUser());

  await renderApp({ path: `listings/${id}` });

  expect(await screen.findByText('This listing is no longer available')).toBeOnTheScreen();
});

describe('the owner', () => {
  test('closes a published listing', async () => {
    const user = await createUser();
    const { id } = await createApprovedListing({}, user);
    await renderApp({ user, path: `listings/${id}` });

    await pressControl('Close listing');
    await confirmDialog('Close');

    expect(await screen.findByText(/closed and hidden from others/)).toBeOnTheScreen();
  });

  test('sees when a published listing expires', async () => {
    const user = await createUser();
    const { id } = await createApprovedListing({}, user);

    await renderApp({ user, path: `listings/${id}` });

    expect(await screen.findByText(/· Expires /)).toBeOnTheScreen();
  });

  test('deletes a listing that was taken down', async () => {
    const user = await createUser();
    const listing = await createApprovedListing({}, user);
    await takeDownListing(listing, 'Spam');
    await renderApp({ user, path: `listings/${listing.id}` });

    await pressControl('Delete');
    await confirmDialog('Delete');

    await screen.findByText('Deleted');
    expect(await listOwnListings(user)).toEqual([]);
  });

  test('renews a closed listing', async () => {
    const user = await createUser();
    const { id } = await createApprovedListing({}, user);
    await user.api.post('/listings/{id}/close', { path: { id } });
    await renderApp({ user, path: `listings/${id}` });

    await pressControl('Renew');

    await screen.findByRole('button', { name: 'Close listing' });
    expect(await user.api.get('/listings/{id}', { path: { id } })).toMatchObject({
      status: 'approved',
    });
  });
});

test('a viewed listing opens after a cold start offline', async () => {
  const { id, title, contactPhone } = await createApprovedListing();
  const app = await renderApp({ path: `listings/${id}` });
  await waitForPersistedText(`"contactPhone":"${contactPhone}"`);
  await app.setOnline(false);

  await app.restart(`listings/${id}`);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('sharing passes the title and a deep link to the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { id, title } = await createApprovedListing();
  await renderApp({ path: `listings/${id}` });

  await pressControl('Share');

  expect(share).toHaveBeenCalledWith({
    message: `${title}\nSee it on Zhenhao: zhenhao://listings/${id}`,
  });
});

test("one of the poster's other listings opens on top of the current one", async () => {
  const owner = await createUser();
  const first = await createApprovedListing({}, owner);
  const second = await createApprovedListing({}, owner);
  await renderApp({ path: `listings/${first.id}` });

  await pressControl(new RegExp(second.title));
  await screen.findByRole('heading', { name: second.title });
  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: first.title })).toBeOnTheScreen();
});

describe('an industry entry', () => {
  async function openStorefront() {
    const { id, title } = await createApprovedListing({
      category: 'kidswear',
      description: 'Knitwear since 2009.',
    });
    await renderApp({ path: `listings/${id}` });
    await screen.findByText('Knitwear since 2009.');
    return title;
  }

  test('without an image shows the store placeholder', async () => {
    const title = await openStorefront();

    expect(screen.getByRole('img', { name: `${title}, no storefront photo` })).toBeOnTheScreen();
  });

  test('replaces the intro with the Products tab', async () => {
    await openStorefront();

    await pressControl('Products', 'tab');

    expect(screen.queryByText('Knitwear since 2009.')).toBeNull();
  });

  test('opens its details from the link beside the name', async () => {
    await openStorefront();

    await pressControl('View details');

    expect(await screen.findByText('Business details')).toBeOnTheScreen();
  });

  test('dials the phone in its details', async () => {
    await openStorefront();
    await pressControl('View details');

    await pressControl(/^Phone/);

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:13900001234');
  });
});

describe('favorites', () => {
  test('a guest who saves a listing signs in, and it appears in Favorites', async () => {
    const { id, title } = await createApprovedListing();
    const app = await renderApp({ path: `listings/${id}` });

    await pressControl('Save to favourites');
    await completeSignIn(createRandomPhone());
    await screen.findByText('Saved to favourites');
    await app.openLink('favorites');

    expect(await screen.findByRole('button', { name: new RegExp(title) })).toBeOnTheScreen();
  });

  test('a failed save rolls the heart back', async () => {
    const { id } = await createApprovedListing();
    await renderApp({ user: await createUser(), path: `listings/${id}` });
    failRequests('put', '/me/favorites/:id');

    await pressControl('Save to favourites');

    await screen.findByText('The service is unavailable.');
    expect(await screen.findByRole('button', { name: 'Save to favourites' })).toBeOnTheScreen();
  });

  test('a closed favorite is marked as unavailable and can be removed', async () => {
    const [owner, user] = await Promise.all([createUser(), createUser()]);
    const path = { id: (await createApprovedListing({}, owner)).id };
    await user.api.put('/me/favorites/{id}', { path });
    await owner.api.post('/listings/{id}/close', { path });
    await renderApp({ user, path: 'favorites' });
    await screen.findByText('No longer available');

    await pressControl('Remove');

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});
