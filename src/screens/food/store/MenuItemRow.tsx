import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageViewer } from '@/components/media/ImageViewer';
import { showToast } from '@/components/overlay/toast';
import { Price } from '@/components/ui/Price';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { MenuItem } from '@/lib/api/stores';
import { MAX_LINE_COUNT, type CartLine } from '@/lib/cart';
import { updateCartLine, useCart } from '@/state/carts';

import { DishImage } from '../DishImage';
import { DishTitle } from '../DishTitle';
import { QuantityStepper } from '../QuantityStepper';

export function MenuItemRow({ item }: { item: MenuItem }) {
  const { t } = useTranslation('food');
  const [viewedUrl, setViewedUrl] = useState<string>();
  const lines = useCart(item.storeId)?.lines ?? [];
  const qty = lines.find((line) => line.itemId === item.id)?.qty ?? 0;

  function changeLine(line: CartLine) {
    if (qty === 0 && lines.length >= MAX_LINE_COUNT)
      showToast(t('cart.full', { count: MAX_LINE_COUNT }), 'info');
    else updateCartLine(item.storeId, line);
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="img"
        aria-label={item.name}
        disabled={!item.imageUrl}
        onPress={() => setViewedUrl(item.imageUrl)}
      >
        <DishImage url={item.imageUrl} size={84} isSoldOut={!item.available} />
      </Touchable>
      <View style={styles.details}>
        <DishTitle item={item} />
        {item.description ? (
          <Text variant="caption" color="textMuted">
            {item.description}
          </Text>
        ) : null}
        <View style={styles.purchase}>
          <Price fen={item.priceFen} color={item.available ? 'price' : 'textMuted'} />
          {item.available ? (
            <QuantityStepper
              line={{ itemId: item.id, name: item.name, qty }}
              onChange={changeLine}
            />
          ) : (
            <Tag label={t('menu.soldOut')} />
          )}
        </View>
      </View>
      {viewedUrl ? (
        <ImageViewer urls={[viewedUrl]} initialIndex={0} onClose={() => setViewedUrl(undefined)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  details: { flex: 1, alignSelf: 'stretch' },
  purchase: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 'auto',
  },
});
