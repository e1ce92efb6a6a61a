import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import * as newsRules from '@/screens/news/newsRules';

import { completeSignIn, pressControl } from '../support/interactions';
import { interceptRequests, sentRequests } from '../support/mockServer';
import { createApprovedPost, getPost } from '../support/newsFixtures';
import { renderApp, waitForPersistedText } from '../support/renderApp';
import { createRandomPhone, createUser } from '../support/testApi';

async function openPostAsReader() {
  const reader = await createUser();
  const post = await createApprovedPost(await createUser());
  return { reader, post, app: await renderApp({ user: reader, path: `news/${post.id}` }) };
}

const countLikeRequests = () => sentRequests.filter((request) => request.endsWith('/like')).length;

test('a like shows before the server answers and rolls back when it fails', async () => {
  await openPostAsReader();
  let releaseResponse = () => {};
  const release = new Promise<void>((resolve) => (releaseResponse = resolve));
  interceptRequests('post', '/news/:id/like', async () => {
    await release;
    return HttpResponse.json({ code: 'unavailable', message: 'Try later.' }, { status: 503 });
  });

  await pressControl('Like (0)');
  await screen.findByLabelText('Unlike (1)');
  releaseResponse();

  expect(await screen.findByLabelText('Like (0)')).toBeOnTheScreen();
  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
});

test('three quick taps end liked in the app and on the server', async () => {
  const { reader, post } = await openPostAsReader();

  await pressControl('Like (0)');
  await pressControl('Unlike (1)');
  await pressControl('Like (0)');

  await waitFor(() => expect(countLikeRequests()).toBe(3));
  await waitFor(async () => expect((await getPost(reader, post.id)).liked).toBe(true));
  expect(await screen.findByLabelText('Unlike (1)')).toBeOnTheScreen();
});

test('a like stays a like when another device has already liked the post', async () => {
  const reader = await createUser();
  const post = await createApprovedPost(await createUser());
  const stalePost = await getPost(reader, post.id);
  await reader.api.post('/news/{id}/like', { path: { id: post.id } });
  const restoreRequests = interceptRequests('get', '/news/:id', () => HttpResponse.json(stalePost));
  await renderApp({ user: reader, path: `news/${post.id}` });

  await pressControl('Like (0)');

  await waitFor(() => expect(countLikeRequests()).toBe(2));
  restoreRequests();
  await waitFor(async () => expect((await getPost(reader, post.id)).likeCount).toBe(1));
});

test('a like renders only its own row again', async () => {
  const author = await createUser();
  await createApprovedPost(author);
  const likedPost = await createApprovedPost(author);
  await renderApp({ user: author, path: 'me/news' });
  const card = within(await screen.findByTestId(`news-post-${likedPost.id}`));
  await waitForPersistedText(likedPost.text);
  // Each render of a row computes its excerpt once.
  const getExcerpt = jest.spyOn(newsRules, 'getExcerpt');

  fireEvent.press(card.getByLabelText('Like (0)'));
  await waitForPersistedText('"liked":true');

  expect(new Set(getExcerpt.mock.calls.flat())).toEqual(new Set([likedPost.text]));
});

test('the like of a guest is saved after sign-in', async () => {
  const author = await createUser();
  const post = await createApprovedPost(author);
  await renderApp({ guestAcceptedTerms: true, path: `news/${post.id}` });

  await pressControl('Like (0)');
  await completeSignIn(createRandomPhone());

  await waitFor(async () => expect((await getPost(author, post.id)).likeCount).toBe(1));
});

test('offline, a like is refused with the reason', async () => {
  const { app } = await openPostAsReader();
  await screen.findByLabelText('Like (0)');
  await app.setOnline(false);

  await pressControl('Like (0)');

  expect(await screen.findByText('You are offline. Reconnect to continue.')).toBeOnTheScreen();
  expect(countLikeRequests()).toBe(0);
});
