import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { restrictListingsToOwner } from '../support/feedIsolation';
import { completeSignIn, pressControl } from '../support/interactions';
import {
  createApprovedListing,
  createPendingListing,
  createUniqueTitle,
  decideListing,
  getOnlyListing,
} from '../support/listingFixtures';
import {
  fillRequiredFields,
  pickLibraryPhotos,
  submitListing,
  submitSearch,
  waitUntilUploaded,
} from '../support/listingInteractions';
import { renderApp, waitForPersistedText } from '../support/renderApp';
import { createRandomPhone, createUser, guestApi } from '../support/testApi';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const POST_BUTTON = 'New post';
const OFFLINE_BANNER = 'You are offline. Showing saved content.';

test('a resident signs in and posts 3 photos; once approved, a guest finds the listing and calls', async () => {
  const phone = createRandomPhone();
  const title = createUniqueTitle();
  const posterApp = await renderApp();
  await pressControl(POST_BUTTON);
  await completeSignIn(phone);
  await pressControl('Agree');
  await pressControl('For sale');
  await pickLibraryPhotos(posterApp.adapters.photos, 3);
  await fillRequiredFields(title);
  await waitUntilUploaded(3);
  await submitListing();
  await decideListing(await getOnlyListing(await createUser({ phone })));
  screen.unmount();

  await renderApp();
  await pressControl('Search jobs, homes, goods');
  await submitSearch(title);
  await pressControl(new RegExp(title));
  await screen.findByText('1 / 3');
  await pressControl('Call');

  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${phone}`);
});

test('acceptance 2: a sell listing with 3 images is pending in My Posts and absent from public lists', async () => {
  const user = await createUser();
  const title = createUniqueTitle();
  const app = await renderApp({ user, path: 'post?category=sell' });
  await pickLibraryPhotos(app.adapters.photos, 3);
  await fillRequiredFields(title);
  await waitUntilUploaded(3);

  await submitListing();

  expect(await screen.findByRole('button', { name: new RegExp(title) })).toHaveTextContent(
    /Pending/,
  );
  expect((await getOnlyListing(user)).imageUrls).toHaveLength(3);
  expect((await guestApi.get('/listings', { query: { ownerId: user.user.id } })).items).toEqual([]);
});

test('acceptance 3: an approved listing appears in its category list', async () => {
  const listing = await createPendingListing(await createUser(), { category: 'cooperation' });
  await decideListing(listing);
  restrictListingsToOwner(listing.ownerId);
  await renderApp();

  await pressControl('Business');

  await screen.findByRole('heading', { name: 'Business' });
  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
});

test('acceptance 4: the editor shows no image picker for the hire category', async () => {
  await renderApp({ user: await createUser() });
  await pressControl('Hiring');

  await pressControl('Post a listing');

  expect(await screen.findByLabelText('Salary')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('acceptance 12: offline, Home shows cached listings with a banner and a disabled "+" button', async () => {
  const listing = await createApprovedListing();
  restrictListingsToOwner(listing.ownerId);
  const app = await renderApp();
  await screen.findByText(listing.title);

  await app.setOnline(false);

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText(listing.title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: POST_BUTTON })).toBeDisabled();
});

test('acceptance 12: the same holds after a cold start offline', async () => {
  const listing = await createApprovedListing();
  restrictListingsToOwner(listing.ownerId);
  const app = await renderApp();
  await waitForPersistedText(listing.title);
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: POST_BUTTON })).toBeDisabled();
});
