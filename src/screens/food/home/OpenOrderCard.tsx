import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Order } from '@/lib/api/orders';
import { getOrderHeadline } from '@/lib/orderStage';
import { formatPickupNumber } from '@/lib/pickupNumber';

/** An order in progress, shown above the stores so that the customer does not place it again. */
export function OpenOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const number = formatPickupNumber(order.pickupNumber);
  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.card}
    >
      <IconTile icon={order.mode === 'pickup' ? 'walk' : 'bicycle'} />
      <View style={styles.texts}>
        <Text weight="bold" color="accent">
          {t(`headline.${getOrderHeadline(order)}`)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {t('order.subtitle', { number, store: order.store.name })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
