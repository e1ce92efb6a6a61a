import { useTranslation } from 'react-i18next';

import { AfterSaleSummary } from '@/components/orders/AfterSaleSummary';
import { OrderItems } from '@/components/orders/OrderItems';
import { Divider } from '@/components/ui/Divider';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/lib/api/orders';
import { formatDateTime } from '@/lib/time';

import { AfterSaleDecision } from '../components/AfterSaleDecision';
import { OrderCard } from '../components/OrderCard';
import { OrderTime } from '../components/OrderTime';
import { PaymentRow } from '../components/PaymentRow';

export function AfterSaleCard({ order }: { order: Order }) {
  const { t } = useTranslation('consoles');
  return (
    <OrderCard
      order={order}
      tags={<Tag label={t(`order.mode.${order.mode}`)} />}
      trailing={<OrderTime time={order.createdAt} />}
    >
      <AfterSaleSummary order={order} />
      <Divider />
      <OrderItems items={order.items} />
      <PaymentRow order={order} />
      <AfterSaleDecision order={order} action="decideAfterSale" />
      {order.afterSale?.state === 'open' && (
        <Text variant="caption" color="textMuted" align="center">
          {t('merchant.answerBy', { time: formatDateTime(order.afterSale.responseDeadline) })}
        </Text>
      )}
    </OrderCard>
  );
}
