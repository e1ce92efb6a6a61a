import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { PullToRefresh } from '@/components/query/PullToRefresh';
import { getUsableData } from '@/components/query/queryState';
import { QueryView } from '@/components/query/QueryView';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';
import { useOrder } from '@/lib/api/orders';
import type { ScreenProps } from '@/navigation/types';

import { AfterSaleCard } from './AfterSaleCard';
import { HandoverCard } from './HandoverCard';
import { OrderActions } from './OrderActions';
import { OrderHeadline } from './OrderHeadline';
import { OrderNotices } from './OrderNotices';
import { OrderReceipt } from './OrderReceipt';
import { OrderTimeline } from './OrderTimeline';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation('food');
  const query = useOrder(route.params.orderId);
  const loadedOrder = getUsableData(query);
  return (
    <Screen
      title={t('order.title')}
      footer={loadedOrder?.storeId && <OrderActions order={loadedOrder} />}
    >
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={styles.content}
      >
        <QueryView query={query} removedTitle={t('order.removed')} skeleton={<OrderSkeleton />}>
          {(order) => (
            <>
              <OrderHeadline order={order} />
              <OrderNotices order={order} />
              <AfterSaleCard order={order} />
              <OrderTimeline order={order} />
              <HandoverCard order={order} />
              <OrderReceipt order={order} />
            </>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

function OrderSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="55%" height={30} />
      <Skeleton width="40%" />
      <Skeleton height={200} borderRadius={radius.card} />
      <Skeleton height={68} borderRadius={radius.card} />
      <Skeleton height={180} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: 2 * spacing.xl,
  },
});
