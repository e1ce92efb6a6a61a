import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlay/toast';
import { isOrderOpen, type Order } from '@/lib/api/orders';
import { updateCart, updateCartLine } from '@/state/carts';

/**
 * Returns a function that puts the order's dishes, mode and payment method in the store's cart and
 * opens the store, or undefined if the order is still open or its store is deleted.
 */
export function useReorder(order: Order): (() => void) | undefined {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const { storeId } = order;
  if (storeId === undefined || isOrderOpen(order)) return undefined;
  return () => {
    for (const item of order.items) updateCartLine(storeId, item);
    updateCart(storeId, { mode: order.mode, payMethod: order.payMethod });
    showToast(t('orders.reordered'));
    navigation.navigate('Store', { storeId });
  };
}
