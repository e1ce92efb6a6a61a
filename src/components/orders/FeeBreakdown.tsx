import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Price } from '@/components/ui/Price';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Order } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';

import { DetailRow } from './DetailRow';

const PAY_STATE_TONES = { unpaid: 'warning', paid: 'success', refunded: 'neutral' } as const;

/** An order, or a quote, which has no payment yet. */
type Fees = Pick<Order, 'itemsFen' | 'packagingFen' | 'deliveryFen' | 'totalFen'> &
  Partial<Pick<Order, 'status' | 'payState' | 'refundedFen'>>;

export function FeeBreakdown({ order }: { order: Fees }) {
  const { t } = useTranslation('food');
  const { status, payState, refundedFen = 0 } = order;
  // "Unpaid" on a cancelled order would read as a debt.
  const showsPayState = payState && !(status === 'cancelled' && payState === 'unpaid');
  return (
    <View>
      <DetailRow label={t('fees.items')} value={formatMoney(order.itemsFen)} />
      <DetailRow label={t('fees.packaging')} value={formatMoney(order.packagingFen)} />
      <DetailRow
        label={t('fees.delivery')}
        value={formatMoney(order.deliveryFen)}
        testID="delivery-fee"
      />
      <Divider style={styles.divider} />
      <View accessible testID="order-total" style={styles.total}>
        <Text weight="medium">{t('fees.total')}</Text>
        {showsPayState && (
          <Tag label={t(`payState.${payState}`)} tone={PAY_STATE_TONES[payState]} />
        )}
        <Price fen={order.totalFen} style={styles.price} />
      </View>
      {refundedFen > 0 && (
        <DetailRow label={t('fees.refunded')} value={formatMoney(-refundedFen)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.sm },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 32 },
  price: { marginLeft: 'auto', fontSize: 22, lineHeight: 28 },
});
