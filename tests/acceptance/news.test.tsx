import { screen, waitFor, within } from '@testing-library/react-native';

import { restrictNewsToPosts } from '../support/feedIsolation';
import { completeSignIn, confirmDialog, fillField, pressControl } from '../support/interactions';
import { failRequests, interceptRequests } from '../support/mockServer';
import {
  createApprovedComment,
  createApprovedPost,
  createPendingComment,
  createPendingPost,
  decideNewsContent,
  getPost,
  listOwnPosts,
} from '../support/newsFixtures';
import { renderApp, waitForPersistedText } from '../support/renderApp';
import { createRandomPhone, createUser } from '../support/testApi';

const findCard = async (postId: string) => within(await screen.findByTestId(`news-post-${postId}`));

describe('feed', () => {
  test('acceptance 5: after a block, none of the posts or comments of that user show', async () => {
    const [reader, blocked, neighbour] = await Promise.all([
      createUser(),
      createUser({ nickname: 'Spammer' }),
      createUser(),
    ]);
    const otherPost = await createApprovedPost(neighbour);
    const blockedComment = await createApprovedComment(blocked, otherPost.id);
    const otherComment = await createApprovedComment(neighbour, otherPost.id);
    const blockedPost = await createApprovedPost(blocked);
    restrictNewsToPosts(reader, [blockedPost, otherPost]);
    const app = await renderApp({ user: reader, path: `news/${blockedPost.id}` });

    await pressControl('Report or block');
    await pressControl(/^Block Spammer/);
    await confirmDialog('Block');
    await screen.findByText('Spammer is blocked');
    await app.openLink('news');

    const otherCard = await findCard(otherPost.id);
    expect(await otherCard.findByLabelText('Comments (1)')).toBeOnTheScreen();
    expect(screen.queryByText(blockedPost.text)).toBeNull();
    await pressControl(otherPost.text);
    expect(await screen.findByText(otherComment.text)).toBeOnTheScreen();
    expect(screen.queryByText(blockedComment.text)).toBeNull();
  });

  test('the author sees a rejected post with its reason', async () => {
    const author = await createUser();
    const post = await createPendingPost(author);
    await decideNewsContent(post, 'This is an advertisement.');
    restrictNewsToPosts(author, [post]);

    await renderApp({ user: author, path: 'news' });

    const card = await findCard(post.id);
    expect(card.getByText('Rejected')).toBeOnTheScreen();
    expect(card.getByText('This is an advertisement.')).toBeOnTheScreen();
  });

  test('an approval reaches the open list without a refresh', async () => {
    const author = await createUser();
    const post = await createPendingPost(author);
    const app = await renderApp({ user: author, path: 'me/news' });
    await screen.findByText('Pending');
    await waitFor(() => expect(app.adapters.socket.openSockets.size).toBe(1));

    await decideNewsContent(post);

    expect(await screen.findByLabelText('Like (0)')).toBeOnTheScreen();
  });

  test('a cached post opens after a cold start offline', async () => {
    const author = await createUser();
    const post = await createApprovedPost(author);
    restrictNewsToPosts(author, [post]);
    const app = await renderApp({ guestAcceptedTerms: true, path: 'news' });
    await waitForPersistedText(post.text);

    await app.setOnline(false);
    await app.restart('news');
    await pressControl(post.text);

    expect(await screen.findByRole('heading', { name: 'Post' })).toBeOnTheScreen();
    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });

  test('a link to a deleted post says so', async () => {
    const author = await createUser();
    const post = await createApprovedPost(author);
    await author.api.delete('/news/{id}', { path: { id: post.id } });

    await renderApp({ guestAcceptedTerms: true, path: `news/${post.id}` });

    expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();
  });

  test('the author deletes a post after confirming', async () => {
    const author = await createUser();
    await createApprovedPost(author);
    await renderApp({ user: author, path: 'me/news' });

    await pressControl('Manage post');
    await pressControl('Delete');
    await confirmDialog('Delete');

    expect(await screen.findByText('No posts yet — publish the first one')).toBeOnTheScreen();
    expect(await listOwnPosts(author)).toEqual([]);
  });
});

describe('comments', () => {
  async function openPostAsReader() {
    const reader = await createUser();
    const post = await createApprovedPost(await createUser());
    return { reader, post, app: await renderApp({ user: reader, path: `news/${post.id}` }) };
  }

  test('a new comment shows as pending and is not counted', async () => {
    await openPostAsReader();

    await fillField('Write a comment', 'What time?');
    await pressControl('Send');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('What time?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comments (0)')).toBeOnTheScreen();
  });

  test('sending a comment empties the input', async () => {
    await openPostAsReader();

    await fillField('Write a comment', 'What time?');
    await pressControl('Send');

    await waitFor(() => expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(''));
  });

  test('a failed comment keeps its text and shows the cause', async () => {
    await openPostAsReader();
    failRequests('post', '/news/:id/comments');

    await fillField('Write a comment', 'What time?');
    await pressControl('Send');

    expect(await screen.findByText('The service is unavailable.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('What time?');
  });

  test('a comment that is saved after leaving the post leaves no draft', async () => {
    const post = await createApprovedPost(await createUser());
    const app = await renderApp({ user: await createUser(), path: `news/${post.id}` });
    let releaseRequest = () => {};
    const release = new Promise<void>((resolve) => (releaseRequest = resolve));
    interceptRequests('post', '/news/:id/comments', () => release);
    await fillField('Write a comment', 'What time?');
    await pressControl('Send');

    await pressControl('Back');
    releaseRequest();

    await screen.findByText(/^Submitted/);
    await app.openLink(`news/${post.id}`);
    expect(await screen.findByLabelText('Write a comment')).toHaveDisplayValue('');
  });

  test('a comment of 501 characters cannot be sent', async () => {
    await openPostAsReader();

    await fillField('Write a comment', '好'.repeat(501));

    expect(screen.getByText('Enter at most 500 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('editing a rejected comment returns it to review', async () => {
    const reader = await createUser();
    const post = await createApprovedPost(await createUser());
    await decideNewsContent(await createPendingComment(reader, post.id), 'Too rude.');
    await renderApp({ user: reader, path: `news/${post.id}` });
    await screen.findByText('Too rude.');

    await pressControl('Manage comment');
    await pressControl('Edit');
    await fillField('Comment', 'Sorry, what time?');
    await pressControl('Submit for review');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.queryByText('Too rude.')).toBeNull();
  });

  test('submitting a published comment without changes keeps it published', async () => {
    const reader = await createUser();
    const post = await createApprovedPost(await createUser());
    await createApprovedComment(reader, post.id);
    await renderApp({ user: reader, path: `news/${post.id}` });

    await pressControl('Manage comment');
    await pressControl('Edit');
    await pressControl('Submit for review');

    await screen.findByText(/Nothing has changed/);
    expect(await getPost(reader, post.id)).toMatchObject({ commentCount: 1 });
  });

  test('deleting a comment lowers the count', async () => {
    const reader = await createUser();
    const post = await createApprovedPost(await createUser());
    await createApprovedComment(reader, post.id);
    await renderApp({ user: reader, path: `news/${post.id}` });

    await pressControl('Manage comment');
    await pressControl('Delete');
    await confirmDialog('Delete');

    expect(await screen.findByLabelText('Comments (0)')).toBeOnTheScreen();
  });

  test('a guest signs in from the comment bar and returns to the post', async () => {
    const post = await createApprovedPost(await createUser());
    await renderApp({ guestAcceptedTerms: true, path: `news/${post.id}` });

    await pressControl('Sign in to comment');
    await completeSignIn(createRandomPhone());

    expect(await screen.findByLabelText('Write a comment')).toBeOnTheScreen();
  });
});
