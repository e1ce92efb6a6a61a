import type { components } from '@/lib/api/schema.gen';

import {
  advanceOrder,
  createAddress,
  createStoreWithMenu,
  payOrder,
  placeOrder,
} from './foodFixtures';
import { claimOrder, openAfterSale, placeDeliveryOrder } from './orderFixtures';
import { createUser, guestApi } from './testApi';

type Schemas = components['schemas'];

export async function findSeededStore(name: string) {
  // Newer stores come first, so the last match is the seeded one.
  const { items } = await guestApi.get('/stores', { query: { q: name } });
  return guestApi.get('/stores/{id}', { path: { id: items.at(-1)!.id } });
}

/** Creates a store with Chinese names, which a test can change without affecting the seeded ones. */
export async function createLunchStore() {
  const shop = await createStoreWithMenu({ name: '桥头小吃', addressText: '利济中路 30 号' });
  const renameItem = ({ id, priceFen }: Schemas['MenuItem'], name: string) =>
    shop.merchant.api.put('/menu-items/{id}', { path: { id }, body: { name, priceFen } });
  return {
    ...shop,
    noodles: await renameItem(shop.noodles, '雪菜肉丝面'),
    dumplings: await renameItem(shop.dumplings, '鲜肉煎饺'),
  };
}

export async function createLunchCustomer() {
  const customer = await createUser({ nickname: '绣花阿芳' });
  const address = await createAddress(customer, {
    contactName: '阿芳',
    detail: '珍贝路 88 号 3 楼',
  });
  return { customer, address };
}

/** By default the order is one of each dish, picked up and paid at handover. */
export async function createLunchOrder(overrides: Partial<Schemas['OrderInput']> = {}) {
  const shop = await createLunchStore();
  const { customer, address } = await createLunchCustomer();
  const items = [shop.noodles, shop.dumplings].map(({ id }) => ({ itemId: id, qty: 1 }));
  const { id } = await placeOrder(customer, shop, { items, addressId: address.id, ...overrides });
  return { ...shop, customer, id, path: { id } };
}

/** Creates a store with orders 001 to 009 in every stage, and the rider who carries some of them. */
export async function createLunchRush() {
  const shop = await createLunchStore();
  const { merchant, noodles, dumplings } = shop;
  const { customer, address } = await createLunchCustomer();
  const rider = await createUser({ nickname: '张师傅', roles: ['rider'] });
  const items = [
    { itemId: noodles.id, qty: 2 },
    { itemId: dumplings.id, qty: 1 },
  ];
  const delivery = { items, addressId: address.id };

  async function placeAcceptedOrder({ hasRider }: { hasRider: boolean }, note?: string) {
    const { id } = await placeDeliveryOrder(customer, shop, { ...delivery, note });
    await advanceOrder(merchant, id, ['accepted']);
    if (hasRider) await claimOrder(rider, id);
    return id;
  }

  const deliveredId = await placeAcceptedOrder({ hasRider: true });
  await advanceOrder(merchant, deliveredId, ['ready']);
  await advanceOrder(rider, deliveredId, ['delivering', 'completed']);
  await openAfterSale(customer, shop, '面汤洒了一半，袋子里全是汤。', { items });
  await advanceOrder(customer, (await placeOrder(customer, shop, { items })).id, ['cancelled']);
  const readyId = await placeAcceptedOrder({ hasRider: true }, '到楼下打电话');
  await advanceOrder(merchant, readyId, ['ready']);
  await placeAcceptedOrder({ hasRider: true });
  await advanceOrder(merchant, await placeAcceptedOrder({ hasRider: false }), ['ready']);
  const pickup = await placeOrder(customer, shop, { items });
  await advanceOrder(merchant, pickup.id, ['accepted', 'ready']);
  const paid = await placeDeliveryOrder(customer, shop, {
    ...delivery,
    payMethod: 'online',
    note: '少辣，不要香菜',
  });
  await payOrder(customer, paid.id, 'succeed');
  await placeOrder(customer, shop, { items: items.slice(0, 1) });
  return { merchant, rider, readyId };
}
