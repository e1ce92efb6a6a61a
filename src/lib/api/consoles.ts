import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import type { Order } from './orders';
import { usePagedQuery } from './pagination';
import { invalidateTopic } from './topics';

/** Covers a socket that is lost without being closed. */
const POLL_INTERVAL_MS = 15_000;
const QUEUE_KEY = ['consoles', 'queue'];

const liveQueryOptions = {
  staleTime: 0,
  refetchInterval: POLL_INTERVAL_MS,
  meta: { topics: ['order'], persist: true },
} as const;

export function useMerchantQueue(filter: 'open' | 'openAfterSale') {
  return useQuery({
    ...liveQueryOptions,
    queryKey: [...QUEUE_KEY, 'merchant', filter],
    queryFn: async ({ signal }) =>
      (await api.get('/merchant/orders', { query: { filter }, signal })).items,
  });
}

export function useRiderQueue(filter: 'available' | 'assigned') {
  return useQuery({
    ...liveQueryOptions,
    queryKey: [...QUEUE_KEY, 'rider', filter],
    queryFn: async ({ signal }) =>
      (await api.get('/rider/orders', { query: { filter }, signal })).items,
  });
}

export function useOrderCases() {
  return useQuery({
    queryKey: [...QUEUE_KEY, 'cases'],
    queryFn: async ({ signal }) => (await api.get('/moderation/order-cases', { signal })).items,
    staleTime: 0,
    meta: { topics: ['order'] },
  });
}

export function useFinishedOrders(role: 'merchant' | 'rider') {
  return usePagedQuery({
    queryKey: ['consoles', 'finished', role],
    fetchPage: (cursor, signal) =>
      api.get(`/${role}/orders`, { query: { filter: 'finished', cursor }, signal }),
    meta: { topics: ['order'], persist: true },
  });
}

export function useMerchantSummary({ enabled = true } = {}) {
  return useQuery({
    queryKey: ['consoles', 'summary', 'merchant'],
    queryFn: ({ signal }) => api.get('/merchant/summary', { signal }),
    enabled,
    meta: { topics: ['order'] },
  });
}

export function useRiderSummary() {
  return useQuery({
    queryKey: ['consoles', 'summary', 'rider'],
    queryFn: ({ signal }) => api.get('/rider/summary', { signal }),
    meta: { topics: ['order'] },
  });
}

/** Shows the returned order at once. Also refetches after a failure, since a 409 means that the queue is stale. */
function useQueueMutation<Variables>(mutationFn: (variables: Variables) => Promise<Order>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (updated) =>
      queryClient.setQueriesData<Order[]>({ queryKey: QUEUE_KEY }, (orders) =>
        orders?.map((order) => (order.id === updated.id ? updated : order)),
      ),
    onSettled: () => void invalidateTopic(queryClient, 'order'),
  });
}

type SendAction = (id: string, reason?: string) => Promise<Order>;

function createStatusRequest(status: Schemas['OrderStatus']): SendAction {
  return (id, reason) =>
    api.patch('/orders/{id}/status', { path: { id }, body: { status, reason } });
}

const deleteClaim: SendAction = (id) => api.delete('/orders/{id}/claim', { path: { id } });

const ACTION_REQUESTS = {
  accept: createStatusRequest('accepted'),
  reject: createStatusRequest('cancelled'),
  markReady: createStatusRequest('ready'),
  selfDeliver: createStatusRequest('delivering'),
  complete: createStatusRequest('completed'),
  cancelAsStore: createStatusRequest('cancelled'),
  unassignRider: deleteClaim,
  claim: (id) => api.post('/orders/{id}/claim', { path: { id } }),
  release: deleteClaim,
  pickUp: createStatusRequest('delivering'),
  deliver: createStatusRequest('completed'),
  cancelAsModerator: createStatusRequest('cancelled'),
  dismissEscalation: (id) => api.delete('/orders/{id}/escalation', { path: { id } }),
} satisfies Partial<Record<Schemas['OrderAction'], SendAction>>;

/** An action that takes no input other than a reason. */
export type ConsoleAction = keyof typeof ACTION_REQUESTS;

export function useConsoleAction(orderId: string, action: ConsoleAction) {
  return useQueueMutation((reason: string | undefined) => ACTION_REQUESTS[action](orderId, reason));
}

export function useDecideAfterSale(orderId: string) {
  return useQueueMutation((body: Schemas['AfterSaleDecisionInput']) =>
    api.post('/orders/{id}/after-sale/decision', { path: { id: orderId }, body }),
  );
}

export function useRetryRefund(id: string) {
  return useQueueMutation<void>(() => api.post('/moderation/refunds/{id}/retry', { path: { id } }));
}

export function useSettleRefund(id: string) {
  return useQueueMutation((reason: string) =>
    api.post('/moderation/refunds/{id}/settlement', { path: { id }, body: { reason } }),
  );
}
