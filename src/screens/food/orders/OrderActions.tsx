import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useDialPhone } from '@/hooks/useDialPhone';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCancelOrder, type Order } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';

import { PayButton } from './PayButton';
import { useReorder } from './useReorder';

export function OrderActions({ order }: { order: Order }) {
  const { t } = useTranslation('food');
  const isOnline = useIsOnline();
  const dialPhone = useDialPhone();
  const cancellation = useCancelOrder();
  const reorder = useReorder(order);
  const { phone } = order.store;

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t('order.cancelTitle'),
      message:
        order.payState === 'paid'
          ? t('order.cancelRefund', { amount: formatMoney(order.totalFen) })
          : undefined,
      confirmLabel: t('order.cancel'),
      cancelLabel: t('order.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    cancellation.mutate(order.id, {
      onSuccess: () => showToast(t('stage.cancelled')),
      onError: showErrorToast,
    });
  }

  return (
    <View style={styles.actions}>
      {order.actions.includes('cancel') && (
        <Button
          variant="danger"
          label={t('order.cancel')}
          loading={cancellation.isPending}
          disabled={!isOnline}
          onPress={confirmCancellation}
          style={styles.button}
        />
      )}
      {phone && !order.actions.includes('pay') ? (
        <Button
          variant="secondary"
          icon="call-outline"
          label={t('store.call')}
          onPress={() => dialPhone(phone)}
          style={styles.button}
        />
      ) : null}
      <PayButton order={order} style={styles.button} />
      {reorder && <Button label={t('orders.reorder')} onPress={reorder} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
