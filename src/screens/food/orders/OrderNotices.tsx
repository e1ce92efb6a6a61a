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
            amount: formatMoney(order.totalFen),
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
        <RefundNotice key={refund.id} refund={refund} payMethod={order.payMethod} />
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

type RefundNoticeProps = { refund: Schemas['Refund']; payMethod: Order['payMethod'] };

function RefundNotice({ refund, payMethod }: RefundNoticeProps) {
  const { t } = useTranslation('food');
  const message = t(`refund.${refund.failing ? 'failing' : refund.state}`, {
    amount: formatMoney(refund.amountFen),
  });
  if (refund.state === 'pending') return <Notice icon="time" message={message} />;
  // The server records a cash refund when it is approved, which is before the store hands it over.
  if (payMethod === 'onPickup')
    return (
      <Notice tone="accent" icon="cash" title={message} message={t('refund.collectFromStore')} />
    );
  return <Notice tone="success" message={message} />;
}
