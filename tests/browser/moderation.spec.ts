import { expect, test } from '../support/browser/fixtures';
import { createPendingListing, listOwnListings } from '../support/listingFixtures';
import { createUser } from '../support/testApi';

test('a moderator clears the queue of an author and grants them a role', async ({ app }) => {
  const author = await createUser({ nickname: 'Queue author' });
  const approved = await createPendingListing(author);
  const rejected = await createPendingListing(author);
  await app.open(`moderation?userId=${author.user.id}`, {
    user: await createUser({ roles: ['moderator'] }),
  });

  await app.getByRole('button', 'Approve').first().click();
  await expect(app.getByText(approved.title)).toBeHidden();
  await app.pressControl('Reject');
  await app.pressControl('Wrong category');
  await app.pressControl('Reject and notify');
  await expect(app.getByText('The queue is clear')).toBeVisible();

  await app.pressControl('Users', 'tab');
  await app.page.getByPlaceholder('Search by phone or nickname').fill(author.user.phone);
  await app.pressControl(/Queue author/);
  await app.pressControl('Merchant', 'switch');
  await expect(app.getByText('Merchant role granted')).toBeVisible();

  expect(await listOwnListings(author)).toMatchObject([
    { id: rejected.id, status: 'rejected', rejectReason: 'Wrong category' },
    { id: approved.id, status: 'approved' },
  ]);
  expect((await author.api.get('/me')).roles).toContain('merchant');
});

test('after a long card is approved, the next one shows from its start', async ({ app }) => {
  const author = await createUser();
  const description = 'One more line of a long description.\n'.repeat(50);
  await createPendingListing(author, { description });
  const nextListing = await createPendingListing(author, { description });
  await app.open(`moderation?userId=${author.user.id}`, {
    user: await createUser({ roles: ['moderator'] }),
  });

  await app.getByRole('button', 'Approve').first().click();

  await expect(app.getByRole('button', 'Approve')).toHaveCount(1);
  await expect(app.getByText(nextListing.title)).toBeInViewport();
});
