import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import { createUser } from '../support/testApi';

const EMPTY_PAGE = { items: [], nextCursor: null };

test('home', async ({ app, page }) => {
  await app.open('', { user: await createUser({ phone: '13800000001' }) });
  await app.captureWithText('¥', 'loaded');
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 700);
  await app.capture('scrolled');
  await page.mouse.wheel(0, -2000);
  await app.setOnline(false);
  await app.captureWithText(t('common:offline.banner'), 'offline');
});

test('home while loading', async ({ app }) => {
  await app.holdRequests('/listings');
  await app.open();
  await app.captureWithText(t('listings:home.latest'), 'loading');
});

test('home after a failure', async ({ app }) => {
  await app.failRequests('/listings');
  await app.open();
  await app.getByRole('button', t('common:actions.retry')).scrollIntoViewIfNeeded();
  await app.capture('error');
});

test('a list without images', async ({ app }) => {
  await app.open('listings?category=hire');
  await app.captureWithText('¥', 'rows');
  await app.pressControl(t('listings:filter.area'));
  await app.captureWithText(t('listings:filter.any'), 'area-filter');
});

test('the price filter', async ({ app }) => {
  await app.open('listings?category=seekJob');
  await app.pressControl(t('listings:price.salary'));
  await app.fillField(t('listings:filter.minimum'), '80000');
  await app.capture('price-filter');
  await app.pressControl(t('listings:filter.apply'));
  await app.captureWithText(t('listings:list.noMatches'), 'no-matches');
});

test('lists with images', async ({ app }) => {
  await app.open('listings?category=propertyOffer');
  await app.captureWithText('¥', 'grid');
  await app.open('listings?category=kidswear');
  await app.captureWithText(t('listings:viewDetails'), 'industry');
});

test('a search without matches in its category', async ({ app }) => {
  await app.open('listings?category=hire&query=两室一厅');
  await app.captureWithText(t('listings:list.noMatches'), 'no-search-matches');
});

test('a list while empty, loading and failed', async ({ app, page }) => {
  await app.stubRequests('/listings', EMPTY_PAGE);
  await app.open('listings?category=service');
  await app.captureWithText(t('listings:list.empty'), 'empty');
  await app.holdRequests('/listings');
  await app.open('listings?category=hire');
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await app.capture('loading');
  await app.failRequests('/listings');
  await app.open('listings?category=service');
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});

test('search', async ({ app, page }) => {
  async function submitSearch(query: string) {
    await app.getByRole('searchbox', t('listings:search.placeholder')).fill(query);
    await app.pressControl(t('common:actions.search'));
  }

  await app.open('search');
  for (const query of ['电动车', '厂房', '平车']) await submitSearch(query);
  await expect(page.getByTestId('search-match').first()).toHaveText('平车');
  await app.capture('results');
  await app.pressControl(t('common:actions.clear'));
  await app.captureWithText(t('listings:search.recent'), 'recent');
  await app.stubRequests('/listings', EMPTY_PAGE);
  await submitSearch('找工作');
  await app.captureWithText(t('listings:list.noMatches'), 'category-suggestion');
});
