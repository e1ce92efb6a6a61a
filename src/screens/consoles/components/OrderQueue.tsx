import type { ComponentProps, ComponentType } from 'react';

import { PagedList } from '@/components/query/PagedList';
import type { Order } from '@/lib/api/orders';

import { OrderCardSkeleton } from './OrderCardSkeleton';

type OrderQueueProps = Pick<ComponentProps<typeof PagedList<Order>>, 'query' | 'empty'> & {
  card: ComponentType<{ order: Order }>;
};

export function OrderQueue({ card: QueueCard, ...listProps }: OrderQueueProps) {
  return (
    <PagedList
      {...listProps}
      skeleton={<OrderCardSkeleton />}
      keyExtractor={(order) => order.id}
      renderItem={(order) => <QueueCard order={order} />}
    />
  );
}
