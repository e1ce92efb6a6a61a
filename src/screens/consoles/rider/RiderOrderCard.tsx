import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/lib/api/orders';

import { ActionButton } from '../components/ActionButton';
import { ActionRow } from '../components/ActionRow';
import { CustomerRow } from '../components/CustomerRow';
import { ItemSummary } from '../components/ItemSummary';
import { OrderCard } from '../components/OrderCard';
import { PaymentRow } from '../components/PaymentRow';
import { StageTag } from '../components/StageTag';
import { StoreRow } from '../components/StoreRow';
import { WaitingLabel } from '../components/WaitingLabel';

export function RiderOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation('consoles');
  const isAssigned = order.riderId !== undefined;
  return (
    <OrderCard
      order={order}
      tags={<StageTag order={order} />}
      trailing={
        <View accessible style={styles.fee}>
          <Price fen={order.deliveryFen} />
          <Text variant="caption" color="textMuted">
            {t('rider.deliveryFee')}
          </Text>
        </View>
      }
    >
      <StoreRow store={order.store} canNavigate={order.status !== 'delivering'} />
      <CustomerRow order={order} canNavigate />
      {order.note ? <Notice icon="chatbox-ellipses" message={order.note} /> : null}
      <Divider />
      <ItemSummary items={order.items} />
      <PaymentRow order={order} />
      <ActionRow>
        <ActionButton order={order} action="release" variant="secondary" />
        <ActionButton order={order} action="claim" />
        <ActionButton order={order} action="pickUp" />
        <ActionButton order={order} action="deliver" />
        {isAssigned && order.status === 'accepted' && (
          <WaitingLabel label={t('rider.waitingForStore')} />
        )}
      </ActionRow>
    </OrderCard>
  );
}

const styles = StyleSheet.create({ fee: { alignItems: 'flex-end' } });
