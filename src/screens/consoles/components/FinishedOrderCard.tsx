import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderStatusTag } from '@/components/orders/OrderStatusTag';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/lib/api/orders';
import { joinDetails } from '@/lib/text';

import { ItemSummary } from './ItemSummary';
import { OrderCard } from './OrderCard';
import { OrderTime } from './OrderTime';
import { PaymentRow } from './PaymentRow';

export function FinishedOrderCard({ order, title }: { order: Order; title: string }) {
  const { t } = useTranslation('consoles');
  const { statusTimes, cancelCause } = order;
  return (
    <OrderCard
      order={order}
      tags={<OrderStatusTag order={order} />}
      trailing={
        <OrderTime time={statusTimes.completed ?? statusTimes.cancelled ?? order.createdAt} />
      }
    >
      <View>
        <Text weight="medium">
          {joinDetails(title, cancelCause && t(`cancel.cause.${cancelCause}`), order.cancelReason)}
        </Text>
        <ItemSummary items={order.items} />
      </View>
      <PaymentRow order={order} />
    </OrderCard>
  );
}
