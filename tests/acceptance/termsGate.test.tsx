import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { NewsPost } from '@/lib/api/news';

import currentTerms from '../../server/internal/terms/terms.json';
import { pressControl } from '../support/interactions';
import { sentRequests } from '../support/mockServer';
import { createApprovedPost } from '../support/newsFixtures';
import { renderApp } from '../support/renderApp';
import { expectFeedPosts, GATE_TITLE, listCommunityRequests } from '../support/termsInteractions';
import { createUser, guestApi } from '../support/testApi';

async function expectHomeTab(): Promise<void> {
  await screen.findByRole('tab', { name: 'Home', selected: true });
  await waitFor(() => expect(screen.queryByText(GATE_TITLE)).toBeNull());
}

let post: NewsPost;

beforeAll(async () => {
  post = await createApprovedPost(await createUser());
});

describe('a guest', () => {
  test('acceptance 1: the feed shows the gate once, and the posts after Agree', async () => {
    await renderApp();
    await pressControl('News', 'tab');
    expect(await screen.findByText(GATE_TITLE)).toBeOnTheScreen();

    await pressControl('Agree');
    await expectFeedPosts();

    await pressControl('Home', 'tab');
    await pressControl('News', 'tab');
    await expectFeedPosts();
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
    await expectFeedPosts();

    await app.restart('news');

    await expectFeedPosts();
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

    await expectFeedPosts();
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
