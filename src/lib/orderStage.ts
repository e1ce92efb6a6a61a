import type { Order } from '@/lib/api/orders';

/** An order's status, refined by payment and mode where those change what happens next. */
export function getOrderStage({ status, mode, payMethod, payState }: Order) {
  if (status === 'pending' && payMethod === 'online' && payState === 'unpaid')
    return 'awaitingPayment';
  if (status === 'ready') return mode === 'pickup' ? 'readyForPickup' : 'readyForDelivery';
  return status;
}

export type OrderStage = ReturnType<typeof getOrderStage>;
