import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Order } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';

/** The dishes of an order, each with its quantity and line total. */
export function OrderItems({ items }: { items: Order['items'] }) {
  return (
    <View>
      {items.map(({ itemId, name, qty, priceFen }) => (
        <View key={itemId} accessible style={styles.row}>
          <Text variant="secondary" weight="medium" style={styles.name}>
            {name} × {qty}
          </Text>
          <Text variant="secondary" style={styles.amount}>
            {formatMoney(priceFen * qty)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  name: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});
