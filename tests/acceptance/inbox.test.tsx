import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { createApprovedListing } from '../support/listingFixtures';
import { sentRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

/** Opens the empty inbox of a new user and waits until the socket is open. */
async function openEmptyInbox() {
  const user = await createUser();
  const app = await renderApp({ user, path: 'inbox' });
  await screen.findByText('No messages yet');
  await waitFor(() => expect(app.adapters.socket.openSockets.size).toBe(1));
  return { user, app };
}

describe('inbox', () => {
  test('a notification opens its listing and becomes read', async () => {
    const user = await createUser();
    const listing = await createApprovedListing({}, user);
    await renderApp({ user, path: 'inbox' });

    await pressControl(/^Unread/);

    expect(await screen.findByText(listing.description)).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await user.api.get('/me/notifications/unread-count')).toEqual({ count: 0 }),
    );
  });

  test('Mark all read clears every unread mark', async () => {
    const user = await createUser();
    await createApprovedListing({}, user);
    await createApprovedListing({}, user);
    await renderApp({ user, path: 'inbox' });
    await waitFor(() => expect(screen.getAllByLabelText(/^Unread/)).toHaveLength(2));

    await pressControl('Mark all read');

    await waitFor(() => expect(screen.queryAllByLabelText(/^Unread/)).toHaveLength(0));
  });

  test('signing in registers the push token', async () => {
    await renderApp({ user: await createUser() });

    await waitFor(() => expect(sentRequests).toContain('PUT /me/push-token'));
  });
});

describe('realtime', () => {
  test('a decision appears without a refresh', async () => {
    const { user } = await openEmptyInbox();

    const { title } = await createApprovedListing({}, user);

    expect(await screen.findByText(new RegExp(title))).toBeOnTheScreen();
  });

  test('what happened while the socket was down appears after it reconnects', async () => {
    const { user, app } = await openEmptyInbox();
    app.adapters.socket.openSockets.forEach((socket) => socket.terminate());

    const { title } = await createApprovedListing({}, user);

    expect(await screen.findByText(new RegExp(title))).toBeOnTheScreen();
  });

  test('the socket is open in the foreground only', async () => {
    const { app } = await openEmptyInbox();

    await app.setAppState('background');
    await waitFor(() => expect(app.adapters.socket.openSockets.size).toBe(0));

    await app.setAppState('active');
    await waitFor(() => expect(app.adapters.socket.openSockets.size).toBe(1));
  });

  test('a session revoked from another device ends at once', async () => {
    const { user } = await openEmptyInbox();
    const otherDevice = await createUser({ phone: user.user.phone });

    await otherDevice.api.delete('/me/other-sessions');

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });
});
