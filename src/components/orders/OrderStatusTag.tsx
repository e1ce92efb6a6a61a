import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/constants/theme';
import type { Order } from '@/lib/api/orders';
import { getOrderStage, type OrderStage } from '@/lib/orderStage';

import { AfterSaleTag } from './AfterSaleSummary';

const STAGE_TONES: Record<OrderStage, Tone> = {
  awaitingPayment: 'danger',
  pending: 'warning',
  accepted: 'accent',
  readyForPickup: 'accent',
  readyForDelivery: 'accent',
  delivering: 'accent',
  completed: 'success',
  cancelled: 'neutral',
};

/** The order's stage or, once it has an after-sales case, the state of that case. */
export function OrderStatusTag({ order }: { order: Order }) {
  const { t } = useTranslation('food');
  if (order.afterSale) return <AfterSaleTag state={order.afterSale.state} />;
  const stage = getOrderStage(order);
  return <Tag label={t(`stage.${stage}`)} tone={STAGE_TONES[stage]} />;
}
