import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFinishedOrders } from '@/lib/api/consoles';
import type { Order } from '@/lib/api/orders';
import { formatPickupNumber } from '@/lib/pickupNumber';
import { joinDetails } from '@/lib/text';

type CancellationNoticeProps = { viewer: 'merchant' | 'rider'; openOrders: Order[] | undefined };

/** Explains why an order left `openOrders` when another party cancelled it, until it is dismissed. */
export function CancellationNotice({ viewer, openOrders = [] }: CancellationNoticeProps) {
  const { t } = useTranslation(['consoles', 'common']);
  const finishedOrders = useFinishedOrders(viewer).data;
  const [seenIds, setSeenIds] = useState<string[]>([]);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);

  const newIds = openOrders.map(({ id }) => id).filter((id) => !seenIds.includes(id));
  if (newIds.length > 0) setSeenIds([...seenIds, ...newIds]);

  const order = finishedOrders?.find(({ id, cancelCause }) => {
    const isOwnCancellation = viewer === 'merchant' && cancelCause === 'store';
    return cancelCause && !isOwnCancellation && seenIds.includes(id) && !dismissedIds.includes(id);
  });
  if (!order?.cancelCause) return null;
  return (
    <Notice
      tone="danger"
      title={t('cancel.notice', { number: formatPickupNumber(order.pickupNumber) })}
      message={joinDetails(
        viewer === 'rider' && order.store.name,
        t(`cancel.cause.${order.cancelCause}`),
        order.cancelReason,
      )}
      action={{
        label: t('cancel.acknowledge'),
        onPress: () => setDismissedIds([...dismissedIds, order.id]),
      }}
    />
  );
}
