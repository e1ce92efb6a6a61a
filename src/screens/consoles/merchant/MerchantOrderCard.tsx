import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Order } from '@/lib/api/orders';
import { formatClockTime } from '@/lib/time';

import { ActionButton } from '../components/ActionButton';
import { ActionRow } from '../components/ActionRow';
import { CancelButton } from '../components/CancelButton';
import { CONTACT_IMAGE_SIZE, ContactRow } from '../components/ContactRow';
import { CustomerRow } from '../components/CustomerRow';
import { OrderCard } from '../components/OrderCard';
import { OrderTime } from '../components/OrderTime';
import { PaymentRow } from '../components/PaymentRow';
import { StageTag } from '../components/StageTag';
import { WaitingLabel } from '../components/WaitingLabel';

export function MerchantOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation('consoles');
  const isDelivery = order.mode === 'delivery';
  return (
    <OrderCard
      order={order}
      tags={
        <>
          <Tag
            icon={isDelivery ? 'bicycle' : 'bag-handle'}
            tone={isDelivery ? 'accent' : 'neutral'}
            label={t(`order.mode.${order.mode}`)}
          />
          <StageTag order={order} />
        </>
      }
      trailing={<OrderTime time={order.createdAt} />}
    >
      <KitchenItems items={order.items} />
      {order.note ? <Notice icon="chatbox-ellipses" message={order.note} /> : null}
      {order.escalatedAt && <Notice tone="danger" message={t('merchant.escalated')} />}
      <Divider />
      <CustomerRow order={order} canNavigate={order.selfDelivered} />
      {isDelivery && order.status !== 'pending' && <RiderRow order={order} />}
      <PaymentRow order={order} />
      <ActionRow>
        <CancelButton order={order} action="reject" />
        <CancelButton order={order} action="cancelAsStore" />
        <ActionButton order={order} action="accept" />
        <ActionButton order={order} action="markReady" />
        <ActionButton order={order} action="selfDeliver" variant="tinted" />
        <ActionButton order={order} action="complete" />
        {order.rider && order.status === 'ready' && (
          <WaitingLabel label={t('merchant.awaitingPickup')} />
        )}
        {order.rider && order.status === 'delivering' && (
          <WaitingLabel label={t('merchant.awaitingDelivery')} />
        )}
      </ActionRow>
      {order.acceptanceDeadline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('merchant.acceptBy', { time: formatClockTime(order.acceptanceDeadline) })}
        </Text>
      )}
    </OrderCard>
  );
}

/** Large enough to read from the stove; a quantity above one stands out. */
function KitchenItems({ items }: { items: Order['items'] }) {
  return (
    <View style={styles.items}>
      {items.map(({ itemId, name, qty }) => (
        <View key={itemId} accessible style={styles.item}>
          <Text variant="cardTitle" style={styles.itemName}>
            {name}
          </Text>
          <Text variant="cardTitle" numeric color={qty > 1 ? 'price' : 'textMuted'}>
            ×{qty}
          </Text>
        </View>
      ))}
    </View>
  );
}

function RiderRow({ order }: { order: Order }) {
  const { t } = useTranslation('consoles');
  const { rider } = order;
  if (!rider) {
    return (
      <ContactRow
        image={<IconTile icon="bicycle" hue="amber" size={CONTACT_IMAGE_SIZE} />}
        title={t(order.selfDelivered ? 'merchant.selfDelivery' : 'merchant.noRider')}
      />
    );
  }
  return (
    <ContactRow
      image={<IconTile icon="bicycle" hue="green" size={CONTACT_IMAGE_SIZE} />}
      title={rider.name}
      subtitle={t(order.status === 'delivering' ? 'merchant.riderLeft' : 'merchant.riderComing')}
      contact={rider}
    >
      <ActionButton order={order} action="unassignRider" variant="text" size="small" />
    </ContactRow>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.md },
  itemName: { flex: 1 },
});
