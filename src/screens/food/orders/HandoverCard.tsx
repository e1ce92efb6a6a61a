import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useMapNavigation } from '@/hooks/useMapNavigation';
import { isOrderOpen, type Order } from '@/lib/api/orders';
import { getCoordinates } from '@/lib/geo/coordinates';

function getHandoverTitle(order: Order, t: TFunction<'food'>): string {
  if (order.mode === 'pickup') return t('order.storePickup');
  if (order.rider) return t('order.rider', { name: order.rider.name });
  if (order.selfDelivered) return t('order.selfDelivery');
  return t(
    order.status === 'accepted' || order.status === 'ready'
      ? 'order.noRider'
      : 'order.homeDelivery',
  );
}

/** Who delivers the order and where to, or where to pick it up. */
export function HandoverCard({ order }: { order: Order }) {
  const { t } = useTranslation(['food', 'map']);
  const { openNavigation, navigationSheet } = useMapNavigation();
  const { store, addressSnapshot } = order;
  const isPickup = order.mode === 'pickup';
  const addressText = isPickup
    ? store.addressText
    : addressSnapshot && t('order.deliverTo', { address: addressSnapshot.detail });
  return (
    <Card style={styles.card}>
      <IconTile icon={isPickup ? 'walk' : 'bicycle'} hue="green" />
      <View style={styles.texts}>
        <Text weight="semibold">{getHandoverTitle(order, t)}</Text>
        {addressText ? (
          <Text variant="caption" color="textMuted">
            {addressText}
          </Text>
        ) : null}
      </View>
      {isPickup && isOrderOpen(order) && (
        <Button
          size="small"
          variant="tinted"
          icon="navigate"
          label={t('map:navigation.action')}
          onPress={() =>
            openNavigation({
              coordinates: getCoordinates(store) ?? undefined,
              name: store.name,
              address: store.addressText,
            })
          }
        />
      )}
      {navigationSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
