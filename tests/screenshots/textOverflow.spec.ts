import { expect, test } from '../support/browser/fixtures';
import type { PreviewApp } from '../support/browser/PreviewApp';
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
import { claimOrder } from '../support/orderFixtures';
import { createApprovedProduct } from '../support/productFixtures';
import { createUser, type TestUser } from '../support/testApi';

// Each field is filled to its limit, and each amount is large.
const MARKER = '织里童装城';
const fillText = (length: number) =>
  ''.padEnd(length, `${MARKER}厂家直销春秋新款纯棉卫衣套装批发零售一件代发支持来样定做`);

const NICKNAME = fillText(20);
const PRICE_RANGE = { priceFen: 123_456_789, priceMaxFen: 987_654_321 };
const LISTING = { title: fillText(40), description: fillText(2000), ...PRICE_RANGE };

async function captureLongText(app: PreviewApp, path: string, user: TestUser, state = 'long-text') {
  await app.open(path, { user });
  await expect(app.getByText(new RegExp(MARKER)).first()).toBeVisible();
  await app.capture(state);
}

test('listings with long text', async ({ app }) => {
  const owner = await createUser({ nickname: NICKNAME });
  const viewer = await createUser();
  await createApprovedListing({ ...LISTING, category: 'hire', priceUnit: 'month' }, owner);
  const listing = await createApprovedListing(LISTING, owner);
  await decideListing(await createPendingListing(owner, LISTING), fillText(200));

  await captureLongText(app, 'listings?category=sell', viewer, 'long-text-grid');
  await captureLongText(app, 'listings?category=hire', viewer, 'long-text-rows');
  await captureLongText(app, `listings/${listing.id}`, viewer);
  for (const path of ['my-posts', 'inbox', 'me']) await captureLongText(app, path, owner);
});

test('moderation with long text', async ({ app }) => {
  const owner = await createUser({ nickname: NICKNAME });
  const moderator = await createUser({ roles: ['moderator'] });
  await createPendingListing(owner, { ...LISTING, description: fillText(100) });

  await captureLongText(app, `moderation?userId=${owner.user.id}`, moderator);
  await captureLongText(app, `moderation/users/${owner.user.id}`, moderator);
});

test('a storefront with long text', async ({ app }) => {
  const manager = await createUser({ nickname: NICKNAME, roles: ['productManager'] });
  const entry = await createApprovedListing({ ...LISTING, category: 'kidswear' }, manager);
  const product = await createApprovedProduct(
    { manager, entry },
    { name: fillText(40), priceMinFen: PRICE_RANGE.priceFen, priceMaxFen: PRICE_RANGE.priceMaxFen },
  );
  const viewer = await createUser();

  await captureLongText(app, `listings/${entry.id}`, viewer, 'long-text-storefront');
  await captureLongText(app, `products/${product.id}`, viewer);
  await captureLongText(app, 'me/products', manager);
});

test('news with long text', async ({ app }) => {
  const author = await createUser({ nickname: NICKNAME });
  const post = await createApprovedPost(author, fillText(40));
  await createApprovedComment(author, post.id, fillText(500));
  await createApprovedPost(author, fillText(2000));
  const viewer = await createUser();

  await captureLongText(app, 'news', viewer);
  await captureLongText(app, `news/${post.id}`, viewer);
});

test('an order with long text', async ({ app }) => {
  const fixture = await createStoreWithMenu({
    name: fillText(30),
    hoursText: fillText(40),
    addressText: fillText(100),
  });
  await fixture.merchant.api.put('/menu-items/{id}', {
    path: { id: fixture.noodles.id },
    body: { name: fillText(30), description: fillText(100), priceFen: 999_999 },
  });
  const customer = await createUser({ nickname: NICKNAME });
  const rider = await createUser({ nickname: NICKNAME, roles: ['rider'] });
  const address = await createAddress(customer, { contactName: NICKNAME, detail: fillText(100) });
  const order = await placeOrder(customer, fixture, {
    mode: 'delivery',
    addressId: address.id,
    note: fillText(100),
  });

  await captureLongText(app, 'merchant', fixture.merchant);
  await advanceOrder(fixture.merchant, order.id, ['accepted']);
  await captureLongText(app, 'rider', rider);
  await claimOrder(rider, order.id);
  for (const path of ['food', `stores/${fixture.store.id}`, 'orders', `orders/${order.id}`]) {
    await captureLongText(app, path, customer);
  }
});
