import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_LINE_QUANTITY, type CartLine } from '@/lib/cart';

type QuantityStepperProps = { line: CartLine; onChange: (line: CartLine) => void };

/** Shows only the add button while `line.qty` is 0. */
export function QuantityStepper({ line, onChange }: QuantityStepperProps) {
  const { t } = useTranslation('food');
  const { name, qty } = line;

  function changeQuantity(count: number) {
    AccessibilityInfo.announceForAccessibility(t('menu.quantity', { name, count }));
    onChange({ ...line, qty: count });
  }

  return (
    <View style={styles.stepper}>
      {qty > 0 && (
        <>
          <IconButton
            icon="remove-circle-outline"
            size={28}
            color="textMuted"
            label={t('menu.subtract', { name })}
            onPress={() => changeQuantity(qty - 1)}
          />
          <Text
            numeric
            align="center"
            aria-label={t('menu.quantity', { name, count: qty })}
            style={styles.quantity}
          >
            {qty}
          </Text>
        </>
      )}
      <IconButton
        icon="add-circle"
        size={28}
        color="accent"
        label={t('menu.add', { name })}
        disabled={qty >= MAX_LINE_QUANTITY}
        onPress={() => changeQuantity(qty + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the glyph, not its larger touch target, with the content edge.
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  quantity: { minWidth: 18 },
});
