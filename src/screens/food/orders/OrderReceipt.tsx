import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DetailRow } from '@/components/orders/DetailRow';
import { FeeBreakdown } from '@/components/orders/FeeBreakdown';
import { OrderItems } from '@/components/orders/OrderItems';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { Order } from '@/lib/api/orders';
import { formatPhone } from '@/lib/phone';
import { formatDateTime } from '@/lib/time';

import { formatPayMethod } from '../payMethod';
import { StoreTitleRow } from '../StoreTitleRow';

export function OrderReceipt({ order }: { order: Order }) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const { storeId, addressSnapshot, note } = order;
  return (
    <>
      <Card>
        <Touchable
          aria-label={order.store.name}
          disabled={!storeId}
          hitSlop={spacing.sm}
          onPress={() => storeId && navigation.navigate('Store', { storeId })}
          style={styles.store}
        >
          <StoreTitleRow
            store={order.store}
            trailing={storeId ? <Icon name="chevron-forward" size={16} color="textMuted" /> : null}
          />
        </Touchable>
        <OrderItems items={order.items} />
        <Divider style={styles.divider} />
        <FeeBreakdown order={order} />
      </Card>
      <Card>
        {addressSnapshot && (
          <DetailRow
            label={t('addresses.contactName')}
            value={`${addressSnapshot.contactName} ${formatPhone(addressSnapshot.phone)}`}
          />
        )}
        {note ? <DetailRow label={t('checkout.note')} value={note} /> : null}
        <DetailRow label={t('checkout.payment')} value={formatPayMethod(order, t)} />
        <DetailRow label={t('order.placedAt')} value={formatDateTime(order.createdAt)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  store: { marginBottom: spacing.sm },
  divider: { marginVertical: spacing.sm },
});
