import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderStatusTag } from '@/components/orders/OrderStatusTag';
import { StoreImage } from '@/components/store/StoreImage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { Order } from '@/lib/api/orders';
import { countCartItems } from '@/lib/cart';
import { formatDateTime } from '@/lib/time';

import { PayButton } from './PayButton';
import { useReorder } from './useReorder';

export function OrderCard({ order }: { order: Order }) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const reorder = useReorder(order);
  const { store, items } = order;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        style={styles.summary}
      >
        <StoreImage url={store.imageUrl} name={store.name} size={64} />
        <View style={styles.details}>
          <View style={styles.row}>
            <Text weight="bold" numberOfLines={1} style={styles.flexible}>
              {store.name}
            </Text>
            <OrderStatusTag order={order} />
          </View>
          <Text variant="secondary" numberOfLines={1}>
            {items.map(({ name, qty }) => (qty > 1 ? `${name} × ${qty}` : name)).join(' + ')}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(order.createdAt)} · {t(`mode.${order.mode}`)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.row}>
        <Price fen={order.totalFen} color="text" />
        <Text variant="caption" color="textMuted" style={styles.flexible}>
          {t('orders.itemCount', { count: countCartItems(items) })}
        </Text>
        <PayButton key={order.id} order={order} size="small" />
        {reorder && (
          <Button size="small" variant="tinted" label={t('orders.reorder')} onPress={reorder} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
});
