import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlay/toast';
import { getUsableData } from '@/components/query/queryState';
import { ApiError, getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { createIdempotencyKey } from '@/lib/api/idempotency';
import { isOrderOpen, useOrderQuote, usePlaceOrder, type OrderQuote } from '@/lib/api/orders';
import { setCartLine, type CartLine } from '@/lib/cart';
import { createTextSchema } from '@/lib/fieldSchemas';
import { clearCart, updateCart, type Cart } from '@/state/carts';

import { usePayOrder } from '../usePayOrder';
import type { CheckoutChoices } from './checkoutChoices';
import { describeQuoteChanges } from './quoteChanges';

export const MAX_NOTE_LENGTH = 100;

const noteSchema = createTextSchema({ max: MAX_NOTE_LENGTH });

/** Prices `cart` on the server and places it as an order. */
export function useCheckout(
  storeId: string,
  cart: Cart,
  { mode, address, payMethod }: CheckoutChoices,
) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const orderMutation = usePlaceOrder();
  const { payOrder } = usePayOrder();
  const [failure, setFailure] = useState<{ error: unknown; submittedQuote: OrderQuote }>();

  const choices = { mode, addressId: address?.id, payMethod };
  const request = {
    storeId,
    items: cart.lines.map(({ itemId, qty }) => ({ itemId, qty })),
    ...choices,
  };
  const quoteQuery = useOrderQuote(request);
  const quote = getUsableData(quoteQuery);
  const note = noteSchema.safeParse(cart.note ?? '');
  const canPlaceOrder =
    quote?.blockers.length === 0 && !quoteQuery.isPlaceholderData && note.success;

  function editCart(changes: Partial<Cart>) {
    if (orderMutation.isPending) return;
    setFailure(undefined);
    updateCart(storeId, changes);
  }

  function openOrder(orderId: string) {
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('OrderDetail', { orderId }));
  }

  /** The key belongs to an earlier submission whose response was lost. The cart stays, under a new key. */
  function openEarlierOrder(orderId: string) {
    openOrder(orderId);
    updateCart(storeId, { idempotencyKey: createIdempotencyKey() });
    showToast(t('checkout.alreadyPlaced'), 'info');
  }

  async function placeOrder() {
    if (!canPlaceOrder) return;
    editCart(choices);
    try {
      const order = await orderMutation.mutateAsync({
        body: { ...request, note: note.data || undefined, expectedTotalFen: quote.totalFen },
        idempotencyKey: cart.idempotencyKey,
      });
      if (!isOrderOpen(order)) return openEarlierOrder(order.id);
      openOrder(order.id);
      clearCart(storeId);
      if (order.actions.includes('pay')) void payOrder(order.id);
      else showToast(t('checkout.placed'));
    } catch (error) {
      if (hasErrorCode(error, 'idempotency_key_reused') && error.resourceId) {
        openEarlierOrder(error.resourceId);
      } else {
        setFailure({ error, submittedQuote: quote });
      }
    }
  }

  return {
    choices,
    quoteQuery,
    quote,
    editCart,
    changeLine: (line: CartLine) => editCart({ lines: setCartLine(cart.lines, line) }),
    placeOrder,
    canPlaceOrder,
    isPlacingOrder: orderMutation.isPending,
    noteError: note.error?.issues[0]?.message,
    /** The last submission got no response, so the order may exist. */
    isUnconfirmed: failure?.error instanceof ApiError && failure.error.status === undefined,
    errorMessage: failure && getErrorMessage(failure.error),
    priceChanges:
      quote && failure && hasErrorCode(failure.error, 'total_changed')
        ? describeQuoteChanges(failure.submittedQuote, quote, t)
        : [],
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
