import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createAssistantUser } from '../support/assistantFixtures';
import { createStoreWithMenu, placeOrder } from '../support/foodFixtures';
import { fillField, pressControl, signInFromMe, signOutFromMe } from '../support/interactions';
import { sentRequests } from '../support/mockServer';
import { renderApp, waitForPersistedText } from '../support/renderApp';
import { createUser, type TestUser } from '../support/testApi';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

async function switchAccount(app: RenderedApp, nextUser: TestUser): Promise<void> {
  await pressControl('Back');
  await signOutFromMe();
  await signInFromMe(nextUser.user.phone);
  // Offline, a screen can only show what the device kept.
  await app.setOnline(false);
}

test('signing out requests nothing that needs an account', async () => {
  await renderApp({ user: await createUser(), path: 'me' });
  await waitFor(() => expect(sentRequests).toContain('PUT /me/push-token'));
  sentRequests.length = 0;

  await signOutFromMe();

  await waitFor(() => expect(sentRequests).toContain('POST /auth/logout'));
  expect(sentRequests).not.toContain('PUT /me/push-token');
});

test("the next account sees none of the previous account's orders", async () => {
  const first = await createUser();
  const shop = await createStoreWithMenu({ name: 'Canal Dumplings' });
  await placeOrder(first, shop);
  const app = await renderApp({ user: first, path: 'orders' });
  await waitForPersistedText('Canal Dumplings');
  await app.restart('orders');
  await screen.findByText('Canal Dumplings');

  await switchAccount(app, await createUser());
  await app.openLink('orders');

  await screen.findByText('You are offline');
  expect(screen.queryByText('Canal Dumplings')).toBeNull();
});

test("the next account sees none of the previous account's chat", async () => {
  const first = await createAssistantUser();
  await first.api.post('/ai/chat', { body: { text: 'A private question' } });
  const app = await renderApp({ user: first, path: 'assistant' });
  await screen.findByText('A private question');

  await switchAccount(app, await createAssistantUser());
  await app.openLink('assistant');

  await screen.findByText('You are offline');
  expect(screen.queryByText(/A private question/)).toBeNull();
});

test("the next account does not get the previous account's draft", async () => {
  const app = await renderApp({ user: await createUser(), path: 'post?category=sell' });
  await fillField('Title', 'A private draft');
  await screen.findByText('Draft saved');

  await switchAccount(app, await createUser());
  await app.openLink('post?category=sell');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.queryByText(/A private draft/)).toBeNull();
});

test("the next account does not get the previous account's cart", async () => {
  const { store } = await createStoreWithMenu();
  const app = await renderApp({ user: await createUser(), path: `stores/${store.id}` });
  await pressControl(/Add .*Noodles/);
  await screen.findByRole('button', { name: /Remove .*Noodles/ });

  await switchAccount(app, await createUser());
  await app.setOnline(true);
  await app.openLink(`stores/${store.id}`);

  await screen.findByRole('button', { name: /Add .*Noodles/ });
  expect(screen.queryByRole('button', { name: /Remove .*Noodles/ })).toBeNull();
});

test("signing out erases the account's cached data from the device", async () => {
  const user = await createUser();
  await placeOrder(user, await createStoreWithMenu());
  await renderApp({ user, path: 'orders' });
  await waitForPersistedText('"pickupNumber"');
  await pressControl('Back');

  await signOutFromMe();

  await waitFor(async () =>
    expect(await AsyncStorage.getItem('query-cache')).not.toContain('"pickupNumber"'),
  );
});
