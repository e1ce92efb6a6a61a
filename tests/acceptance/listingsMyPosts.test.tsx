import { screen, waitFor } from '@testing-library/react-native';

import { confirmDialog, pressControl } from '../support/interactions';
import {
  createApprovedListing,
  createPendingListing,
  decideListing,
  listOwnListings,
} from '../support/listingFixtures';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

test('an approval updates the open screen without a refresh', async () => {
  const user = await createUser();
  const listing = await createPendingListing(user);
  const app = await renderApp({ user, path: 'my-posts' });
  await screen.findByRole('button', { name: 'Pending 1' });
  await waitFor(() => expect(app.adapters.socket.openSockets.size).toBe(1));

  await decideListing(listing);

  await waitFor(() =>
    expect(screen.getByTestId(`my-listing-${listing.id}`)).toHaveTextContent(/Published/),
  );
});

test('a rejected listing shows its reason, also in the editor', async () => {
  const user = await createUser();
  await decideListing(await createPendingListing(user), 'State the pay.');
  await renderApp({ user, path: 'my-posts' });
  await screen.findByText('State the pay.');

  await pressControl('Edit and resubmit');

  await screen.findByLabelText('Title');
  expect(screen.getByText('State the pay.')).toBeOnTheScreen();
});

test('a status chip narrows the list', async () => {
  const user = await createUser();
  const pending = await createPendingListing(user);
  const approved = await createApprovedListing({}, user);
  await renderApp({ user, path: 'my-posts' });

  await pressControl('Published 1');

  expect(await screen.findByText(approved.title)).toBeOnTheScreen();
  expect(screen.queryByText(pending.title)).toBeNull();
});

test('closing asks first and then offers renewal', async () => {
  const user = await createUser();
  await createApprovedListing({}, user);
  await renderApp({ user, path: 'my-posts' });

  await pressControl('Close');
  await confirmDialog('Close');

  expect(await screen.findByRole('button', { name: 'Renew' })).toBeOnTheScreen();
});

test('renewing publishes a closed listing without review', async () => {
  const user = await createUser();
  const { id } = await createApprovedListing({}, user);
  await user.api.post('/listings/{id}/close', { path: { id } });
  await renderApp({ user, path: 'my-posts' });

  await pressControl('Renew');

  expect(await screen.findByRole('button', { name: 'Published 1' })).toBeOnTheScreen();
});

test('a confirmed deletion removes the listing', async () => {
  const user = await createUser();
  await createPendingListing(user);
  await renderApp({ user, path: 'my-posts' });

  await pressControl('Delete');
  await confirmDialog('Delete');

  expect(await screen.findByText('No posts yet — publish the first one')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the listing', async () => {
  const user = await createUser();
  await createPendingListing(user);
  await renderApp({ user, path: 'my-posts' });

  await pressControl('Delete');
  await confirmDialog('Cancel');

  expect(await listOwnListings(user)).toHaveLength(1);
});

test('offline, the actions that write are disabled', async () => {
  const user = await createUser();
  const { title } = await createApprovedListing({}, user);
  const app = await renderApp({ user, path: 'my-posts' });
  await screen.findByText(title);

  await app.setOnline(false);

  for (const name of ['Delete', 'Close', 'Edit'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});
