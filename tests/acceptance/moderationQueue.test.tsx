import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/client';

import { fillField, pressControl } from '../support/interactions';
import {
  createApprovedListing,
  createPendingListing,
  createUniqueTitle,
  getOnlyListing,
  listOwnListings,
} from '../support/listingFixtures';
import { failRequests, sentRequests } from '../support/mockServer';
import { renderAsModerator } from '../support/moderationInteractions';
import { createApprovedPost, createPendingComment, getPost } from '../support/newsFixtures';
import { renderApp } from '../support/renderApp';
import { createUser, type TestUser } from '../support/testApi';

function openQueueOf(author: TestUser) {
  return renderAsModerator(`moderation?userId=${author.user.id}`);
}

function editListing(
  author: TestUser,
  { id, category, title, description, contentVersion }: Schemas['Listing'],
  changes: Partial<Schemas['ListingInput']>,
) {
  const body = { category, title, description, contentVersion, contactPhone: '13900001234' };
  return author.api.put('/listings/{id}', { path: { id }, body: { ...body, ...changes } });
}

test('one tap approves a listing', async () => {
  const author = await createUser();
  await createPendingListing(author);
  await openQueueOf(author);

  await pressControl('Approve');

  await screen.findByText('The queue is clear');
  expect(await getOnlyListing(author)).toMatchObject({ status: 'approved' });
});

test('three taps reject a listing with a preset reason', async () => {
  const author = await createUser();
  await createPendingListing(author);
  await openQueueOf(author);

  await pressControl('Reject');
  await pressControl('Wrong category');
  await pressControl('Reject and notify');

  await screen.findByText('The queue is clear');
  expect(await getOnlyListing(author)).toMatchObject({ rejectReason: 'Wrong category' });
});

test('a failed rejection keeps the typed reason', async () => {
  const author = await createUser();
  await createPendingListing(author);
  await openQueueOf(author);
  failRequests('post', '/moderation/decisions', 503, {
    code: 'unavailable',
    message: 'Try later.',
  });

  await pressControl('Reject');
  await fillField('Reason', 'State the pay.');
  await pressControl('Reject and notify');

  await screen.findByText('Try later.');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('State the pay.');
});

test('approving a card that was edited meanwhile shows the edit instead', async () => {
  const author = await createUser();
  const listing = await createPendingListing(author);
  const { app } = await openQueueOf(author);
  await screen.findByText(listing.title);
  // In the background the socket is closed, so the edit arrives unannounced.
  await app.setAppState('background');
  const edited = await editListing(author, listing, { title: createUniqueTitle('Edited') });

  await pressControl('Approve');

  await screen.findByText(/has just edited this/);
  expect(await screen.findByText(edited.title)).toBeOnTheScreen();
  expect(await getOnlyListing(author)).toMatchObject({ status: 'pending' });
  await app.setAppState('active');
});

test('an edit that replaces an open card is approved only by a second tap', async () => {
  const author = await createUser();
  const listing = await createPendingListing(author);
  const { app } = await openQueueOf(author);
  await screen.findByText(listing.title);
  await waitFor(() => expect(app.adapters.socket.openSockets.size).toBe(1));
  const edited = await editListing(author, listing, { title: createUniqueTitle('Edited') });
  await screen.findByText(edited.title);

  await pressControl('Approve');
  await screen.findByText(/has just edited this/);
  expect(await getOnlyListing(author)).toMatchObject({ status: 'pending' });

  await pressControl('Approve');
  await screen.findByText('The queue is clear');
});

test('the second half of a double tap does not approve the next card', async () => {
  const author = await createUser();
  const first = await createPendingListing(author);
  await createPendingListing(author);
  await openQueueOf(author);
  const firstCard = await screen.findByTestId(`queue-item-${first.id}`);
  const frozenClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  fireEvent.press(within(firstCard).getByRole('button', { name: 'Approve' }));
  await screen.findByText('Approved');
  await pressControl('Approve');
  frozenClock.mockRestore();

  const statuses = (await listOwnListings(author)).map(({ status }) => status);
  expect(statuses).toEqual(['pending', 'approved']);
  expect(sentRequests.filter((line) => line === 'POST /moderation/decisions')).toHaveLength(1);
});

test('a card shows what an edit changed', async () => {
  const author = await createUser();
  const listing = await createApprovedListing({ priceFen: 12000, priceUnit: 'total' }, author);
  await editListing(author, listing, { priceFen: 9000, priceUnit: 'total' });

  await openQueueOf(author);

  expect(await screen.findByText('¥120.00 → ¥90.00')).toBeOnTheScreen();
});

test('a new submission appears without a refresh', async () => {
  const author = await createUser();
  const { app } = await openQueueOf(author);
  await screen.findByText('The queue is clear');
  await waitFor(() => expect(app.adapters.socket.openSockets.size).toBe(1));

  const listing = await createPendingListing(author);

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
});

test('the card of an industry entry grants the product manager role', async () => {
  const author = await createUser();
  await createPendingListing(author, { category: 'kidswear' });
  await openQueueOf(author);

  await pressControl('Grant');

  await screen.findByText('Product manager role granted');
  expect((await author.api.get('/me')).roles).toContain('productManager');
});

test('bulk approval publishes only the ticked comments', async () => {
  const author = await createUser();
  const post = await createApprovedPost(author);
  await createPendingComment(author, post.id);
  await createPendingComment(author, post.id);
  const spam = await createPendingComment(author, post.id);
  await openQueueOf(author);
  await pressControl('Comments');

  await pressControl('Select all', 'checkbox');
  const spamCard = await screen.findByTestId(`queue-item-${spam.id}`);
  fireEvent.press(within(spamCard).getByRole('checkbox'));
  await pressControl('Approve 2');

  await screen.findByText('2 approved');
  expect(await getPost(await createUser(), post.id)).toMatchObject({ commentCount: 2 });
});

test('bulk approval says how many of the ticked comments are flagged', async () => {
  const author = await createUser();
  const post = await createApprovedPost(author);
  const { text } = await createPendingComment(author, post.id);
  await createPendingComment(author, post.id, text);
  await createPendingComment(author, post.id);
  await openQueueOf(author);
  await pressControl('Comments');

  await pressControl('Select all', 'checkbox');

  expect(await screen.findByText('Selection includes 2 flagged')).toBeOnTheScreen();
});

test('a type without pending items leads back to the whole queue', async () => {
  const author = await createUser();
  const listing = await createPendingListing(author);
  await openQueueOf(author);
  await pressControl('Comments');
  await screen.findByText('Nothing of this type is waiting');

  await pressControl('Show all types');

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
});

test("a moderator's own card has no decision buttons", async () => {
  const moderator = await createUser({ roles: ['moderator'] });
  await createPendingListing(moderator);

  await renderApp({ user: moderator, path: `moderation?userId=${moderator.user.id}` });

  await screen.findByText(/another moderator decides/);
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('decisions are disabled offline', async () => {
  const author = await createUser();
  const listing = await createPendingListing(author);
  const { app } = await openQueueOf(author);
  await screen.findByText(listing.title);

  await app.setOnline(false);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled());
});
