// A file of its own: the clock cannot be set back for another test, because the cache persister
// would then sleep until the later time.
import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createApprovedPost } from '../support/newsFixtures';
import { renderApp } from '../support/renderApp';
import { serveTermsVersion } from '../support/termsFixtures';
import { expectFeedPosts, UPDATED_GATE_TITLE } from '../support/termsInteractions';
import { createUser } from '../support/testApi';

test('a new version is noticed when the app resumes a day later', async () => {
  await createApprovedPost(await createUser());
  const app = await renderApp({ path: 'news', guestAcceptedTerms: true });
  await expectFeedPosts();
  await app.setAppState('background');
  serveTermsVersion('2099-01-01');
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + millisecondsInDay);

  await app.setAppState('active');

  expect(await screen.findByText(UPDATED_GATE_TITLE)).toBeOnTheScreen();
});
