import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isTakingOrders, type Store, type StoreDetail } from '@/lib/api/stores';
import { countCartItems, type PricedCart } from '@/lib/cart';
import { formatMoney } from '@/lib/money';

import { formatMinimumOrder, formatShortfall } from '../storeFacts';

function getCartHint(store: Store, cart: PricedCart, t: TFunction<'food'>): string {
  if (cart.lines.length === 0) return formatMinimumOrder(store, t);
  if (cart.lines.some((line) => line.unitPriceFen === undefined)) return t('cart.hasUnavailable');
  if (cart.itemsFen < store.minOrderFen) return formatShortfall(store, cart.itemsFen, t);
  const hasFees = store.packagingFeeFen > 0 || (store.supportsDelivery && store.deliveryFeeFen > 0);
  return t(hasFees ? 'cart.extraFees' : 'cart.noExtraFees');
}

type CartTotalProps = {
  store: StoreDetail;
  cart: PricedCart;
  onPressCart: () => void;
  onCheckout: () => void;
};

export function CartTotal({ store, cart, onPressCart, onCheckout }: CartTotalProps) {
  const { t } = useTranslation('food');
  const isOnline = useIsOnline();
  const itemCount = countCartItems(cart.lines);
  const isEmpty = itemCount === 0;
  const takesOrders = isTakingOrders(store);
  const hint = getCartHint(store, cart, t);
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('cart.open', { count: itemCount })}
        accessibilityHint={`${formatMoney(cart.itemsFen)}, ${hint}`}
        disabled={isEmpty}
        onPress={() => onPressCart()}
        style={styles.cart}
      >
        <View>
          <IconTile icon={isEmpty ? 'cart-outline' : 'cart'} size={46} />
          <Badge count={itemCount} style={styles.badge} />
        </View>
        <View style={styles.texts}>
          <Price fen={cart.itemsFen} color={isEmpty ? 'textMuted' : 'price'} />
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        </View>
      </Touchable>
      <Button
        label={t(takesOrders ? 'cart.checkout' : 'store.closed')}
        disabled={isEmpty || !takesOrders || !isOnline}
        onPress={onCheckout}
        style={styles.checkout}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cart: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { position: 'absolute', top: -5, right: -6 },
  texts: { flex: 1 },
  checkout: { minWidth: 116 },
});
