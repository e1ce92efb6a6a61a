import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { ORDER_QUOTE_KEY } from './orders';
import { saveResource } from './saveResource';

export type Address = Schemas['Address'];

const ADDRESSES_KEY = ['addresses'];

export function useAddresses() {
  return useQuery({
    queryKey: ADDRESSES_KEY,
    queryFn: async ({ signal }) => (await api.get('/addresses', { signal })).items,
    meta: { persist: true },
  });
}

function useAddressMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: ADDRESSES_KEY });
      // A moved pin can change whether the address is inside a store's delivery radius.
      void queryClient.invalidateQueries({ queryKey: ORDER_QUOTE_KEY });
    },
  });
}

type SaveAddressVariables = { id?: string; body: Schemas['AddressInput']; idempotencyKey: string };

/** Creates the address when `id` is undefined. */
export function useSaveAddress() {
  return useAddressMutation(({ id, body, idempotencyKey }: SaveAddressVariables) =>
    saveResource(id, {
      create: () => api.post('/addresses', { body, idempotencyKey }),
      update: (addressId) => api.put('/addresses/{id}', { path: { id: addressId }, body }),
    }),
  );
}

export function useDeleteAddress() {
  return useAddressMutation((id: string) => api.delete('/addresses/{id}', { path: { id } }));
}
