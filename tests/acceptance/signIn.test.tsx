import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { listings } from '@/locales/en/listings';

import { createWrongCode } from '../support/accountFixtures';
import {
  completeSignIn,
  confirmDialog,
  fillField,
  pressControl,
  requestCode,
} from '../support/interactions';
import { createApprovedListing } from '../support/listingFixtures';
import { failRequests, interceptRequests, sentRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { SESSION_TOKEN_KEY } from '../support/storedState';
import { createRandomPhone, createUser, getSmsCode, guestApi } from '../support/testApi';

describe('requesting a code', () => {
  test('sends no phone number until the privacy policy is ticked', async () => {
    await renderApp({ path: 'sign-in' });
    await fillField('Phone number', createRandomPhone());

    await pressControl('Send code');

    expect(await screen.findByText(/Tick the box/)).toBeOnTheScreen();
    expect(sentRequests).not.toContain('POST /auth/code');
  });

  test('names the problem with an incomplete number', async () => {
    await renderApp({ path: 'sign-in' });

    await requestCode('1380000');

    expect(await screen.findByText('Enter an 11-digit mobile number')).toBeOnTheScreen();
  });

  test('accepts a number with +86 and spaces', async () => {
    const phone = createRandomPhone();
    await renderApp({ path: 'sign-in' });

    await requestCode(`+86 ${phone.slice(0, 3)} ${phone.slice(3)}`);

    await screen.findByLabelText('Verification code');
    expect(await getSmsCode(phone)).toMatch(/^\d{6}$/);
  });

  test('shows a countdown instead of the resend button', async () => {
    await renderApp({ path: 'sign-in' });

    await requestCode(createRandomPhone());

    expect(await screen.findByText(/Resend in \d+ s/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
  });

  test('enables resending after the countdown', async () => {
    const delivery = { resendAfterSeconds: 1, expiresInSeconds: 300 };
    interceptRequests('post', '/auth/code', () => HttpResponse.json(delivery));
    await renderApp({ path: 'sign-in' });

    await requestCode(createRandomPhone());

    expect(await screen.findByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  test('too soon after another request, shows the countdown instead of an error', async () => {
    const phone = createRandomPhone();
    await guestApi.post('/auth/code', { body: { phone } });
    await renderApp({ path: 'sign-in' });

    await requestCode(phone);

    await screen.findByLabelText('Verification code');
    await waitFor(() => expect(screen.queryByText(/Wait \d+ seconds/)).toBeNull());
  });

  test('too soon after another request, still takes the earlier code', async () => {
    const phone = createRandomPhone();
    await guestApi.post('/auth/code', { body: { phone } });
    await renderApp({ path: 'sign-in' });

    await completeSignIn(phone);

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  });

  test.each([
    [429, 'code_phone_limit', "This number has reached today's limit."],
    [503, 'sms_unavailable', 'The text message could not be sent.'],
  ])("shows the server's message for %i %s", async (status, code, message) => {
    failRequests('post', '/auth/code', status, { code, message });
    await renderApp({ path: 'sign-in' });

    await requestCode(createRandomPhone());

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('is disabled offline, with a notice', async () => {
    await renderApp({ path: 'sign-in', offline: true });

    expect(await screen.findByText(/Signing in needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });
});

describe('entering the code', () => {
  test('a wrong code is refused under the field', async () => {
    const phone = createRandomPhone();
    await renderApp({ path: 'sign-in' });
    await requestCode(phone);
    await screen.findByLabelText('Verification code');

    await fillField('Verification code', createWrongCode(await getSmsCode(phone)));

    expect(await screen.findByText('That code is wrong. Attempts left: 4.')).toBeOnTheScreen();
  });

  test('a refused code leaves the field', async () => {
    const phone = createRandomPhone();
    await renderApp({ path: 'sign-in' });
    await requestCode(phone);
    await screen.findByLabelText('Verification code');

    await fillField('Verification code', createWrongCode(await getSmsCode(phone)));

    await screen.findByText(/That code is wrong/);
    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
  });

  test('a pasted SMS signs in', async () => {
    const phone = createRandomPhone();
    await renderApp({ path: 'sign-in' });
    await requestCode(phone);
    await screen.findByLabelText('Verification code');

    await fillField('Verification code', `【镇好】验证码${await getSmsCode(phone)}，5分钟内有效`);

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  });

  test('the sixth digit signs in, with one request', async () => {
    await renderApp({ path: 'sign-in' });

    await completeSignIn(createRandomPhone());

    expect(sentRequests.filter((request) => request === 'POST /auth/verify')).toHaveLength(1);
  });

  test('after a failure, the button sends the same code again', async () => {
    const phone = createRandomPhone();
    const restoreRequests = failRequests('post', '/auth/verify');
    await renderApp({ path: 'sign-in' });
    await requestCode(phone);
    await screen.findByLabelText('Verification code');
    await fillField('Verification code', await getSmsCode(phone));
    await screen.findByText('The service is unavailable.');

    restoreRequests();
    await pressControl('Sign in');

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  });

  test('changing the number asks for a new code', async () => {
    await renderApp({ path: 'sign-in' });
    await requestCode(createRandomPhone());
    await screen.findByLabelText('Verification code');

    await fillField('Phone number', createRandomPhone());

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeEnabled();
  });

  test('continues to the screen that required sign-in', async () => {
    await renderApp({ path: 'me/security' });

    await completeSignIn(createRandomPhone());

    expect(await screen.findByText('Export my data')).toBeOnTheScreen();
  });

  test('continues with the action that required sign-in', async () => {
    const { api, user } = await createUser();
    const { id } = await createApprovedListing();
    await renderApp({ path: `listings/${id}` });
    await pressControl(listings.detail.addFavorite);

    await completeSignIn(user.phone);

    await waitFor(async () =>
      expect(await api.get('/listings/{id}', { path: { id } })).toMatchObject({ isFavorite: true }),
    );
  });

  test('says that a deleted account is restored', async () => {
    const { api, user } = await createUser();
    await api.post('/me/deletion-request');
    await renderApp({ path: 'sign-in' });

    await completeSignIn(user.phone);

    expect(await screen.findByText(/Your account and posts are restored/)).toBeOnTheScreen();
  });
});

describe('the session', () => {
  test('survives a restart', async () => {
    const { user } = await createUser({ nickname: 'Lin' });
    const app = await renderApp({ path: 'sign-in' });
    await completeSignIn(user.phone);

    await app.restart('me');

    expect(await screen.findByText('Lin')).toBeOnTheScreen();
  });

  test('keeps its token out of AsyncStorage', async () => {
    const app = await renderApp({ path: 'sign-in' });

    await completeSignIn(createRandomPhone());

    const token = await app.adapters.secureStorage.getItem(SESSION_TOKEN_KEY);
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(token).toEqual(expect.any(String));
    expect(JSON.stringify(entries)).not.toContain(token);
  });

  test('does not survive a reinstall that keeps the keychain', async () => {
    const app = await renderApp({ user: await createUser(), path: 'me' });
    await AsyncStorage.removeItem('session');

    await app.restart('me');

    expect(await screen.findByText('Sign in or register')).toBeOnTheScreen();
    expect(await app.adapters.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
  });

  test('ends with a notice when the server has revoked it', async () => {
    const user = await createUser();
    await user.api.post('/auth/logout');

    await renderApp({ user, path: 'me' });

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
    expect(await screen.findByText('Sign in or register')).toBeOnTheScreen();
  });

  test('is revoked on the server by signing out', async () => {
    const user = await createUser();
    await renderApp({ user, path: 'me' });

    await pressControl('Sign out');
    await confirmDialog('Sign out');

    await waitFor(() => expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 }));
  });
});
