import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Price } from '@/components/ui/Price';
import { Tag } from '@/components/ui/Tag';
import { spacing, type Tone } from '@/constants/theme';
import { isOrderOpen, type Order } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';

const TONES = {
  collect: 'warning',
  collected: 'success',
  paidOnline: 'success',
  refunding: 'warning',
  refunded: 'neutral',
  notPaid: 'neutral',
} satisfies Record<string, Tone>;

function getPaymentLabel(order: Order): keyof typeof TONES {
  if (order.payState === 'unpaid') return isOrderOpen(order) ? 'collect' : 'notPaid';
  if (order.refundedFen > 0) return 'refunded';
  if (order.status === 'cancelled' || order.afterSale?.state === 'approved') return 'refunding';
  return order.payMethod === 'online' ? 'paidOnline' : 'collected';
}

/** The total, and whether it is still to be collected. */
export function PaymentRow({ order }: { order: Order }) {
  const { t } = useTranslation('consoles');
  const label = getPaymentLabel(order);
  return (
    <View style={styles.row}>
      <Tag
        tone={TONES[label]}
        icon={label === 'collect' ? 'cash-outline' : undefined}
        label={t(`payment.${label}`, { amount: formatMoney(order.refundedFen) })}
      />
      <Price fen={order.totalFen} color={order.status === 'cancelled' ? 'textMuted' : 'price'} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
