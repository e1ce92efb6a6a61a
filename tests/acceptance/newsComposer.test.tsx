import { screen, waitFor } from '@testing-library/react-native';

import { confirmDialog, fillField, pressControl } from '../support/interactions';
import { loseNextResponse } from '../support/lostResponse';
import { interceptRequests } from '../support/mockServer';
import {
  createApprovedPost,
  createPendingPost,
  createUniqueText,
  decideNewsContent,
  listOwnPosts,
} from '../support/newsFixtures';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

const SUBMITTED_MESSAGE = 'Submitted. Others see it after review.';

async function openComposer() {
  const author = await createUser();
  const app = await renderApp({ user: author, path: 'me/news' });
  await screen.findByText('No posts yet — publish the first one');
  await app.openLink('news/compose');
  return { author, app };
}

/** Submits the form so that the server saves the post but its response never arrives. */
async function submitWithLostResponse(text: string) {
  loseNextResponse('/news');
  await fillField('Text', text);
  await pressControl('Submit for review');
  await screen.findByText(/connection|network|reach/i);
}

test('a post with a photo is submitted as pending', async () => {
  const { author } = await openComposer();

  await fillField('Text', ' The night market opens today. ');
  await pressControl('Add photos');
  await pressControl('Choose from library');
  await screen.findByLabelText(/^Photo 1 of \d+$/);
  await pressControl('Submit for review');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await listOwnPosts(author)).toMatchObject([
    {
      text: 'The night market opens today.',
      imageUrls: expect.arrayContaining([expect.any(String)]),
    },
  ]);
});

test('a post submitted during an upload is sent once the upload has finished', async () => {
  const { author } = await openComposer();
  let releaseUpload = () => {};
  const upload = new Promise<void>((resolve) => (releaseUpload = resolve));
  interceptRequests('post', '/media', () => upload);
  await fillField('Text', 'The night market opens today.');
  await pressControl('Add photos');
  await pressControl('Choose from library');
  await screen.findByRole('button', { name: /^Photo 1 of/ });
  await pressControl('Submit for review');
  await screen.findByRole('button', { name: 'Submitting after the upload', busy: true });

  releaseUpload();

  await screen.findByText('Pending');
  expect((await listOwnPosts(author))[0]?.imageUrls).not.toHaveLength(0);
});

test('a blank post is refused beside the field', async () => {
  await openComposer();

  await fillField('Text', '  ');
  await pressControl('Submit for review');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const { app } = await openComposer();
  await fillField('Text', 'Half a thought');
  await screen.findByText('Draft saved');

  await app.restart('news/compose');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a submitted post leaves no draft', async () => {
  const { app } = await openComposer();
  await fillField('Text', 'A whole thought');
  await pressControl('Submit for review');
  await screen.findByText(SUBMITTED_MESSAGE);

  await app.restart('news/compose');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
});

test('a discarded draft is gone', async () => {
  const { app } = await openComposer();
  await fillField('Text', 'Half a thought');
  await screen.findByText('Draft saved');
  await app.restart('news/compose');

  await pressControl('Discard');
  await confirmDialog('Discard');

  await waitFor(() => expect(screen.getByLabelText('Text')).toHaveDisplayValue(''));
  expect(screen.queryByText('Draft saved')).toBeNull();
});

test('a retry after a lost response and a restart creates one post', async () => {
  const { app, author } = await openComposer();
  await submitWithLostResponse(createUniqueText('Night market'));

  await app.restart('news/compose');
  await pressControl('Submit for review');

  await screen.findByText(SUBMITTED_MESSAGE);
  expect(await listOwnPosts(author)).toHaveLength(1);
});

test('changed text after a lost response opens the saved post and becomes its draft', async () => {
  await openComposer();
  await submitWithLostResponse('First wording');

  await fillField('Text', 'Second wording');
  await pressControl('Submit for review');
  await screen.findByRole('heading', { name: 'Post' });
  await pressControl('Manage post');
  await pressControl('Edit');

  expect(await screen.findByDisplayValue('Second wording')).toBeOnTheScreen();
});

test('offline, the post cannot be submitted', async () => {
  const { app } = await openComposer();
  await fillField('Text', 'Half a thought');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
});

test('editing a published post returns it to review', async () => {
  const author = await createUser();
  await createApprovedPost(author);
  await renderApp({ user: author, path: 'me/news' });

  await pressControl('Manage post');
  await pressControl('Edit');
  await fillField('Text', 'It opens at six.');
  await pressControl('Submit for review');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('It opens at six.')).toBeOnTheScreen();
});

test('submitting a published post without changes keeps it published', async () => {
  const author = await createUser();
  const { id } = await createApprovedPost(author);
  await renderApp({ user: author, path: `news/compose?postId=${id}` });

  await pressControl('Submit for review');

  await screen.findByText(/Nothing has changed/);
  expect(await listOwnPosts(author)).toMatchObject([{ status: 'approved' }]);
});

test('the reason of a rejected post opens its editor', async () => {
  const author = await createUser();
  const post = await createPendingPost(author);
  await decideNewsContent(post, 'This is an advertisement.');
  await renderApp({ user: author, path: 'me/news' });

  await pressControl('Revise');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue(post.text);
});
