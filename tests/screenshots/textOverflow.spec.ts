// Every screen that shows what users wrote, with each field filled to its limit and large amounts.
import { blockNewUser } from '../support/accountFixtures';
import { createAssistantUser } from '../support/assistantFixtures';
import { test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { createCourierPoint } from '../support/courierFixtures';
import {
  advanceOrder,
  createAddress,
  createStoreWithMenu,
  placeOrder,
} from '../support/foodFixtures';
import {
  createApprovedListing,
  createPendingListing,
  decideListing,
} from '../support/listingFixtures';
import { createApprovedComment, createApprovedPost } from '../support/newsFixtures';
import { claimOrder, disputeAfterSale, openAfterSale } from '../support/orderFixtures';
import { createApprovedProduct } from '../support/productFixtures';
import { createUser, type TestUser } from '../support/testApi';

const MARKER = '织里童装城';
const fillText = (length: number) =>
  ''.padEnd(length, `${MARKER}厂家直销春秋新款纯棉卫衣套装批发零售一件代发支持来样定做`);

const NICKNAME = fillText(20);
const DISH_NAME = fillText(30);
const PRICE_RANGE = { priceFen: 123_456_789, priceMaxFen: 987_654_321 };
const LISTING = { title: fillText(40), description: fillText(2000), ...PRICE_RANGE };

async function captureLongText(app: PreviewApp, path: string, user: TestUser, state = 'long-text') {
  await app.open(path, { user });
  await app.captureWithText(MARKER, state);
}

async function createLongTextStore() {
  const fixture = await createStoreWithMenu({
    name: fillText(30),
    hoursText: fillText(40),
    addressText: fillText(100),
  });
  await fixture.merchant.api.put('/menu-items/{id}', {
    path: { id: fixture.noodles.id },
    body: { name: DISH_NAME, description: fillText(100), priceFen: 999_999 },
  });
  const customer = await createUser({ nickname: NICKNAME });
  const address = await createAddress(customer, { contactName: NICKNAME, detail: fillText(100) });
  return { fixture, customer, address };
}

test('public listings', async ({ app }) => {
  const owner = await createUser({ nickname: NICKNAME });
  const viewer = await createUser();
  await createApprovedListing({ ...LISTING, category: 'hire', priceUnit: 'month' }, owner);
  const { id } = await createApprovedListing(LISTING, owner);
  await viewer.api.put('/me/favorites/{id}', { path: { id } });

  await captureLongText(app, 'listings?category=sell', viewer, 'long-text-grid');
  await captureLongText(app, 'listings?category=hire', viewer, 'long-text-rows');
  for (const path of ['', `listings/${id}`, 'favorites']) await captureLongText(app, path, viewer);
});

test('own listings', async ({ app }) => {
  const owner = await createUser({ nickname: NICKNAME });
  const listing = await createPendingListing(owner, LISTING);
  await decideListing(listing, fillText(200));

  for (const path of ['my-posts', 'inbox', `post?listingId=${listing.id}`]) {
    await captureLongText(app, path, owner);
  }
});

test('the account', async ({ app }) => {
  const user = await createUser({ nickname: NICKNAME });
  await blockNewUser(user, NICKNAME);

  for (const path of ['me', 'me/blocked']) await captureLongText(app, path, user);
});

test('the moderation queue and a user', async ({ app }) => {
  const owner = await createUser({ nickname: NICKNAME });
  const moderator = await createUser({ roles: ['moderator'] });
  await createPendingListing(owner, { ...LISTING, description: fillText(100) });

  await captureLongText(app, `moderation?userId=${owner.user.id}`, moderator);
  await captureLongText(app, `moderation/users/${owner.user.id}`, moderator);
});

test('reports and takedowns', async ({ app }) => {
  const owner = await createUser({ nickname: NICKNAME });
  const moderator = await createUser({ nickname: NICKNAME, roles: ['moderator'] });
  const { id } = await createApprovedListing({ ...LISTING, description: fillText(100) }, owner);
  const body = { targetType: 'listing', targetId: id, reason: fillText(200) } as const;
  await (await createUser({ nickname: NICKNAME })).api.post('/reports', { body });

  await captureLongText(app, `moderation/users/${owner.user.id}/content`, moderator);
  await app.open('moderation?tab=reports', { user: moderator });
  await app.getByText(body.reason).scrollIntoViewIfNeeded();
  await app.capture('long-text-report');
  await moderator.api.post('/moderation/takedowns', { body });
  await captureLongText(app, 'moderation/takedowns', moderator);
  await captureLongText(app, 'moderation?tab=log', moderator, 'long-text-log');
});

test('a storefront', async ({ app }) => {
  const manager = await createUser({ nickname: NICKNAME, roles: ['productManager'] });
  const entry = await createApprovedListing({ ...LISTING, category: 'kidswear' }, manager);
  const product = await createApprovedProduct(
    { manager, entry },
    {
      name: fillText(40),
      description: fillText(2000),
      priceMinFen: PRICE_RANGE.priceFen,
      priceMaxFen: PRICE_RANGE.priceMaxFen,
    },
  );
  const viewer = await createUser();

  await captureLongText(app, `listings/${entry.id}`, viewer, 'long-text-storefront');
  await captureLongText(app, `products/${product.id}`, viewer);
  await captureLongText(app, 'me/products', manager);
  await captureLongText(app, `me/products/edit?productId=${product.id}`, manager);
});

test('news', async ({ app }) => {
  const author = await createUser({ nickname: NICKNAME });
  const post = await createApprovedPost(author, fillText(40));
  await createApprovedComment(author, post.id, fillText(500));
  await createApprovedPost(author, fillText(2000));
  const viewer = await createUser();

  await captureLongText(app, 'news', viewer);
  await captureLongText(app, `news/${post.id}`, viewer);
  await captureLongText(app, 'me/news', author);
});

test('a store', async ({ app }) => {
  const { fixture, customer } = await createLongTextStore();
  const storePath = `stores/${fixture.store.id}`;

  await captureLongText(app, 'merchant/menu', fixture.merchant);
  await captureLongText(app, 'merchant/store', fixture.merchant);
  for (const path of ['food', `${storePath}/info`, storePath]) {
    await captureLongText(app, path, customer);
  }
});

test('checkout and addresses', async ({ app }) => {
  const { fixture, customer } = await createLongTextStore();
  const storePath = `stores/${fixture.store.id}`;

  await captureLongText(app, 'addresses', customer);
  await captureLongText(app, `${storePath}/checkout/address`, customer);
  await app.open(storePath, { user: customer });
  await app.pressControl(t('food:menu.add', { name: DISH_NAME }));
  await app.pressControl(t('food:cart.checkout'));
  await app.captureWithText(fillText(100), 'long-text');
});

test('an order', async ({ app }) => {
  const { fixture, customer, address } = await createLongTextStore();
  const rider = await createUser({ nickname: NICKNAME, roles: ['rider'] });
  const order = await placeOrder(customer, fixture, {
    mode: 'delivery',
    addressId: address.id,
    note: fillText(100),
  });

  await captureLongText(app, 'merchant', fixture.merchant);
  await advanceOrder(fixture.merchant, order.id, ['accepted']);
  await claimOrder(rider, order.id);
  await captureLongText(app, 'rider', rider);
  for (const path of ['orders', `orders/${order.id}`]) await captureLongText(app, path, customer);
});

test('a disputed order', async ({ app }) => {
  const { fixture, customer } = await createLongTextStore();
  const { id } = await openAfterSale(customer, fixture, fillText(500));
  await disputeAfterSale(customer, fixture.merchant, id, fillText(200));

  await captureLongText(app, `orders/${id}`, customer, 'long-text-after-sale');
  await app.open('moderation/order-cases', { user: await createUser({ roles: ['moderator'] }) });
  await app
    .getByText(MARKER)
    .first()
    .evaluate((element) => element.scrollIntoView());
  await app.capture('long-text');
});

test('a courier point', async ({ app }) => {
  const { id } = await createCourierPoint({
    name: `阿${fillText(39)}`,
    addressText: fillText(120),
    hoursText: fillText(60),
  });
  const viewer = await createUser();

  for (const path of ['couriers', `couriers/${id}`]) await captureLongText(app, path, viewer);
});

test('the assistant', async ({ app }) => {
  const user = await createAssistantUser();
  await user.api.post('/ai/chat', { body: { text: fillText(1000) } });

  await captureLongText(app, 'assistant', user);
});
