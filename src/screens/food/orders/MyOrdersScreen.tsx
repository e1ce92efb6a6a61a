import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/query/PagedList';
import { useMyOrders } from '@/lib/api/orders';
import type { ScreenProps } from '@/navigation/types';

import { OrderCard } from './OrderCard';

export function MyOrdersScreen({ navigation }: ScreenProps<'MyOrders'>) {
  const { t } = useTranslation('food');
  const orders = useMyOrders();
  return (
    <Screen title={t('orders.title')}>
      <PagedList
        query={orders}
        keyExtractor={(order) => order.id}
        renderItem={(order) => <OrderCard order={order} />}
        empty={{
          icon: 'receipt',
          title: t('orders.emptyTitle'),
          message: t('orders.emptyMessage'),
          action: {
            label: t('orders.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'FoodHome' }),
          },
        }}
      />
    </Screen>
  );
}
