import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/state/session';

import { api, type Schemas } from './client';
import { ApiError } from './errors';
import { usePagedQuery } from './pagination';
import { invalidateTopic } from './topics';

export type Order = Schemas['Order'];
export type OrderInput = Schemas['OrderInput'];
export type OrderQuote = Schemas['OrderQuote'];

/** Covers a lost socket, and the actions that a deadline adds without an event. */
const OPEN_ORDER_POLL_INTERVAL_MS = 30_000;

export const ORDER_QUOTE_KEY = ['orders', 'quote'];

function getOrderKey(id: string) {
  return ['orders', 'detail', id];
}

export function isOrderOpen({ status }: Order): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

export function useMyOrders() {
  const isSignedIn = useSession((session) => session.token !== null);
  return usePagedQuery({
    queryKey: ['orders', 'mine'],
    fetchPage: (cursor, signal) => api.get('/orders', { query: { cursor }, signal }),
    enabled: isSignedIn,
    meta: { topics: ['order'], persist: true },
  });
}

export function useOrder(id: string) {
  return useQuery({
    queryKey: getOrderKey(id),
    queryFn: ({ signal }) => api.get('/orders/{id}', { path: { id }, signal }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data && isOrderOpen(state.data) ? OPEN_ORDER_POLL_INTERVAL_MS : false,
    meta: { topics: ['order'], persist: true },
  });
}

/** While a changed `body` is being priced, `data` is the previous quote and `isPlaceholderData` is true. */
export function useOrderQuote(body: OrderInput) {
  return useQuery({
    queryKey: [...ORDER_QUOTE_KEY, body],
    queryFn: ({ signal }) => api.post('/orders/quote', { body, signal }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
    meta: { topics: ['store'] },
  });
}

/** Caches the returned order. Also refetches after a failure, since a 409 means that the cached order is stale. */
function useOrderMutation<Variables>(mutationFn: (variables: Variables) => Promise<Order>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (order) => queryClient.setQueryData(getOrderKey(order.id), order),
    onSettled: () => void invalidateTopic(queryClient, 'order'),
  });
}

/** After a refusal it stays pending until the store and the quote are refetched, so that checkout can show what changed. */
export function usePlaceOrder() {
  const queryClient = useQueryClient();
  return useOrderMutation(async (request: { body: OrderInput; idempotencyKey: string }) => {
    try {
      return await api.post('/orders', request);
    } catch (error) {
      if (error instanceof ApiError && error.status !== undefined)
        await invalidateTopic(queryClient, 'store');
      throw error;
    }
  });
}

export function useCancelOrder() {
  return useOrderMutation((id: string) =>
    api.patch('/orders/{id}/status', { path: { id }, body: { status: 'cancelled' } }),
  );
}

export function useEscalateOrder() {
  return useOrderMutation((id: string) => api.post('/orders/{id}/escalation', { path: { id } }));
}

type AfterSaleVariables = { id: string; body: Schemas['AfterSaleInput']; idempotencyKey: string };

export function useRequestAfterSale() {
  return useOrderMutation(({ id, ...request }: AfterSaleVariables) =>
    api.post('/orders/{id}/after-sale', { path: { id }, ...request }),
  );
}

export function useEscalateAfterSale() {
  return useOrderMutation((id: string) =>
    api.post('/orders/{id}/after-sale/escalation', { path: { id } }),
  );
}

export function useCreatePayment() {
  return useMutation({
    mutationFn: (id: string) => api.post('/orders/{id}/payments', { path: { id } }),
  });
}
