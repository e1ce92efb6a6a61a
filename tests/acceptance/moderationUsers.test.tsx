import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { confirmDialog, fillField, pressControl } from '../support/interactions';
import {
  createApprovedListing,
  createPendingListing,
  createUniqueTitle,
  getOnlyListing,
  takeDownListing,
} from '../support/listingFixtures';
import { sentRequests } from '../support/mockServer';
import { renderAsModerator } from '../support/moderationInteractions';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

/** Testing Library's role query knows only the iOS switch, so this finds it by label. */
async function setRoleSwitch(name: string, isOn: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(name), 'valueChange', isOn);
}

test('a moderator finds a user by phone and grants a role', async () => {
  const { user, api } = await createUser();
  await renderAsModerator('moderation?tab=users');

  await fillField('Search by phone or nickname', `+86 ${user.phone}`);
  await pressControl(new RegExp(user.nickname));
  await setRoleSwitch('Rider', true);

  await screen.findByText('Rider role granted');
  expect((await api.get('/me')).roles).toContain('rider');
});

test('a search without matches under a role filter continues among all users', async () => {
  const { user } = await createUser();
  await renderAsModerator('moderation?tab=users');
  await pressControl('Rider');
  await fillField('Search by phone or nickname', user.phone);

  await pressControl('Show all');

  expect(await screen.findByText(user.nickname)).toBeOnTheScreen();
});

test('revoking a role asks first', async () => {
  const { user, api } = await createUser({ roles: ['merchant'] });
  await renderAsModerator(`moderation/users/${user.id}`);

  await setRoleSwitch('Merchant', false);
  await confirmDialog('Revoke');

  await screen.findByText('Merchant role revoked');
  expect((await api.get('/me')).roles).toEqual(['resident']);
});

test('a suspension appears in the history of the user with its reason', async () => {
  const { user } = await createUser();
  await renderAsModerator(`moderation/users/${user.id}`);

  await pressControl(/^Suspend account/);
  await pressControl('Fraud');
  await pressControl('Suspend and notify');
  await screen.findByText(/Suspended since/);
  await pressControl('Moderation history');

  expect(await screen.findByText('Reason: Fraud')).toBeOnTheScreen();
});

test('a takedown is reversed from the content of the user', async () => {
  const author = await createUser();
  const listing = await createApprovedListing({}, author);
  await takeDownListing(listing, 'Spam');
  await renderAsModerator(`moderation/users/${author.user.id}/content`);

  await pressControl('Restore');
  await confirmDialog('Restore');

  await screen.findByText('Published');
  expect(await getOnlyListing(author)).not.toHaveProperty('takenDownAt');
});

test('a new keyword flags pending content', async () => {
  const keyword = createUniqueTitle('wire');
  const author = await createUser();
  await createPendingListing(author, { description: `Please ${keyword} before delivery.` });
  const { app } = await renderAsModerator('moderation/keywords');

  await fillField('New keyword', keyword);
  await pressControl('Add');
  await screen.findByText('Keyword added');
  await app.openLink(`moderation?userId=${author.user.id}`);

  expect(await screen.findByText(new RegExp(`Contains “${keyword}”`))).toBeOnTheScreen();
});

test('a keyword is removed after confirmation', async () => {
  const keyword = createUniqueTitle('wire');
  const otherModerator = await createUser({ roles: ['moderator'] });
  await otherModerator.api.post('/moderation/keywords', { body: { keyword } });
  await renderAsModerator('moderation/keywords');

  await pressControl(`Remove “${keyword}”`);
  await confirmDialog('Remove');

  await waitFor(() => expect(screen.queryAllByText(keyword).length).toBe(0));
});

test('a resident who follows a link to moderation sends no moderation request', async () => {
  await renderApp({ user: await createUser(), path: 'moderation' });

  await screen.findByText(/isn't open to your account/);

  expect(sentRequests.filter((line) => line.includes('/moderation'))).toEqual([]);
});
