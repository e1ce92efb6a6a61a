import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { usePagedQuery } from './pagination';
import { saveResource } from './saveResource';
import { invalidateTopic } from './topics';

export type Store = Schemas['Store'];
export type StoreDetail = Schemas['StoreDetail'];
export type StoreFilter = Schemas['StoreFilter'];
export type MenuItem = Schemas['MenuItem'];

export function isTakingOrders({ open, takenDownAt }: StoreDetail): boolean {
  return open && !takenDownAt;
}

export function useStores(search: { q?: string; filter?: StoreFilter }) {
  return usePagedQuery({
    queryKey: ['stores', 'list', search],
    fetchPage: (cursor, signal) => api.get('/stores', { query: { ...search, cursor }, signal }),
    placeholderData: keepPreviousData,
    meta: { topics: ['store'], persist: !search.q },
  });
}

export function useStore(id: string) {
  return useQuery({
    queryKey: ['stores', 'detail', id],
    queryFn: ({ signal }) => api.get('/stores/{id}', { path: { id }, signal }),
    // Customers get no realtime event when a dish sells out, so each visit refetches the menu.
    staleTime: 0,
    meta: { topics: ['store'], persist: true },
  });
}

/** The signed-in merchant's store. `data` is null until the merchant creates one. */
export function useMyStore() {
  return useQuery({
    queryKey: ['stores', 'mine'],
    queryFn: async ({ signal }) => (await api.get('/me/store', { signal })).store ?? null,
    meta: { topics: ['store'], persist: true },
  });
}

/** Stays pending until the store queries are refetched, so that no control shows the previous value. */
function useStoreMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => invalidateTopic(queryClient, 'store') });
}

type SaveStoreVariables = { id?: string; body: Schemas['StoreInput']; idempotencyKey: string };

/** Creates the store when `id` is undefined. */
export function useSaveStore() {
  return useStoreMutation(({ id, body, idempotencyKey }: SaveStoreVariables) =>
    saveResource(id, {
      create: () => api.post('/stores', { body, idempotencyKey }),
      update: (storeId) => api.put('/stores/{id}', { path: { id: storeId }, body }),
    }),
  );
}

export function useSetStoreOpen() {
  return useStoreMutation(({ id, open }: { id: string; open: boolean }) =>
    api.put('/stores/{id}/open', { path: { id }, body: { open } }),
  );
}

type SaveMenuItemVariables = {
  id?: string;
  storeId: string;
  body: Schemas['MenuItemInput'];
  idempotencyKey: string;
};

/** Creates the item when `id` is undefined. */
export function useSaveMenuItem() {
  return useStoreMutation(({ id, storeId, body, idempotencyKey }: SaveMenuItemVariables) =>
    saveResource(id, {
      create: () => api.post('/stores/{id}/items', { path: { id: storeId }, body, idempotencyKey }),
      update: (itemId) => api.put('/menu-items/{id}', { path: { id: itemId }, body }),
    }),
  );
}

export function useSetMenuItemAvailability() {
  return useStoreMutation(({ id, available }: { id: string; available: boolean }) =>
    api.put('/menu-items/{id}/availability', { path: { id }, body: { available } }),
  );
}

export function useDeleteMenuItem() {
  return useStoreMutation((id: string) => api.delete('/menu-items/{id}', { path: { id } }));
}
