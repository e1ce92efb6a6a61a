import { delay, HttpResponse } from 'msw';

import { api, setApiUrl } from '@/lib/api/client';
import { endSession, startSession, useSession } from '@/state/session';

import { interceptRequests } from '../support/mockServer';
import { createUser, getTestApiUrl } from '../support/testApi';

beforeEach(() => {
  setApiUrl(getTestApiUrl());
  endSession();
});

test('an unanswered request fails as a timeout', async () => {
  interceptRequests('get', '/config', () => delay(500));

  await expect(api.get('/config', { timeoutMs: 10 })).rejects.toMatchObject({ code: 'timeout' });
});

test("a proxy's HTML error page becomes a readable message", async () => {
  interceptRequests('get', '/config', () => HttpResponse.html('<h1>502</h1>', { status: 502 }));

  await expect(api.get('/config')).rejects.toMatchObject({
    status: 502,
    message: 'The service is unavailable right now. Try again in a moment.',
  });
});

test("a Wi-Fi login page with status 200 is not taken for the server's answer", async () => {
  interceptRequests('get', '/config', () => HttpResponse.html('<h1>Log in to Wi-Fi</h1>'));

  await expect(api.get('/config')).rejects.toMatchObject({ code: 'network_error' });
});

test("a 401 for an earlier session's token keeps the current session", async () => {
  const { token, user } = await createUser();
  startSession('revoked-token', user);
  const request = api.get('/me');
  startSession(token, user);

  await expect(request).rejects.toMatchObject({ status: 401 });

  expect(useSession.getState().token).toBe(token);
});

test("a response to one account's request is not delivered under another account", async () => {
  const first = await createUser();
  const second = await createUser();
  startSession(first.token, first.user);
  const request = api.get('/me');

  startSession(second.token, second.user);

  await expect(request).rejects.toMatchObject({ code: 'account_changed' });
});
