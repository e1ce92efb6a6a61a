import type { Order } from '@/lib/api/orders';

/** An order's status, refined by payment and mode where those change what happens next. */
export function getOrderStage({ status, mode, payMethod, payState }: Order) {
  if (status === 'pending' && payMethod === 'online' && payState === 'unpaid')
    return 'awaitingPayment';
  if (status === 'ready') return mode === 'pickup' ? 'readyForPickup' : 'readyForDelivery';
  return status;
}

/** Returns the key of the customer's headline: the stage, unless the store delivers the order itself. */
export function getOrderHeadline(order: Order) {
  const stage = getOrderStage(order);
  return stage === 'delivering' && order.selfDelivered ? 'selfDelivering' : stage;
}

export type OrderStage = ReturnType<typeof getOrderStage>;
