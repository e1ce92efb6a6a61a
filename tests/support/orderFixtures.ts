import type { components } from '@/lib/api/schema.gen';

import { advanceOrder, createAddress, placeOrder, type StoreFixture } from './foodFixtures';
import type { TestUser } from './testApi';

type Schemas = components['schemas'];

export async function placeDeliveryOrder(
  customer: TestUser,
  fixture: StoreFixture,
  overrides: Partial<Schemas['OrderInput']> = {},
) {
  const addressId = overrides.addressId ?? (await createAddress(customer)).id;
  return placeOrder(customer, fixture, { ...overrides, mode: 'delivery', addressId });
}

export function claimOrder(rider: TestUser, id: string) {
  return rider.api.post('/orders/{id}/claim', { path: { id } });
}

export function cancelOrderAsStore(merchant: TestUser, id: string, reason: string) {
  const body = { status: 'cancelled', reason } as const;
  return merchant.api.patch('/orders/{id}/status', { path: { id }, body });
}

export function getOrder(viewer: TestUser, id: string) {
  return viewer.api.get('/orders/{id}', { path: { id } });
}

/** Completes a pickup order of ¥16 and opens its after-sales case. */
export async function openAfterSale(
  customer: TestUser,
  fixture: StoreFixture,
  reason = 'The soup was spilled',
  overrides: Partial<Schemas['OrderInput']> = {},
) {
  const { id } = await placeOrder(customer, fixture, overrides);
  await advanceOrder(fixture.merchant, id, ['accepted', 'ready', 'completed']);
  return customer.api.post('/orders/{id}/after-sale', { path: { id }, body: { reason } });
}

export async function disputeAfterSale(
  customer: TestUser,
  merchant: TestUser,
  id: string,
  reason = 'The order was correct',
) {
  const path = { id };
  await merchant.api.post('/orders/{id}/after-sale/decision', {
    path,
    body: { decision: 'deny', reason },
  });
  return customer.api.post('/orders/{id}/after-sale/escalation', { path });
}
