import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/query/PagedList';
import { QueryView } from '@/components/query/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFinishedOrders } from '@/lib/api/consoles';
import type { Order } from '@/lib/api/orders';

import { FinishedOrderCard } from './FinishedOrderCard';
import { TotalsSkeleton } from './TotalsCard';

type TodayListProps<Summary> = {
  role: 'merchant' | 'rider';
  summary: UseQueryResult<Summary>;
  renderSummary: (summary: Summary) => ReactNode;
  getOrderTitle: (order: Order) => string;
};

/** Today's totals above all finished orders. */
export function TodayList<Summary>({
  role,
  summary,
  renderSummary,
  getOrderTitle,
}: TodayListProps<Summary>) {
  const { t } = useTranslation('consoles');
  const orders = useFinishedOrders(role);
  return (
    <PagedList
      query={orders}
      onRefresh={() => Promise.all([summary.refetch(), orders.refetch()])}
      header={
        <>
          <QueryView query={summary} skeleton={<TotalsSkeleton />}>
            {renderSummary}
          </QueryView>
          <SectionHeader size="small" title={t('today.finishedOrders')} />
        </>
      }
      keyExtractor={(order) => order.id}
      renderItem={(order) => <FinishedOrderCard order={order} title={getOrderTitle(order)} />}
      empty={{ icon: 'receipt', title: t('today.emptyTitle'), message: t('today.emptyMessage') }}
    />
  );
}
