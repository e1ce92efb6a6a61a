import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Price } from '@/components/ui/Price';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { CartLine } from '@/lib/cart';

import { DishImage } from './DishImage';
import { QuantityStepper } from './QuantityStepper';

type CartLineRowProps = {
  line: CartLine;
  /** Undefined when the dish is sold out or deleted. */
  unitPriceFen: number | undefined;
  imageUrl: string | undefined;
  onChange: (line: CartLine) => void;
};

export function CartLineRow({ line, unitPriceFen, imageUrl, onChange }: CartLineRowProps) {
  const { t } = useTranslation(['food', 'common']);
  const isSoldOut = unitPriceFen === undefined;
  return (
    <View style={styles.row}>
      <DishImage url={imageUrl} size={48} isSoldOut={isSoldOut} />
      <View style={styles.details}>
        <Text variant="secondary" weight="semibold" color={isSoldOut ? 'textMuted' : 'text'}>
          {line.name}
        </Text>
        {isSoldOut ? (
          <Tag label={t('menu.soldOut')} tone="danger" />
        ) : (
          <Price fen={unitPriceFen * line.qty} size="small" />
        )}
      </View>
      {isSoldOut ? (
        <Button
          size="small"
          variant="danger"
          label={t('common:actions.remove')}
          accessibilityLabel={t('cart.remove', { name: line.name })}
          onPress={() => onChange({ ...line, qty: 0 })}
        />
      ) : (
        <QuantityStepper line={line} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 2 },
});
