import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { pressControl } from '../support/interactions';
import { interceptRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

beforeEach(() => {
  // The deletion screen throws on a response without its required fields.
  interceptRequests('get', '/me/deletion-preview', () => HttpResponse.json({}));
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.mocked(console.error).mockRestore());

test('after a render error the app reopens on Home, not on the failing link', async () => {
  await renderApp({ user: await createUser(), path: 'me/deletion' });

  await pressControl('Reopen Zhenhao');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('a render error reaches the crash reporter', async () => {
  const app = await renderApp({ user: await createUser() });
  await waitFor(() => expect(app.adapters.crashReporter.isRunning).toBe(true));

  await app.openLink('me/deletion');

  await waitFor(() => expect(app.adapters.crashReporter.reportedErrors).toHaveLength(1));
});
