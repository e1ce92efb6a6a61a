import { expect, test } from '../support/browser/fixtures';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { createPendingListing } from '../support/listingFixtures';
import { createUser, guestApi } from '../support/testApi';

const EMPTY_PAGE = { items: [], nextCursor: null };

async function findSeededListingId(query: string): Promise<string> {
  const listing = (await guestApi.get('/listings', { query: { q: query } })).items.at(-1);
  if (!listing) throw new Error(`no seeded listing matches ${query}`);
  return listing.id;
}

async function captureWithText(app: PreviewApp, text: string, state: string): Promise<void> {
  await expect(app.getByText(text).first()).toBeVisible();
  await app.capture(state);
}

test('home', async ({ app, page }) => {
  await app.open('', { user: await createUser({ phone: '13800000001' }) });
  await captureWithText(app, '¥', 'loaded');
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 700);
  await app.capture('scrolled');
  await page.mouse.wheel(0, -2000);
  await app.setOnline(false);
  await captureWithText(app, '当前没有网络', 'offline');
});

test('home while loading', async ({ app }) => {
  await app.holdRequests('/listings');
  await app.open();
  await captureWithText(app, '最新发布', 'loading');
});

test('a list without images, and its filters', async ({ app }) => {
  await app.open('listings?category=hire');
  await captureWithText(app, '招熟练平车工', 'rows');
  await app.pressControl('区域');
  await captureWithText(app, '不限', 'area-filter');
  await app.pressControl('收起');
  await app.pressControl('薪资');
  await app.fillField('最低', '80000');
  await app.capture('price-filter');
  await app.pressControl('查看结果');
  await captureWithText(app, '没有找到相关信息', 'no-matches');
});

test('lists with images', async ({ app }) => {
  await app.open('listings?category=propertyOffer');
  await captureWithText(app, '两室一厅', 'grid');
  await app.open('listings?category=kidswear');
  await captureWithText(app, '林姐童装', 'industry');
});

test('an empty and a failed list', async ({ app }) => {
  await app.stubRequests('/listings', EMPTY_PAGE);
  await app.open('listings?category=service');
  await captureWithText(app, '来发第一条吧', 'empty');
  await app.failRequests('/listings');
  await app.open('listings?category=service');
  await captureWithText(app, '加载失败', 'error');
});

test('search', async ({ app }) => {
  await app.open('search');
  const searchBox = app.getByRole('searchbox', '搜工作、房子、二手');
  for (const query of ['电动车', '厂房', '平车']) {
    await searchBox.fill(query);
    await app.pressControl('搜索');
  }
  await captureWithText(app, '招熟练', 'results');
  await app.pressControl('清除');
  await captureWithText(app, '最近搜索', 'recent');
  await searchBox.fill('找工作');
  await app.pressControl('搜索');
  await captureWithText(app, '没有找到相关信息', 'category-suggestion');
});

test('detail with images', async ({ app, page }) => {
  await app.open(`listings/${await findSeededListingId('九成新电动车')}`);
  await captureWithText(app, '打电话', 'gallery');
  await app.pressControl(/^第 1 张照片/);
  await expect(app.getByRole('button', '关闭大图')).toBeVisible();
  await app.capture('viewer');
  await app.pressControl('关闭大图');
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2000);
  await app.capture('scrolled');
});

test('detail without images', async ({ app }) => {
  await app.open(`listings/${await findSeededListingId('八年平车工')}`);
  await captureWithText(app, '登录后拨打', 'masked-phone');
  const user = await createUser({ nickname: '小陈' });
  const { id } = await createPendingListing(user, {
    category: 'hire',
    title: '招拷边工两名',
    description: '计件工资，每月十五号发，包午饭。',
  });
  await app.open(`listings/${id}`, { user });
  await captureWithText(app, '正在审核', 'own-pending');
});

test('an industry entry', async ({ app }) => {
  await app.open(`listings/${await findSeededListingId('女童裙装源头工厂')}`);
  await captureWithText(app, '打电话', 'intro');
  await app.pressControl(/^产品/, 'tab');
  await app.capture('products');
  await app.pressControl('查看详情');
  await captureWithText(app, '商家资料', 'business-details');
  await app.open(`listings/${await findSeededListingId('棉朵朵婴童')}`);
  await captureWithText(app, '打电话', 'store-placeholder');
});

test('a removed and a loading detail', async ({ app }) => {
  const path = 'listings/00000000-0000-7000-8000-000000000000';
  await app.open(path);
  await captureWithText(app, '已经看不到了', 'removed');
  await app.holdRequests('/listings/*');
  await app.open(path);
  await captureWithText(app, '信息详情', 'loading');
});

test('my posts', async ({ app }) => {
  await app.open('my-posts', { user: await createUser({ phone: '13800000001' }) });
  await captureWithText(app, '儿童自行车', 'all');
  await app.pressControl(/^已关闭/);
  await captureWithText(app, '重新发布', 'closed');
  await app.getByText('液晶电视').click();
  await captureWithText(app, '联系电话', 'own-closed');
  await app.pressControl('返回');
  await app.getByRole('button', '删除').first().click();
  await captureWithText(app, '删除这条信息', 'delete');
  await app.open('my-posts', { user: await createUser() });
  await captureWithText(app, '来发第一条吧', 'empty');
});

test('favorites', async ({ app }) => {
  const user = await createUser();
  await app.open('favorites', { user });
  await captureWithText(app, '还没有收藏', 'empty');

  for (const query of ['两室一厅', '招熟练平车工', '小虎队童装']) {
    await user.api.put('/me/favorites/{id}', { path: { id: await findSeededListingId(query) } });
  }
  const { items } = await user.api.get('/me/favorites');
  const closedFavorite = {
    listingId: 'closed',
    savedAt: new Date().toISOString(),
    closedTitle: '库存童裤 600条',
  };
  await app.stubRequests('/me/favorites', { ...EMPTY_PAGE, items: [...items, closedFavorite] });
  await app.open('favorites', { user });
  await captureWithText(app, '已失效', 'loaded');
});
