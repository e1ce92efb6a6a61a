import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { blockNewUser, decideProfileChange } from '../support/accountFixtures';
import { confirmDialog, fillField, pressControl } from '../support/interactions';
import { failRequests, interceptRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createUser, guestApi } from '../support/testApi';

describe('role entries', () => {
  test('acceptance 11: without the productManager role there is no Product Management', async () => {
    await renderApp({ user: await createUser({ roles: ['merchant'] }), path: 'me' });

    await screen.findByText('Merchant Console');

    expect(screen.queryByText('Product Management')).toBeNull();
  });

  test('acceptance 11: with the productManager role there is Product Management', async () => {
    await renderApp({ user: await createUser({ roles: ['productManager'] }), path: 'me' });

    expect(await screen.findByText('Product Management')).toBeOnTheScreen();
  });

  test('a granted role appears without a restart', async () => {
    const user = await createUser();
    const moderator = await createUser({ roles: ['moderator'] });
    await renderApp({ user, path: 'me' });

    await moderator.api.put('/moderation/users/{id}/roles/{role}', {
      path: { id: user.user.id, role: 'rider' },
    });

    expect(await screen.findByText('Rider Console')).toBeOnTheScreen();
  });

  test("a deep link to another role's screen is refused", async () => {
    await renderApp({ user: await createUser(), path: 'moderation' });

    expect(await screen.findByText("This page isn't open to your account")).toBeOnTheScreen();
  });
});

test('a suspended account is told why, and where to appeal', async () => {
  const user = await createUser();
  const suspension = { suspendedAt: new Date().toISOString(), suspensionReason: 'False job ads' };
  interceptRequests('get', '/me', () => HttpResponse.json({ ...user.user, ...suspension }));
  const { operator } = await guestApi.get('/config');
  await renderApp({ user, path: 'me' });
  await screen.findByText('Reason: False job ads');

  await pressControl('Appeal');

  expect(await screen.findByText(operator.contact)).toBeOnTheScreen();
});

describe('profile', () => {
  test('a new nickname waits for review while the old one shows', async () => {
    await renderApp({ user: await createUser({ nickname: 'Lin' }), path: 'me/profile' });

    await fillField('Nickname', 'Lin Kidswear');
    await pressControl('Submit for review');

    expect(await screen.findByText('Others still see “Lin”.')).toBeOnTheScreen();
  });

  test('a photo is uploaded and submitted as the avatar', async () => {
    const user = await createUser();
    await renderApp({ user, path: 'me/profile' });

    await pressControl('Profile photo');
    await pressControl(/library/i);
    await screen.findByTestId('image-view');
    await screen.findByLabelText('Profile photo');
    await pressControl('Submit for review');

    await screen.findByText('In review');
    expect((await user.api.get('/me')).profileChange?.avatarUrl).toMatch(/^\/media\//);
  });

  test('the change is submitted after the terms gate', async () => {
    await renderApp({ user: await createUser({ termsAccepted: false }), path: 'me/profile' });
    await fillField('Nickname', 'Lin Kidswear');
    await pressControl('Submit for review');

    await pressControl('Agree');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  test('a rejected change shows its reason', async () => {
    const user = await createUser();
    await decideProfileChange(user, 'Call me now', 'No advertising in nicknames');

    await renderApp({ user, path: 'me/profile' });

    expect(await screen.findByText('No advertising in nicknames')).toBeOnTheScreen();
  });

  test('an approved nickname replaces the old one', async () => {
    const user = await createUser({ nickname: 'Lin' });
    await renderApp({ user, path: 'me' });

    await decideProfileChange(user, 'Lin Kidswear');

    expect(await screen.findByText('Lin Kidswear')).toBeOnTheScreen();
  });

  test('leaving with unsaved text asks first', async () => {
    await renderApp({ user: await createUser(), path: 'me/profile' });
    await fillField('Nickname', 'Lin Kidswear');

    await pressControl('Back');
    await confirmDialog('Keep editing');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Lin Kidswear');
  });
});

describe('blocked users', () => {
  test('unblocking removes the user from the list', async () => {
    const user = await createUser();
    await blockNewUser(user, 'Zhou');
    await renderApp({ user, path: 'me/blocked' });

    await pressControl('Unblock Zhou');

    expect(await screen.findByText('No blocked users')).toBeOnTheScreen();
  });

  test('a failed unblock says so and keeps the user', async () => {
    const user = await createUser();
    await blockNewUser(user, 'Zhou');
    failRequests('delete', '/me/blocks/:userId');
    await renderApp({ user, path: 'me/blocked' });

    await pressControl('Unblock Zhou');

    expect(await screen.findByText('The service is unavailable.')).toBeOnTheScreen();
    expect(screen.getByText('Zhou')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test("the chosen language overrides the device's, also after a restart", async () => {
    const app = await renderApp({ path: 'me/appearance' });

    await pressControl('简体中文', 'radio');
    await app.restart('me');

    expect(await screen.findByText('语言与外观')).toBeOnTheScreen();
  });

  test('the chosen theme is kept after a restart', async () => {
    const app = await renderApp({ path: 'me/appearance' });

    await pressControl('Dark', 'radio');
    await app.restart('me/appearance');

    expect(await screen.findByRole('radio', { name: 'Dark', checked: true })).toBeOnTheScreen();
  });

  test("About shows the operator's contact", async () => {
    const { operator } = await guestApi.get('/config');

    await renderApp({ path: 'about' });

    expect(await screen.findByText(operator.contact)).toBeOnTheScreen();
  });
});
