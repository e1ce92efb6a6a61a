import { test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import { findSeededListingId } from '../support/listingFixtures';
import { createUser } from '../support/testApi';

test('my posts', async ({ app }) => {
  await app.open('my-posts', { user: await createUser({ phone: '13800000001' }) });
  await app.captureWithText(t('common:actions.edit'), 'all');
  await app.pressControl(new RegExp(`^${t('common:contentStatus.closed')}`));
  await app.captureWithText('液晶电视', 'closed');
  await app.getByText('液晶电视').click();
  await app.captureWithText(t('listings:editor.contactPhone'), 'own-closed');
  await app.pressControl(t('common:actions.back'));
  await app.getByRole('button', t('common:actions.delete')).first().click();
  await app.captureWithText(t('listings:mine.deleteTitle'), 'delete');
});

test('my posts while empty', async ({ app }) => {
  await app.open('my-posts', { user: await createUser() });
  await app.captureWithText(t('listings:list.empty'), 'empty');
});

test('favorites while empty', async ({ app }) => {
  await app.open('favorites', { user: await createUser() });
  await app.captureWithText(t('listings:favorites.empty'), 'empty');
});

test('favorites', async ({ app }) => {
  const user = await createUser();
  for (const query of ['两室一厅', '招熟练平车工', '小虎队童装']) {
    await user.api.put('/me/favorites/{id}', { path: { id: await findSeededListingId(query) } });
  }
  const { items } = await user.api.get('/me/favorites');
  const closedFavorite = {
    listingId: 'closed',
    savedAt: new Date().toISOString(),
    closedTitle: '库存童裤 600条',
  };
  await app.stubRequests('/me/favorites', { items: [...items, closedFavorite], nextCursor: null });
  await app.open('favorites', { user });
  await app.captureWithText(t('listings:favorites.unavailable'), 'loaded');
});
