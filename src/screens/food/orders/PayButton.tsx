import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Order } from '@/lib/api/orders';

import { usePayOrder } from '../usePayOrder';

type PayButtonProps = { order: Order } & Pick<ComponentProps<typeof Button>, 'size' | 'style'>;

/** Renders nothing unless the order awaits online payment. */
export function PayButton({ order, ...buttonProps }: PayButtonProps) {
  const { t } = useTranslation('food');
  const isOnline = useIsOnline();
  const { payOrder, isOpeningPayment } = usePayOrder();
  if (!order.actions.includes('pay')) return null;
  return (
    <Button
      {...buttonProps}
      label={t(order.paymentFailed ? 'order.payAgain' : 'order.pay')}
      loading={isOpeningPayment}
      disabled={!isOnline}
      onPress={() => payOrder(order.id)}
    />
  );
}
