import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { getListingQueryKey, type Listing } from './listings';
import { usePagedQuery } from './pagination';

const FAVORITES_QUERY_KEY = ['favorites'];

export function useFavorites() {
  return usePagedQuery({
    queryKey: FAVORITES_QUERY_KEY,
    fetchPage: (cursor, signal) => api.get('/me/favorites', { query: { cursor }, signal }),
    meta: { topics: ['listing'], persist: true },
  });
}

/** Updates the cached listing at once and rolls it back if the request fails. */
export function useSetFavorite(listingId: string) {
  const queryClient = useQueryClient();
  const queryKey = getListingQueryKey(listingId);
  const request = { path: { id: listingId } };

  function updateCachedListing(isFavorite: boolean) {
    queryClient.setQueryData<Listing>(queryKey, (listing) => listing && { ...listing, isFavorite });
  }

  return useMutation({
    // Rapid taps reach the server in the order they were made.
    scope: { id: `favorite-${listingId}` },
    mutationFn: (isFavorite: boolean) =>
      isFavorite
        ? api.put('/me/favorites/{id}', request)
        : api.delete('/me/favorites/{id}', request),
    onMutate: updateCachedListing,
    onError: (_error, isFavorite) => updateCachedListing(!isFavorite),
    onSuccess: async () => {
      // A first load that started before the write would not be restarted by invalidation alone.
      await queryClient.cancelQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: FAVORITES_QUERY_KEY });
    },
  });
}
