import { useTranslation } from 'react-i18next';

import { AfterSaleSummary } from '@/components/orders/AfterSaleSummary';
import { OrderItems } from '@/components/orders/OrderItems';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import type { Order } from '@/lib/api/orders';
import { formatDateTime } from '@/lib/time';

import { FailingRefund } from './FailingRefund';
import { ActionButton } from '../components/ActionButton';
import { ActionRow } from '../components/ActionRow';
import { AfterSaleDecision } from '../components/AfterSaleDecision';
import { CancelButton } from '../components/CancelButton';
import { OrderCard } from '../components/OrderCard';
import { OrderTime } from '../components/OrderTime';
import { PaymentRow } from '../components/PaymentRow';
import { StageTag } from '../components/StageTag';
import { StoreRow } from '../components/StoreRow';

export function OrderCaseCard({ order }: { order: Order }) {
  const { t } = useTranslation('consoles');
  const isDisputed = order.afterSale?.state === 'escalated';
  const failingRefunds = order.refunds.filter((refund) => refund.failing);
  return (
    <OrderCard
      order={order}
      tags={
        <>
          {order.escalatedAt && <Tag tone="danger" label={t('cases.overdue')} />}
          {isDisputed && <Tag tone="warning" label={t('cases.dispute')} />}
          {failingRefunds.length > 0 && <Tag tone="danger" label={t('cases.failingRefund')} />}
          <StageTag order={order} />
        </>
      }
      trailing={<OrderTime time={order.createdAt} />}
    >
      <StoreRow store={order.store} canNavigate={false} />
      <OrderItems items={order.items} />
      <PaymentRow order={order} />
      <Divider />
      {order.escalatedAt && (
        <>
          <Notice
            message={t('cases.overdueMessage', { time: formatDateTime(order.escalatedAt) })}
          />
          <ActionRow>
            <ActionButton order={order} action="dismissEscalation" variant="secondary" />
            <CancelButton order={order} action="cancelAsModerator" />
          </ActionRow>
        </>
      )}
      {isDisputed && <AfterSaleSummary order={order} />}
      <AfterSaleDecision order={order} action="arbitrateAfterSale" />
      {failingRefunds.map((refund) => (
        <FailingRefund key={refund.id} refund={refund} />
      ))}
    </OrderCard>
  );
}
