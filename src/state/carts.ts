import type { Schemas } from '@/lib/api/client';
import { createIdempotencyKey } from '@/lib/api/idempotency';
import { setCartLine, type CartLine } from '@/lib/cart';

import { createAccountStore } from './accountStore';

/** The checkout choices are saved with the key, so that a retry after a restart sends the same request. */
export type Cart = {
  lines: CartLine[];
  idempotencyKey: string;
  mode?: Schemas['OrderMode'];
  addressId?: string;
  payMethod?: Schemas['PayMethod'];
  note?: string;
};

type CartsByStoreId = Partial<Record<string, Cart>>;

const cartStore = createAccountStore<CartsByStoreId>(
  'carts',
  {},
  {
    mergeGuestValue: (guestCarts, accountCarts) => ({ ...accountCarts, ...guestCarts }),
  },
);

/** Returns undefined while the cart of `storeId` is empty. */
export function useCart(storeId: string): Cart | undefined {
  const [carts] = cartStore.useValue();
  return carts[storeId];
}

export function getCart(storeId: string): Cart | undefined {
  return cartStore.getValue()[storeId];
}

/** Creates the cart if necessary, and deletes it when no line remains. */
export function updateCart(storeId: string, changes: Partial<Cart>): void {
  cartStore.setValue(({ [storeId]: previousCart, ...otherCarts }) => {
    const cart = {
      ...(previousCart ?? { lines: [], idempotencyKey: createIdempotencyKey() }),
      ...changes,
    };
    return cart.lines.length > 0 ? { ...otherCarts, [storeId]: cart } : otherCarts;
  });
}

export function updateCartLine(storeId: string, line: CartLine): void {
  updateCart(storeId, { lines: setCartLine(getCart(storeId)?.lines ?? [], line) });
}

export function clearCart(storeId: string): void {
  updateCart(storeId, { lines: [] });
}
