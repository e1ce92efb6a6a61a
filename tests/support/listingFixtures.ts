import { randomBytes } from 'node:crypto';

import type { components } from '@/lib/api/schema.gen';

import { createUser, guestApi, type TestUser } from './testApi';

type Listing = components['schemas']['Listing'];
type ListingInput = components['schemas']['ListingInput'];

/** All tests share one server, so each title carries a suffix that no other listing has. */
export function createUniqueTitle(prefix = 'Bicycle'): string {
  return `${prefix} ${randomBytes(4).toString('hex')}`;
}

export function createPendingListing(
  owner: TestUser,
  overrides: Partial<ListingInput> = {},
): Promise<Listing> {
  const body = {
    category: 'sell',
    title: createUniqueTitle(),
    description: 'Sixteen inches, with training wheels.',
    contactPhone: '13900001234',
    ...overrides,
  } as const;
  return owner.api.post('/listings', { body });
}

/** Approves the listing, or rejects it when `rejectReason` is given. */
export async function decideListing(
  { id, contentVersion }: Listing,
  rejectReason?: string,
): Promise<void> {
  const moderator = await createUser({ roles: ['moderator'] });
  await moderator.api.post('/moderation/decisions', {
    body: {
      targetType: 'listing',
      targetId: id,
      contentVersion,
      decision: rejectReason ? 'reject' : 'approve',
      reason: rejectReason,
    },
  });
}

export async function createApprovedListing(
  overrides: Partial<ListingInput> = {},
  owner?: TestUser,
): Promise<Listing> {
  const listing = await createPendingListing(owner ?? (await createUser()), overrides);
  await decideListing(listing);
  return listing;
}

export async function listOwnListings(owner: TestUser): Promise<Listing[]> {
  return (await owner.api.get('/me/listings')).items;
}

export async function getOnlyListing(owner: TestUser): Promise<Listing> {
  const [listing, ...others] = await listOwnListings(owner);
  if (!listing || others.length > 0)
    throw new Error(`expected user ${owner.user.id} to own exactly one listing`);
  return listing;
}

/** Returns the oldest match of `query`, which is the seed's whatever other tests have added. */
export async function findSeededListingId(query: string): Promise<string> {
  const listing = (await guestApi.get('/listings', { query: { q: query } })).items.at(-1);
  if (!listing) throw new Error(`no seeded listing matches ${query}`);
  return listing.id;
}

export async function takeDownListing({ id }: Listing, reason: string): Promise<void> {
  const moderator = await createUser({ roles: ['moderator'] });
  await moderator.api.post('/moderation/takedowns', {
    body: { targetType: 'listing', targetId: id, reason },
  });
}
