import { screen, waitFor } from '@testing-library/react-native';

import { completeSignIn, confirmDialog, pressControl } from '../support/interactions';
import { createApprovedListing } from '../support/listingFixtures';
import { renderAsModerator } from '../support/moderationInteractions';
import { renderApp } from '../support/renderApp';
import { createRandomPhone, createUser, guestApi, type TestUser } from '../support/testApi';

function reportListing(reporter: TestUser, targetId: string) {
  const body = { targetType: 'listing', targetId, reason: 'Asks for a deposit' } as const;
  return reporter.api.post('/reports', { body });
}

async function submitReport(): Promise<void> {
  await pressControl('Looks like a scam');
  await pressControl('Send report');
}

async function openReportedListing() {
  const listing = await createApprovedListing();
  const reporter = await createUser();
  await reportListing(reporter, listing.id);
  await renderAsModerator(`moderation?tab=reports&userId=${listing.owner.id}`);
  return { listing, reporter };
}

function getPublicListing(id: string) {
  return guestApi.get('/listings/{id}', { path: { id } });
}

test('a guest who reports a listing continues after signing in', async () => {
  const listing = await createApprovedListing();
  await renderApp({ path: `listings/${listing.id}` });

  await pressControl('Report or block');
  await pressControl('Report this listing');
  await completeSignIn(createRandomPhone());
  await submitReport();

  await screen.findByText(/Report sent/);
  const moderator = await createUser({ roles: ['moderator'] });
  const query = { ownerId: listing.owner.id };
  expect((await moderator.api.get('/moderation/reports', { query })).items).toMatchObject([
    { targetId: listing.id, reports: [{ reason: 'Looks like a scam' }] },
  ]);
});

test('a second report of one listing says so', async () => {
  const listing = await createApprovedListing();
  const user = await createUser();
  await reportListing(user, listing.id);
  await renderApp({ user, path: `listings/${listing.id}` });

  await pressControl('Report or block');
  await pressControl('Report this listing');
  await submitReport();

  expect(await screen.findByText(/already reported this/)).toBeOnTheScreen();
});

test('blocking the author of a listing asks first and then hides it', async () => {
  const listing = await createApprovedListing();
  const user = await createUser();
  await renderApp({ user, path: `listings/${listing.id}` });

  await pressControl('Report or block');
  await pressControl(/^Block /);
  await confirmDialog('Block');

  await screen.findByText(/is blocked/);
  await waitFor(() => expect(screen.queryAllByText(listing.title).length).toBe(0));
});

test('a resident is not offered the takedown', async () => {
  const listing = await createApprovedListing();
  await renderApp({ user: await createUser(), path: `listings/${listing.id}` });

  await pressControl('Report or block');

  await screen.findByText('Report this listing');
  expect(screen.queryByText('Take down')).toBeNull();
});

test('a moderator takes a listing down from its page', async () => {
  const listing = await createApprovedListing();
  await renderAsModerator(`listings/${listing.id}`);

  await pressControl('Report or block');
  await pressControl(/^Take down/);
  await pressControl('False information');
  await pressControl('Take down and notify');

  await screen.findByText('Taken down');
  await expect(getPublicListing(listing.id)).rejects.toMatchObject({ status: 404 });
});

test('upholding a report takes the listing down', async () => {
  const { listing } = await openReportedListing();
  await screen.findByText('Asks for a deposit');

  await pressControl('Take action');
  await pressControl(/^Take down/);
  await pressControl('Looks like a scam');
  await pressControl('Take down and notify');

  await screen.findByText('No open reports');
  await expect(getPublicListing(listing.id)).rejects.toMatchObject({ status: 404 });
});

test('dismissing a report tells the reporter', async () => {
  const { reporter } = await openReportedListing();

  await pressControl('No violation');

  await screen.findByText('No open reports');
  expect((await reporter.api.get('/me/notifications')).items).toMatchObject([
    { title: 'The listing you reported does not break the rules' },
  ]);
});
