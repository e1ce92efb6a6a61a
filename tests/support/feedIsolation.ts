import { HttpResponse } from 'msw';

import type { ListingFilters } from '@/lib/api/listings';
import type { NewsPost } from '@/lib/api/news';

import { interceptRequests } from './mockServer';
import { guestApi, PASSTHROUGH_MEDIA_TYPE, type TestUser } from './testApi';

// Tests that run in parallel publish to the same feeds, and can push an item off the first page.

function isFixtureRequest(request: Request): boolean {
  return request.headers.get('Accept')?.includes(PASSTHROUGH_MEDIA_TYPE) ?? false;
}

/** Adds `ownerId` to the app's requests for public listings. */
export function restrictListingsToOwner(ownerId: string): void {
  interceptRequests('get', '/listings', async ({ request }) => {
    if (isFixtureRequest(request)) return undefined;
    const filters: ListingFilters = Object.fromEntries(new URL(request.url).searchParams);
    return HttpResponse.json(await guestApi.get('/listings', { query: { ...filters, ownerId } }));
  });
}

/** Answers the app's feed requests with those of `posts` that the server shows to `viewer`. */
export function restrictNewsToPosts(viewer: TestUser, posts: NewsPost[]): void {
  interceptRequests('get', '/news', async ({ request }) => {
    if (isFixtureRequest(request)) return undefined;
    const items: NewsPost[] = [];
    let cursor: string | undefined;
    do {
      const page = await viewer.api.get('/news', { query: { cursor } });
      items.push(...page.items.filter(({ id }) => posts.some((post) => post.id === id)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return HttpResponse.json({ items, nextCursor: null });
  });
}
