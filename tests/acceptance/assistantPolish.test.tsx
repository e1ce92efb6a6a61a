import { screen, waitFor } from '@testing-library/react-native';

import { createAssistantUser, exhaustRequestQuota } from '../support/assistantFixtures';
import { fillField, pressControl } from '../support/interactions';
import { failRequests, sentRequests } from '../support/mockServer';
import { renderApp, waitForPersistedText } from '../support/renderApp';
import { createUser, type TestUser } from '../support/testApi';

const ORIGINAL = '儿童自行车16寸骑了半年';
const POLISHED = `${ORIGINAL}。欢迎来电咨询。`;

async function openPolish(user: TestUser, description = ORIGINAL): Promise<void> {
  await renderApp({ user, path: 'post?category=sell' });
  await fillField('Description', description);
  await pressControl('AI polish');
}

function waitUntilSheetCloses(): Promise<void> {
  return waitFor(() => expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull());
}

test('the first polish asks for consent and then continues', async () => {
  await openPolish(await createUser());

  await pressControl('Accept');

  expect(await screen.findByText(POLISHED)).toBeOnTheScreen();
});

test('keeping the original changes nothing', async () => {
  await openPolish(await createAssistantUser());
  await screen.findByText(POLISHED);

  await pressControl('Keep original');

  await waitUntilSheetCloses();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(ORIGINAL);
});

test('an applied rewrite can be undone', async () => {
  await openPolish(await createAssistantUser());
  await pressControl('Use this text');
  await screen.findByDisplayValue(POLISHED);

  await pressControl('Undo polish');

  expect(await screen.findByDisplayValue(ORIGINAL)).toBeOnTheScreen();
});

test('reopening the sheet for the same text costs no second request', async () => {
  await openPolish(await createAssistantUser());
  await screen.findByText(POLISHED);
  await pressControl('Keep original');
  await waitUntilSheetCloses();

  await pressControl('AI polish');

  await screen.findByText(POLISHED);
  expect(sentRequests.filter((request) => request === 'POST /ai/polish')).toHaveLength(1);
});

test('a failed polish can be retried', async () => {
  const restoreRequests = failRequests('post', '/ai/polish');
  await openPolish(await createAssistantUser());
  await screen.findByText('The service is unavailable.');

  restoreRequests();
  await pressControl('Retry');

  expect(await screen.findByText(POLISHED)).toBeOnTheScreen();
});

test('polish beyond the quota says when it resets and offers no retry', async () => {
  const user = await createAssistantUser();
  await exhaustRequestQuota(user);
  await renderApp({ user, path: 'post?category=sell' });
  await waitForPersistedText('"remainingRequests":0');
  await fillField('Description', ORIGINAL);

  await pressControl('AI polish');

  expect(await screen.findByText(/Today’s limit is reached/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('polish needs text', async () => {
  await openPolish(await createAssistantUser(), ' ');

  expect(await screen.findByText(/Write a few words first/)).toBeOnTheScreen();
  expect(sentRequests).not.toContain('POST /ai/polish');
});
