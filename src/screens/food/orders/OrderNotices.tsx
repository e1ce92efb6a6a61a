import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Schemas } from '@/lib/api/client';
import { isOrderOpen, useEscalateOrder, type Order } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';
import { formatClockTime } from '@/lib/time';

import { EscalateButton } from './EscalateButton';

/** Deadlines, the cause of a cancellation, refunds and the way to a moderator. */
export function OrderNotices({ order }: { order: Order }) {
  const { t } = useTranslation('food');
  const escalation = useEscalateOrder();
  const { paymentDeadline, paymentFailed, acceptanceDeadline, cancelCause, cancelReason } = order;
  const paysAtHandover =
    order.payMethod === 'onPickup' && isOrderOpen(order) && order.status !== 'pending';
  return (
    <>
      {paymentDeadline ? (
        <Notice
          tone={paymentFailed ? 'danger' : 'warning'}
          icon="time"
          message={t(paymentFailed ? 'order.paymentFailed' : 'order.payBefore', {
            time: formatClockTime(paymentDeadline),
          })}
        />
      ) : null}
      {acceptanceDeadline ? (
        <Notice
          tone="accent"
          icon="time"
          message={t('order.acceptBefore', { time: formatClockTime(acceptanceDeadline) })}
        />
      ) : null}
      {paysAtHandover && (
        <Notice
          tone="accent"
          icon="cash"
          message={t('order.payAtHandover', { amount: formatMoney(order.totalFen) })}
        />
      )}
      {cancelCause && (
        <Notice
          tone="neutral"
          title={cancelReason && t(`cancelCause.${cancelCause}`)}
          message={cancelReason ?? t(`cancelCause.${cancelCause}`)}
        />
      )}
      {order.refunds.map((refund) => (
        <RefundNotice key={refund.id} refund={refund} />
      ))}
      {order.escalatedAt ? (
        <Notice tone="accent" icon="shield-checkmark" message={t('order.escalated')} />
      ) : null}
      {order.actions.includes('escalate') && (
        <>
          <Notice message={t('order.escalateHint')} />
          <EscalateButton orderId={order.id} mutation={escalation} />
        </>
      )}
    </>
  );
}

function RefundNotice({ refund }: { refund: Schemas['Refund'] }) {
  const { t } = useTranslation('food');
  const message = t(`refund.${refund.failing ? 'failing' : refund.state}`, {
    amount: formatMoney(refund.amountFen),
  });
  return refund.state === 'pending' ? (
    <Notice icon="time" message={message} />
  ) : (
    <Notice tone="success" message={message} />
  );
}
