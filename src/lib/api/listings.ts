import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { usePagedQuery } from './pagination';
import type { operations } from './schema.gen';
import { invalidateTopic } from './topics';

export type Listing = Schemas['Listing'];
export type ListingSummary = Schemas['ListingSummary'];
export type ListingInput = Schemas['ListingInput'];
export type ListingFilters = Omit<
  NonNullable<operations['listListings']['parameters']['query']>,
  'cursor'
>;

export function getListingQueryKey(listingId: string) {
  return ['listings', 'detail', listingId] as const;
}

export function useListings(filters: ListingFilters) {
  // Only Home and the plain category lists are kept for offline use; searches are unbounded.
  const isUnfiltered = Object.entries(filters).every(
    ([name, value]) => name === 'category' || value === undefined,
  );
  return usePagedQuery({
    queryKey: ['listings', 'public', filters],
    fetchPage: (cursor, signal) => api.get('/listings', { query: { ...filters, cursor }, signal }),
    meta: { topics: ['listing'], persist: isUnfiltered },
  });
}

export function useListing(listingId: string) {
  return useQuery({
    queryKey: getListingQueryKey(listingId),
    queryFn: ({ signal }) => api.get('/listings/{id}', { path: { id: listingId }, signal }),
    meta: { topics: ['listing', 'product'], persist: true },
  });
}

export function useMyListings(status: Schemas['ContentStatus'] | undefined) {
  return usePagedQuery({
    queryKey: ['listings', 'mine', { status }],
    fetchPage: (cursor, signal) => api.get('/me/listings', { query: { status, cursor }, signal }),
    meta: { topics: ['listing'], persist: status === undefined },
  });
}

export function useMyListingCounts() {
  return useQuery({
    queryKey: ['listings', 'counts'],
    queryFn: async ({ signal }) => (await api.get('/me/listings', { signal })).counts,
    meta: { topics: ['listing'], persist: true },
  });
}

/** Refreshes the listings after a failure too, because a refusal means that the screen was stale. */
function useListingMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => void invalidateTopic(queryClient, 'listing') });
}

type Submission = { input: ListingInput; idempotencyKey: string; editedListing?: Listing };

/** Creates a listing, or replaces `editedListing`. Either way the result awaits review. */
export function useSubmitListing() {
  return useListingMutation(({ input, idempotencyKey, editedListing }: Submission) =>
    editedListing
      ? api.put('/listings/{id}', {
          path: { id: editedListing.id },
          body: { ...input, contentVersion: editedListing.contentVersion },
        })
      : api.post('/listings', { body: input, idempotencyKey }),
  );
}

export function useCloseListing() {
  return useListingMutation((id: string) => api.post('/listings/{id}/close', { path: { id } }));
}

export function useRenewListing() {
  return useListingMutation((id: string) => api.post('/listings/{id}/renew', { path: { id } }));
}

export function useDeleteListing() {
  return useListingMutation((id: string) => api.delete('/listings/{id}', { path: { id } }));
}
