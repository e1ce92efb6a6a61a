import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Order } from '@/lib/api/orders';
import { formatPickupNumber } from '@/lib/pickupNumber';

type OrderCardProps = {
  order: Order;
  tags: ReactNode;
  /** A time or an amount at the end of the heading. */
  trailing: ReactNode;
  children: ReactNode;
};

/** The frame of every console card, headed by the pickup number. */
export function OrderCard({ order, tags, trailing, children }: OrderCardProps) {
  const { t } = useTranslation('consoles');
  const number = formatPickupNumber(order.pickupNumber);
  // The key resets pending requests and open sheets when a list recycles the cell for another order.
  return (
    <Card key={order.id} style={styles.card} testID={`order-${order.id}`}>
      <View style={styles.heading}>
        <Text role="heading" aria-label={t('order.title', { number })} variant="pageTitle" numeric>
          <Text color="textMuted" numeric>
            #
          </Text>
          {number}
        </Text>
        <View style={styles.tags}>{tags}</View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
