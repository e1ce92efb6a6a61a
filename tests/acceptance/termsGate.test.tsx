import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { NewsPost } from '@/lib/api/news';

import currentTerms from '../../server/internal/terms/terms.json';
import { completeSignIn, pressControl, signInFromMe, signOutFromMe } from '../support/interactions';
import { failRequests, sentRequests } from '../support/mockServer';
import { createApprovedPost } from '../support/newsFixtures';
import { renderApp, waitForPersistedText } from '../support/renderApp';
import { serveTermsVersion } from '../support/termsFixtures';
import { createRandomPhone, createUser, guestApi } from '../support/testApi';

const GATE_TITLE = 'Before you join the community';
const UPDATED_GATE_TITLE = 'Our terms have changed';

function listCommunityRequests(): string[] {
  return sentRequests.filter((request) => request.includes('/news'));
}

async function expectHomeTab(): Promise<void> {
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(screen.queryByText(GATE_TITLE)).toBeNull();
}

let post: NewsPost;

beforeEach(async () => {
  post = await createApprovedPost(await createUser());
});

describe('a guest', () => {
  test('acceptance 1: the feed shows the gate once, and the posts after Agree', async () => {
    await renderApp();
    await pressControl('News', 'tab');
    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();

    await pressControl('Agree');
    expect(await screen.findByText(post.text)).toBeOnTheScreen();

    await pressControl('Home', 'tab');
    await pressControl('News', 'tab');
    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });

  test('cannot agree with the second half of a double tap on the tab', async () => {
    await renderApp();

    fireEvent.press(await screen.findByRole('tab', { name: 'News' }));

    expect(screen.getByRole('button', { name: 'Agree' })).toBeDisabled();
  });

  test('returns to Home on Decline, and meets the gate again', async () => {
    await renderApp({ path: 'news' });

    await pressControl('Decline');

    await expectHomeTab();
    await pressControl('News', 'tab');
    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
  });

  test("returns to Home on Android's back button", async () => {
    const app = await renderApp({ path: 'me' });
    await app.openLink(`news/${post.id}`);
    await screen.findByText(GATE_TITLE);

    await app.pressAndroidBack();

    await expectHomeTab();
  });

  test("returns to Home on iOS's back gesture", async () => {
    const app = await renderApp({ path: 'me' });
    await app.openLink(`news/${post.id}`);

    fireEvent(await screen.findByText(GATE_TITLE), 'dismissed', {
      nativeEvent: { dismissCount: 1 },
    });

    await expectHomeTab();
  });

  test('is not asked again after a restart', async () => {
    const app = await renderApp({ path: 'news' });
    await pressControl('Agree');
    await screen.findByText(post.text);

    await app.restart('news');

    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });

  test('continues to the post of a deep link after Agree', async () => {
    await renderApp({ path: `news/${post.id}` });
    await screen.findByText(GATE_TITLE);
    expect(listCommunityRequests()).toEqual([]);

    await pressControl('Agree');

    expect(await screen.findByText(post.text)).toBeOnTheScreen();
    expect(sentRequests).toContain(`GET /news/${post.id}`);
  });

  test('reads and accepts the bundled texts on a first run offline', async () => {
    const firstHeading = currentTerms.translations.en.agreement.sections[0]?.heading ?? '';
    const app = await renderApp({ path: 'news', offline: true });
    expect(await screen.findByText(firstHeading)).toBeOnTheScreen();

    await pressControl('Agree');
    await app.setOnline(true);

    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });

  test('stays at the gate when the device cannot store the acceptance', async () => {
    await renderApp({ path: 'news', offline: true });
    await screen.findByText(GATE_TITLE);
    const setItem = jest.mocked(AsyncStorage.setItem);
    const storeItem = setItem.getMockImplementation();
    setItem.mockRejectedValue(new Error('the disk is full'));

    await pressControl('Agree');

    const message = screen.findByText(/Your agreement was not saved/);
    expect(await message.finally(() => setItem.mockImplementation(storeItem))).toBeOnTheScreen();
  });
});

describe('an account', () => {
  test("takes over the guest's acceptance at sign-in", async () => {
    const { api, user } = await createUser({ termsAccepted: false });
    await renderApp({ path: 'sign-in', guestAcceptedTerms: true });

    await completeSignIn(user.phone);

    await pressControl('News', 'tab');
    expect(await screen.findByText(post.text)).toBeOnTheScreen();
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
    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });

  test('is not asked when it accepted a version newer than the one on this device', async () => {
    const restoreRequests = serveTermsVersion('2020-01-01');
    await renderApp({ path: 'sign-in' });
    await waitForPersistedText('2020-01-01');
    restoreRequests();

    await completeSignIn((await createUser()).user.phone);

    await pressControl('News', 'tab');
    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });

  test('can retry a failed save, and sees nothing until it succeeds', async () => {
    const restoreRequests = failRequests('post', '/me/terms-acceptance');
    await renderApp({ user: await createUser({ termsAccepted: false }), path: 'news' });
    await pressControl('Agree');
    await screen.findByText(/Your agreement was not saved/);
    expect(listCommunityRequests()).toEqual([]);

    restoreRequests();
    await pressControl('Retry');

    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });

  test('meets the gate before its first publication', async () => {
    await renderApp({ user: await createUser({ termsAccepted: false }) });

    await pressControl('New post');

    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
  });

  test('leaves no acceptance behind for the guest after signing out', async () => {
    await renderApp({ user: await createUser(), path: 'news' });
    await screen.findByText(post.text);
    await pressControl('Me', 'tab');
    sentRequests.length = 0;

    await signOutFromMe();

    await pressControl('News', 'tab');
    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();
    expect(listCommunityRequests()).toEqual([]);
  });
});

describe('a new version', () => {
  test('hides the cached feed and says what changed', async () => {
    const app = await renderApp({ path: 'news', guestAcceptedTerms: true });
    await waitForPersistedText(post.text);
    serveTermsVersion('2099-01-01');
    sentRequests.length = 0;

    await app.restart('news');

    expect(await screen.findByText(UPDATED_GATE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('What changed on 2099-01-01')).toBeOnTheScreen();
    expect(screen.getByText('Photos are kept for less time.')).toBeOnTheScreen();
    expect(screen.queryByText(post.text, { includeHiddenElements: true })).toBeNull();
    expect(listCommunityRequests()).toEqual([]);
  });

  test('stands between a notification and its post', async () => {
    const author = await createUser();
    await createApprovedPost(author);
    serveTermsVersion('2099-01-01');
    await renderApp({ user: author, path: 'inbox' });

    await pressControl(/was approved/);

    expect(await screen.findByText(UPDATED_GATE_TITLE)).toBeOnTheScreen();
    expect(listCommunityRequests()).toEqual([]);
  });

  test("leaves one's own posts readable, and stands before their comments", async () => {
    const author = await createUser();
    const ownPost = await createApprovedPost(author);
    serveTermsVersion('2099-01-01');
    await renderApp({ user: author, path: 'me/news' });

    fireEvent.press(await screen.findByText(ownPost.text));

    expect(await screen.findByText(UPDATED_GATE_TITLE)).toBeOnTheScreen();
    expect(sentRequests).not.toContain(`GET /news/${ownPost.id}/comments`);
  });

  test('replaces the text that an account tried to accept, and says why', async () => {
    const restoreRequests = serveTermsVersion('2020-01-01');
    await renderApp({ user: await createUser({ termsAccepted: false }), path: 'news' });
    await screen.findByText('In effect from 2020-01-01');
    restoreRequests();

    await pressControl('Agree');

    expect(await screen.findByText(/The terms changed while you were reading/)).toBeOnTheScreen();
    expect(screen.getByText(`In effect from ${currentTerms.effectiveDate}`)).toBeOnTheScreen();
  });

  test('reopens the gate when the server refuses the accepted version', async () => {
    const restoreRequests = serveTermsVersion('2020-01-01');
    await renderApp({ path: 'news' });
    await screen.findByText('In effect from 2020-01-01');
    restoreRequests();

    await pressControl('Agree');

    expect(await screen.findByText(UPDATED_GATE_TITLE)).toBeOnTheScreen();
  });
});

describe('before acceptance', () => {
  test('the app requests no community content', async () => {
    await renderApp({ path: 'news' });

    await pressControl('Decline');

    await expectHomeTab();
    expect(listCommunityRequests()).toEqual([]);
  });

  test('the crash reporter does not start', async () => {
    const { adapters } = await renderApp({ path: 'news' });
    await screen.findByText(GATE_TITLE);
    expect(adapters.crashReporter.startCount).toBe(0);

    await pressControl('Agree');

    await waitFor(() => expect(adapters.crashReporter.isRunning).toBe(true));
  });

  test('the server refuses a direct request for the feed', async () => {
    const { api } = await createUser({ termsAccepted: false });
    const refusal = { status: 403, code: 'terms_required' };

    await expect(guestApi.get('/news')).rejects.toMatchObject(refusal);
    await expect(api.get('/news')).rejects.toMatchObject(refusal);
  });

  test('both texts are readable from sign-in', async () => {
    const firstHeading = currentTerms.translations.en.privacyPolicy.sections[0]?.heading ?? '';
    await renderApp({ path: 'sign-in' });

    await pressControl('Privacy Policy', 'link');

    expect(await screen.findByText(firstHeading)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'User Agreement' })).toBeOnTheScreen();
  });
});
