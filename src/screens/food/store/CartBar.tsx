import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { confirmAction } from '@/components/overlay/confirmAction';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import type { StoreDetail } from '@/lib/api/stores';
import { priceCart, type CartLine } from '@/lib/cart';
import { clearCart, updateCartLine, useCart } from '@/state/carts';

import { CartLineRow } from '../CartLineRow';
import { CartTotal } from './CartTotal';

/** The store page's bottom bar, and the sheet of cart lines that it opens. */
export function CartBar({ store }: { store: StoreDetail }) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // iOS cannot present a screen until the sheet has closed.
  const [opensCheckoutOnClose, setOpensCheckoutOnClose] = useState(false);
  const cart = priceCart(useCart(store.id)?.lines ?? [], store.items);

  function openCheckout() {
    navigation.navigate('Checkout', { storeId: store.id });
  }

  async function confirmClear() {
    const isConfirmed = await confirmAction({
      title: t('cart.clearTitle'),
      confirmLabel: t('cart.clear'),
      destructive: true,
    });
    if (!isConfirmed) return;
    closeSheet();
    clearCart(store.id);
  }

  function closeSheet({ opensCheckout = false } = {}) {
    setOpensCheckoutOnClose(opensCheckout);
    setIsSheetOpen(false);
  }

  function changeLine(line: CartLine) {
    if (line.qty === 0 && cart.lines.length === 1) closeSheet();
    updateCartLine(store.id, line);
  }

  return (
    <>
      <CartTotal
        store={store}
        cart={cart}
        onPressCart={() => setIsSheetOpen(true)}
        onCheckout={openCheckout}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('cart.title')}
        onClose={() => closeSheet()}
        onClosed={opensCheckoutOnClose ? openCheckout : undefined}
        footer={
          <CartTotal
            store={store}
            cart={cart}
            onPressCart={() => closeSheet()}
            onCheckout={() => closeSheet({ opensCheckout: true })}
          />
        }
      >
        <Card style={styles.lines}>
          {cart.lines.map((line) => (
            <CartLineRow
              key={line.itemId}
              line={line}
              unitPriceFen={line.unitPriceFen}
              imageUrl={line.imageUrl}
              onChange={changeLine}
            />
          ))}
        </Card>
        <Button
          size="small"
          variant="text"
          icon="trash-outline"
          label={t('cart.clear')}
          onPress={confirmClear}
          style={styles.clear}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ lines: { gap: spacing.md }, clear: { alignSelf: 'center' } });
