import type { Address } from '@/lib/api/addresses';
import type { Schemas } from '@/lib/api/client';
import type { Store } from '@/lib/api/stores';
import type { Cart } from '@/state/carts';

export type CheckoutChoices = {
  mode: Schemas['OrderMode'];
  /** Undefined for pickup, and for a customer without an address. */
  address: Address | undefined;
  payMethod: Schemas['PayMethod'];
};

type CheckoutOptions = {
  store: Store;
  addresses: readonly Address[];
  offersOnlinePayment: boolean;
};

/** Returns the address `addressId` or, if it is undefined or deleted, the most recently saved one. */
export function resolveAddress(
  addresses: readonly Address[],
  addressId: string | undefined,
): Address | undefined {
  return addresses.find(({ id }) => id === addressId) ?? addresses.at(0);
}

/** Keeps each choice saved in `cart` while it is still possible, and otherwise takes the default. */
export function resolveChoices(
  cart: Cart,
  { store, addresses, offersOnlinePayment }: CheckoutOptions,
): CheckoutChoices {
  const isPickup = !store.supportsDelivery || (store.supportsPickup && cart.mode === 'pickup');
  return {
    mode: isPickup ? 'pickup' : 'delivery',
    address: isPickup ? undefined : resolveAddress(addresses, cart.addressId),
    payMethod: offersOnlinePayment ? (cart.payMethod ?? 'online') : 'onPickup',
  };
}
