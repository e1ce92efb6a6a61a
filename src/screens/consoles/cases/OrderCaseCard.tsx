import { useTranslation } from 'react-i18next';

import { AfterSaleSummary } from '@/components/orders/AfterSaleSummary';
import { OrderItems } from '@/components/orders/OrderItems';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import type { Order } from '@/lib/api/orders';
import { formatDateTime } from '@/lib/time';

import { FailingRefund } from './FailingRefund';
import { ActionButton } from '../shared/ActionButton';
import { ActionRow } from '../shared/ActionRow';
import { AfterSaleDecision } from '../shared/AfterSaleDecision';
import { CancelButton } from '../shared/CancelButton';
import { OrderCard } from '../shared/OrderCard';
import { OrderTime } from '../shared/OrderTime';
import { PaymentRow } from '../shared/PaymentRow';
import { StageTag } from '../shared/StageTag';
import { StoreRow } from '../shared/StoreRow';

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
