import { screen } from '@testing-library/react-native';

import currentTerms from '../../server/internal/terms/terms.json';
import { completeSignIn, pressControl, signInFromMe, signOutFromMe } from '../support/interactions';
import { failRequests, sentRequests } from '../support/mockServer';
import { createApprovedPost } from '../support/newsFixtures';
import { renderApp, waitForPersistedText } from '../support/renderApp';
import { serveTermsVersion } from '../support/termsFixtures';
import { expectFeedPosts, GATE_TITLE, listCommunityRequests } from '../support/termsInteractions';
import { createRandomPhone, createUser } from '../support/testApi';

beforeAll(async () => {
  await createApprovedPost(await createUser());
});

describe('an account', () => {
  test("takes over the guest's acceptance at sign-in", async () => {
    const { api, user } = await createUser({ termsAccepted: false });
    await renderApp({ path: 'sign-in', guestAcceptedTerms: true });

    await completeSignIn(user.phone);

    await pressControl('News', 'tab');
    await expectFeedPosts();
    expect(await api.get('/me')).toMatchObject({ termsVersion: currentTerms.version });
  });

  test('accepts for itself when it is the second on the device', async () => {
    await renderApp({ path: 'sign-in', guestAcceptedTerms: true });
    await completeSignIn(createRandomPhone());
    await signOutFromMe();

    await signInFromMe(createRandomPhone());

    await pressControl('News', 'tab');
    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
  });

  test('is not asked when it accepted on another device', async () => {
    const { user } = await createUser({ termsAccepted: true });
    await renderApp({ path: 'sign-in' });

    await completeSignIn(user.phone);

    await pressControl('News', 'tab');
    await expectFeedPosts();
  });

  test('is not asked when it accepted a version newer than the one on this device', async () => {
    const restoreRequests = serveTermsVersion('2020-01-01');
    await renderApp({ path: 'sign-in' });
    await waitForPersistedText('2020-01-01');
    restoreRequests();

    await completeSignIn((await createUser()).user.phone);

    await pressControl('News', 'tab');
    await expectFeedPosts();
  });

  test('can retry a failed save, and sees nothing until it succeeds', async () => {
    const restoreRequests = failRequests('post', '/me/terms-acceptance');
    await renderApp({ user: await createUser({ termsAccepted: false }), path: 'news' });
    await pressControl('Agree');
    await screen.findByText(/Your agreement was not saved/);
    expect(listCommunityRequests()).toEqual([]);

    restoreRequests();
    await pressControl('Retry');

    await expectFeedPosts();
  });

  test('meets the gate before its first publication', async () => {
    await renderApp({ user: await createUser({ termsAccepted: false }) });

    await pressControl('New post');

    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
  });

  test('leaves no acceptance behind for the guest after signing out', async () => {
    await renderApp({ user: await createUser(), path: 'news' });
    await expectFeedPosts();
    await pressControl('Me', 'tab');
    sentRequests.length = 0;

    await signOutFromMe();

    await pressControl('News', 'tab');
    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
    expect(listCommunityRequests()).toEqual([]);
  });
});
