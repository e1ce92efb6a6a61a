import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AfterSaleSummary } from '@/components/orders/AfterSaleSummary';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useEscalateAfterSale, type Order } from '@/lib/api/orders';
import { formatDateTime } from '@/lib/time';

import { EscalateButton } from './EscalateButton';

/** The order's after-sales case, or the entry to request one while that is possible. */
export function AfterSaleCard({ order }: { order: Order }) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const escalation = useEscalateAfterSale();
  const { afterSale, afterSaleDeadline, actions } = order;

  if (actions.includes('requestAfterSale')) {
    return (
      <Card padded={false}>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('afterSale.request')}
          subtitle={
            afterSaleDeadline &&
            t('afterSale.deadline', { time: formatDateTime(afterSaleDeadline) })
          }
          onPress={() => navigation.navigate('AfterSaleRequest', { orderId: order.id })}
        />
      </Card>
    );
  }
  if (!afterSale) return null;

  const canEscalate = actions.includes('escalateAfterSale');
  return (
    <Card style={styles.card}>
      <AfterSaleSummary order={order} />
      {canEscalate && <EscalateButton orderId={order.id} mutation={escalation} />}
      {!canEscalate && afterSale.state === 'open' && (
        <Text variant="caption" color="textMuted">
          {t('afterSale.awaitingStore', { time: formatDateTime(afterSale.responseDeadline) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
