import type { components } from '@/lib/api/schema.gen';

import { createApprovedListing, createUniqueTitle } from './listingFixtures';
import { createUser, type TestUser } from './testApi';

type Schemas = components['schemas'];

export interface Storefront {
  manager: TestUser;
  entry: Schemas['Listing'];
}

/** Creates a product manager with one approved industry entry. */
export async function createStorefront(title = createUniqueTitle('Factory')): Promise<Storefront> {
  const manager = await createUser({ roles: ['productManager'] });
  return { manager, entry: await createApprovedListing({ category: 'kidswear', title }, manager) };
}

export function createPendingProduct(
  { manager, entry }: Storefront,
  overrides: Partial<Schemas['ProductInput']> = {},
): Promise<Schemas['Product']> {
  const body = { listingId: entry.id, name: createUniqueTitle('Dress'), ...overrides };
  return manager.api.post('/products', { body });
}

/** Approves the product, or rejects it when `rejectReason` is given. */
export async function decideProduct(
  { id, contentVersion }: Schemas['Product'],
  rejectReason?: string,
): Promise<void> {
  const moderator = await createUser({ roles: ['moderator'] });
  await moderator.api.post('/moderation/decisions', {
    body: {
      targetType: 'product',
      targetId: id,
      contentVersion,
      decision: rejectReason ? 'reject' : 'approve',
      reason: rejectReason,
    },
  });
}

export async function createApprovedProduct(
  storefront: Storefront,
  overrides: Partial<Schemas['ProductInput']> = {},
): Promise<Schemas['Product']> {
  const product = await createPendingProduct(storefront, overrides);
  await decideProduct(product);
  return product;
}

export async function listOwnProducts(manager: TestUser): Promise<Schemas['Product'][]> {
  return (await manager.api.get('/me/products')).items;
}
