import { createContext, type ComponentProps, type ComponentType } from 'react';

import { PagedList } from '@/components/query/PagedList';
import { useListShiftGuard } from '@/hooks/useListShiftGuard';
import type { Order } from '@/lib/api/orders';

import { OrderCardSkeleton } from './OrderCardSkeleton';

type OrderQueueProps = Pick<ComponentProps<typeof PagedList<Order>>, 'query' | 'empty'> & {
  card: ComponentType<{ order: Order }>;
};

/** Gives a card's buttons the queue's `useListShiftGuard`. */
export const QueueShiftContext = createContext<() => boolean>(() => false);

export function OrderQueue({ card: QueueCard, ...listProps }: OrderQueueProps) {
  const hasJustShifted = useListShiftGuard(listProps.query.data?.map((order) => order.id));
  return (
    <QueueShiftContext value={hasJustShifted}>
      <PagedList
        {...listProps}
        skeleton={<OrderCardSkeleton />}
        keyExtractor={(order) => order.id}
        renderItem={(order) => <QueueCard order={order} />}
      />
    </QueueShiftContext>
  );
}
