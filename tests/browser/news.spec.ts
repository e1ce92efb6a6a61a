import { expect, test } from '../support/browser/fixtures';
import { createUniqueText, decideNewsContent, listOwnPosts } from '../support/newsFixtures';
import { createUser } from '../support/testApi';

test('a resident publishes a post, then likes it and comments on it', async ({ app }) => {
  const user = await createUser();
  const text = createUniqueText('The night market opens');
  await app.open('news', { user });
  await app.pressControl('Write a post');
  await app.fillField('Text', text);
  await app.pressControl('Submit for review');
  await app.pressControl(text);
  await expect(app.getByText('Comments open once the post is public.')).toBeVisible();

  for (const post of await listOwnPosts(user)) await decideNewsContent(post);
  await app.fillField('Write a comment', 'It starts at six.');
  await app.pressControl('Send');
  await app.pressControl('Like (0)');

  await expect(app.getByText('It starts at six.')).toBeVisible();
  await expect(app.getByRole('button', 'Unlike (1)')).toBeVisible();
});
