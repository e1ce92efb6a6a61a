import { fireEvent, screen } from '@testing-library/react-native';
import { format, parseISO } from 'date-fns';

import currentTerms from '../../server/internal/terms/terms.json';
import { pressControl } from '../support/interactions';
import { sentRequests } from '../support/mockServer';
import { createApprovedPost } from '../support/newsFixtures';
import { renderApp, waitForPersistedText } from '../support/renderApp';
import { serveTermsVersion } from '../support/termsFixtures';
import {
  FEED_POST_TEST_ID,
  listCommunityRequests,
  UPDATED_GATE_TITLE,
} from '../support/termsInteractions';
import { createUser } from '../support/testApi';

beforeAll(async () => {
  await createApprovedPost(await createUser());
});

describe('a new version', () => {
  test('hides the cached feed and says what changed', async () => {
    const app = await renderApp({ path: 'news', guestAcceptedTerms: true });
    await waitForPersistedText('"likeCount"');
    serveTermsVersion('2099-01-01');
    sentRequests.length = 0;

    await app.restart('news');

    expect(await screen.findByText(UPDATED_GATE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('What changed on Jan 1, 2099')).toBeOnTheScreen();
    expect(screen.getByText('Photos are kept for less time.')).toBeOnTheScreen();
    expect(
      screen.queryAllByTestId(FEED_POST_TEST_ID, { includeHiddenElements: true }),
    ).toHaveLength(0);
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
    await screen.findByText('In effect from Jan 1, 2020');
    restoreRequests();

    await pressControl('Agree');

    expect(await screen.findByText(/The terms changed while you were reading/)).toBeOnTheScreen();
    expect(
      await screen.findByText(
        `In effect from ${format(parseISO(currentTerms.effectiveDate), 'MMM d, yyyy')}`,
      ),
    ).toBeOnTheScreen();
  });

  test('reopens the gate when the server refuses the accepted version', async () => {
    const restoreRequests = serveTermsVersion('2020-01-01');
    await renderApp({ path: 'news' });
    await screen.findByText('In effect from Jan 1, 2020');
    restoreRequests();

    await pressControl('Agree');

    expect(await screen.findByText(UPDATED_GATE_TITLE)).toBeOnTheScreen();
  });
});
