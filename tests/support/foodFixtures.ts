import { randomUUID } from 'node:crypto';

import axios from 'axios';

import type { components } from '@/lib/api/schema.gen';

import { createUser, type TestUser } from './testApi';

type Schemas = components['schemas'];

const STORE_BODY = {
  name: 'Old Street Noodles',
  hoursText: '10:00–21:00',
  phone: '05723001101',
  addressText: '126 Liji Road',
  open: true,
  supportsDelivery: true,
  supportsPickup: true,
  deliveryFeeFen: 300,
  packagingFeeFen: 100,
  minOrderFen: 0,
  lat: 30.8585,
  lng: 120.2465,
} satisfies Schemas['StoreInput'];

/** Creates a merchant whose open store sells Noodles for ¥15 and Dumplings for ¥10, in both modes. */
export async function createStoreWithMenu(overrides: Partial<Schemas['StoreInput']> = {}) {
  const merchant = await createUser({ roles: ['merchant'] });
  const body = { ...STORE_BODY, ...overrides };
  const store = await merchant.api.post('/stores', { body });
  const path = { id: store.id };
  const addItem = (item: Schemas['MenuItemInput']) =>
    merchant.api.post('/stores/{id}/items', { path, body: item });
  return {
    merchant,
    store,
    noodles: await addItem({ name: 'Noodles', priceFen: 1500 }),
    dumplings: await addItem({ name: 'Dumplings', priceFen: 1000 }),
    addItem,
    updateStore: (changes: Partial<Schemas['StoreInput']>) =>
      merchant.api.put('/stores/{id}', { path, body: { ...body, ...changes } }),
    markSoldOut: ({ id }: Schemas['MenuItem']) =>
      merchant.api.put('/menu-items/{id}/availability', {
        path: { id },
        body: { available: false },
      }),
  };
}

export type StoreFixture = Awaited<ReturnType<typeof createStoreWithMenu>>;

/** The pin is about 400 m from the store of `createStoreWithMenu`. */
export function createAddress(
  customer: TestUser,
  overrides: Partial<Schemas['AddressInput']> = {},
) {
  const body = {
    contactName: 'Qiang',
    phone: '13912345678',
    detail: '88 Zhenbei Road',
    lat: 30.8612,
    lng: 120.2493,
  };
  return customer.api.post('/addresses', { body: { ...body, ...overrides } });
}

/** By default the order is one Noodles, picked up and paid at handover. */
export function placeOrder(
  customer: TestUser,
  { store, noodles }: StoreFixture,
  overrides: Partial<Schemas['OrderInput']> = {},
) {
  return customer.api.post('/orders', {
    body: {
      storeId: store.id,
      items: [{ itemId: noodles.id, qty: 1 }],
      mode: 'pickup',
      payMethod: 'onPickup',
      ...overrides,
    },
  });
}

/** Moves the order through each of `statuses` as `actor`. */
export async function advanceOrder(
  actor: TestUser,
  id: string,
  statuses: Schemas['OrderStatus'][],
): Promise<void> {
  for (const status of statuses)
    await actor.api.patch('/orders/{id}/status', { path: { id }, body: { status } });
}

/** Submits the form of the fake gateway's payment page. */
export async function submitPayment(
  paymentUrl: string,
  outcome: 'succeed' | 'fail',
): Promise<void> {
  await axios.post(paymentUrl, `outcome=${outcome}`, { proxy: false });
}

export async function payOrder(
  customer: TestUser,
  id: string,
  outcome: 'succeed' | 'fail',
): Promise<void> {
  const { paymentUrl } = await customer.api.post('/orders/{id}/payments', { path: { id } });
  await submitPayment(paymentUrl, outcome);
}

export function buildFailingRefund(amountFen: number): Schemas['Refund'] {
  return {
    id: randomUUID(),
    amountFen,
    cause: 'cancellation',
    state: 'pending',
    failing: true,
    createdAt: new Date().toISOString(),
  };
}

export async function takeDownStore({ id }: Schemas['Store']): Promise<void> {
  const moderator = await createUser({ roles: ['moderator'] });
  await moderator.api.post('/moderation/takedowns', {
    body: { targetType: 'store', targetId: id, reason: 'No licence' },
  });
}
